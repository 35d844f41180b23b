import isDeepEqual from 'fast-deep-equal';
import type { Circle, Contact } from '../circles/records';
import { assertBirthYear, circleFields } from '../circles/schemas';
import { applyPatch } from '../collections';
import { createValidationError } from '../errors';
import { applyTimezoneChange } from '../medications/timezone-change';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationOutcome,
} from '../sync/mutation';
import { requireRecord } from '../sync/reads';
import {
    createObjectSchema,
    createOptionalTextField,
    idSchema,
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
        }),
    ),
    *apply({ conditions, allergies, ...patch }, context) {
        assertBirthYear(patch.birthYear, context.now);
        const circle = yield* requireRecord('circle', context.circleId);
        const updated = applyPatch(circle, {
            ...patch,
            conditions: conditions === null ? '' : conditions,
            allergies: allergies === null ? '' : allergies,
        });
        if (isDeepEqual(updated, circle)) return NO_WRITES;

        const scheduleWrites =
            updated.timezone === circle.timezone
                ? []
                : yield* applyTimezoneChange(updated.timezone, context);
        return { writes: [putRecord('circle', updated), ...scheduleWrites] };
    },
});

function writeContacts(circle: Circle, contacts: Contact[]): MutationOutcome {
    return isDeepEqual(contacts, circle.contacts)
        ? NO_WRITES
        : { writes: [putRecord('circle', { ...circle, contacts })] };
}

/** Adds a contact, or replaces the one with the same `id`. */
export const putContact = defineMutation({
    name: 'contact.put',
    method: 'POST',
    path: '/contacts',
    permission: 'circle.manage',
    schema: contactSchema,
    *apply(input, { circleId }) {
        const circle = yield* requireRecord('circle', circleId);
        const contactsById = new Map(
            circle.contacts.map((contact) => [contact.id, contact]),
        );
        contactsById.set(input.id, {
            ...input,
            relation: input.relation ?? null,
        });
        if (contactsById.size > MAX_CONTACT_COUNT) {
            throw createValidationError({
                path: 'id',
                code: 'too_many_items',
                params: { max: MAX_CONTACT_COUNT },
                message: `id "${input.id}" would exceed ${MAX_CONTACT_COUNT} contacts`,
            });
        }
        return writeContacts(circle, [...contactsById.values()]);
    },
});

export const removeContact = defineMutation({
    name: 'contact.remove',
    method: 'DELETE',
    path: '/contacts/:id',
    permission: 'circle.manage',
    schema: idSchema,
    *apply({ id }, { circleId }) {
        const circle = yield* requireRecord('circle', circleId);
        return writeContacts(
            circle,
            circle.contacts.filter((contact) => contact.id !== id),
        );
    },
});

export const profileMutations = [updateProfile, putContact, removeContact];
