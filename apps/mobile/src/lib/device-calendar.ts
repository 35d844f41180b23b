import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { parseISO } from 'date-fns/parseISO';
import {
    createEventInCalendarAsync,
    requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** The system's event form needs no permission on Android, nor from this version of iOS. */
const PERMISSIONLESS_IOS_VERSION = 17;

/** Opens the system's event form, filled in from `occurrence`. */
export async function copyToDeviceCalendar({
    title,
    location,
    start,
    end,
    isAllDay,
    firstDate,
    lastDate,
}: Occurrence): Promise<'opened' | 'denied'> {
    const needsPermission =
        Platform.OS === 'ios' &&
        parseInt(Platform.Version, 10) < PERMISSIONLESS_IOS_VERSION;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted)
        return 'denied';

    await createEventInCalendarAsync({
        title,
        location: location ?? '',
        allDay: isAllDay,
        // Calendar apps read an all-day date in the device's timezone or in UTC; local noon has the same date in both.
        startDate: parseISO(isAllDay ? `${firstDate}T12:00` : start),
        endDate: parseISO(isAllDay ? `${lastDate}T12:00` : end),
    });
    return 'opened';
}
