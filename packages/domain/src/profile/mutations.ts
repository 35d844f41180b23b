import type { Mutation } from '../sync/mutation';

export const profileMutations: Mutation[] = [];
