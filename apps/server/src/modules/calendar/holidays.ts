import type {
    Holiday,
    HolidayName,
    HolidayTradition,
} from '@marva/domain/calendar/holidays';
import type { ListPage } from '@marva/domain/sync/records';
import { addDays, listDates } from '@marva/domain/time/local-date';
import { emptySchema } from '@marva/domain/validation/fields';
import { defineUserRoute } from '../../http/route';

const PAST_YEAR_COUNT = 2;
const FUTURE_YEAR_COUNT = 5;

/** `rule` is in the grammar of date-holidays. */
const HOLIDAY_RULES: Record<
    HolidayName,
    [tradition: HolidayTradition, rule: string, dayCount?: number]
> = {
    roshHashanah: ['jewish', '1 Tishrei', 2],
    yomKippur: ['jewish', '10 Tishrei'],
    sukkot: ['jewish', '15 Tishrei', 7],
    simchatTorah: ['jewish', '22 Tishrei'],
    hanukkah: ['jewish', '25 Kislev', 8],
    tuBishvat: ['jewish', '15 Shvat'],
    purim: ['jewish', '14 AdarII'],
    passoverEve: ['jewish', '14 Nisan'],
    passover: ['jewish', '15 Nisan', 6],
    passoverEnd: ['jewish', '21 Nisan'],
    independenceDay: [
        'jewish',
        '5 Iyyar if Friday,Saturday then previous Thursday if Monday then next Tuesday',
    ],
    lagBaomer: ['jewish', '18 Iyyar'],
    shavuot: ['jewish', '6 Sivan'],
    tishaBeav: ['jewish', '9 Av if Saturday then next Sunday'],
    ramadan: ['muslim', '1 Ramadan'],
    eidAlFitr: ['muslim', '1 Shawwal', 3],
    eidAlAdha: ['muslim', '10 Dhu al-Hijjah', 4],
    hijriNewYear: ['muslim', '1 Muharram'],
    mawlid: ['muslim', '12 Rabi al-awwal'],
    israMiraj: ['muslim', '27 Rajab'],
    epiphany: ['christian', '01-06'],
    palmSunday: ['christian', 'easter -7'],
    goodFriday: ['christian', 'easter -2'],
    easter: ['christian', 'easter'],
    pentecost: ['christian', 'easter 49'],
    christmas: ['christian', '12-25'],
    orthodoxGoodFriday: ['christian', 'orthodox -2'],
    orthodoxEaster: ['christian', 'orthodox'],
    orthodoxChristmas: ['christian', 'julian 12-25'],
};

const holidaysByYear = new Map<number, Holiday[]>();

async function calculateHolidays(year: number): Promise<Holiday[]> {
    // Imported on demand: the package loads the data of every country.
    const { default: Holidays } = await import('date-holidays');
    const calendar = new Holidays();
    for (const [name, [, rule]] of Object.entries(HOLIDAY_RULES))
        calendar.setHoliday(rule, name);
    return calendar.getHolidays(year).flatMap((holiday) => {
        const name = holiday.name as HolidayName;
        const [tradition, , dayCount = 1] = HOLIDAY_RULES[name];
        const firstDate = holiday.date.slice(0, 10);
        return listDates(firstDate, addDays(firstDate, dayCount - 1)).map(
            (date) => ({ date, name, tradition }),
        );
    });
}

export const listHolidaysRoute = defineUserRoute({
    method: 'GET',
    path: '/v1/holidays',
    schema: emptySchema,
    async handle({ context }): Promise<ListPage<Holiday>> {
        const currentYear = Number(context.clock.getNow().slice(0, 4));
        const items: Holiday[] = [];
        for (
            let year = currentYear - PAST_YEAR_COUNT;
            year <= currentYear + FUTURE_YEAR_COUNT;
            year++
        ) {
            const holidays =
                holidaysByYear.get(year) ?? (await calculateHolidays(year));
            holidaysByYear.set(year, holidays);
            items.push(...holidays);
        }
        return { items, nextCursor: null };
    },
});
