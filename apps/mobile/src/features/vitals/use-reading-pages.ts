import type { ListPage } from '@marva/domain/sync/records';
import { addDays } from '@marva/domain/time/local-date';
import { getDayStart, type Instant } from '@marva/domain/time/zoned-time';
import { selectReadings } from '@marva/domain/vitals/periods';
import type { VitalReading } from '@marva/domain/vitals/records';
import { useMemo, useState } from 'react';
import { sendRequest } from '../../api/client';
import { useSession } from '../auth/queries';
import { useCircle } from '../circles/queries';
import { useHistoryStart, useRecords, useSyncState } from '../sync/queries';
import type { ChartData } from './chart-geometry';
import type { Reading } from './queries';

const PAGE_SIZE = 100;

interface PagePosition {
    /** Identifies the list that was extended. */
    listKey: string;
    start: Instant;
    /** Undefined before the first request, null after the last. */
    cursor?: string | null;
}

interface ReadingPages {
    /** Newest first. */
    readings: Reading[];
    isExhausted: boolean;
    loadEarlierPage(): Promise<void>;
}

/** Extends the readings of a chart into the past: first with the rest of the cache, then page by page from the server. */
export function useReadingPages({
    type,
    period,
    readings: periodReadings,
}: ChartData): ReadingPages {
    const { engine } = useSession();
    const { id: circleId, timezone } = useCircle();
    const records = useRecords('vital');
    const historyStart = useHistoryStart() ?? period.from;
    const generation = useSyncState(
        (state) => state.caches[circleId]?.generation,
    );
    const listKey = [circleId, generation, type, period.from].join();
    const periodStart = getDayStart(period.from, timezone);
    const [position, setPosition] = useState<PagePosition>();
    const { start = periodStart, cursor }: Partial<PagePosition> =
        position?.listKey === listKey ? position : {};

    async function loadEarlierPage(): Promise<void> {
        const loadedFrom =
            historyStart < period.from ? historyStart : period.from;
        const cachedRange = {
            start: getDayStart(loadedFrom, timezone),
            end: start,
        };
        if (selectReadings(records, type, cachedRange).length > 0)
            return setPosition({ listKey, start: cachedRange.start });

        const { items, nextCursor } = await sendRequest<ListPage<VitalReading>>(
            {
                path: `/v1/circles/${circleId}/vitals`,
                params: {
                    type,
                    to: addDays(loadedFrom, -1),
                    limit: PAGE_SIZE,
                    cursor,
                },
            },
        );
        engine.replicas.addHistory(circleId, 'vital', items);
        setPosition({
            listKey,
            start: items.at(-1)?.takenAt ?? start,
            cursor: nextCursor,
        });
    }

    const readings = useMemo(
        () =>
            [
                ...selectReadings(records, type, { start, end: periodStart }),
                ...periodReadings,
            ].reverse(),
        [records, type, start, periodStart, periodReadings],
    );
    return { readings, isExhausted: cursor === null, loadEarlierPage };
}
