import type { EventInput } from '@marva/domain/calendar/schemas';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { formatPeriod } from '../../features/calendar/format';
import { useAssigneeConflict } from '../../features/calendar/queries';
import { useMemberNames } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** Names another event that the assignee of `draft` has at the same time. */
export function ConflictBanner({ draft }: { draft: EventInput }): ReactNode {
    const formatter = useFormatter();
    const getMemberName = useMemberNames();
    const conflict = useAssigneeConflict(draft);
    if (!conflict) return null;
    const summary = formatter.t('calendar.conflict', {
        name: getMemberName(conflict.assigneeId),
        title: conflict.title,
    });
    return (
        <Banner
            tone='warning'
            icon='warning-outline'
            text={`${summary}\n${formatPeriod(formatter, conflict)}`}
        />
    );
}
