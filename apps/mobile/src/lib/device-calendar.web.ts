import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { shareTextFile } from './share';

/** Downloads `occurrence` as an .ics file. */
export async function copyToDeviceCalendar(
    occurrence: Occurrence,
): Promise<'opened' | 'denied'> {
    const { buildICalendar } = await import('@marva/domain/calendar/ical');
    await shareTextFile({
        name: `${occurrence.title}.ics`,
        mimeType: 'text/calendar',
        content: buildICalendar(null, [occurrence]),
    });
    return 'opened';
}
