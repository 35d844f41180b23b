import {
    changeMemberRole,
    removeMember,
} from '@marva/domain/members/mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import { sendRequest } from '../../api/client';
import { updateAccountFromServer } from '../auth/account';
import { submitMutation } from '../sync/mutations';

export function saveMemberRole(
    input: InputOf<typeof changeMemberRole>,
): Promise<void> {
    return submitMutation(changeMemberRole, input);
}

export function removeFromCircle(userId: string): Promise<void> {
    return submitMutation(removeMember, { userId });
}

/** Removes `circleId` and its cache from the device once `endAccess` has succeeded. */
function exitCircle(
    circleId: string,
    endAccess: () => Promise<unknown>,
): Promise<void> {
    return updateAccountFromServer(async ({ circles }) => {
        await endAccess();
        return { circles: (circles ?? []).filter(({ id }) => id !== circleId) };
    });
}

export function leaveCircle(circleId: string, userId: string): Promise<void> {
    return exitCircle(circleId, () =>
        submitMutation(removeMember, { userId }, circleId),
    );
}

export function deleteCircle(
    circleId: string,
    body: { patientName: string },
): Promise<void> {
    return exitCircle(circleId, () =>
        sendRequest({
            method: 'DELETE',
            path: `/v1/circles/${circleId}`,
            body,
        }),
    );
}
