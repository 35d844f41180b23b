import type { Invite, InviteRole } from '@marva/domain/circles/invites';
import { setStatusNote } from '@marva/domain/circles/mutations';
import type { CircleSummary } from '@marva/domain/circles/records';
import type { NewCircleInput } from '@marva/domain/circles/schemas';
import type { Instant } from '@marva/domain/time/zoned-time';
import { queryClient, sendRequest } from '../../api/client';
import { getNow } from '../../lib/clock';
import { updateAccount, updateAccountFromServer } from '../auth/account';
import { submitMutation } from '../sync/mutations';
import { getInvitesQueryKey } from './queries';

export function selectCircle(circleId: string | null): Promise<void> {
    return updateAccount({ activeCircleId: circleId });
}

function enterCircle(path: string, body: object): Promise<void> {
    return updateAccountFromServer(async ({ circles }) => {
        const circle = await sendRequest<CircleSummary>({
            method: 'POST',
            path,
            body,
        });
        return {
            circles: [
                ...(circles ?? []).filter(({ id }) => id !== circle.id),
                circle,
            ],
            activeCircleId: circle.id,
        };
    });
}

export function createCircle(input: NewCircleInput): Promise<void> {
    return enterCircle('/v1/circles', input);
}

export function joinCircle(input: { code: string }): Promise<void> {
    return enterCircle('/v1/circles/join', input);
}

export async function createInvite(
    circleId: string,
    role: InviteRole,
): Promise<void> {
    const invite = await sendRequest<Invite>({
        method: 'POST',
        path: `/v1/circles/${circleId}/invites`,
        body: { role },
    });
    queryClient.setQueryData<Invite[]>(
        getInvitesQueryKey(circleId),
        (invites = []) => [
            ...invites.filter((other) => other.role !== role),
            invite,
        ],
    );
}

/** Never stamps a time before that of the note on screen, so a slow device clock does not make the new note outdated. */
export function saveStatusNote(
    statusNote: string | null,
    replacedNoteAt: Instant | null,
): Promise<void> {
    const now = getNow();
    return submitMutation(setStatusNote, {
        statusNote,
        writtenAt:
            replacedNoteAt && replacedNoteAt > now ? replacedNoteAt : now,
    });
}
