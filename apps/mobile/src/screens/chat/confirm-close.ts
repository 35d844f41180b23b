import type { ChatSession } from '@marva/domain/chat/chat-session';
import type { TFunction } from 'i18next';
import { closeChat } from '../../features/chat/mutations';
import { confirmAction } from '../../stores/feedback-store';

export async function confirmAndCloseChat(
    t: TFunction,
    { id, hasReply }: ChatSession,
): Promise<void> {
    const isConfirmed = await confirmAction({
        title: t('chat.closeTitle'),
        message: t(hasReply ? 'chat.closeMessage' : 'chat.closeRefundMessage'),
        confirmLabel: t('chat.close'),
        isDestructive: true,
    });
    if (isConfirmed) await closeChat(id);
}
