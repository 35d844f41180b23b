import type { Mutation } from '../sync/mutation';

export const memberMutations: Mutation[] = [];
