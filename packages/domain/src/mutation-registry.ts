import { calendarMutations } from './calendar/mutations';
import { circleMutations } from './circles/mutations';
import { expenseMutations } from './expenses/mutations';
import { medicationMutations } from './medications/mutations';
import { memberMutations } from './members/mutations';
import { noteMutations } from './notes/mutations';
import { payrollMutations } from './payroll/mutations';
import { profileMutations } from './profile/mutations';
import type { Mutation } from './sync/mutation';
import { taskMutations } from './tasks/mutations';
import { vitalMutations } from './vitals/mutations';

export const MUTATIONS: readonly Mutation[] = [
    ...circleMutations,
    ...profileMutations,
    ...memberMutations,
    ...vitalMutations,
    ...calendarMutations,
    ...medicationMutations,
    ...taskMutations,
    ...noteMutations,
    ...payrollMutations,
    ...expenseMutations,
];

const mutationsByName = new Map(
    MUTATIONS.map((mutation) => [mutation.name, mutation]),
);

export function findMutation(name: string): Mutation | undefined {
    return mutationsByName.get(name);
}
