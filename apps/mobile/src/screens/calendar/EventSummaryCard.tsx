import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { toLocalDateTime } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card, Divider } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Row } from '../../components/ui/Stack';
import {
    formatHolidays,
    formatPeriod,
    formatRecurrence,
    formatReminder,
    formatTimeOnDate,
} from '../../features/calendar/format';
import { useHolidays } from '../../features/calendar/holidays';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { getDeviceTimezone } from '../../lib/clock';
import { useIsStackedLayout } from '../../styles/use-layout';
import { EVENT_APPEARANCES } from './event-types';
import { OccurrencePendingPill } from './OccurrencePendingPill';

function DetailLine({
    icon,
    text,
    isUserText,
}: {
    icon: IconName;
    text: string | null;
    isUserText?: boolean;
}): ReactNode {
    if (!text) return null;
    return (
        <Row gap={12} style={{ alignItems: 'flex-start' }}>
            <Row gap={0}>
                <Icon name={icon} />
                {/* A zero-width space centres the icon on the first line at any text size. */}
                <AppText aria-hidden>{'\u200B'}</AppText>
            </Row>
            <AppText selectable isUserText={isUserText}>
                {text}
            </AppText>
        </Row>
    );
}

/** Returns null if the device's clock shows the circle's time at the start. */
function formatDeviceStart(
    { t, formatTime, formatDate }: Formatter,
    { start, isAllDay }: Occurrence,
): string | null {
    const { date, time } = toLocalDateTime(start, getDeviceTimezone());
    return isAllDay || time === formatTime(start)
        ? null
        : t('calendar.deviceTime', { date: formatDate(date, 'short'), time });
}

export function EventSummaryCard({
    occurrence,
}: {
    occurrence: Occurrence;
}): ReactNode {
    const formatter = useFormatter();
    const isStacked = useIsStackedLayout();
    const {
        event,
        title,
        type,
        location,
        reminderMin,
        notes,
        isAllDay,
        firstDate,
    } = occurrence;
    const isSingleDay = firstDate === occurrence.lastDate;
    const holidays = useHolidays().get(firstDate) ?? [];
    return (
        <Card testID='event-summary'>
            <Row gap={12}>
                {!isStacked && (
                    <IconTile {...EVENT_APPEARANCES[type]} size={48} />
                )}
                <AppText
                    variant='headline'
                    role='heading'
                    aria-level={2}
                    isUserText
                >
                    {title}
                </AppText>
            </Row>
            <OccurrencePendingPill occurrence={occurrence} />
            <Divider />
            <DetailLine
                icon='calendar-outline'
                text={
                    isSingleDay
                        ? formatter.formatDateWithWeekday(firstDate)
                        : formatPeriod(formatter, occurrence)
                }
            />
            {isSingleDay && (
                <DetailLine
                    icon='time-outline'
                    text={formatTimeOnDate(formatter, occurrence, firstDate)}
                />
            )}
            <DetailLine
                icon='globe-outline'
                text={formatDeviceStart(formatter, occurrence)}
            />
            <DetailLine
                icon='sparkles-outline'
                text={formatHolidays(formatter, holidays)}
            />
            <DetailLine
                icon='repeat'
                text={
                    event.recurrence &&
                    formatRecurrence(
                        formatter,
                        event.recurrence,
                        event.anchorDate,
                    )
                }
            />
            <DetailLine icon='location-outline' text={location} isUserText />
            <DetailLine
                icon={
                    reminderMin === null
                        ? 'notifications-off-outline'
                        : 'notifications-outline'
                }
                text={formatReminder(formatter, reminderMin, isAllDay)}
            />
            <DetailLine icon='document-text-outline' text={notes} isUserText />
        </Card>
    );
}
