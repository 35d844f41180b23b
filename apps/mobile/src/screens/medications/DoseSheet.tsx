import { isMarkable } from '@marva/domain/medications/daily-doses';
import {
    canUndoMark,
    listActiveMarks,
    listGivenMarks,
} from '@marva/domain/medications/marks';
import type { DoseMark } from '@marva/domain/medications/records';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Column, StackableRow } from '../../components/ui/Stack';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import { undoMark } from '../../features/medications/mutations';
import { useDose, type Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { goBack, openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useNow } from '../../stores/clock-store';
import { useConfirmAction } from '../../stores/feedback-store';
import { DoseRow } from './DoseRow';
import { MarkButtons } from './MarkButtons';
import { OutdatedDosesBanner } from './OutdatedDosesBanner';
import { useConfirmEarlyMark } from './use-confirm-early-mark';

function MarkCard({ dose, mark }: { dose: Dose; mark: DoseMark }): ReactNode {
    const { t, joinParts, formatTimestamp, lowercaseInitial } = useFormatter();
    const getMemberName = useMemberNames();
    const canUndo = canUndoMark(mark, useCurrentMember(), useNow());
    const canMark = usePermission('care.mark');
    const actedTime = formatTimestamp(mark.actedAt);
    const recordedTime = formatTimestamp(mark.recordedAt);
    const summary = joinParts(
        t(`medications.states.${mark.state}`),
        getMemberName(mark.actedBy),
        actedTime,
    );
    const confirmAction = useConfirmAction(
        listActiveMarks(dose)
            .map(({ id }) => id)
            .join(),
    );
    const confirmUndo = async (): Promise<void> => {
        const isConfirmed =
            mark.state === 'skipped' ||
            (await confirmAction({
                title: t('medications.dose.undoTitle'),
                message: t('medications.dose.undoMessage'),
                confirmLabel: t('medications.dose.undoMark'),
                cancelLabel: t('medications.dose.keepMark'),
                isDestructive: true,
            }));
        if (!isConfirmed) return;
        await undoMark(dose, mark);
        // An as-needed dose ceases to exist with its mark.
        if (dose.time === null) goBack();
    };

    if (mark.retractedAt) {
        return (
            <Column gap={0}>
                <AppText
                    variant='caption'
                    style={{ textDecorationLine: 'line-through' }}
                >
                    {summary}
                </AppText>
                <AppText variant='caption'>
                    {joinParts(
                        t('medications.dose.undone'),
                        getMemberName(mark.retractedBy),
                        formatTimestamp(mark.retractedAt),
                    )}
                </AppText>
            </Column>
        );
    }
    return (
        <Card>
            <Column gap={2}>
                <AppText variant='row'>{summary}</AppText>
                {mark.doseText !== dose.doseText && (
                    <AppText isUserText>{mark.doseText}</AppText>
                )}
                {mark.note ? (
                    <AppText color='secondary' isUserText>
                        {mark.note}
                    </AppText>
                ) : null}
                {recordedTime !== actedTime && (
                    <AppText variant='caption'>
                        {t('medications.dose.recordedAt', {
                            time: lowercaseInitial(recordedTime),
                        })}
                    </AppText>
                )}
            </Column>
            {canUndo && canMark && (
                <StackableRow style={{ alignItems: 'stretch' }}>
                    {mark.state === 'given' && (
                        <Button
                            label={t('medications.dose.changeTime')}
                            variant='outline'
                            isCompact
                            isFlexible
                            onPress={() =>
                                openScreen('DoseTime', {
                                    date: dose.date,
                                    id: dose.id,
                                    markId: mark.id,
                                })
                            }
                        />
                    )}
                    <Button
                        label={t('medications.dose.undoMark')}
                        variant='outline'
                        isCompact
                        isFlexible
                        onPress={confirmUndo}
                    />
                </StackableRow>
            )}
        </Card>
    );
}

export function DoseSheet({ params }: ScreenProps<'Dose'>): ReactNode {
    const { t, today, timezone } = useFormatter();
    const { patientName } = useCircle();
    const now = useNow();
    const hasPermission = usePermission('care.mark');
    const dose = useDose(params);
    const confirmEarlyMark = useConfirmEarlyMark(dose);
    if (!dose)
        return <MissingRecord title={t('medications.dose.title')} isSheet />;

    const date = toLocalDate(dose.scheduledAt, timezone);
    const canMark =
        hasPermission && !dose.actedAt && isMarkable(dose, now, timezone);
    const isToday = date === today;
    return (
        <Sheet
            title={t('medications.dose.title')}
            subtitle={patientName}
            footer={
                canMark && (
                    <MarkButtons dose={dose} shouldAskTime={date < today} />
                )
            }
        >
            {!dose.actedAt && <OutdatedDosesBanner />}
            {listGivenMarks(dose).length > 1 && (
                <Banner
                    tone='danger'
                    text={t('medications.dose.duplicateWarning')}
                />
            )}
            <ListCard>
                <DoseRow dose={dose} isInSheet />
            </ListCard>
            {dose.marks.map((mark) => (
                <MarkCard key={mark.id} dose={dose} mark={mark} />
            ))}
            <ListCard>
                {canMark && isToday && (
                    <ListRow
                        icon='checkmark-done'
                        tone='success'
                        title={t('medications.dose.givenEarlier')}
                        onPress={async () =>
                            (await confirmEarlyMark()) &&
                            openScreen('GiveDose', params)
                        }
                    />
                )}
                {canMark && isToday && (
                    <ListRow
                        icon='time-outline'
                        tone='warning'
                        title={t('medications.dose.move')}
                        onPress={() => openScreen('MoveDose', params)}
                    />
                )}
                <ListRow
                    icon='list-outline'
                    title={t('medications.dose.openMedication')}
                    onPress={() => {
                        goBack();
                        openScreen('Medication', { id: dose.medicationId });
                    }}
                />
            </ListCard>
        </Sheet>
    );
}
