import { ICalCalendar } from 'ical-generator';
import { addDays, HOUR_MS, toUtcMidnight } from '../time/local-date';
import type { Occurrence } from './occurrences';

/** RFC 5545 allows no control character in text, apart from a tab and an escaped line break. */
function removeControlCharacters(text: string): string {
    return text.replace(/[^\P{Cc}\t\n]/gu, '');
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
    for (const {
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
    } of occurrences) {
        const stamp = new Date(updatedAt ?? event.createdAt);
        calendar.createEvent({
            id: `${key}@marva`,
            stamp,
            lastModified: stamp,
            sequence: Math.max(
                0,
                Math.ceil(
                    (stamp.getTime() - Date.parse(event.createdAt)) / 1000,
                ),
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
        });
    }
    return `${calendar.toString()}\r\n`;
}
