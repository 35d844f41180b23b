import type { InboxItem } from '@marva/domain/notifications/inbox';
import type { NotificationCategory } from '@marva/domain/notifications/notification';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DayGroupedList } from '../../components/layout/DayGroupedList';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import type { Appearance } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { UnreadDot } from '../../components/ui/UnreadDot';
import { useSession } from '../../features/auth/queries';
import { markAsRead, useInbox } from '../../features/notifications/inbox';
import { openTarget } from '../../features/notifications/open-target';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsStackedLayout } from '../../styles/use-layout';

/** `hasDetails`: the body says more than "open the app". */
const CATEGORY_APPEARANCES: Record<
    NotificationCategory,
    Appearance & { hasDetails?: boolean }
> = {
    missedDose: {
        icon: 'alert-circle-outline',
        tone: 'danger',
        hasDetails: true,
    },
    duplicateDose: {
        icon: 'warning-outline',
        tone: 'danger',
        hasDetails: true,
    },
    doseCorrected: {
        icon: 'information-circle-outline',
        tone: 'info',
        hasDetails: true,
    },
    doseMarked: { icon: 'pill', tone: 'success', hasDetails: true },
    doseSkipped: {
        icon: 'remove-circle-outline',
        tone: 'neutral',
        hasDetails: true,
    },
    doseUndone: {
        icon: 'arrow-undo-outline',
        tone: 'warning',
        hasDetails: true,
    },
    medicationChanged: {
        icon: 'medkit-outline',
        tone: 'warning',
        hasDetails: true,
    },
    assignment: { icon: 'hand-right-outline', tone: 'brand' },
    note: { icon: 'reader-outline', tone: 'info' },
    memberJoined: { icon: 'people-outline', tone: 'violet' },
    documentExpiry: { icon: 'document-text-outline', tone: 'warning' },
    chatReply: { icon: 'chatbubbles-outline', tone: 'blue' },
};

function InboxRow({
    item,
    isNew,
}: {
    item: InboxItem;
    isNew: boolean;
}): ReactNode {
    const { t, joinParts, formatTime } = useFormatter();
    const circles = useSession().circles ?? [];
    const { icon, tone, hasDetails } = CATEGORY_APPEARANCES[item.category];
    const patientName =
        circles.length > 1 &&
        circles.find(({ id }) => id === item.circleId)?.patientName;
    return (
        <ListRow
            testID='inbox-row'
            leading={
                !useIsStackedLayout() && <IconTile icon={icon} tone={tone} />
            }
            title={item.title}
            trailing={
                isNew ? <UnreadDot label={t('notifications.unread')} /> : null
            }
            onPress={() =>
                openTarget({
                    circleId: item.circleId,
                    path: item.path,
                    inboxId: item.readAt ? undefined : item.id,
                })
            }
        >
            {hasDetails && (
                <AppText variant='caption' color='secondary'>
                    {item.body}
                </AppText>
            )}
            <AppText variant='caption'>
                {joinParts(
                    formatTime(item.createdAt),
                    item.actorName,
                    patientName &&
                        t('notifications.circleOf', { name: patientName }),
                )}
            </AppText>
        </ListRow>
    );
}

export function InboxScreen(): ReactNode {
    const { t } = useFormatter();
    const {
        data,
        dataUpdatedAt,
        error,
        isPending,
        isFetching,
        isFetchedAfterMount,
        isFetchingNextPage,
        isFetchNextPageError,
        hasNextPage,
        fetchNextPage,
        refetch,
    } = useInbox();
    const items = data?.pages.flatMap((page) => page.items) ?? [];

    // What is unread on opening is marked as read, and keeps its dot until the screen closes. Later arrivals stay unread.
    const [initialUnread, setInitialUnread] = useState<InboxItem[]>();
    if (!initialUnread && isFetchedAfterMount && dataUpdatedAt > 0 && !error)
        setInitialUnread(items.filter((item) => !item.readAt));
    const until = initialUnread?.[0]?.createdAt;
    useEffect(() => {
        if (until) void markAsRead({ until });
    }, [until]);

    const renderStatus = (): ReactElement | null => {
        if (isPending || isFetchingNextPage) return <LoadingCard />;
        if (error && (!data || isFetchNextPageError))
            return <ErrorCard error={error} onRetry={() => refetch()} />;
        return items.length === 0 ? (
            <MessageCard
                icon='notifications-outline'
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
            />
        ) : null;
    };
    return (
        <Screen
            title={t('notifications.title')}
            hasTimes
            actions={
                <IconButton
                    icon='options-outline'
                    label={t('notifications.settings')}
                    onPress={() => openScreen('NotificationSettings')}
                />
            }
            hasOwnScroll
        >
            <DayGroupedList
                items={items}
                getKey={(item) => item.id}
                getInstant={(item) => item.createdAt}
                renderRow={(item) => (
                    <InboxRow
                        item={item}
                        isNew={
                            !item.readAt ||
                            !!initialUnread?.some(({ id }) => id === item.id)
                        }
                    />
                )}
                footer={renderStatus()}
                onEndReached={() =>
                    hasNextPage && !isFetching && !error && void fetchNextPage()
                }
            />
        </Screen>
    );
}
