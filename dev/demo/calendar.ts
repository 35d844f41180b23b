import {
    addEvent,
    editOccurrence,
    setHolidayTradition,
    takeEvent,
} from '@marva/domain/calendar/mutations';
import type { EventInput } from '@marva/domain/calendar/schemas';
import {
    addDays,
    getWeekday,
    type LocalTime,
} from '@marva/domain/time/local-date';
import { randomUUID } from 'node:crypto';
import { DEMO_HISTORY_DAYS, type Demo } from './demo';

type EventFields = Omit<EventInput, 'id' | 'start' | 'end'>;

export async function seedCalendar(demo: Demo): Promise<void> {
    const { today, userIds, getInstant } = demo;
    /** Returns the day offset of `weekday` in the week that is `weekOffset` weeks from this one. */
    const getDayOffset = (weekOffset: number, weekday: number): number =>
        weekOffset * 7 + weekday - getWeekday(today);
    const createEvent = async (
        dayOffset: number,
        [startTime, endTime]: [LocalTime, LocalTime],
        fields: EventFields,
    ): Promise<string> => {
        const id = randomUUID();
        await demo.submitMutation(
            'admin',
            addEvent,
            {
                id,
                start: getInstant(dayOffset, startTime),
                end: getInstant(dayOffset, endTime),
                reminderMin: 60,
                ...fields,
            },
            getInstant(
                Math.max(Math.min(dayOffset, 0) - 6, -DEMO_HISTORY_DAYS),
                '20:15',
            ),
        );
        return id;
    };

    await demo.submitMutation('admin', setHolidayTradition, {
        tradition: 'jewish',
        isShown: true,
    });
    await createEvent(getDayOffset(-7, 2), ['09:00', '09:30'], {
        title: 'Nurse visit',
        type: 'visit',
        location: 'At home',
        assigneeId: userIds.professional,
        recurrence: { frequency: 'weekly' },
    });
    await createEvent(getDayOffset(-7, 5), ['19:00', '21:00'], {
        title: 'Family dinner',
        type: 'family',
        location: 'At Dana’s',
        assigneeId: userIds.admin,
        recurrence: { frequency: 'weekly' },
    });

    const id = await createEvent(getDayOffset(-1, 1), ['17:00', '17:45'], {
        title: 'Physiotherapy',
        type: 'treatment',
        location: 'Lin Center',
        notes: 'Bring the walker and closed shoes.',
        recurrence: {
            frequency: 'weekly',
            weekdays: [1, 4],
            occurrenceCount: 16,
        },
    });
    for (const weekOffset of [-1, 0, 1]) {
        const getDate = (weekday: number): string =>
            addDays(today, getDayOffset(weekOffset, weekday));
        const instant = getInstant(getDayOffset(weekOffset - 2, 6), '21:00');
        await demo.submitMutation(
            'family',
            takeEvent,
            { id, date: getDate(1) },
            instant,
        );
        await demo.submitMutation(
            'admin',
            editOccurrence,
            { id, date: getDate(4), assigneeId: userIds.caregiver },
            instant,
        );
    }

    await createEvent(-16, ['11:00', '11:30'], {
        title: 'Orthopedic follow-up',
        type: 'appointment',
        location: 'Carmel',
        assigneeId: userIds.family,
    });
    await createEvent(0, ['14:30', '15:15'], {
        title: 'Cardiologist',
        type: 'appointment',
        location: 'Lin Center',
        assigneeId: userIds.admin,
        notes: 'Bring the referral, the last ECG and the medication list.',
    });
    await createEvent(4, ['00:00', '23:59'], {
        title: 'Wheelchair delivery',
        type: 'other',
        location: 'At home',
        isAllDay: true,
        reminderMin: 1440,
    });
    await createEvent(5, ['14:15', '15:00'], {
        title: 'Eye clinic',
        type: 'appointment',
        location: 'Carmel',
        notes: 'Bring sunglasses: the drops blur her sight for a few hours.',
    });
    await createEvent(13, ['07:30', '08:00'], {
        title: 'Blood tests',
        type: 'appointment',
        assigneeId: userIds.caregiver,
        notes: 'Fasting from 20:00.',
        recurrence: {
            frequency: 'monthly',
            interval: 3,
            monthlyMode: 'weekday',
        },
    });
    await createEvent(13, ['18:00', '20:00'], {
        title: 'Noa’s birthday',
        type: 'family',
        location: 'At Yossi’s',
        assigneeId: userIds.family,
        recurrence: { frequency: 'yearly' },
    });
}
