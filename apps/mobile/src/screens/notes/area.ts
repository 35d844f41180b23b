import type { Area } from '../../navigation/area';

export const notesArea: Area = { routes: {} };
