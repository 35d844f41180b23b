import { sortBy } from '@marva/domain/collections';
import { isUnseen } from '@marva/domain/notes/activity';
import type { ReactElement, ReactNode } from 'react';
import { DayGroupedList } from '../../components/layout/DayGroupedList';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
} from '../../features/circles/queries';
import { useActivity, usePreviousVisit } from '../../features/notes/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { ActivityRow } from './ActivityRow';

const FILTERS = ['all', 'notes'] as const;
const NOTE_ICON = 'reader-outline';

export function NotesScreen({ params }: ScreenProps<'Notes'>): ReactNode {
    const { t, formatDate, formatTimestamp } = useFormatter();
    const member = useCurrentMember();
    const filter = params?.filter === 'notes' ? 'notes' : 'all';
    const { entries, from, isLoading, error, retry, loadEarlier } = useActivity(
        filter === 'notes',
    );
    const seenAt = usePreviousVisit(entries);
    const unseenCount = entries.filter((entry) =>
        isUnseen(entry, member.id, seenAt),
    ).length;
    const addAction = {
        label: t('notes.add'),
        onPress: () => openScreen('NewNote'),
    };
    const date = formatDate(from);

    const renderHeader = (): ReactElement | null => {
        if (entries.length === 0) {
            return (
                <MessageCard
                    icon={NOTE_ICON}
                    tone='info'
                    title={
                        loadEarlier
                            ? t('notes.noneSince', { date })
                            : t(
                                  filter === 'notes'
                                      ? 'notes.noNotes'
                                      : 'notes.emptyTitle',
                              )
                    }
                    message={t('notes.emptyMessage')}
                    actions={[addAction]}
                />
            );
        }
        return seenAt && unseenCount > 0 ? (
            <Banner
                tone='brand'
                icon='time-outline'
                text={t('notes.unseenSince', {
                    count: unseenCount,
                    time: formatTimestamp(seenAt),
                })}
            />
        ) : null;
    };
    const renderFooter = (): ReactElement | null => {
        if (isLoading) return <LoadingCard />;
        if (error) return <ErrorCard error={error} onRetry={retry} />;
        return loadEarlier ? (
            <Button
                variant='outline'
                isCompact
                label={t('notes.showEarlier', { date })}
                onPress={loadEarlier}
            />
        ) : null;
    };

    return (
        <Screen
            title={t('notes.title')}
            hasTimes
            subtitle={useCircle().patientName}
            toolbar={
                <SegmentedControl
                    choices={FILTERS.map((value) => ({
                        value,
                        label: t(`notes.filters.${value}`),
                    }))}
                    value={filter}
                    onChange={(value) => openScreen('Notes', { filter: value })}
                />
            }
            addAction={entries.length > 0 && addAction}
            hasOwnScroll
        >
            <DayGroupedList
                key={filter}
                items={entries}
                getKey={(entry) => entry.key}
                getInstant={(entry) => entry.occurredAt}
                renderRow={(entry) => (
                    <ActivityRow
                        entry={entry}
                        isUnseen={isUnseen(entry, member.id, seenAt)}
                    />
                )}
                header={renderHeader()}
                footer={renderFooter()}
            />
        </Screen>
    );
}

export function NotesMoreEntry(): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const getMemberName = useMemberNames();
    const latest = sortBy(useRecords('note'), (note) => note.writtenAt).at(-1);
    return (
        <ListRow
            icon={NOTE_ICON}
            tone='info'
            title={t('notes.title')}
            subtitle={
                latest
                    ? t('notes.latest', {
                          name: getMemberName(latest.byUser),
                          time: formatInlineTimestamp(latest.writtenAt),
                      })
                    : t('notes.moreHint')
            }
            onPress={() => openScreen('Notes')}
        />
    );
}
