import { sortBy } from '@marva/domain/collections';
import { LANGUAGE_TAGS, type Locale } from '@marva/domain/locales';
import { DEFAULT_CURRENCY } from '@marva/domain/money';
import {
    addDays,
    countDaysBetween,
    getMonthStart,
    getWeekday,
    toUtcMidnight,
    type LocalDate,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import { toLocalDateTime, type Instant } from '@marva/domain/time/zoned-time';
import type { TFunction } from 'i18next';
import { isolateLtr, isolateText } from './bidi';
import { getI18n } from './translator';

const SUNDAY = '2023-01-01';
const RELATIVE_DAY_KEYS = [
    'common.yesterday',
    'common.today',
    'common.tomorrow',
] as const;

// Constructing an Intl formatter costs far more than using one.
const intlFormats = new Map<string, unknown>();

function getIntlFormat<Options, Format>(
    Constructor: new (tag: string, options: Options) => Format,
    locale: Locale,
    options: Options,
): Format {
    const key = `${Constructor.name}${locale}${JSON.stringify(options)}`;
    if (!intlFormats.has(key))
        intlFormats.set(key, new Constructor(LANGUAGE_TAGS[locale], options));
    return intlFormats.get(key) as Format;
}

/** Formats values for one language and one circle's timezone. */
export class Formatter {
    readonly t: TFunction;

    constructor(
        readonly locale: Locale,
        readonly timezone: string,
        readonly today: LocalDate,
    ) {
        this.t = getI18n(locale).t;
    }

    private formatDateParts(
        date: LocalDate,
        options: Intl.DateTimeFormatOptions,
    ): string {
        return getIntlFormat(Intl.DateTimeFormat, this.locale, {
            ...options,
            timeZone: 'UTC',
        }).format(toUtcMidnight(date));
    }

    private capitalizeText(text: string): string {
        return text.charAt(0).toUpperCase() + text.slice(1);
    }

    isolateLtr = (text: string): string => isolateLtr(text, this.locale);

    /** `5 mg · Maria`: joins the non-empty `parts`, each in its own direction. */
    joinParts = (...parts: (string | null | undefined | false)[]): string =>
        parts
            .flatMap((part) => (part ? [isolateText(part, this.locale)] : []))
            .join(' · ');

    formatNumber = (
        value: number,
        maximumFractionDigits = 2,
        minimumFractionDigits = 0,
    ): string => {
        const text = getIntlFormat(Intl.NumberFormat, this.locale, {
            maximumFractionDigits,
            minimumFractionDigits,
        }).format(Math.abs(value));
        return value < 0 ? this.isolateLtr(`-${text}`) : text;
    };

    /** `₪1,250.50`; in Russian `1 250,50 ₪`. */
    formatMoney = (amount: number, currency = DEFAULT_CURRENCY): string => {
        const locale = this.locale === 'ru' ? 'ru' : 'en';
        const text = getIntlFormat(Intl.NumberFormat, locale, {
            style: 'currency',
            currency,
            minimumFractionDigits: 2,
            maximumFractionDigits: 2,
        } as const).format(Math.abs(amount));
        return this.isolateLtr(amount < 0 ? `−${text}` : text);
    };

    /** `7 January`, or `7 Jan` if short, with a no-break space. The year is added if it is not the current one, and always in the `full` style. */
    formatDate = (
        date: LocalDate,
        style: 'short' | 'long' | 'full' = 'long',
    ): string =>
        this.formatDateParts(date, {
            day: 'numeric',
            month: style === 'short' ? 'short' : 'long',
            year:
                style === 'full' || date.slice(0, 4) !== this.today.slice(0, 4)
                    ? 'numeric'
                    : undefined,
        }).replace(/^(\d+) /, '$1\u00A0');

    /** `weekday` 0 is Sunday. */
    formatWeekday = (
        weekday: number,
        style: 'narrow' | 'short' | 'long' = 'long',
    ): string =>
        this.capitalizeText(
            this.formatDateParts(addDays(SUNDAY, weekday), { weekday: style }),
        );

    /** `Sunday, Wednesday`, starting at `weekStart`; more than two are abbreviated. */
    formatWeekdays = (weekdays: readonly number[], weekStart = 0): string =>
        this.capitalizeText(
            sortBy(weekdays, (weekday) => (weekday + 7 - weekStart) % 7)
                .map((weekday) =>
                    this.formatDateParts(addDays(SUNDAY, weekday), {
                        weekday: weekdays.length > 2 ? 'short' : 'long',
                    }),
                )
                .join(this.t('common.listSeparator')),
        );

    /** `Thursday, 7 January`. */
    formatDateWithWeekday = (
        date: LocalDate,
        style: 'short' | 'long' = 'long',
    ): string =>
        `${this.formatWeekday(getWeekday(date), style)}${this.t('common.listSeparator')}${this.formatDate(date, style)}`;

    /** `January`. */
    formatMonthName = (
        month: LocalMonth,
        style: 'short' | 'long' = 'long',
    ): string =>
        this.capitalizeText(
            this.formatDateParts(getMonthStart(month), { month: style }),
        );

    /** `January 2027`. */
    formatMonth = (month: LocalMonth): string =>
        `${this.formatMonthName(month)} ${month.slice(0, 4)}`;

    /** `Yesterday`, `Today` or `Tomorrow`; undefined for any other date. */
    getRelativeDayName = (date: LocalDate): string | undefined => {
        const key = RELATIVE_DAY_KEYS[countDaysBetween(this.today, date) + 1];
        return key && this.t(key);
    };

    /** `Today` or `5 Jan`. */
    formatDay = (date: LocalDate): string =>
        this.getRelativeDayName(date) ?? this.formatDate(date, 'short');

    /** `Israel Standard Time`: the name of `timezone` at `instant`. */
    formatTimezone = (timezone: string, instant: Instant): string =>
        getIntlFormat(Intl.DateTimeFormat, this.locale, {
            timeZone: timezone,
            timeZoneName: 'long',
        } as const)
            .formatToParts(new Date(instant))
            .filter((part) => part.type === 'timeZoneName')
            .map((part) => part.value)
            .join(' ');

    /** `07:45`. */
    formatTime = (instant: Instant): string =>
        toLocalDateTime(instant, this.timezone).time;

    /** `08:00–16:00`. */
    formatTimeRange = (start: Instant, end: Instant): string =>
        this.isolateLtr(`${this.formatTime(start)}–${this.formatTime(end)}`);

    /** `Today, 07:45` or `5 Jan, 07:45`. */
    formatDateTime = (instant: Instant): string => {
        const { date, time } = toLocalDateTime(instant, this.timezone);
        return `${this.formatDay(date)}${this.t('common.listSeparator')}${time}`;
    };

    /** `07:45` for today, otherwise as `formatDateTime`. */
    formatTimestamp = (instant: Instant): string =>
        toLocalDateTime(instant, this.timezone).date === this.today
            ? this.formatTime(instant)
            : this.formatDateTime(instant);

    /** `yesterday, 07:45`: adapts a result of `formatDay` or `formatDateTime` to the middle of a sentence. */
    lowercaseInitial = (text: string): string =>
        text.charAt(0).toLowerCase() + text.slice(1);

    /** `formatTimestamp` for the middle of a sentence. */
    formatInlineTimestamp = (instant: Instant): string =>
        this.lowercaseInitial(this.formatTimestamp(instant));
}
