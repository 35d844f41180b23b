import type { NotificationRequest } from '../notifications/notification';
import type { MutationContext } from '../sync/mutation';
import type { RecordReader } from '../sync/reads';
import { assertMemberReference } from './membership';

type PrepareAssignment = (
    previousId: string | null,
    assigneeId: string | null | undefined,
    path: string,
    context: MutationContext,
) => RecordReader<NotificationRequest[]>;

/** Returns a reader that validates a change of assignee, and requests the notification with `text` that opens `path` for the new one. */
export function createAssignmentReader(
    text: NotificationRequest['text'],
): PrepareAssignment {
    return function* (previousId, assigneeId, path, { actor, mutationId }) {
        if (!assigneeId || assigneeId === previousId || assigneeId === actor.id)
            return [];
        yield* assertMemberReference('assigneeId', assigneeId);
        return [
            {
                category: 'assignment',
                deduplicationKey: `assignment:${mutationId}`,
                userIds: [assigneeId],
                actorId: actor.id,
                path,
                text,
            },
        ];
    };
}
