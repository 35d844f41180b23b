import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createTestCircle } from '../testing/test-circle';
import { MINUTES_PER_DAY } from '../time/local-date';
import { addMinutes } from '../time/zoned-time';
import { addVital, correctVital, vitalDeletion } from './mutations';

function listIssueCodes(input, circle = createTestCircle()) {
    const { error } = circle.applyMutation('caregiver', addVital, {
        id: randomUUID(),
        ...input,
    });
    return (
        error?.details.issues.map((issue) => `${issue.path}:${issue.code}`) ??
        []
    );
}

describe('addVital', () => {
    test.each([
        ['pulse', 20, 250],
        ['temp', 33, 43],
        ['glucose', 20, 600],
        ['spo2', 50, 100],
        ['weight', 1, 300],
    ])('%s accepts %d to %d and nothing beyond', (type, min, max) => {
        for (const value1 of [min, max])
            expect(listIssueCodes({ type, value1 })).toEqual([]);
        for (const value1 of [min - 0.5, max + 0.5])
            expect(listIssueCodes({ type, value1 })).toEqual([
                'value1:vital_out_of_range',
            ]);
    });

    test.each([
        [50, 30, []],
        [260, 160, []],
        [261, 29, ['value1:vital_out_of_range', 'value2:vital_out_of_range']],
        [80, 120, ['value2:diastolic_not_below_systolic']],
        [90, 90, ['value2:diastolic_not_below_systolic']],
        [120, undefined, ['value2:required']],
    ])('pressure %d over %d gives %j', (value1, value2, expectedCodes) => {
        expect(listIssueCodes({ type: 'bp', value1, value2 })).toEqual(
            expectedCodes,
        );
    });

    test('accepts a clock that is 3 minutes fast and refuses tomorrow', () => {
        const circle = createTestCircle();
        const input = { type: 'pulse', value1: 70 };
        expect(
            listIssueCodes(
                { ...input, takenAt: addMinutes(circle.now, 3) },
                circle,
            ),
        ).toEqual([]);
        expect(
            listIssueCodes(
                { ...input, takenAt: addMinutes(circle.now, MINUTES_PER_DAY) },
                circle,
            ),
        ).toEqual(['takenAt:future_time']);
    });

    test('refuses another unit instead of storing the number under its own', () => {
        expect(
            listIssueCodes({ type: 'weight', value1: 150, unit: 'lb' }),
        ).toEqual(['unit:invalid']);
        for (const unit of ['c', '℃'])
            expect(
                listIssueCodes({ type: 'temp', value1: 36.6, unit }),
            ).toEqual([]);
    });

    test('stores the pulse of a pressure as its own reading, once', () => {
        const circle = createTestCircle();
        const input = {
            id: randomUUID(),
            type: 'bp',
            value1: 128,
            value2: 79,
            pulse: 72,
        };
        circle.applyMutation('caregiver', addVital, input);
        expect(
            circle.applyMutation('caregiver', addVital, input).writes,
        ).toEqual([]);
        expect(circle.listRecords('vital')).toMatchObject([
            { type: 'bp', value1: 128, value2: 79, unit: 'mmHg' },
            { type: 'pulse', value1: 72, value2: null, unit: 'bpm' },
        ]);
    });
});

describe('correcting and deleting', () => {
    function createReading() {
        const circle = createTestCircle();
        const id = randomUUID();
        circle.applyMutation('caregiver', addVital, {
            id,
            type: 'bp',
            value1: 128,
            value2: 79,
        });
        return { circle, id };
    }

    test('edits to different fields both survive and mark the reading as corrected', () => {
        const { circle, id } = createReading();
        circle.applyMutation('caregiver', correctVital, { id, value1: 138 });
        circle.applyMutation('admin', correctVital, { id, note: 'Left arm' });
        expect(circle.getRecord('vital', id)).toMatchObject({
            value1: 138,
            note: 'Left arm',
            byUser: circle.userIds.caregiver,
            correctedBy: circle.userIds.admin,
        });
    });

    test('a correction is validated together with the stored values', () => {
        const { circle, id } = createReading();
        expect(
            circle.applyMutation('caregiver', correctVital, { id, value1: 70 })
                .error.details.issues[0].code,
        ).toBe('diastolic_not_below_systolic');
    });

    test.each(['family', 'professional'])(
        '%s cannot change a reading of another member',
        (role) => {
            const { circle, id } = createReading();
            expect(
                circle.applyMutation(role, correctVital, { id, value1: 130 })
                    .error.code,
            ).toBe('no_access');
            expect(
                circle.applyMutation(role, vitalDeletion.remove, { id }).error
                    .code,
            ).toBe('no_access');
        },
    );

    test('restore returns the deleted reading unchanged', () => {
        const { circle, id } = createReading();
        const reading = circle.getRecord('vital', id);
        circle.applyMutation('caregiver', vitalDeletion.remove, { id });
        expect(circle.listRecords('vital')).toEqual([]);
        circle.applyMutation('caregiver', vitalDeletion.restore, { id });
        expect(circle.getRecord('vital', id)).toEqual(reading);
    });
});
