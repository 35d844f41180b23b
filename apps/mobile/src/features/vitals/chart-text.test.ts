import { expect, test } from 'vitest';
import { Formatter } from '../../i18n/formatter';
import { listStatisticRows } from './chart-text';

test('glucose has a row for all readings and one for each meal context that occurs', () => {
    const readings = [
        [180, 'afterMeal'],
        [90, 'fasting'],
        [110, 'fasting'],
        [140, null],
    ].map(([value1, mealContext]) => ({
        type: 'glucose',
        value1,
        value2: null,
        mealContext,
    }));
    expect(
        listStatisticRows(new Formatter('en', 'Asia/Jerusalem', '2027-01-07'), {
            type: 'glucose',
            readings,
        }),
    ).toEqual([
        {
            label: 'Glucose',
            seriesIndex: 0,
            statistics: { min: 90, mean: 130, max: 180 },
        },
        { label: 'Fasting', statistics: { min: 90, mean: 100, max: 110 } },
        { label: 'After meal', statistics: { min: 180, mean: 180, max: 180 } },
    ]);
});
