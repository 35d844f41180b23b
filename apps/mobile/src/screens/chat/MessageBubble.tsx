import type { ChatMessage, NewMessageInput } from '@marva/domain/chat/messages';
import { memo, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { copyText } from '../../components/ui/copy-text';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { UserParagraph } from '../../components/ui/UserParagraph';
import type { OutboxEntry } from '../../features/chat/chat-outbox';
import { discardOutboxEntry } from '../../features/chat/mutations';
import { useDraft } from '../../features/chat/use-draft';
import { describeErrorBody } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { confirmAction } from '../../stores/feedback-store';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { SummaryView } from './SummaryView';

const TAIL_RADIUS = 4;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    bubble: {
        maxWidth: '86%',
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: RADIUS.button,
        borderWidth: 1,
    },
    // Cancels the buttons' padding, so their labels align with the text.
    actions: { marginHorizontal: -12, marginBottom: -8 },
    own: {
        alignSelf: 'flex-end',
        borderTopEndRadius: TAIL_RADIUS,
        borderColor: `${tones.blue.color}40`,
        backgroundColor: tones.blue.container,
    },
    received: {
        alignSelf: 'flex-start',
        borderTopStartRadius: TAIL_RADIUS,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
}));

interface BubbleProps {
    content: Pick<NewMessageInput, 'text' | 'summary'>;
    isOwn: boolean;
    /** The lines under the content. */
    children: ReactNode;
}

function Bubble({
    content: { text, summary },
    isOwn,
    children,
}: BubbleProps): ReactNode {
    const styles = useStyles();
    return (
        <Column
            gap={2}
            testID='chat-message'
            style={[styles.bubble, isOwn ? styles.own : styles.received]}
        >
            {summary && <SummaryView summary={summary} />}
            {text ? <UserParagraph selectable>{text}</UserParagraph> : null}
            {children}
        </Column>
    );
}

export const MessageBubble = memo(function MessageBubble({
    message,
    isOwn,
}: {
    message: ChatMessage;
    isOwn: boolean;
}): ReactNode {
    const { t, joinParts, formatTime } = useFormatter();
    const author =
        message.authorRole === 'expert' &&
        (message.authorName || t('chat.formerExpert'));
    return (
        <Bubble content={message} isOwn={isOwn}>
            <AppText variant='caption'>
                {joinParts(author, formatTime(message.sentAt))}
            </AppText>
        </Bubble>
    );
});

function RefusedBubble({
    content,
    reason,
    onDiscard,
}: Pick<BubbleProps, 'content'> & {
    reason: string;
    onDiscard(): unknown;
}): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const { text } = content;
    const discardMessage = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('chat.discardMessageTitle'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await onDiscard();
    };
    return (
        <Bubble content={content} isOwn>
            <Row gap={4}>
                <Icon name='alert-circle' size={14} color='danger' />
                <AppText variant='caption' color='danger'>
                    {t('chat.notSentReason', { reason })}
                </AppText>
            </Row>
            <Row gap={0} isWrapping style={styles.actions}>
                {text ? (
                    <Button
                        variant='text'
                        label={t('common.copy')}
                        onPress={() => copyText(t, text)}
                    />
                ) : null}
                <Button
                    variant='text'
                    tone='danger'
                    label={t('common.delete')}
                    onPress={discardMessage}
                />
            </Row>
        </Bubble>
    );
}

/** A message in the outbox: pending, or refused with its reason. */
export function UnsentBubble({ entry }: { entry: OutboxEntry }): ReactNode {
    const formatter = useFormatter();
    const content = entry.request.message ?? {};
    return entry.error ? (
        <RefusedBubble
            content={content}
            reason={describeErrorBody(formatter, entry.error)}
            onDiscard={() => discardOutboxEntry(entry)}
        />
    ) : (
        <Bubble content={content} isOwn>
            <Row gap={4}>
                <Icon name='time-outline' size={14} color='caption' />
                <AppText variant='caption'>
                    {formatter.t('chat.sending')}
                </AppText>
            </Row>
        </Bubble>
    );
}

/** The text that was being typed when the conversation closed. */
export function DraftBubble({ sessionId }: { sessionId: string }): ReactNode {
    const { t } = useFormatter();
    const [text, setText] = useDraft(sessionId);
    return text.trim() ? (
        <RefusedBubble
            content={{ text }}
            reason={t('chat.errors.chat_closed')}
            onDiscard={() => setText('')}
        />
    ) : null;
}
