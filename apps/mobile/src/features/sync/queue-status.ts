import { markDose } from '@marva/domain/medications/dose-mutations';
import type { QueuedMutation } from '../../sync/mutation-queue';

const FINAL_ERROR_CODES = ['shift_changed', 'dose_undo_expired'];

/** A Given that loses a conflict is still stored on its dose. Its entry stays in the queue until the user acknowledges it. */
export function isRetainedMark({
    name,
    input,
    error,
}: QueuedMutation): boolean {
    return (
        name === markDose.name &&
        Reflect.get(input, 'state') === 'given' &&
        error?.code === 'already_marked'
    );
}

export function isRefusedMutation(entry: QueuedMutation): boolean {
    return entry.error !== undefined && !isRetainedMark(entry);
}

/** False when the entry is damaged, another member's write won, or its fixed input is always refused. */
export function isRetryable({ name, error }: QueuedMutation): boolean {
    return (
        Boolean(name) &&
        !error?.details.actorId &&
        !FINAL_ERROR_CODES.includes(error?.code ?? '')
    );
}
