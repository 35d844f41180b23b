import type { Instant } from '../time/zoned-time';
import {
    createEnumField,
    createObjectSchema,
    createRule,
    createStringField,
} from '../validation/fields';
import { normalizeTypedText } from '../validation/typed-text';

/** Excludes 0, O, 1, I and L, which are misread as each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;
export const INVITE_ROLES = ['family', 'caregiver', 'professional'] as const;
export type InviteRole = (typeof INVITE_ROLES)[number];

export interface Invite {
    code: string;
    role: InviteRole;
    expiresAt: Instant;
}

export const inviteSchema = createObjectSchema({
    role: createEnumField(INVITE_ROLES),
});

export const joinSchema = createObjectSchema({
    code: createStringField((text) =>
        normalizeTypedText(text).replace(/[ -]/g, '').toUpperCase(),
    ).test(
        createRule<string>(
            'invite_code_length',
            `have ${INVITE_CODE_LENGTH} characters`,
            (code) => code.length === INVITE_CODE_LENGTH,
        ),
    ),
});
