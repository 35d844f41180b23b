import type { ServerModule } from '../../context';

export const medicationsModule: ServerModule = {};
