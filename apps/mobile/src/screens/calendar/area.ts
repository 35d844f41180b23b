import type { Area } from '../../navigation/area';

export const calendarArea: Area = { routes: {} };
