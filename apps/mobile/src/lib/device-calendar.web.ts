import { buildICalendar } from '@marva/domain/calendar/ical';
import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { shareTextFile } from './share';

/** Downloads `occurrence` as an .ics file. */
export async function copyToDeviceCalendar(
    occurrence: Occurrence,
): Promise<'opened' | 'denied'> {
    await shareTextFile({
        name: `${occurrence.title}.ics`,
        mimeType: 'text/calendar',
        content: buildICalendar(null, [occurrence]),
    });
    return 'opened';
}
