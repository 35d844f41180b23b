import { groupBy, sortBy } from '../collections';
import { getEffectiveState, listGivenMarks } from '../medications/marks';
import type {
    DoseEvent,
    DoseState,
    MedicationLabel,
} from '../medications/records';
import type { Period } from '../time/period';

export const COUNTED_STATES = ['given', 'skipped', 'missed'] as const;

interface DoseTotals extends MedicationLabel, Period {
    isAsNeeded: boolean;
    counts: Record<(typeof COUNTED_STATES)[number], number>;
}

/** Counts `doses`, which are in time order, per medication and dose text, so that a change of dose shows. Pending doses are left out. */
export function summarizeDoses(doses: readonly DoseEvent[]): DoseTotals[] {
    const groups = groupBy(
        doses.filter((dose) => getEffectiveState(dose) !== 'pending'),
        (dose) =>
            JSON.stringify([
                dose.medicationId,
                dose.name,
                dose.doseText,
                dose.time === null,
            ]),
    );
    const totals = [...groups.values()].map((group) => {
        const { name, doseText, date, time } = group[0] as DoseEvent;
        const countDoses = (state: DoseState): number =>
            group.filter((dose) => getEffectiveState(dose) === state).length;
        return {
            name,
            doseText,
            from: date,
            to: group.at(-1)?.date ?? date,
            isAsNeeded: time === null,
            counts: {
                given: countDoses('given'),
                skipped: countDoses('skipped'),
                missed: countDoses('missed'),
            },
        };
    });
    return sortBy(totals, ({ name }) => name.toLowerCase());
}

export function isGivenRepeatedly(dose: DoseEvent): boolean {
    return listGivenMarks(dose).length > 1;
}

/** Lists the doses that were skipped, missed or given more than once. */
export function listIrregularDoses(doses: readonly DoseEvent[]): DoseEvent[] {
    return doses.filter(
        (dose) =>
            ['skipped', 'missed'].includes(getEffectiveState(dose)) ||
            isGivenRepeatedly(dose),
    );
}
