import { sortBy } from '@marva/domain/collections';
import { countGivenDoses } from '@marva/domain/medications/daily-doses';
import { toLocalDateTime } from '@marva/domain/time/zoned-time';
import { VITAL_TYPES, type VitalReading } from '@marva/domain/vitals/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { BrandCard } from '../../components/ui/BrandCard';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useCircle, useMemberNames } from '../../features/circles/queries';
import { useGivenSummary } from '../../features/medications/queries';
import { useRecord, useRecords } from '../../features/sync/queries';
import { formatReadingValue } from '../../features/vitals/format';
import { useLatestReadings } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const MAX_TILE_COUNT = 3;

const useStyles = createThemedStyles(({ palette }) => ({
    card: { paddingTop: 6, gap: 10 },
    line: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
    },
    tiles: { alignItems: 'stretch' },
    tile: {
        flexGrow: 1,
        minWidth: '28%',
        paddingHorizontal: 10,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        backgroundColor: palette.gradientInset,
    },
}));

function VitalTile({ reading }: { reading: VitalReading }): ReactNode {
    const formatter = useFormatter();
    const { date, time } = toLocalDateTime(reading.takenAt, formatter.timezone);
    return (
        <Touchable
            style={useStyles().tile}
            onPress={() => openScreen('Vitals', { type: reading.type })}
        >
            <AppText variant='caption' color='onGradient'>
                {formatter.t(`vitals.shortTypes.${reading.type}`)}
            </AppText>
            <AppText variant='headline' color='onGradient'>
                {formatReadingValue(formatter, reading)}
            </AppText>
            <AppText variant='caption' color='onGradient'>
                {date === formatter.today ? time : formatter.formatDay(date)}
            </AppText>
        </Touchable>
    );
}

function LastDoseLine(): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const getMemberName = useMemberNames();
    const { last } = useGivenSummary();
    const sameTimeCount = countGivenDoses(
        useRecords('doseEvent').filter(
            ({ scheduledAt, actedBy }) =>
                scheduledAt === last?.dose.scheduledAt &&
                actedBy === last.mark.actedBy,
        ),
    );
    // The line precedes the first Given, which would otherwise move the dose rows.
    if (useRecords('medication').length === 0 && !last) return null;
    return (
        <Row>
            <Icon name='pill' size={16} color='onGradient' />
            <AppText variant='caption' color='onGradient'>
                {last
                    ? t('today.lastDose', {
                          medication:
                              sameTimeCount > 1
                                  ? t('today.medicationCount', {
                                        count: sameTimeCount,
                                    })
                                  : last.dose.name,
                          time: formatInlineTimestamp(last.mark.actedAt),
                          name: getMemberName(last.mark.actedBy),
                      })
                    : t('today.noRecentDose')}
            </AppText>
        </Row>
    );
}

/** The patient's name, the status note, the most recently measured vitals and the last dose. */
export function StatusCard(): ReactNode {
    const { t, joinParts, formatTimestamp } = useFormatter();
    const styles = useStyles();
    const getMemberName = useMemberNames();
    const { id, patientName, statusNote, statusNoteBy, statusNoteAt } =
        useCircle();
    const isPending = useRecord('circle', id)?.isPending;
    const recentReadings = sortBy(
        Object.values(useLatestReadings()),
        (reading) => reading.takenAt,
        'desc',
    ).slice(0, MAX_TILE_COUNT);
    return (
        <BrandCard style={styles.card} testID='status-card'>
            <Column gap={0}>
                <Touchable
                    aria-label={joinParts(patientName, t('circles.switch'))}
                    style={styles.line}
                    onPress={() => openScreen('Circles')}
                >
                    <AppText variant='headline' color='onGradient' isUserText>
                        {patientName}
                    </AppText>
                    <Icon name='chevron-down' size={18} color='onGradient' />
                </Touchable>
                <Touchable
                    accessibilityHint={t('today.editStatus')}
                    style={styles.line}
                    onPress={() => openScreen('StatusNote')}
                >
                    <Column gap={0} isFlexible>
                        <AppText color='onGradient' isUserText>
                            {statusNote || t('today.addStatus')}
                        </AppText>
                        {statusNote && statusNoteAt ? (
                            <AppText variant='caption' color='onGradient'>
                                {joinParts(
                                    getMemberName(statusNoteBy),
                                    formatTimestamp(statusNoteAt),
                                    isPending && t('sync.pending'),
                                )}
                            </AppText>
                        ) : null}
                    </Column>
                    <Icon name='create-outline' size={18} color='onGradient' />
                </Touchable>
            </Column>
            {recentReadings.length > 0 ? (
                <Row isWrapping style={styles.tiles}>
                    {sortBy(recentReadings, (reading) =>
                        VITAL_TYPES.indexOf(reading.type),
                    ).map((reading) => (
                        <VitalTile key={reading.type} reading={reading} />
                    ))}
                </Row>
            ) : (
                <Touchable
                    style={[styles.tile, styles.line]}
                    onPress={() => openScreen('NewReading')}
                >
                    <Icon name='pulse' color='onGradient' />
                    <AppText variant='label' color='onGradient'>
                        {t('today.addFirstReading')}
                    </AppText>
                </Touchable>
            )}
            <LastDoseLine />
        </BrandCard>
    );
}
