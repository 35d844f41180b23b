import type { WaitingChat } from '@marva/domain/chat/chat-session';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../components/ui/Button';
import { ListCard } from '../components/ui/Card';
import type { IconName } from '../components/ui/Icon';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../components/ui/MessageCard';
import { GUTTER } from '../styles/theme';
import { createThemedStyles } from '../styles/themed-styles';

export const LIST_NAMES = ['queue', 'open', 'history'] as const;
export type ListName = (typeof LIST_NAMES)[number];

const EMPTY_ICONS: Record<ListName, IconName> = {
    queue: 'checkmark-done-outline',
    open: 'chatbubble-outline',
    history: 'archive-outline',
};

interface ConsoleListProps<Chat> {
    name: ListName;
    query: UseInfiniteQueryResult<Chat[]>;
    selectedId?: string;
    renderRow(chat: Chat): ReactNode;
}

const useStyles = createThemedStyles(({ tones }) => ({
    content: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
    selected: { borderColor: tones.brand.color },
}));

export function ConsoleList<Chat extends WaitingChat>({
    name,
    query,
    selectedId,
    renderRow,
}: ConsoleListProps<Chat>): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { data: chats, error, refetch, hasNextPage, fetchNextPage } = query;
    return (
        <FlatList
            data={chats}
            contentContainerStyle={styles.content}
            renderItem={({ item: chat }) => (
                <ListCard style={chat.id === selectedId && styles.selected}>
                    {renderRow(chat)}
                </ListCard>
            )}
            ListEmptyComponent={
                chats ? (
                    <MessageCard
                        icon={EMPTY_ICONS[name]}
                        title={t(`chat.console.emptyTitles.${name}`)}
                        message={t(`chat.console.emptyMessages.${name}`)}
                    />
                ) : error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                )
            }
            ListFooterComponent={
                hasNextPage ? (
                    <Button
                        variant='text'
                        label={t('chat.console.showMore')}
                        onPress={fetchNextPage}
                    />
                ) : null
            }
        />
    );
}
