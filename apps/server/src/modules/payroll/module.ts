import type { ServerModule } from '../../context';

export const payrollModule: ServerModule = {};
