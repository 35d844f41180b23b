import { countGivenDoses } from '@marva/domain/medications/daily-doses';
import { selectBatchDoses } from '@marva/domain/medications/dose-warnings';
import { findQuickUndoMark } from '@marva/domain/medications/marks';
import type { Instant } from '@marva/domain/time/zoned-time';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CARD_PADDING } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { useCurrentMember } from '../../features/circles/queries';
import { saveDoseMark, undoMark } from '../../features/medications/mutations';
import { useDoseContext, type Dose } from '../../features/medications/queries';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { useConfirmAction } from '../../stores/feedback-store';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { StableHeight } from './StableHeight';
import { useShiftGuard } from './use-shift-guard';

const useStyles = createThemedStyles(({ tones }) => ({
    header: {
        paddingHorizontal: CARD_PADDING,
        paddingTop: 4,
        paddingBottom: 12,
        gap: 10,
        borderTopStartRadius: RADIUS.card - OUTLINE_WIDTH,
        borderTopEndRadius: RADIUS.card - OUTLINE_WIDTH,
        backgroundColor: tones.brand.container,
    },
    titleRow: {
        minHeight: MIN_TOUCH_SIZE,
        marginBottom: -8,
        justifyContent: 'space-between',
    },
    time: { flexShrink: 0 },
    undo: { flexShrink: 1, marginEnd: -12, paddingVertical: 0 },
    progress: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));

function formatBatchLabel(
    { t }: Formatter,
    count: number,
    totalCount: number,
): string {
    if (count < totalCount) return t('medications.batch.someGiven', { count });
    return count === 2
        ? t('medications.batch.bothGiven')
        : t('medications.batch.allGiven', { totalCount });
}

/** Marks the `doses` of one time as given with one tap, and undoes that with another. */
export function DoseGroupHeader({
    doses,
    scheduledAt,
}: {
    doses: Dose[];
    scheduledAt: Instant;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatTime } = formatter;
    const styles = useStyles();
    const context = useDoseContext();
    const userId = useCurrentMember().id;
    const [submittedIds, setSubmittedIds] = useState<string[]>([]);
    const [failedIds, setFailedIds] = useState<string[]>([]);

    const givenCount = countGivenDoses(doses);
    const batchDoses = selectBatchDoses(doses, context);
    const unmarkedDoses = doses.filter(({ actedAt }) => !actedAt);
    const excludedDoses = unmarkedDoses.filter(
        (dose) => !batchDoses.includes(dose),
    );
    const failedDoses = unmarkedDoses.filter(({ id }) =>
        failedIds.includes(id),
    );
    const undoableMarks = doses.flatMap((dose) => {
        const mark = findQuickUndoMark(dose, userId, context.now);
        return mark?.state === 'given' && submittedIds.includes(dose.id)
            ? { dose, mark }
            : [];
    });
    const joinNames = (items: Dose[]): string =>
        joinParts(...items.map(({ name }) => name));

    const confirmAction = useConfirmAction(
        batchDoses.map(({ id }) => id).join(),
    );
    const actionRef = useRef<View>(null);
    const confirmTap = useShiftGuard(actionRef, batchDoses);
    const markBatch = async (): Promise<void> => {
        const isConfirmed = batchDoses.every(({ state }) => state !== 'missed')
            ? await confirmTap('give', batchDoses)
            : await confirmAction({
                  title: t('medications.batch.missedTitle'),
                  message: `${joinNames(batchDoses)}\n\n${t('medications.batch.missedMessage')}`,
                  confirmLabel: t('medications.mark.given.submit'),
              });
        if (!isConfirmed) return;
        setSubmittedIds([...submittedIds, ...batchDoses.map(({ id }) => id)]);
        setFailedIds([]);
        await Promise.all(
            batchDoses.map((dose) =>
                saveDoseMark(dose, { state: 'given' }).catch(
                    (error: unknown) => {
                        setFailedIds((previous) => [...previous, dose.id]);
                        throw error;
                    },
                ),
            ),
        );
    };
    const undoBatch = async (): Promise<void> => {
        const markedDoses = undoableMarks.map(({ dose }) => dose);
        if (!(await confirmTap('undo', markedDoses))) return;
        await Promise.all(
            undoableMarks.map(({ dose, mark }) => undoMark(dose, mark)),
        );
        setSubmittedIds([]);
    };

    return (
        <StableHeight
            isLocked={unmarkedDoses.length < doses.length}
            style={styles.header}
            testID='dose-group'
        >
            <Column gap={0}>
                <Row style={styles.titleRow}>
                    <AppText variant='headline' style={styles.time}>
                        {formatTime(scheduledAt)}
                    </AppText>
                    {undoableMarks.length > 0 && (
                        <Button
                            variant='text'
                            label={t('medications.batch.undo')}
                            style={styles.undo}
                            onPress={undoBatch}
                        />
                    )}
                </Row>
                <AppText variant='caption' color='secondary'>
                    {joinNames(
                        batchDoses.length > 0
                            ? batchDoses
                            : doses.filter(({ actedAt }) => actedAt),
                    )}
                </AppText>
                {excludedDoses.length > 0 && (
                    <AppText variant='caption' color='danger'>
                        {t('medications.batch.excluded', {
                            names: joinNames(excludedDoses),
                        })}
                    </AppText>
                )}
            </Column>
            <View ref={actionRef}>
                {batchDoses.length > 0 ? (
                    <Button
                        isCompact
                        icon='checkmark-done'
                        label={formatBatchLabel(
                            formatter,
                            batchDoses.length,
                            doses.length,
                        )}
                        accessibilityHint={joinNames(batchDoses)}
                        onPress={markBatch}
                    />
                ) : (
                    <Row style={styles.progress}>
                        {givenCount === doses.length && (
                            <Icon name='checkmark-circle' color='success' />
                        )}
                        <AppText variant='section'>
                            {t('medications.batch.progress', {
                                count: givenCount,
                                totalCount: doses.length,
                            })}
                        </AppText>
                    </Row>
                )}
            </View>
            {failedDoses.length > 0 && (
                <Banner
                    tone='danger'
                    text={t('medications.batch.failed', {
                        names: joinNames(failedDoses),
                    })}
                />
            )}
        </StableHeight>
    );
}
