import type { InferType } from 'yup';
import { MAX_NAME_LENGTH } from '../users/user';
import {
    createIdField,
    createObjectSchema,
    createOptionalTextField,
    createRule,
    createStringField,
    createTextField,
} from '../validation/fields';
import { normalizeTypedText } from '../validation/typed-text';

export const MAX_CONTACT_COUNT = 20;

/** A number, possibly international, or a short code such as `*2700`. */
const DIAL_STRING_PATTERN = /^(\+?\d{3,15}|\*\d{3,6})$/;

/** Removes punctuation, and the trunk prefix of `+972 (0)52…`. */
function toDialString(phone: string): string {
    return phone
        .replace(/^(\+\d{1,3})[ -]?\(0\)/, '$1')
        .replace(/[ ().-]/g, '');
}

/** In right-to-left text people type the leading `*` or `+` last, so that it shows on the left. */
function normalizePhone(text: string): string | null {
    const phone = normalizeTypedText(text).replace(/־/g, '-');
    return (
        (/[*+]$/.test(phone)
            ? phone.slice(-1) + phone.slice(0, -1).trim()
            : phone) || null
    );
}

export function toDialUrl(phone: string): string {
    return `tel:${toDialString(phone)}`;
}

export const contactSchema = createObjectSchema({
    id: createIdField(),
    name: createTextField(MAX_NAME_LENGTH),
    relation: createOptionalTextField(MAX_NAME_LENGTH),
    phone: createStringField(normalizePhone).test(
        createRule<string>(
            'invalid_phone',
            'be one phone number of 3 to 15 digits',
            (phone) =>
                phone.length <= 30 &&
                DIAL_STRING_PATTERN.test(toDialString(phone)),
        ),
    ),
});
export type ContactInput = InferType<typeof contactSchema>;
