import type { LocalDate } from '../time/local-date';

export const HOLIDAY_TRADITIONS = ['jewish', 'muslim', 'christian'] as const;
export type HolidayTradition = (typeof HOLIDAY_TRADITIONS)[number];

export type HolidayName =
    | 'roshHashanah'
    | 'yomKippur'
    | 'sukkot'
    | 'simchatTorah'
    | 'hanukkah'
    | 'tuBishvat'
    | 'purim'
    | 'passoverEve'
    | 'passover'
    | 'passoverEnd'
    | 'independenceDay'
    | 'lagBaomer'
    | 'shavuot'
    | 'tishaBeav'
    | 'ramadan'
    | 'eidAlFitr'
    | 'eidAlAdha'
    | 'hijriNewYear'
    | 'mawlid'
    | 'israMiraj'
    | 'epiphany'
    | 'palmSunday'
    | 'goodFriday'
    | 'easter'
    | 'pentecost'
    | 'christmas'
    | 'orthodoxGoodFriday'
    | 'orthodoxEaster'
    | 'orthodoxChristmas';

/** One day of a holiday. The app translates `name`. */
export interface Holiday {
    date: LocalDate;
    name: HolidayName;
    tradition: HolidayTradition;
}
