import type { Area } from '../../navigation/area';

export const expensesArea: Area = { routes: {} };
