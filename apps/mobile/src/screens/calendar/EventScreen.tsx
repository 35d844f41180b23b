import {
    listNextOccurrences,
    type Occurrence,
} from '@marva/domain/calendar/occurrences';
import { isOwnerOrPermitted } from '@marva/domain/permissions';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Screen } from '../../components/layout/Screen';
import { AppDialog } from '../../components/ui/AppDialog';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { formatTimeOnDate } from '../../features/calendar/format';
import {
    deleteEvent,
    listScopes,
    type SeriesScope,
} from '../../features/calendar/mutations';
import { useOccurrence } from '../../features/calendar/queries';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { copyToDeviceCalendar } from '../../lib/device-calendar';
import { goBack, openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useNow } from '../../stores/clock-store';
import { confirmAction } from '../../stores/feedback-store';
import { AssigneeCard } from './AssigneeCard';
import { AssigneeStatus } from './AssigneeStatus';
import { EventSummaryCard } from './EventSummaryCard';

type ScopedAction = 'editEvent' | 'deleteEvent';

const NEXT_TURN_COUNT = 4;

/** The occurrences of the series after `occurrence`, so that members can take turns. */
function NextTurnsSection({
    occurrence: { event, end, key },
}: {
    occurrence: Occurrence;
}): ReactNode {
    const formatter = useFormatter();
    const now = useNow();
    const turns = listNextOccurrences(
        [event],
        { instant: end > now ? end : now, count: NEXT_TURN_COUNT },
        formatter.timezone,
    ).filter((turn) => turn.key !== key);
    if (turns.length === 0) return null;
    return (
        <Section title={formatter.t('calendar.nextTurns')}>
            <ListCard>
                {turns.map((turn) => (
                    <ListRow
                        key={turn.key}
                        testID='turn-row'
                        title={formatter.formatDateWithWeekday(turn.firstDate)}
                        subtitle={formatTimeOnDate(
                            formatter,
                            turn,
                            turn.firstDate,
                        )}
                        trailing={<AssigneeStatus occurrence={turn} />}
                        onPress={() =>
                            openScreen('Event', {
                                id: event.id,
                                date: turn.date,
                            })
                        }
                    />
                ))}
            </ListCard>
        </Section>
    );
}

function ChangeHistory({
    occurrence: { event, updatedBy, updatedAt },
}: {
    occurrence: Occurrence;
}): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    return (
        <Column gap={2}>
            <AppText variant='caption' isCentered>
                {joinParts(
                    t('calendar.addedBy', {
                        name: getMemberName(event.createdBy),
                    }),
                    formatDateTime(event.createdAt),
                )}
            </AppText>
            {updatedAt ? (
                <AppText variant='caption' isCentered>
                    {joinParts(
                        t('calendar.changedBy', {
                            name: getMemberName(updatedBy),
                        }),
                        formatDateTime(updatedAt),
                    )}
                </AppText>
            ) : null}
        </Column>
    );
}

function EventDetail({ occurrence }: { occurrence: Occurrence }): ReactNode {
    const { t } = useFormatter();
    const { patientName } = useCircle();
    const member = useCurrentMember();
    const canAdd = usePermission('events.edit');
    const canEdit =
        canAdd &&
        isOwnerOrPermitted(
            member,
            occurrence.event.createdBy,
            'events.editAny',
        );
    const [pendingAction, setPendingAction] = useState<ScopedAction | null>(
        null,
    );
    const address = { id: occurrence.event.id, date: occurrence.date };
    const scopes = listScopes(occurrence);

    const runAction = async (
        action: ScopedAction,
        scope: SeriesScope,
    ): Promise<void> => {
        setPendingAction(null);
        if (action === 'editEvent')
            return openScreen('EditEvent', { ...address, scope });
        await deleteEvent(occurrence, scope, t);
        goBack();
    };
    const startAction = (action: ScopedAction): unknown =>
        scopes.length > 1 ? setPendingAction(action) : runAction(action, 'all');
    const copyOccurrence = async (): Promise<void> => {
        if ((await copyToDeviceCalendar(occurrence)) !== 'denied') return;
        const shouldOpenSettings = await confirmAction({
            title: t('calendar.accessDeniedTitle'),
            message: t('calendar.accessDeniedMessage'),
            confirmLabel: t('calendar.openSettings'),
        });
        if (shouldOpenSettings) await Linking.openSettings();
    };

    return (
        <Screen
            title={t(`calendar.types.${occurrence.type}`)}
            subtitle={patientName}
            actions={
                canEdit && (
                    <IconButton
                        icon='create-outline'
                        label={t('calendar.editEvent')}
                        onPress={() => startAction('editEvent')}
                    />
                )
            }
        >
            <EventSummaryCard occurrence={occurrence} />
            <AssigneeCard occurrence={occurrence} canAssign={canEdit} />
            {occurrence.event.recurrence && (
                <NextTurnsSection occurrence={occurrence} />
            )}
            <ListCard>
                <ListRow
                    icon='download-outline'
                    tone='info'
                    title={t('calendar.copyToDevice')}
                    trailing={null}
                    onPress={copyOccurrence}
                />
                {canAdd && (
                    <ListRow
                        icon='copy-outline'
                        tone='neutral'
                        title={t('calendar.duplicate')}
                        trailing={null}
                        onPress={() => openScreen('DuplicateEvent', address)}
                    />
                )}
                {canEdit && (
                    <ListRow
                        icon='trash-outline'
                        tone='danger'
                        titleColor='danger'
                        title={t('calendar.deleteEvent')}
                        trailing={null}
                        onPress={() => startAction('deleteEvent')}
                    />
                )}
            </ListCard>
            <ChangeHistory occurrence={occurrence} />
            {pendingAction && (
                <AppDialog
                    title={t(`calendar.scopeQuestions.${pendingAction}`)}
                    onDismiss={() => setPendingAction(null)}
                >
                    {scopes.map((scope) => (
                        <Button
                            key={scope}
                            isCompact
                            variant='outline'
                            tone={
                                pendingAction === 'deleteEvent'
                                    ? 'danger'
                                    : 'text'
                            }
                            label={t(`calendar.scopes.${scope}`)}
                            onPress={() => runAction(pendingAction, scope)}
                        />
                    ))}
                    <Button
                        variant='text'
                        label={t('common.cancel')}
                        onPress={() => setPendingAction(null)}
                    />
                </AppDialog>
            )}
        </Screen>
    );
}

export function EventScreen({ params }: ScreenProps<'Event'>): ReactNode {
    const { t } = useFormatter();
    const occurrence = useOccurrence(params);
    return occurrence ? (
        <EventDetail key={params.date} occurrence={occurrence} />
    ) : (
        <MissingRecord title={t('calendar.title')} />
    );
}
