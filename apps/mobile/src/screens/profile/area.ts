import type { Area } from '../../navigation/area';

export const profileArea: Area = { routes: {} };
