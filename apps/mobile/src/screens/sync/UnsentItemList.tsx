import type { ReactNode } from 'react';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { openTarget } from '../../features/notifications/open-target';
import type { UnsentItem } from '../../features/settings/unsent-items';
import { useOptionalCircle } from '../../features/sync/active-circle';
import { useFormatter } from '../../i18n/use-formatter';

const KINDS = {
    receipt: { icon: 'receipt-outline', titleKey: 'expenses.receipt' },
    message: { icon: 'chatbubble-outline', titleKey: 'sync.chatMessage' },
} as const;

export function UnsentItemList({ items }: { items: UnsentItem[] }): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    // The expert console has no circle and does not mount the targets' routes.
    const canOpen = Boolean(useOptionalCircle());
    return (
        <ListCard>
            {items.map(({ id, kind, text, queuedAt, isRefused, target }) => (
                <ListRow
                    key={id}
                    icon={KINDS[kind].icon}
                    title={t(KINDS[kind].titleKey)}
                    subtitle={joinParts(formatDateTime(queuedAt), text)}
                    onPress={canOpen ? () => openTarget(target) : undefined}
                >
                    {isRefused ? (
                        <Pill
                            tone='danger'
                            icon='alert-circle-outline'
                            label={t('sync.notSaved')}
                        />
                    ) : (
                        <PendingPill />
                    )}
                </ListRow>
            ))}
        </ListCard>
    );
}
