import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { isOwnerOrPermitted } from '@marva/domain/permissions';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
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
import { confirmAction } from '../../stores/feedback-store';
import { AssigneeCard } from './AssigneeCard';
import { EventSummaryCard } from './EventSummaryCard';
import { NextTurnsSection } from './NextTurnsSection';

type ScopedAction = 'editEvent' | 'deleteEvent';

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
            hasTimes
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
                <ChoiceDialog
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
                </ChoiceDialog>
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
