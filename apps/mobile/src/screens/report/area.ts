import type { Area } from '../../navigation/area';

export const reportArea: Area = { routes: {} };
