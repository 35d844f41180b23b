import type { Area } from '../../navigation/area';

export const chatArea: Area = { routes: {} };
