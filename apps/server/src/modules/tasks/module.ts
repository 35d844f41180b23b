import type { ServerModule } from '../../context';

export const tasksModule: ServerModule = {};
