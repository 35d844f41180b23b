import {
    useCurrentMember,
    useMemberNames,
} from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Returns a function from a value of `EventFilter.assigneeIds` to its label. */
export function useAssigneeFilterLabels(): (
    assigneeId: string | null,
) => string {
    const { t } = useFormatter();
    const { id } = useCurrentMember();
    const getMemberName = useMemberNames();
    return (assigneeId) => {
        if (assigneeId === null) return t('calendar.needsSomeone');
        return assigneeId === id
            ? t('calendar.mine')
            : getMemberName(assigneeId);
    };
}
