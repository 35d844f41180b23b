import { listActiveMarks } from '@marva/domain/medications/marks';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { showErrorToast } from '../../stores/feedback-store';
import { listViewRecords, selectView } from '../../sync/optimistic-view';
import type { SyncState } from '../../sync/sync-state';
import { discardMutation } from './mutations';
import { useSyncState, type QueuedMutation } from './queries';
import { isRetainedMark } from './queue-status';

function selectResolvedEntries(state: SyncState): QueuedMutation[] {
    return state.queue
        .filter(isRetainedMark)
        .filter(({ id, circleId }) =>
            listViewRecords(selectView(state, circleId), 'doseEvent').some(
                (dose) =>
                    dose.marks.some((mark) => mark.id === id) &&
                    listActiveMarks(dose).length < 2,
            ),
        );
}

/** Acknowledges a retained mark's queue entry once an undo leaves its dose with fewer than two marks. */
export function RetainedMarkCleanup(): null {
    const entries = useSyncState(useShallow(selectResolvedEntries));
    useEffect(() => {
        Promise.all(entries.map(discardMutation)).catch(showErrorToast);
    }, [entries]);
    return null;
}
