import type { Area } from '../../navigation/area';

export const tasksArea: Area = { routes: {} };
