import type { DeletionMutations } from '@marva/domain/sync/deletion-mutations';
import type { Mutation } from '@marva/domain/sync/mutation';
import { getI18n } from '../../i18n/translator';
import { showToast } from '../../stores/feedback-store';
import { useLocaleStore } from '../../stores/locale-store';
import { requireSession } from '../../stores/session-store';
import type { QueuedMutation } from '../../sync/mutation-queue';

function requireActiveCircleId(): string {
    const { activeCircleId } = requireSession();
    if (!activeCircleId) throw new Error('no circle is active');
    return activeCircleId;
}

/** Resolves once the mutation is stored on the device and visible; an online-only one, once the server has applied it. */
export function submitMutation<Input extends object>(
    mutation: Mutation<Input>,
    input: NoInfer<Input>,
    circleId: string = requireActiveCircleId(),
): Promise<void> {
    return requireSession().engine.submitMutation(circleId, mutation, input);
}

/** Deletes the record with `id` and shows `message` with an Undo action. */
export async function deleteWithUndo(
    { remove, restore }: DeletionMutations,
    id: string,
    message: string,
): Promise<void> {
    const circleId = requireActiveCircleId();
    await submitMutation(remove, { id }, circleId);
    showToast(message, {
        label: getI18n(useLocaleStore.getState().locale).t('common.undo'),
        onPress: () => submitMutation(restore, { id }, circleId),
    });
}

export function retryMutation(entry: QueuedMutation): Promise<void> {
    return requireSession().engine.retryMutation(entry);
}

export function discardMutation(entry: QueuedMutation): Promise<void> {
    return requireSession().engine.discardMutation(entry.id);
}

export function resumeSync(): Promise<void> {
    return requireSession().engine.resumeSync();
}
