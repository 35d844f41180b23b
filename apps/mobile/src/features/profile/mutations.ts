import type { Circle } from '@marva/domain/circles/records';
import { pickChangedFields } from '@marva/domain/collections';
import { type ContactInput } from '@marva/domain/profile/contacts';
import {
    putContact,
    removeContact,
    updateProfile,
} from '@marva/domain/profile/mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import { submitMutation } from '../sync/mutations';

/** Sends the fields of `input` that differ from `original`. */
export async function saveProfile(
    input: InputOf<typeof updateProfile>,
    original: Circle,
): Promise<void> {
    // The record stores empty text as '', and the schema reads it as null.
    const patch = pickChangedFields(
        {
            ...original,
            conditions: original.conditions || null,
            allergies: original.allergies || null,
        },
        input,
    );
    if (Object.keys(patch).length > 0)
        await submitMutation(updateProfile, patch);
}

export function saveContact(contact: ContactInput): Promise<void> {
    return submitMutation(putContact, contact);
}

export function deleteContact(id: string): Promise<void> {
    return submitMutation(removeContact, { id });
}
