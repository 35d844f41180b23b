import { sortBy } from '@marva/domain/collections';
import {
    countRecentGivenMarks,
    findLastGivenDose,
    type MarkedDose,
} from '@marva/domain/medications/daily-doses';
import type { DoseContext } from '@marva/domain/medications/dose-warnings';
import { listDoses } from '@marva/domain/medications/doses';
import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import { useMemo } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { parseDateParameter } from '../../navigation/parameters';
import { useNow } from '../../stores/clock-store';
import {
    useRecordHistory,
    useRecords,
    type HistoryStatus,
    type ViewRecord,
} from '../sync/queries';

export type Medication = ViewRecord<'medication'>;
export type Dose = ViewRecord<'doseEvent'>;

/** Addresses a dose in a URL. */
export interface DoseParams {
    date: string;
    id: string;
}

function filterDoses(
    doses: readonly Dose[],
    medicationId: string | undefined,
): readonly Dose[] {
    return medicationId
        ? doses.filter((dose) => dose.medicationId === medicationId)
        : doses;
}

/** All medications, past ones included, by name. */
export function useMedications(): Medication[] {
    const medications = useRecords('medication');
    return useMemo(
        () =>
            sortBy(
                medications,
                ({ name, id }) => `${name.toLowerCase()} ${id}`,
            ),
        [medications],
    );
}

export function useDoseContext(): DoseContext {
    return {
        medications: useRecords('medication'),
        doseEvents: useRecords('doseEvent'),
        now: useNow(),
    };
}

/** The doses of the inclusive date range, in time order. */
export function useDoses(
    from: LocalDate,
    to: LocalDate,
    medicationId?: string,
): Dose[] {
    const { timezone } = useFormatter();
    const { medications, doseEvents, now } = useDoseContext();
    return useMemo(
        () =>
            listDoses(
                medications.filter(
                    ({ id }) => !medicationId || id === medicationId,
                ),
                filterDoses(doseEvents, medicationId),
                { from, to, timezone, now },
            ),
        [medications, doseEvents, from, to, timezone, now, medicationId],
    );
}

/** Fetches the doses of `date` if it precedes the cache; until then they would be listed as missed. */
export function useDoseHistory(date: LocalDate): HistoryStatus {
    return useRecordHistory('doseEvent', { from: date, to: date });
}

export function useDose(params: DoseParams): Dose | undefined {
    const { today } = useFormatter();
    const date = parseDateParameter(params.date) ?? today;
    const { isLoading, error } = useDoseHistory(date);
    const doses = useDoses(addDays(date, -2), addDays(date, 2));
    return isLoading || error
        ? undefined
        : doses.find(({ id }) => id === params.id);
}

/** The latest Given and the count of the last 24 hours, of one medication or of all. */
export function useGivenSummary(medicationId?: string): {
    last?: MarkedDose;
    recentCount: number;
} {
    const now = useNow();
    const doseEvents = useRecords('doseEvent');
    return useMemo(() => {
        const doses = filterDoses(doseEvents, medicationId);
        return {
            last: findLastGivenDose(doses),
            recentCount: countRecentGivenMarks(doses, now),
        };
    }, [doseEvents, medicationId, now]);
}
