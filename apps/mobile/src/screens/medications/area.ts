import type { Area } from '../../navigation/area';

export const medicationsArea: Area = { routes: {} };
