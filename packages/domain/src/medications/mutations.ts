import type { Mutation } from '../sync/mutation';

export const medicationMutations: Mutation[] = [];
