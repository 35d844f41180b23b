import { countUnreadMessages } from '@marva/domain/chat/chat-session';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FixedArea } from '../components/layout/FixedArea';
import { Banner } from '../components/ui/Banner';
import { MessageCard } from '../components/ui/MessageCard';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { Column } from '../components/ui/Stack';
import { useFormatter } from '../i18n/use-formatter';
import { navigationRef } from '../navigation/actions';
import type { ScreenProps } from '../navigation/area';
import { ChatRow } from '../screens/chat/ChatRow';
import { GUTTER } from '../styles/theme';
import { createThemedStyles } from '../styles/themed-styles';
import { useIsWideLayout } from '../styles/use-layout';
import { CenteredPanel } from './ConsoleFrame';
import { ConsoleList, LIST_NAMES, type ListName } from './ConsoleList';
import { ConsoleThread } from './ConsoleThread';
import { claimChat } from './mutations';
import { NotificationsOffBanner } from './NotificationsOffBanner';
import { useAssignedChats, useWaitingChats } from './queries';
import { WaitingRow } from './WaitingRow';

const useStyles = createThemedStyles(({ palette }) => ({
    panes: { flex: 1, flexDirection: 'row' },
    sidebar: { width: 420, borderEndWidth: 1, borderColor: palette.outline },
    toolbar: { padding: GUTTER, paddingBottom: 12 },
}));

function setSelection(selection: {
    list?: ListName;
    sessionId?: string;
}): void {
    navigationRef.setParams(selection);
}

function formatItemCount({
    data,
    hasNextPage,
}: UseInfiniteQueryResult<unknown[]>): string | null {
    return data?.length ? `${data.length}${hasNextPage ? '+' : ''}` : null;
}

/** The lists beside the selected conversation; a narrow window shows one of the two. */
export function ConsoleWorkspace({
    params,
}: ScreenProps<'Console'>): ReactNode {
    const { t, joinParts } = useFormatter();
    const styles = useStyles();
    const isWide = useIsWideLayout();
    const queries = {
        queue: useWaitingChats(),
        open: useAssignedChats('open'),
        history: useAssignedChats('closed'),
    };
    const sessionId = params?.sessionId;
    const listName =
        LIST_NAMES.find((name) => name === params?.list) ??
        (sessionId ? 'open' : 'queue');
    const unreadCount = countUnreadMessages(
        queries.open.data?.filter(({ id }) => id !== sessionId) ?? [],
    );

    return (
        <View style={styles.panes}>
            {(isWide || !sessionId) && (
                <Column
                    gap={0}
                    isFlexible={!isWide}
                    style={isWide && styles.sidebar}
                >
                    <FixedArea style={styles.toolbar}>
                        <SegmentedControl
                            choices={LIST_NAMES.map((name) => ({
                                value: name,
                                label: joinParts(
                                    t(`chat.console.lists.${name}`),
                                    name !== 'history' &&
                                        formatItemCount(queries[name]),
                                ),
                            }))}
                            value={listName}
                            onChange={(list) => setSelection({ list })}
                        />
                        <NotificationsOffBanner />
                        {queries[listName].isRefetchError && (
                            <Banner
                                tone='warning'
                                icon='cloud-offline-outline'
                                text={t('chat.console.outdated')}
                            />
                        )}
                        {listName !== 'open' && unreadCount > 0 && (
                            <Banner
                                tone='brand'
                                icon='chatbubble-outline'
                                text={t('chat.unreadCount', {
                                    count: unreadCount,
                                })}
                                action={{
                                    label: t('chat.console.show'),
                                    onPress: () =>
                                        setSelection({ list: 'open' }),
                                }}
                            />
                        )}
                    </FixedArea>
                    {listName === 'queue' ? (
                        <ConsoleList
                            name={listName}
                            query={queries.queue}
                            renderRow={(chat) => (
                                <WaitingRow
                                    chat={chat}
                                    onClaim={() =>
                                        claimChat(chat.id).then(() =>
                                            setSelection({
                                                list: 'open',
                                                sessionId: chat.id,
                                            }),
                                        )
                                    }
                                />
                            )}
                        />
                    ) : (
                        <ConsoleList
                            key={listName}
                            name={listName}
                            query={queries[listName]}
                            selectedId={sessionId}
                            renderRow={(chat) => (
                                <ChatRow
                                    chat={chat}
                                    onPress={() =>
                                        setSelection({
                                            list: listName,
                                            sessionId: chat.id,
                                        })
                                    }
                                />
                            )}
                        />
                    )}
                </Column>
            )}
            {sessionId ? (
                <ConsoleThread
                    key={sessionId}
                    sessionId={sessionId}
                    onLeave={() =>
                        setSelection({ list: listName, sessionId: undefined })
                    }
                />
            ) : (
                isWide && (
                    <CenteredPanel>
                        <MessageCard
                            icon='chatbubbles-outline'
                            title={t('chat.console.noSelectionTitle')}
                            message={t('chat.console.noSelectionMessage')}
                        />
                    </CenteredPanel>
                )
            )}
        </View>
    );
}
