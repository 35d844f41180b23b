import type { Occurrence } from '@marva/domain/calendar/occurrences';
import type { LocalDate } from '@marva/domain/time/local-date';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { formatTimeOnDate } from '../../features/calendar/format';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { OUTLINE_WIDTH, RADIUS, useAppTheme } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsNarrowLayout, useIsStackedLayout } from '../../styles/use-layout';
import { AssigneeStatus } from './AssigneeStatus';
import { EVENT_APPEARANCES } from './event-types';
import { OccurrencePendingPill } from './OccurrencePendingPill';

interface EventRowProps {
    occurrence: Occurrence;
    /** The day whose part of the occurrence is described. */
    date: LocalDate;
    /** Names `date`, for a list without day headings. */
    hasDate?: boolean;
}

const useStyles = createThemedStyles(({ palette }) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: RADIUS.button,
        borderWidth: OUTLINE_WIDTH,
        borderStartWidth: 4,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        minHeight: 62,
        paddingVertical: 10,
        paddingStart: 12,
        paddingEnd: 8,
    },
    status: { maxWidth: '42%', paddingEnd: 12, paddingVertical: 4 },
    stackedCard: { flexWrap: 'wrap', paddingBottom: 10 },
    stackedMain: { flexBasis: '100%', paddingBottom: 4 },
    stackedStatus: { maxWidth: '100%', paddingHorizontal: 12 },
}));

export const EventRow = memo(function EventRow({
    occurrence,
    date,
    hasDate,
}: EventRowProps): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const { tones } = useAppTheme();
    const isNarrow = useIsNarrowLayout();
    const isStacked = useIsStackedLayout();
    const { event, title, type, location } = occurrence;
    const appearance = EVENT_APPEARANCES[type];
    const dayName =
        hasDate &&
        (formatter.getRelativeDayName(date) ??
            formatter.formatDateWithWeekday(date, 'short'));
    return (
        <View
            testID='event-row'
            style={[
                styles.card,
                isStacked && styles.stackedCard,
                { borderStartColor: tones[appearance.tone].color },
            ]}
        >
            <Touchable
                onPress={() =>
                    openScreen('Event', { id: event.id, date: occurrence.date })
                }
                style={[styles.main, isStacked && styles.stackedMain]}
            >
                {!isNarrow && <IconTile {...appearance} size={36} />}
                <Column gap={0} isFlexible>
                    <Row gap={6}>
                        <AppText variant='row' isUserText>
                            {title}
                        </AppText>
                        {event.recurrence && (
                            <Icon name='repeat' size={15} color='caption' />
                        )}
                    </Row>
                    <AppText variant='caption'>
                        {formatter.joinParts(
                            dayName,
                            formatTimeOnDate(formatter, occurrence, date),
                            location,
                        )}
                    </AppText>
                    <OccurrencePendingPill occurrence={occurrence} />
                </Column>
            </Touchable>
            <View style={isStacked ? styles.stackedStatus : styles.status}>
                <AssigneeStatus occurrence={occurrence} />
            </View>
        </View>
    );
});
