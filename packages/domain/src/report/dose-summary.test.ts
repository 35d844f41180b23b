import { expect, test } from 'vitest';
import { listIrregularDoses, summarizeDoses } from './dose-summary';

function buildDose(
    dayOfMonth,
    doseText,
    state,
    markStates = [],
    time = '08:00',
) {
    return {
        medicationId: 'ramipril',
        name: 'Ramipril',
        doseText,
        date: `2027-01-0${dayOfMonth}`,
        time,
        state,
        marks: markStates.map((markState) => ({
            state: markState,
            retractedAt: null,
        })),
    };
}

const doses = [
    buildDose(1, '5 mg', 'given', ['given']),
    buildDose(2, '5 mg', 'missed'),
    buildDose(3, '5 mg', 'skipped', ['skipped', 'given']),
    buildDose(4, '10 mg', 'skipped', ['skipped']),
    buildDose(5, '10 mg', 'given', ['given', 'given']),
    buildDose(5, '10 mg', 'given', ['given'], null),
    buildDose(6, '10 mg', 'pending'),
];

test('totals separate dose texts and as-needed doses, count a Given that lost, and omit pending doses', () => {
    expect(summarizeDoses(doses)).toMatchObject([
        {
            doseText: '5 mg',
            from: '2027-01-01',
            to: '2027-01-03',
            counts: { given: 2, skipped: 0, missed: 1 },
        },
        {
            doseText: '10 mg',
            from: '2027-01-04',
            to: '2027-01-05',
            counts: { given: 1, skipped: 1, missed: 0 },
        },
        { isAsNeeded: true, counts: { given: 1 } },
    ]);
});

test('irregular doses are those missed, skipped or given twice', () => {
    expect(listIrregularDoses(doses).map(({ date }) => date)).toEqual([
        '2027-01-02',
        '2027-01-04',
        '2027-01-05',
    ]);
});
