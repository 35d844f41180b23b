import { sortBy } from '@marva/domain/collections';
import type { Locale } from '@marva/domain/locales';
import type { DoseEvent, Medication } from '@marva/domain/medications/records';
import { isCurrentMedication } from '@marva/domain/medications/schedule';
import type { Period } from '@marva/domain/time/period';
import type { Instant } from '@marva/domain/time/zoned-time';
import { useNow } from '../../stores/clock-store';
import {
    mergeHistories,
    useRecordHistory,
    useRecords,
    type HistoryStatus,
} from '../sync/queries';
import type { VitalsSource } from '../vitals/documents';
import { useVitalsSource } from '../vitals/queries';

export interface ReportSource extends VitalsSource {
    /** Including past ones, whose doses may fall in the period. */
    medications: readonly Medication[];
    currentMedications: readonly Medication[];
    doseEvents: readonly DoseEvent[];
    now: Instant;
}

export function useReportSource(
    period: Period,
    locale: Locale,
): { source: ReportSource; history: HistoryStatus } {
    const vitals = useVitalsSource(period, locale);
    const doseHistory = useRecordHistory('doseEvent', { ...period });
    const medications = useRecords('medication');
    const currentMedications = sortBy(
        medications.filter((medication) =>
            isCurrentMedication(medication, vitals.source.formatter.today),
        ),
        ({ name }) => name.toLowerCase(),
    );
    return {
        source: {
            ...vitals.source,
            medications,
            currentMedications,
            doseEvents: useRecords('doseEvent'),
            now: useNow(),
        },
        history: mergeHistories(vitals.history, doseHistory),
    };
}
