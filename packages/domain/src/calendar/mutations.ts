import type { Mutation } from '../sync/mutation';

export const calendarMutations: Mutation[] = [];
