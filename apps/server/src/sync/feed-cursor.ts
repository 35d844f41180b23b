import type { Member } from '@marva/domain/circles/records';
import {
    createDateField,
    createIdField,
    createNumberField,
    createObjectSchema,
    createTextField,
} from '@marva/domain/validation/fields';
import type { InferType } from 'yup';

/** A restored database reuses version numbers but not their random nonces. */
export interface CommitId {
    version: number;
    nonce: number;
}

export const COMMIT_LIST_PATTERN =
    /^\d{1,9}\.\d{1,10}(,\d{1,9}\.\d{1,10}){0,49}$/;

export function formatCommitId({ version, nonce }: CommitId): string {
    return `${version}.${nonce}`;
}

export function parseCommitList(text: string | undefined): CommitId[] {
    return (text?.split(',') ?? []).map((item) => {
        const [version, nonce] = item.split('.');
        return { version: Number(version), nonce: Number(nonce) };
    });
}

const counterField = createNumberField({ min: 0, max: 2 ** 31 - 1 });

export const feedCursorSchema = createObjectSchema({
    /** The circle's latest commit when the cursor was issued. */
    head: createObjectSchema({ version: counterField, nonce: counterField }),
    accessKey: createTextField(64),
    /** The last row of an incomplete page; absent when every change up to `head` was delivered. */
    position: createObjectSchema({
        version: counterField,
        type: createTextField(64),
        id: createIdField(),
    }).optional(),
    /** Present during a first pull: dated records up to `version` are limited to those from `historyStart` on. */
    window: createObjectSchema({
        version: counterField,
        historyStart: createDateField(),
    }).optional(),
});
export type FeedCursor = InferType<typeof feedCursorSchema>;

/** Covers every mutable member field on which `canReadRecord` depends. */
export function getAccessKey(member: Member): string {
    return `${member.role}/${member.caregiverId ?? ''}`;
}
