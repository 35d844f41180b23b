import type { Role } from '@marva/domain/permissions';
import type { InputOf } from '@marva/domain/sync/mutation';
import { addDays, getWeekday } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { addVital } from '@marva/domain/vitals/mutations';
import { randomUUID } from 'node:crypto';
import { DEMO_HISTORY_DAYS, type Demo } from './demo';

type ReadingValues = Omit<InputOf<typeof addVital>, 'id' | 'takenAt'>;

/** Days on which the pressure cuff was away for repair, which leaves a gap in the chart. */
const GAP_OFFSETS = [-20, -19, -18, -17];

export async function seedVitals(demo: Demo): Promise<void> {
    const { pickInteger } = demo;
    for (let dayOffset = -DEMO_HISTORY_DAYS; dayOffset <= 0; dayOffset++) {
        const weekday = getWeekday(addDays(demo.today, dayOffset));
        const logReading = async (
            time: string,
            values: ReadingValues,
            role: Role = weekday === 6 ? 'admin' : 'caregiver',
        ): Promise<void> => {
            const takenAt = addMinutes(
                demo.getInstant(dayOffset, time),
                pickInteger(0, 15),
            );
            if (takenAt <= demo.now)
                await demo.submitMutation(
                    role,
                    addVital,
                    { id: randomUUID(), takenAt, ...values },
                    takenAt,
                );
        };

        if (!GAP_OFFSETS.includes(dayOffset)) {
            await logReading('07:35', {
                type: 'bp',
                value1: 128 - Math.round(dayOffset / 4) + pickInteger(-5, 5),
                value2: 80 - Math.round(dayOffset / 10) + pickInteger(-4, 4),
                pulse: pickInteger(66, 78),
                note: dayOffset % 17 === -2 ? 'After a restless night' : null,
            });
        }
        await logReading('07:20', {
            type: 'glucose',
            value1: pickInteger(102, 128),
            mealContext: 'fasting',
        });
        if (weekday === 0)
            await logReading('08:10', {
                type: 'weight',
                value1: pickInteger(638, 649) / 10,
            });
        if (weekday === 2) {
            await logReading(
                '09:05',
                { type: 'spo2', value1: pickInteger(95, 98) },
                'professional',
            );
            await logReading(
                '09:05',
                { type: 'temp', value1: pickInteger(363, 369) / 10 },
                'professional',
            );
        }
    }
}
