import type { Member } from '../circles/records';
import { DomainError } from '../errors';
import type { NotificationRequest } from '../notifications/notification';
import { assertPermission, type Permission } from '../permissions';
import type { Instant } from '../time/zoned-time';
import type { InputSchema } from '../validation/parse-input';
import { findRecord, type RecordReader, type StoredRecord } from './reads';
import type { RecordOf, RecordType } from './records';

export interface MutationContext {
    circleId: string;
    actor: Member;
    /** The server's clock, or the time of queueing in the optimistic view. */
    now: Instant;
    timezone: string;
    /** The idempotency key: identical on the device and on the server. */
    mutationId: string;
}

export interface RecordWrite extends StoredRecord {
    type: RecordType;
}

export interface MutationOutcome {
    writes: RecordWrite[];
    notifications?: NotificationRequest[];
    /** A conflict that is reported although `writes` are stored. A refusal that stores nothing is thrown. */
    error?: DomainError;
}

/** One kind of write. The form, the optimistic view and the server route all derive from it. */
export interface Mutation<Input extends object = object> {
    /** Stored in device queues: a released name and its input never change. */
    name: string;
    method: 'POST' | 'PATCH' | 'DELETE';
    /** Under `/v1/circles/:circleId`. Each `:parameter` is a field of the input. */
    path: string;
    permission: Permission;
    /** Sent at once instead of queued; fails without a connection. */
    isOnlineOnly?: boolean;
    schema: InputSchema<Input>;
    /** Pure, and changes nothing when applied over its own result. */
    apply(
        input: Input,
        context: MutationContext,
    ): RecordReader<MutationOutcome>;
}

export const NO_WRITES: MutationOutcome = { writes: [] };

export function defineMutation<Input extends object>(
    mutation: Mutation<Input>,
): Mutation<Input> {
    return mutation;
}

export function putRecord<Type extends RecordType>(
    type: Type,
    record: RecordOf<Type>,
): RecordWrite {
    return { type, record, isDeleted: false };
}

/** Leaves a tombstone. The server retains `record` for a restore. */
export function deleteRecord<Type extends RecordType>(
    type: Type,
    record: RecordOf<Type>,
): RecordWrite {
    return { type, record, isDeleted: true };
}

/** Checks the permission and applies `mutation`; a thrown refusal becomes an outcome without writes. */
export function* runMutation<Input extends object>(
    mutation: Mutation<Input>,
    input: Input,
    context: MutationContext,
): RecordReader<MutationOutcome> {
    try {
        assertPermission(context.actor.role, mutation.permission);
        return yield* mutation.apply(input, context);
    } catch (error) {
        if (error instanceof DomainError) return { writes: [], error };
        throw error;
    }
}

/** Adds `details.actorName` for `details.actorId`. Names are resolved on demand and never stored. */
export function* addActorName(error: DomainError): RecordReader<DomainError> {
    if (!error.details.actorId) return error;
    const actor = yield* findRecord('member', error.details.actorId);
    return new DomainError(error.status, error.code, error.message, {
        ...error.details,
        actorName: actor?.displayName ?? null,
    });
}

export type InputOf<Definition> =
    Definition extends Mutation<infer Input> ? Input : never;
