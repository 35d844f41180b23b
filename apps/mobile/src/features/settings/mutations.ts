import { sendRequest } from '../../api/client';
import { requireSession } from '../../stores/session-store';
import { endSession } from '../auth/session';

/** Sends the queue first: a dose that the user marked must still reach the circle. */
export async function deleteAccount(): Promise<void> {
    await requireSession().engine.flushQueue();
    await sendRequest({ method: 'DELETE', path: '/v1/me' });
    await endSession({ shouldDiscardUnsent: true });
}
