import type { ServerModule } from '../../context';

export const calendarModule: ServerModule = {};
