import type { markDose } from '@marva/domain/medications/dose-mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import { getLiveRecord } from '@marva/domain/sync/record-tables';
import { useFormatter } from '../../i18n/use-formatter';
import { selectView } from '../../sync/optimistic-view';
import { useSyncState } from './queries';
import { isRetainedMark } from './queue-status';

const MAX_LABEL_COUNT = 3;

/** Names the doses of the retained marks, in any circle: `Aspirin · Ramipril (6 Jan) · Metformin · +2`. */
export function useRetainedDoseLabel(): string {
    const { today, joinParts, formatDate } = useFormatter();
    return useSyncState((state) => {
        const labels = new Set(
            state.queue.filter(isRetainedMark).map(({ circleId, input }) => {
                const { medicationId, date, time } = input as InputOf<
                    typeof markDose
                >;
                const name =
                    getLiveRecord(
                        selectView(state, circleId),
                        'medication',
                        medicationId,
                    )?.name ?? time;
                return date === today
                    ? name
                    : `${joinParts(name)} (${formatDate(date, 'short')})`;
            }),
        );
        return joinParts(
            ...[...labels].slice(0, MAX_LABEL_COUNT),
            labels.size > MAX_LABEL_COUNT &&
                `+${labels.size - MAX_LABEL_COUNT}`,
        );
    });
}
