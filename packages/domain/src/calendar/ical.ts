import {
    foldLines,
    ICalCalendar,
    ICalEvent,
    type ICalEventData,
} from 'ical-generator';
import { memoizeByKey } from '../memoize';
import { addDays, HOUR_MS, toUtcMidnight } from '../time/local-date';
import type { Occurrence } from './occurrences';

const CALENDAR_END = 'END:VCALENDAR';
/** Only the lines with typed text can exceed 75 octets, and not with 21 UTF-16 code units of at most 3 octets. */
const TEXT_LINE_PATTERN = /^(?:SUMMARY|LOCATION):[^\r]{22,}/gm;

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

/** Yields an iCalendar text in chunks, one for each of `occurrenceGroups`: a VEVENT per occurrence, times in UTC, and no notes. */
export function* generateICalendar(
    name: string | null,
    occurrenceGroups: Iterable<readonly Occurrence[]>,
): Generator<string> {
    const calendar = new ICalCalendar({
        name,
        prodId: '//Marva//Calendar//EN',
        ttl: HOUR_MS / 1000,
    });
    // `foldLines` encodes every character separately, and `ICalCalendar.toString` applies it to every line.
    const foldLine = memoizeByKey(foldLines);

    yield calendar.toString().slice(0, -CALENDAR_END.length);
    for (const occurrences of occurrenceGroups)
        yield occurrences
            .map((occurrence) =>
                new ICalEvent(toEventData(occurrence), calendar).toString(),
            )
            .join('')
            .replace(TEXT_LINE_PATTERN, foldLine);
    yield `${CALENDAR_END}\r\n`;
}

export function buildICalendar(
    name: string | null,
    occurrences: readonly Occurrence[],
): string {
    return [...generateICalendar(name, [occurrences])].join('');
}
