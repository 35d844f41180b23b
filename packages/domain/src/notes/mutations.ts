import type { Mutation } from '../sync/mutation';

export const noteMutations: Mutation[] = [];
