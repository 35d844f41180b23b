import { LOCALES } from '@marva/domain/locales';
import { addDays } from '@marva/domain/time/local-date';
import { buildPeriod } from '@marva/domain/time/period';
import { toInstant } from '@marva/domain/time/zoned-time';
import { PERIOD_DAY_COUNTS } from '@marva/domain/vitals/periods';
import { VITAL_TYPES } from '@marva/domain/vitals/records';
import { VITAL_RANGES } from '@marva/domain/vitals/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Formatter } from '../../i18n/formatter';
import { buildChartGeometry, findNearestPoint } from './chart-geometry';
import { renderChartFigure } from './chart-html';
import { buildChartPaths } from './chart-paths';
import { describePoint, summarizePoint } from './chart-text';

const TIMEZONE = 'Asia/Jerusalem';
const TODAY = '2027-01-07';
const COLORS = { series: ['teal', 'blue'], grid: 'grey', background: 'white' };

/** Each entry is `[dayOffset, value1, time?]`. */
function buildGeometry(
    entries,
    {
        type = 'glucose',
        dayCount = 30,
        locale = 'en',
        width = 328,
        fontScale = 1,
    } = {},
) {
    const readings = entries.map(
        ([dayOffset, value1, time = '08:00'], index) => ({
            id: String(index),
            type,
            value1,
            value2: type === 'bp' ? value1 - 20 : null,
            takenAt: toInstant(addDays(TODAY, dayOffset), time, TIMEZONE),
        }),
    );
    return buildChartGeometry(
        new Formatter(locale, TIMEZONE, TODAY),
        { type, period: buildPeriod(TODAY, dayCount), readings },
        { width, height: 180, fontScale },
    );
}

function countSubpaths(geometry, pathName) {
    return (
        buildChartPaths(geometry, COLORS)
            .find(({ name }) => name === pathName)
            ?.d.match(/M/g).length ?? 0
    );
}

test('one reading is drawn inside a labelled axis', () => {
    const geometry = buildGeometry([[0, 36.6]], { type: 'temp' });
    expect(countSubpaths(geometry, 'markers-0')).toBe(1);
    expect(geometry.valueTicks.map(({ label }) => label)).toEqual([
        '35.5',
        '36.0',
        '36.5',
        '37.0',
        '37.5',
    ]);
});

test('two equal pressures give two markers in each series', () => {
    const geometry = buildGeometry(
        [
            [-1, 120],
            [0, 120],
        ],
        { type: 'bp' },
    );
    expect(countSubpaths(geometry, 'markers-0')).toBe(2);
    expect(countSubpaths(geometry, 'markers-1')).toBe(2);
    expect(geometry.getY(120)).toBeLessThan(geometry.getY(100));
});

test('readings 29 days apart are 29 times as far apart as those of consecutive days', () => {
    const measureDistance = ({ points }) => points[1].x - points[0].x;
    const geometry = buildGeometry([
        [-29, 100],
        [0, 110],
    ]);
    expect(measureDistance(geometry)).toBeCloseTo(
        29 *
            measureDistance(
                buildGeometry([
                    [-1, 100],
                    [0, 110],
                ]),
            ),
    );
    expect(countSubpaths(geometry, 'markers-0')).toBe(2);
});

test.each([
    ['a daily series with two days left out', [-6, -5, -4, -1, 0], [5]],
    ['a daily series with four days left out', [-8, -7, -6, -1, 0], [3, 2]],
    ['a weekly series', [-28, -21, -7, 0], [4]],
    ['two readings 29 days apart', [-29, 0], [1, 1]],
    ['weekly pairs', [-14, -14, -7, -7, 0, 0], [6]],
])('the line of %s', (_, dayOffsets, expectedLengths) => {
    const { segments } = buildGeometry(
        dayOffsets.map((dayOffset) => [dayOffset, 100]),
    );
    expect(segments.map((segment) => segment.length)).toEqual(expectedLengths);
});

test('a dense period has the range and mean of each local day', () => {
    const entries = Array.from({ length: 30 }, (_, index) => [
        [index - 29, 90, '00:10'],
        [index - 29, 100, '12:00'],
        [index - 29, 170, '23:50'],
    ]).flat();
    const geometry = buildGeometry(entries);
    expect(countSubpaths(geometry, 'ranges-0')).toBe(30);
    expect(buildGeometry(entries, { width: 690 }).granularity).toBe('day');
    expect(
        describePoint(
            new Formatter('en', TIMEZONE, TODAY),
            'glucose',
            geometry.points.at(-1),
        ),
    ).toEqual({
        title: 'Average 120 mg/dL',
        captions: ['Today', '90–170'],
    });
    expect(
        buildGeometry(entries.slice(-21), { dayCount: 7 }).points,
    ).toHaveLength(21);
});

/** 100 on each of the last `dayCount` days, except the `valuesByDayOffset`. */
function buildDailyEntries(dayCount, valuesByDayOffset = {}) {
    return Array.from(
        { length: dayCount },
        (_, index) => index - dayCount + 1,
    ).map((dayOffset) => [dayOffset, valuesByDayOffset[dayOffset] ?? 100]);
}

test.each([
    [30, 1, 328, 'reading', 30],
    [90, 1, 328, 'week', 13],
    [90, 1, 690, 'reading', 90],
    [365, 1, 328, 'week', 52],
    [365, 1, 690, 'week', 52],
    [365, 7, 328, 'reading', 53],
    [365, 30, 256, 'reading', 13],
])(
    '%i days with a reading every %i days at width %i have one point per %s',
    (dayCount, interval, width, expectedGranularity, expectedCount) => {
        const { granularity, points } = buildGeometry(
            buildDailyEntries(dayCount).filter(
                ([dayOffset]) => dayOffset % interval === 0,
            ),
            { dayCount, width },
        );
        expect([granularity, points.length]).toEqual([
            expectedGranularity,
            expectedCount,
        ]);
    },
);

test('the weekly band reaches both extremes and no further, and a point names its dates, mean and range', () => {
    const geometry = buildGeometry(
        buildDailyEntries(365, { [-9]: 300, [-8]: 40 }),
        { dayCount: 365 },
    );
    const { d } = buildChartPaths(geometry, COLORS).find(
        ({ name }) => name === 'band-0',
    );
    const yCoordinates = d
        .match(/[\d.]+/g)
        .filter((_, index) => index % 2 === 1);
    expect(Math.min(...yCoordinates)).toBeCloseTo(geometry.getY(300), 0);
    expect(Math.max(...yCoordinates)).toBeCloseTo(geometry.getY(40), 0);

    const parameters = [
        new Formatter('en', TIMEZONE, TODAY),
        'glucose',
        geometry.points.at(-2),
    ];
    const normalizeSpaces = (text) => text.replace(/\s/g, ' ');
    const { title, captions } = describePoint(...parameters);
    expect(
        [title, ...captions, summarizePoint(...parameters)].map(
            normalizeSpaces,
        ),
    ).toEqual([
        'Average 120 mg/dL',
        '25 Dec – 31 Dec',
        '40–300',
        '25 Dec – 31 Dec 2026 · 7 readings. Glucose: lowest 40 mg/dL, average 120 mg/dL, highest 300 mg/dL',
    ]);
});

test.each([
    [6, 1],
    [7, 2],
])(
    '%i days without a reading leave the weekly line in %i segments',
    (gapDayCount, expectedCount) => {
        const entries = buildDailyEntries(365);
        entries.splice(100, gapDayCount);
        expect(buildGeometry(entries, { dayCount: 365 }).segments).toHaveLength(
            expectedCount,
        );
    },
);

test('the printed year has the weekly band and its legend', () => {
    const { points } = buildGeometry(buildDailyEntries(365), { dayCount: 365 });
    const html = JSON.stringify(
        renderChartFigure(new Formatter('en', TIMEZONE, TODAY), {
            type: 'glucose',
            period: buildPeriod(TODAY, 365),
            readings: points.flatMap((point) => point.readings),
        }),
    );
    expect(html).toContain('365 readings · Weekly range and average');
    expect(html.match(/<path/g)).toHaveLength(['grid', 'band', 'line'].length);
});

test('in a year, 40 daily readings are a plain line and a lone reading keeps its marker', () => {
    const entries = [
        [-300, 100],
        ...Array.from({ length: 40 }, (_, index) => [index - 39, 100]),
    ];
    expect(
        countSubpaths(buildGeometry(entries, { dayCount: 365 }), 'markers-0'),
    ).toBe(1);
});

test('the oxygen axis ends at 100', () => {
    expect(
        buildGeometry([[0, 100]], { type: 'spo2' }).valueTicks.at(-1).label,
    ).toBe('100');
});

test('the height of a touch chooses between readings taken minutes apart', () => {
    const geometry = buildGeometry([
        [-3, 90, '08:00'],
        [-3, 180, '08:05'],
        [0, 100],
    ]);
    const findId = (value) =>
        findNearestPoint(geometry, geometry.points[0].x, geometry.getY(value))
            .id;
    expect([findId(95), findId(170)]).toEqual(['0', '1']);
});

test('any readings stay inside the plot, under distinct labels that do not overlap', () => {
    const fraction = fc
        .integer({ min: 0, max: 1000 })
        .map((value) => value / 1000);
    const optionsArbitrary = fc.record({
        type: fc.constantFrom(...VITAL_TYPES),
        dayCount: fc.constantFrom(...PERIOD_DAY_COUNTS),
        locale: fc.constantFrom(...LOCALES),
        width: fc.integer({ min: 250, max: 700 }),
        fontScale: fc.constantFrom(1, 1.3, 2),
    });
    const property = fc.property(
        optionsArbitrary,
        fc.array(fc.tuple(fraction, fraction), {
            minLength: 1,
            maxLength: 120,
            size: 'max',
        }),
        (options, samples) => {
            const { min, max } = VITAL_RANGES[options.type];
            const entries = samples
                .map(([age, level]) => [
                    -Math.round(age * (options.dayCount - 1)),
                    min + Math.round(level * (max - min)),
                ])
                .sort(([left], [right]) => left - right);
            const { points, plot, getY, timeTicks, valueTicks } = buildGeometry(
                entries,
                options,
            );

            expect(points.flatMap((point) => point.readings)).toHaveLength(
                entries.length,
            );
            expect(
                points.every(({ x }) => x > plot.left && x < plot.right),
            ).toBe(true);
            expect(
                entries.every(
                    ([, value]) =>
                        getY(value) >= plot.top && getY(value) <= plot.bottom,
                ),
            ).toBe(true);
            expect(new Set(valueTicks.map(({ label }) => label)).size).toBe(
                valueTicks.length,
            );
            expect(valueTicks.length).toBeGreaterThan(1);
            expect(valueTicks[0].y - valueTicks[1].y).toBeGreaterThan(
                19.9 * options.fontScale,
            );
            expect(timeTicks.length).toBeGreaterThan(1);
            timeTicks.forEach(({ labelStart, labelWidth }, index) =>
                expect(labelStart + labelWidth).toBeLessThanOrEqual(
                    timeTicks[index + 1]?.labelStart ?? options.width,
                ),
            );
        },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
});
