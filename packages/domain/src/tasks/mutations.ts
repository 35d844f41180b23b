import type { Mutation } from '../sync/mutation';

export const taskMutations: Mutation[] = [];
