import type { Circle } from '@marva/domain/circles/records';
import { pickChangedFields } from '@marva/domain/collections';
import { type ContactInput } from '@marva/domain/profile/contacts';
import {
    putContact,
    removeContact,
    updateProfile,
} from '@marva/domain/profile/mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import type { ParseKeys } from 'i18next';
import { getNow } from '../../lib/clock';
import { describeMutation } from '../sync/mutation-description';
import { submitMutation } from '../sync/mutations';
import { formatContact } from './format';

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

export const profileDescriptions = [
    describeMutation(updateProfile, (input, { formatter }) => {
        const { t, joinParts, formatTimezone } = formatter;
        const describeField = (
            labelKey: ParseKeys,
            value: string | number | null | undefined,
        ): string | false =>
            value !== undefined &&
            joinParts(t(labelKey), String(value ?? t('common.notSet')));
        return {
            title: t('profile.title'),
            lines: [
                describeField('circles.patientName', input.patientName),
                describeField('circles.birthYear', input.birthYear),
                describeField('circles.conditions', input.conditions),
                describeField('profile.allergies', input.allergies),
                describeField(
                    'circles.timezone',
                    input.timezone && formatTimezone(input.timezone, getNow()),
                ),
            ],
        };
    }),
    describeMutation(putContact, (contact, { formatter }) => ({
        title: formatter.t('profile.contacts'),
        lines: [formatContact(formatter, contact)],
    })),
    describeMutation(removeContact, (_input, { formatter }) => ({
        title: formatter.t('profile.deleteContact'),
        lines: [],
    })),
];
