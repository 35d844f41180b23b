import { normalizeRecurrence } from '@marva/domain/calendar/event-rules';
import { expect, test } from 'vitest';
import { stripIsolates } from '../../i18n/bidi';
import { Formatter } from '../../i18n/formatter';
import { formatRecurrence } from './format';

const FORTNIGHTLY = {
    frequency: 'weekly',
    interval: 2,
    weekdays: [0, 1, 4],
    occurrenceCount: 12,
};
const MONTHLY = {
    frequency: 'monthly',
    monthlyMode: 'weekday',
    untilDate: '2027-06-30',
};

test.each([
    [
        'en',
        FORTNIGHTLY,
        'Every 2 weeks on Sunday, Monday and Thursday, 12 times',
    ],
    ['he', FORTNIGHTLY, 'כל שבועיים בימי ראשון, שני וחמישי, 12 פעמים'],
    ['ar', FORTNIGHTLY, 'كل أسبوعين أيام الأحد، الاثنين والخميس، 12 مرة'],
    [
        'ru',
        FORTNIGHTLY,
        'Каждые 2 недели по воскресеньям, понедельникам и четвергам, 12 раз',
    ],
    ['en', MONTHLY, 'Every month on the second Wednesday, until 30 June'],
    ['he', MONTHLY, 'כל חודש ביום רביעי השני, עד 30 ביוני'],
    ['ar', MONTHLY, 'كل شهر في يوم الأربعاء الثاني، حتى 30 حزيران'],
    ['ru', MONTHLY, 'Каждый месяц во вторую среду, по 30 июня'],
    ['ru', { frequency: 'daily', interval: 21 }, 'Каждый 21 день'],
])('describes a recurrence in %s: %j', (locale, recurrence, expected) => {
    const formatter = new Formatter(locale, 'Asia/Jerusalem', '2027-01-07');
    expect(
        stripIsolates(
            formatRecurrence(
                formatter,
                normalizeRecurrence(recurrence),
                '2027-01-13',
            ),
        ).replaceAll('\u00A0', ' '),
    ).toBe(expected);
});
