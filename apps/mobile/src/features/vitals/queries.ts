import type { Locale } from '@marva/domain/locales';
import { toInstantRange, type Period } from '@marva/domain/time/period';
import { selectReadings } from '@marva/domain/vitals/periods';
import { VITAL_TYPES, type VitalType } from '@marva/domain/vitals/records';
import { findLatestReadings } from '@marva/domain/vitals/rules';
import { useMemo } from 'react';
import { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { useCircle, useMembers } from '../circles/queries';
import {
    useRecordHistory,
    useRecords,
    useSyncStatus,
    type HistoryStatus,
    type ViewRecord,
} from '../sync/queries';
import type { ChartData } from './chart-geometry';
import type { VitalsSource } from './documents';

export type Reading = ViewRecord<'vital'>;

export function useLatestReadings(): Partial<Record<VitalType, Reading>> {
    const readings = useRecords('vital');
    return useMemo(() => findLatestReadings(readings), [readings]);
}

function selectChartData(
    readings: readonly Reading[],
    type: VitalType,
    period: Period,
    timezone: string,
): ChartData {
    return {
        type,
        period,
        readings: selectReadings(
            readings,
            type,
            toInstantRange(period, timezone),
        ),
    };
}

/** The readings of `type` in `period`. They are incomplete while `history` is loading or has failed. */
export function useChartData(
    type: VitalType,
    period: Period,
): { data: ChartData; history: HistoryStatus } {
    const { timezone } = useCircle();
    const readings = useRecords('vital');
    const data = useMemo(
        () => selectChartData(readings, type, period, timezone),
        [readings, type, period, timezone],
    );
    return { data, history: useRecordHistory('vital', { ...period, type }) };
}

/** What a document in `locale` needs to cover every type in `period`. */
export function useVitalsSource(
    period: Period,
    locale: Locale,
): { source: VitalsSource; history: HistoryStatus } {
    const { timezone, today } = useFormatter();
    const readings = useRecords('vital');
    const charts = useMemo(
        () =>
            VITAL_TYPES.map((type) =>
                selectChartData(readings, type, period, timezone),
            ).filter((chart) => chart.readings.length > 0),
        [readings, period, timezone],
    );
    return {
        source: {
            formatter: new Formatter(locale, timezone, today),
            circle: useCircle(),
            members: useMembers(),
            period,
            charts,
            outdatedSince: useSyncStatus().outdatedSince,
        },
        history: useRecordHistory('vital', { ...period }),
    };
}
