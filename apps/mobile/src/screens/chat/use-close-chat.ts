import type { ChatSession } from '@marva/domain/chat/chat-session';
import { closeChat } from '../../features/chat/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { useConfirmAction } from '../../stores/feedback-store';

/** The returned function closes `chat` after a confirmation. The first reply cancels it, since that ends the refund. */
export function useCloseChat(
    chat: ChatSession | undefined,
): () => Promise<void> {
    const { t } = useFormatter();
    const confirmAction = useConfirmAction([chat?.id, chat?.hasReply].join());
    return async () => {
        if (!chat) return;
        const isConfirmed = await confirmAction({
            title: t('chat.closeTitle'),
            message: t(
                chat.hasReply ? 'chat.closeMessage' : 'chat.closeRefundMessage',
            ),
            confirmLabel: t('chat.close'),
            isDestructive: true,
        });
        if (isConfirmed) await closeChat(chat.id);
    };
}
