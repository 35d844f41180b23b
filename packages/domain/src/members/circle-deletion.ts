import { circleFields } from '../circles/schemas';
import { createValidationError } from '../errors';
import { createObjectSchema } from '../validation/fields';
import { normalizeTypedText } from '../validation/typed-text';

/** The admin confirms by typing the patient's name. */
export const circleDeletionSchema = createObjectSchema({
    patientName: circleFields.patientName,
});

/** Ignores case, spacing, vowel marks and the kind of apostrophe or hyphen, which differ between keyboards. */
function normalizeName(name: string): string {
    return normalizeTypedText(name)
        .normalize('NFKD')
        .replace(/[\p{M}\s'"`’‘“”׳״־-]/gu, '')
        .toLowerCase();
}

export function assertNameConfirmed(
    typedName: string,
    patientName: string,
): void {
    if (normalizeName(typedName) !== normalizeName(patientName)) {
        throw createValidationError({
            path: 'patientName',
            code: 'name_mismatch',
            message: "patientName must equal the circle's patientName",
        });
    }
}
