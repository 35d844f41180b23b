import type { ServerModule } from '../../context';

export const expensesModule: ServerModule = {};
