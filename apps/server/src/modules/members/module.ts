import type { ServerModule } from '../../context';

export const membersModule: ServerModule = {};
