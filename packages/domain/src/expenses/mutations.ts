import type { Mutation } from '../sync/mutation';

export const expenseMutations: Mutation[] = [];
