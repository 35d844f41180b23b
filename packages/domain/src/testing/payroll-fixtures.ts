import { randomUUID } from 'node:crypto';
import { getWeekday, listDates } from '../time/local-date';
import { toInstant } from '../time/zoned-time';

/** The input of `addCaregiver`: hourly pay of 40, 60 and 80, with Saturday as the rest day. */
export function buildCaregiverInput(overrides = {}) {
    return {
        id: randomUUID(),
        name: 'Maria Santos',
        origin: 'foreign',
        startDate: '2026-01-01',
        payType: 'hourly',
        baseRate: 40,
        restDayRate: 60,
        holidayRate: 80,
        restWeekday: 6,
        leaveDaysPerYear: 12,
        employeeDeductPct: 10,
        employerSsPct: 7,
        ...overrides,
    };
}

/** The input of `logShift`. `start` and `end` are `YYYY-MM-DD HH:mm` in Jerusalem. */
export function buildShiftInput(caregiverId, start, end, kind?) {
    const parseWallTime = (text) =>
        toInstant(...text.split(' '), 'Asia/Jerusalem');
    return {
        id: randomUUID(),
        caregiverId,
        start: parseWallTime(start),
        end: parseWallTime(end),
        kind,
    };
}

/** 160 regular hours and 8 rest-day hours in December 2026. */
export function buildDecemberShiftInputs(caregiverId) {
    const dates = listDates('2026-12-01', '2026-12-28').filter(
        (date) => getWeekday(date) < 5 || date === '2026-12-12',
    );
    return dates.map((date) =>
        buildShiftInput(caregiverId, `${date} 08:00`, `${date} 16:00`),
    );
}
