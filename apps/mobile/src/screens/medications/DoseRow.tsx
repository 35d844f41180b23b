import { findDoseWarnings } from '@marva/domain/medications/dose-warnings';
import { getDeadline } from '@marva/domain/medications/doses';
import { listGivenMarks } from '@marva/domain/medications/marks';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CARD_PADDING } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill } from '../../components/ui/Pill';
import { Column } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import { useDoseContext, type Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { DosePill, MarkLines, openDose, useDoseTone } from './DoseParts';
import { MarkButtons } from './MarkButtons';
import { MarkSummary } from './MarkSummary';
import { StableHeight } from './StableHeight';
import { useShiftGuard } from './use-shift-guard';

const styles = StyleSheet.create({
    footer: { marginHorizontal: CARD_PADDING, marginBottom: 12 },
});

function WarningLines({ dose }: { dose: Dose }): ReactNode {
    const { t, formatTime } = useFormatter();
    const getMemberName = useMemberNames();
    const { interruption, changedDoseText, previousDoseText, recentMark } =
        findDoseWarnings(dose, useDoseContext());
    const warnings = [
        dose.state === 'missed' && t('medications.dose.missedHint'),
        interruption &&
            t(`medications.dose.interrupted.${interruption.status}`),
        changedDoseText &&
            t('medications.dose.changedSince', { doseText: changedDoseText }),
        previousDoseText &&
            t('medications.dose.changedFrom', {
                previousDoseText,
                doseText: dose.doseText,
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
    /** Shows Given and Skipped, and after a mark its summary in their place. */
    hasFooter?: boolean;
    /** The row follows a `DoseGroupHeader`. */
    isInGroup?: boolean;
    /** Names the day and does not open the dose. */
    isInSheet?: boolean;
}

function DoseFooter({
    dose,
    isInGroup,
}: Pick<DoseRowProps, 'dose' | 'isInGroup'>): ReactNode {
    const ref = useRef<View>(null);
    const confirmTap = useShiftGuard(ref, [dose]);
    return (
        <View ref={ref} style={styles.footer} aria-live='polite'>
            {dose.actedAt ? (
                <MarkSummary dose={dose} confirmTap={confirmTap} />
            ) : (
                <MarkButtons
                    dose={dose}
                    isCompact
                    isSecondary={isInGroup}
                    confirmTap={confirmTap}
                />
            )}
        </View>
    );
}

export function DoseRow({
    dose,
    hasFooter = false,
    isInGroup,
    isInSheet,
}: DoseRowProps): ReactNode {
    const { t, joinParts, formatTime, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const hasSummary = hasFooter && dose.actedAt !== null;
    // A mark must not lengthen the subtitle, which has the time only if the dose was missed.
    const hasSlotTime =
        hasFooter && dose.actedAt
            ? dose.actedAt >= getDeadline(dose.scheduledAt)
            : !isInSheet && dose.state !== 'pending' && dose.time !== null;
    return (
        <StableHeight
            isLocked={hasSummary}
            testID={isInSheet ? undefined : 'dose-row'}
        >
            <ListRow
                icon={useIsNarrowLayout() ? undefined : 'pill'}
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
                    !hasSummary && <MarkLines dose={dose} />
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
                {dose.isPending && !hasSummary && <PendingPill />}
            </ListRow>
            {!dose.actedAt && <WarningLines dose={dose} />}
            {!isInSheet && listGivenMarks(dose).length > 1 && (
                <AppText variant='caption' color='danger' style={styles.footer}>
                    {t('medications.dose.duplicateWarning')}
                </AppText>
            )}
            {hasFooter && <DoseFooter dose={dose} isInGroup={isInGroup} />}
        </StableHeight>
    );
}
