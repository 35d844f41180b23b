import { expect, test } from 'vitest';
import { createMedicationCircle } from '../testing/medication-circle';

test.each([
    ['doseText', '5 mg', '2.5 mg', '10 mg'],
    ['times', ['08:00'], ['09:00'], ['08:00', '20:00']],
    ['endDate', null, '2027-01-09', '2027-02-01'],
])(
    'a queued edit of %s does not overwrite an edit that its actor has not seen',
    (field, originalValue, newerValue, queuedValue) => {
        const circle = createMedicationCircle();
        circle.editMedication({ [field]: newerValue });
        const { error } = circle.editMedication({
            [field]: queuedValue,
            expectedValues: { [field]: originalValue },
        });
        expect(error).toMatchObject({
            status: 409,
            code: 'medication_changed',
        });
        expect(
            circle.getRecord('medication', circle.medicationId)[field],
        ).toEqual(newerValue);
    },
);

test('edits of different fields, and the same edit twice, do not conflict', () => {
    const circle = createMedicationCircle();
    circle.editMedication({ times: ['09:00'] });
    const patch = { doseText: '10 mg', expectedValues: { doseText: '5 mg' } };
    expect(circle.editMedication(patch).error).toBeUndefined();
    expect(circle.editMedication(patch)).toEqual({ writes: [] });
    expect(circle.describeDoses()).toEqual(['09:00 10 mg pending']);
});
