import {
    foldLines,
    ICalCalendar,
    ICalEvent,
    type ICalEventData,
} from 'ical-generator';
import { addDays, HOUR_MS, toUtcMidnight } from '../time/local-date';
import type { Occurrence } from './occurrences';

const CALENDAR_END = 'END:VCALENDAR';
const SHORT_ASCII_LINE_PATTERN = /^[ -~]{0,74}$/;

/** RFC 5545 allows no control character in text, apart from a tab and an escaped line break. */
function removeControlCharacters(text: string): string {
    return text.replace(/(?![\t\n])\p{Cc}/gu, '');
}

function toEventData({
    key,
    event,
    title,
    location,
    start,
    end,
    isAllDay,
    firstDate,
    lastDate,
    updatedAt,
}: Occurrence): ICalEventData {
    const stamp = new Date(updatedAt ?? event.createdAt);
    return {
        id: `${key}@marva`,
        stamp,
        lastModified: stamp,
        sequence: Math.max(
            0,
            Math.ceil((stamp.getTime() - Date.parse(event.createdAt)) / 1000),
        ),
        summary: removeControlCharacters(title),
        location: removeControlCharacters(location ?? '') || null,
        ...(isAllDay
            ? {
                  allDay: true,
                  start: toUtcMidnight(firstDate),
                  end: toUtcMidnight(addDays(lastDate, 1)),
              }
            : // DTEND must be later than DTSTART.
              {
                  start: new Date(start),
                  end: end > start ? new Date(end) : null,
              }),
    };
}

/** Serializes `occurrences` as iCalendar: one VEVENT each, times in UTC, and no notes. */
export function buildICalendar(
    name: string | null,
    occurrences: readonly Occurrence[],
): string {
    const calendar = new ICalCalendar({
        name,
        prodId: '//Marva//Calendar//EN',
        ttl: HOUR_MS / 1000,
    });
    // `ICalCalendar.toString` encodes every character separately to fold lines, which takes seconds on a large feed.
    const eventLines = occurrences
        .map((occurrence) =>
            new ICalEvent(toEventData(occurrence), calendar).toString(),
        )
        .join('')
        .split('\r\n')
        .map((line) =>
            SHORT_ASCII_LINE_PATTERN.test(line) ? line : foldLines(line),
        );
    return `${calendar.toString().slice(0, -CALENDAR_END.length)}${eventLines.join('\r\n')}${CALENDAR_END}\r\n`;
}
