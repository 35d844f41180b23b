import { generateICalendar } from '@marva/domain/calendar/ical';
import {
    expandOccurrences,
    type Occurrence,
} from '@marva/domain/calendar/occurrences';
import type { CalendarEvent } from '@marva/domain/calendar/records';
import type { Period } from '@marva/domain/time/period';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** About 150 occurrences, or a few milliseconds of work. */
const BATCH_CHARACTER_COUNT = 32_768;

/** Serializes the occurrences of `events` in `period`, in batches between which the server handles other requests. */
export async function buildFeedContent(
    events: readonly CalendarEvent[],
    period: Period,
    timezone: string,
): Promise<Buffer> {
    function* expandEachEvent(): Generator<Occurrence[]> {
        for (const event of events)
            yield expandOccurrences([event], period, timezone);
    }

    const buffers: Buffer[] = [];
    let batch = '';
    for (const chunk of generateICalendar('Marva', expandEachEvent())) {
        batch += chunk;
        if (batch.length < BATCH_CHARACTER_COUNT) continue;
        buffers.push(Buffer.from(batch));
        batch = '';
        await yieldToEventLoop();
    }
    return Buffer.concat([...buffers, Buffer.from(batch)]);
}
