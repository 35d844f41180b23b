import type { Area } from '../../navigation/area';

export const payrollArea: Area = { routes: {} };
