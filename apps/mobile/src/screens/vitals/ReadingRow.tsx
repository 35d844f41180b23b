import { isOwnerOrPermitted } from '@marva/domain/permissions';
import {
    getMonth,
    getMonthDay,
    getWeekday,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { toLocalDate, type Instant } from '@marva/domain/time/zoned-time';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CARD_PADDING, CardSegment } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { PendingPill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import {
    useCurrentMember,
    useMemberNames,
} from '../../features/circles/queries';
import { formatMealContext } from '../../features/vitals/format';
import type { Reading } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsStackedLayout } from '../../styles/use-layout';
import { ReadingValue } from './ReadingValue';

const useStyles = createThemedStyles(({ tones }) => ({
    month: { paddingHorizontal: CARD_PADDING, paddingTop: 12 },
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 10,
    },
    day: {
        minWidth: 52,
        padding: 3,
        alignItems: 'center',
        borderRadius: RADIUS.control,
        backgroundColor: tones.neutral.container,
    },
    today: { backgroundColor: tones.brand.container },
    repeatedDay: { opacity: 0 },
    valueLine: { justifyContent: 'space-between' },
    chevron: { alignSelf: 'center' },
}));

/** Drawn on the first row of a day; screen readers get the date on every row. */
function DayTile({
    date,
    isRepeated,
}: {
    date: LocalDate;
    isRepeated: boolean;
}): ReactNode {
    const { today, formatWeekday, formatDateWithWeekday } = useFormatter();
    const styles = useStyles();
    const isToday = date === today;
    return (
        <View accessible role='img' aria-label={formatDateWithWeekday(date)}>
            <View
                style={[
                    styles.day,
                    isToday && styles.today,
                    isRepeated && styles.repeatedDay,
                ]}
            >
                <AppText variant='section' color={isToday ? 'brand' : 'text'}>
                    {getMonthDay(date)}
                </AppText>
                <AppText
                    variant='small'
                    color={isToday ? 'brand' : 'secondary'}
                >
                    {formatWeekday(getWeekday(date), 'short')}
                </AppText>
            </View>
        </View>
    );
}

interface ReadingRowProps {
    reading: Reading;
    /** The `takenAt` of the row above; undefined for the first row. */
    previousTakenAt: Instant | undefined;
    isLast: boolean;
}

export const ReadingRow = memo(function ReadingRow({
    reading,
    previousTakenAt,
    isLast,
}: ReadingRowProps): ReactNode {
    const formatter = useFormatter();
    const { t, timezone, joinParts, formatMonth, formatTime, formatDateTime } =
        formatter;
    const isStacked = useIsStackedLayout();
    const styles = useStyles();
    const getMemberName = useMemberNames();
    const canCorrect = isOwnerOrPermitted(
        useCurrentMember(),
        reading.byUser,
        'observations.correctAny',
    );
    const date = toLocalDate(reading.takenAt, timezone);
    const previousDate =
        previousTakenAt && toLocalDate(previousTakenAt, timezone);
    const Container = canCorrect ? Touchable : View;
    return (
        <CardSegment isFirst={!previousDate} isLast={isLast}>
            {!previousDate?.startsWith(getMonth(date)) && (
                <AppText variant='label' color='secondary' style={styles.month}>
                    {formatMonth(getMonth(date))}
                </AppText>
            )}
            <Container
                {...(canCorrect && {
                    onPress: () =>
                        openScreen('CorrectReading', { id: reading.id }),
                })}
                testID='reading-row'
                style={styles.row}
            >
                {!isStacked && (
                    <DayTile date={date} isRepeated={date === previousDate} />
                )}
                <Column gap={1} isFlexible>
                    <Row isWrapping style={styles.valueLine}>
                        <ReadingValue reading={reading} variant='title' />
                        {reading.isPending && <PendingPill />}
                    </Row>
                    <AppText variant='caption'>
                        {joinParts(
                            (isStacked ? formatDateTime : formatTime)(
                                reading.takenAt,
                            ),
                            getMemberName(reading.byUser),
                            formatMealContext(formatter, reading),
                        )}
                    </AppText>
                    {reading.note ? (
                        <AppText variant='caption' color='text' isUserText>
                            {reading.note}
                        </AppText>
                    ) : null}
                    {reading.correctedAt ? (
                        <AppText variant='caption'>
                            {joinParts(
                                t('vitals.corrected'),
                                getMemberName(reading.correctedBy),
                                formatDateTime(reading.correctedAt),
                            )}
                        </AppText>
                    ) : null}
                </Column>
                {canCorrect && (
                    <View style={styles.chevron}>
                        <Icon name='chevron-forward' size={18} />
                    </View>
                )}
            </Container>
        </CardSegment>
    );
});
