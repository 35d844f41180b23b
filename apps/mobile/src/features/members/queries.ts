import type { CircleSummary } from '@marva/domain/circles/records';
import { isLastAdmin } from '@marva/domain/members/rules';
import { getLiveRecord } from '@marva/domain/sync/record-tables';
import { useShallow } from 'zustand/react/shallow';
import { listViewRecords, selectView } from '../../sync/optimistic-view';
import { useSession } from '../auth/queries';
import { useSyncState } from '../sync/queries';

/** The circles whose only admin is the signed-in user. */
export function useLastAdminCircles(): CircleSummary[] {
    const { circles } = useSession();
    return useSyncState(
        useShallow((state) =>
            (circles ?? []).filter(({ id }) =>
                isLastAdmin(
                    listViewRecords(selectView(state, id), 'member'),
                    state.userId,
                ),
            ),
        ),
    );
}

/** The patient's name in `circleId`, which need not be the active circle; undefined unless the user is its admin. */
export function useManagedCircleName(circleId: string): string | undefined {
    return useSyncState((state) => {
        const view = selectView(state, circleId);
        return getLiveRecord(view, 'member', state.userId)?.role === 'admin'
            ? getLiveRecord(view, 'circle', circleId)?.patientName
            : undefined;
    });
}
