import type { ReactNode } from 'react';
import { FixedArea } from '../components/layout/FixedArea';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { IconTile } from '../components/ui/IconTile';
import { MessageCard } from '../components/ui/MessageCard';
import { Column, Row } from '../components/ui/Stack';
import { useChatThread } from '../features/chat/queries';
import { isAccessRefusal } from '../features/sync/use-stored-query';
import { LANGUAGE_NAMES } from '../i18n/translator';
import { useFormatter } from '../i18n/use-formatter';
import { ThreadMenu } from '../screens/chat/ThreadMenu';
import { ThreadView } from '../screens/chat/ThreadView';
import { TOPIC_APPEARANCES } from '../screens/chat/topics';
import { useCloseChat } from '../screens/chat/use-close-chat';
import { confirmAction, type Action } from '../stores/feedback-store';
import { GUTTER } from '../styles/theme';
import { createThemedStyles } from '../styles/themed-styles';
import { useIsWideLayout } from '../styles/use-layout';
import { releaseChat } from './mutations';

const useStyles = createThemedStyles(({ palette }) => ({
    header: {
        padding: GUTTER,
        marginBottom: 12,
        borderBottomWidth: 1,
        borderColor: palette.outline,
    },
}));

export function ConsoleThread({
    sessionId,
    onLeave,
}: {
    sessionId: string;
    onLeave(): void;
}): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const styles = useStyles();
    const isWide = useIsWideLayout();
    const query = useChatThread(sessionId);
    const chat = isAccessRefusal(query.error) ? undefined : query.data?.chat;
    const closeChat = useCloseChat(chat);
    const confirmAndRelease = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('chat.console.releaseTitle'),
            message: t('chat.console.releaseMessage'),
            confirmLabel: t('chat.console.release'),
        });
        if (isConfirmed) await releaseChat(sessionId).then(onLeave);
    };
    const actions: Action[] = [
        { label: t('chat.console.release'), onPress: confirmAndRelease },
        {
            label: t('chat.close'),
            onPress: closeChat,
        },
    ];

    return (
        <Column gap={0} isFlexible>
            <FixedArea style={styles.header}>
                <Row>
                    <Row gap={12} isFlexible>
                        {isWide ? (
                            <IconTile
                                size={44}
                                {...(chat
                                    ? TOPIC_APPEARANCES[chat.topic]
                                    : { icon: 'chatbubbles-outline' })}
                            />
                        ) : (
                            <IconButton
                                icon='chevron-back'
                                label={t('common.back')}
                                onPress={onLeave}
                            />
                        )}
                        {chat && (
                            <Column gap={0} isFlexible>
                                <AppText
                                    variant='title'
                                    role='heading'
                                    aria-level={2}
                                >
                                    {t(`chat.topics.${chat.topic}`)}
                                </AppText>
                                <AppText variant='caption'>
                                    {joinParts(
                                        chat.askerName,
                                        LANGUAGE_NAMES[chat.locale],
                                        formatDateTime(chat.openedAt),
                                    )}
                                </AppText>
                            </Column>
                        )}
                    </Row>
                    {chat?.state === 'open' &&
                        (isWide ? (
                            actions.map((action) => (
                                <Button
                                    key={action.label}
                                    {...action}
                                    isCompact
                                    variant='outline'
                                />
                            ))
                        ) : (
                            <ThreadMenu actions={actions} />
                        ))}
                </Row>
            </FixedArea>
            <ThreadView sessionId={sessionId} query={query}>
                {query.data?.messages.length === 0 && (
                    <MessageCard
                        icon='chatbubble-outline'
                        title={t('chat.console.noMessages')}
                        message={t('chat.console.emptyThreadMessage')}
                    />
                )}
            </ThreadView>
        </Column>
    );
}
