import {
    findRecentGivenMark,
    isEarly,
} from '@marva/domain/medications/daily-doses';
import {
    getEffectiveState,
    listActiveMarks,
    listGivenMarks,
} from '@marva/domain/medications/marks';
import type {
    DoseMark,
    MedicationLabel,
} from '@marva/domain/medications/records';
import { findOpenInterruption } from '@marva/domain/medications/schedule';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CARD_PADDING } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Column } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import type { Dose } from '../../features/medications/queries';
import { useRecord, useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import type { Tone } from '../../styles/theme';
import { DOSE_STATE_STYLES } from './dose-styles';
import { MarkButtons } from './MarkButtons';

const styles = StyleSheet.create({
    footer: { paddingHorizontal: CARD_PADDING, paddingBottom: 12 },
});

function openDose({ date, id }: Dose): void {
    openScreen('Dose', { date, id });
}

function useDoseTone(dose: Dose): Tone {
    const now = useNow();
    const state = getEffectiveState(dose);
    if (listGivenMarks(dose).length > 1) return 'danger';
    return state === 'pending' && isEarly(dose, now)
        ? 'neutral'
        : DOSE_STATE_STYLES[state].tone;
}

function DosePill({ dose }: { dose: Dose }): ReactNode {
    const { t, formatTime } = useFormatter();
    const tone = useDoseTone(dose);
    const state = getEffectiveState(dose);
    const givenCount = listGivenMarks(dose).length;
    if (givenCount > 1)
        return (
            <Pill
                tone={tone}
                icon='warning-outline'
                label={t('medications.dose.givenRepeatedly', { givenCount })}
            />
        );
    return (
        <Pill
            tone={tone}
            icon={DOSE_STATE_STYLES[state].icon}
            label={
                state === 'pending'
                    ? formatTime(dose.scheduledAt)
                    : t(`medications.states.${state}`)
            }
        />
    );
}

/** Who marked the dose and when, one line per mark. */
function MarkLines({ dose }: { dose: Dose }): ReactNode {
    const { t, timezone, joinParts, formatTime, formatDateTime } =
        useFormatter();
    const getMemberName = useMemberNames();
    const marks = listActiveMarks(dose);
    const formatActor = ({ actedBy, actedAt }: DoseMark): string =>
        toLocalDate(actedAt, timezone) ===
        toLocalDate(dose.scheduledAt, timezone)
            ? t('medications.dose.markedBy', {
                  name: getMemberName(actedBy),
                  time: formatTime(actedAt),
              })
            : joinParts(getMemberName(actedBy), formatDateTime(actedAt));
    return marks.map((mark) => (
        <Fragment key={mark.id}>
            <AppText variant='caption'>
                {joinParts(
                    marks.length > 1 && t(`medications.states.${mark.state}`),
                    formatActor(mark),
                    mark.doseText !== dose.doseText && mark.doseText,
                )}
            </AppText>
            {mark.note ? (
                <AppText variant='caption' numberOfLines={2} isUserText>
                    {mark.note}
                </AppText>
            ) : null}
        </Fragment>
    ));
}

/** What to know before giving an unmarked dose. */
function DoseWarnings({ dose }: { dose: Dose }): ReactNode {
    const { t, formatTime } = useFormatter();
    const getMemberName = useMemberNames();
    const now = useNow();
    const medication = useRecord('medication', dose.medicationId);
    const doseEvents = useRecords('doseEvent');
    if (!medication || isEarly(dose, now)) return null;

    const interruption = findOpenInterruption(medication);
    const recentMark = findRecentGivenMark(doseEvents, medication.id, now);
    const warnings = [
        dose.state === 'missed' && t('medications.dose.missedHint'),
        interruption &&
            t(`medications.dose.interrupted.${interruption.status}`),
        medication.doseText !== dose.doseText &&
            t('medications.dose.changedSince', {
                doseText: medication.doseText,
            }),
        recentMark &&
            t('medications.lastGiven', {
                time: formatTime(recentMark.actedAt),
                name: getMemberName(recentMark.actedBy),
            }),
    ].flatMap((text) => text || []);
    if (warnings.length === 0) return null;
    return (
        <Column gap={2} style={styles.footer}>
            {warnings.map((text) => (
                <AppText key={text} variant='caption' color='danger'>
                    {text}
                </AppText>
            ))}
        </Column>
    );
}

interface DoseRowProps {
    dose: Dose;
    hasButtons?: boolean;
    /** Names the day and does not open the dose. */
    isInSheet?: boolean;
}

export function DoseRow({
    dose,
    hasButtons,
    isInSheet,
}: DoseRowProps): ReactNode {
    const { t, joinParts, formatTime, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const hasSlotTime =
        !isInSheet && dose.state !== 'pending' && dose.time !== null;
    return (
        <View testID={isInSheet ? undefined : 'dose-row'}>
            <ListRow
                icon='pill'
                tone={useDoseTone(dose)}
                title={dose.name}
                subtitle={joinParts(
                    dose.doseText,
                    hasSlotTime && formatTime(dose.scheduledAt),
                )}
                trailing={<DosePill dose={dose} />}
                onPress={isInSheet ? undefined : () => openDose(dose)}
            >
                {isInSheet ? (
                    <AppText variant='caption'>
                        {formatDateTime(dose.scheduledAt)}
                    </AppText>
                ) : (
                    <MarkLines dose={dose} />
                )}
                {dose.movedBy ? (
                    <AppText variant='caption'>
                        {joinParts(
                            t('medications.dose.movedFrom', {
                                time: dose.time,
                            }),
                            getMemberName(dose.movedBy),
                        )}
                    </AppText>
                ) : null}
                {dose.isPending && <PendingPill />}
            </ListRow>
            {!dose.actedAt && <DoseWarnings dose={dose} />}
            {hasButtons && (
                <View style={styles.footer}>
                    <MarkButtons dose={dose} isCompact />
                </View>
            )}
        </View>
    );
}

/** A dose in the history of one medication. It repeats the name and the dose text only where they differ from `currentLabel`. */
export function DoseHistoryRow({
    dose,
    currentLabel,
}: {
    dose: Dose;
    currentLabel: MedicationLabel;
}): ReactNode {
    const { joinParts, formatDateTime } = useFormatter();
    return (
        <ListRow
            testID='dose-history-row'
            title={formatDateTime(dose.scheduledAt)}
            subtitle={joinParts(
                dose.name !== currentLabel.name && dose.name,
                dose.doseText !== currentLabel.doseText && dose.doseText,
            )}
            trailing={<DosePill dose={dose} />}
            onPress={() => openDose(dose)}
        >
            <MarkLines dose={dose} />
            {dose.isPending && <PendingPill />}
        </ListRow>
    );
}
