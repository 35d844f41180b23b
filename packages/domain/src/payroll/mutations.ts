import type { Mutation } from '../sync/mutation';

export const payrollMutations: Mutation[] = [];
