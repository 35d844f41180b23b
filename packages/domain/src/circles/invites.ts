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

const CYRILLIC_HOMOGLYPHS = 'АВЕКМНРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEKMHPCTYX';

/** Reads a code from typed `text`, or from a pasted invitation, in which it follows the last colon. */
function normalizeInviteCode(text: string): string {
    const normalized = normalizeTypedText(text);
    return normalized
        .slice(normalized.lastIndexOf(':') + 1)
        .replace(/[ -]/g, '')
        .toUpperCase()
        .replace(
            /[А-Я]/g,
            (letter) =>
                LATIN_HOMOGLYPHS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter,
        );
}

export const joinSchema = createObjectSchema({
    code: createStringField(normalizeInviteCode).test(
        createRule<string>(
            'invite_code_length',
            `have ${INVITE_CODE_LENGTH} characters`,
            (code) => code.length === INVITE_CODE_LENGTH,
        ),
    ),
});
