import { sortBy } from '@marva/domain/collections';
import type { VitalType } from '@marva/domain/vitals/records';
import { findLatestReadings } from '@marva/domain/vitals/rules';
import { useMemo } from 'react';
import { useRecords, type ViewRecord } from '../sync/queries';

export type Reading = ViewRecord<'vital'>;

export function useLatestReadings(): Partial<Record<VitalType, Reading>> {
    const readings = useRecords('vital');
    return useMemo(() => findLatestReadings(readings), [readings]);
}

/** The readings of `type` on this device, newest first. */
export function useReadings(type: VitalType): Reading[] {
    const readings = useRecords('vital');
    return useMemo(
        () =>
            sortBy(
                readings.filter((reading) => reading.type === type),
                (reading) => reading.takenAt + reading.id,
                'desc',
            ),
        [readings, type],
    );
}
