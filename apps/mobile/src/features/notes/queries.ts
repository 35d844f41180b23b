import {
    buildActivity,
    type ActivityEntry,
} from '@marva/domain/notes/activity';
import { CACHED_HISTORY_DAYS } from '@marva/domain/sync/records';
import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import { getDayStart, type Instant } from '@marva/domain/time/zoned-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { useCircle, useCurrentMember } from '../circles/queries';
import {
    mergeHistories,
    useHistoryStart,
    useRecordHistory,
    useRecords,
    useSyncStatus,
    type HistoryStatus,
} from '../sync/queries';

interface Activity extends HistoryStatus {
    entries: ActivityEntry[];
    from: LocalDate;
    /** Absent once `from` precedes the circle. */
    loadEarlier?(): void;
}

/** The timeline of the cached days, which `loadEarlier` extends. */
export function useActivity(hasNotesOnly: boolean): Activity {
    const { today, timezone } = useFormatter();
    const { createdBy } = useCircle();
    const [extraDayCount, setExtraDayCount] = useState(0);
    const from = addDays(useHistoryStart() ?? today, -extraDayCount);
    const range = { from, to: today };
    const otherRange = hasNotesOnly ? { from: today, to: today } : range;
    const history = mergeHistories(
        useRecordHistory('note', range),
        useRecordHistory('taskInstance', otherRange),
        useRecordHistory('vital', otherRange),
        useRecordHistory('doseEvent', otherRange),
        useRecordHistory('deletedMedication', otherRange),
    );
    const notes = useRecords('note');
    const tasks = useRecords('taskInstance');
    const readings = useRecords('vital');
    const doses = useRecords('doseEvent');
    const medications = useRecords('medication');
    const deletedMedications = useRecords('deletedMedication');
    const start = getDayStart(from, timezone);
    const entries = useMemo(
        () =>
            buildActivity(
                hasNotesOnly
                    ? { notes }
                    : {
                          notes,
                          tasks,
                          readings,
                          doses,
                          medications: [...medications, ...deletedMedications],
                      },
                start,
            ),
        [
            hasNotesOnly,
            notes,
            tasks,
            readings,
            doses,
            medications,
            deletedMedications,
            start,
        ],
    );
    // The circle's age is known only from its members; without its creator it may be older than all of them.
    const members = useRecords('member');
    const isExhausted =
        members.some(({ id }) => id === createdBy) &&
        members.every(({ joinedAt }) => joinedAt >= start);
    return {
        entries,
        from,
        ...history,
        loadEarlier: isExhausted
            ? undefined
            : () => setExtraDayCount(extraDayCount + CACHED_HISTORY_DAYS),
    };
}

/** Returns when the member last had the timeline open on this device, and records that they now see `entries`. */
export function usePreviousVisit(
    entries: readonly ActivityEntry[],
): Instant | null {
    const { id, circleId } = useCurrentMember();
    const { isCurrent } = useSyncStatus();
    const storageKey = `marva/activity-seen/${id}/${circleId}`;
    const [seenAt, setSeenAt] = useState<Instant | null>();
    // A storage failure costs only the highlighting of new entries.
    useEffect(() => {
        AsyncStorage.getItem(storageKey).then(setSeenAt, () => undefined);
    }, [storageKey]);
    useEffect(() => {
        if (seenAt !== undefined && isCurrent)
            AsyncStorage.setItem(storageKey, getNow()).catch(() => undefined);
    }, [storageKey, seenAt, isCurrent, entries]);
    return seenAt ?? null;
}
