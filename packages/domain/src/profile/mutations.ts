import isDeepEqual from 'fast-deep-equal';
import { assertBirthYear, circleFields } from '../circles/schemas';
import { applyPatch } from '../collections';
import { applyTimezoneChange } from '../medications/timezone-change';
import { defineMutation, NO_WRITES, putRecord } from '../sync/mutation';
import { requireRecord } from '../sync/reads';
import {
    createListField,
    createObjectSchema,
    createOptionalTextField,
    makeOptional,
} from '../validation/fields';
import { contactSchema, MAX_CONTACT_COUNT } from './contacts';

export const updateProfile = defineMutation({
    name: 'circle.updateProfile',
    method: 'PATCH',
    path: '',
    permission: 'circle.manage',
    schema: createObjectSchema(
        makeOptional({
            ...circleFields,
            allergies: createOptionalTextField(2000),
            /** Replaces the whole list. */
            contacts: createListField(contactSchema, {
                max: MAX_CONTACT_COUNT,
            }),
        }),
    ),
    *apply({ conditions, allergies, contacts, ...patch }, context) {
        assertBirthYear(patch.birthYear, context.now);
        const circle = yield* requireRecord('circle', context.circleId);
        const updated = applyPatch(circle, {
            ...patch,
            conditions: conditions === null ? '' : conditions,
            allergies: allergies === null ? '' : allergies,
            contacts: contacts?.map((contact) => ({
                ...contact,
                relation: contact.relation ?? null,
            })),
        });
        if (isDeepEqual(updated, circle)) return NO_WRITES;

        const scheduleWrites =
            updated.timezone === circle.timezone
                ? []
                : yield* applyTimezoneChange(updated.timezone, context);
        return { writes: [putRecord('circle', updated), ...scheduleWrites] };
    },
});

export const profileMutations = [updateProfile];
