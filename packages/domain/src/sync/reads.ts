import { createNotFoundError } from '../errors';
import type { AnyRecord, DateRange, RecordOf, RecordType } from './records';

export interface StoredRecord<Value = AnyRecord> {
    record: Value;
    isDeleted: boolean;
}

/** With `id`: that record, deleted or not. Without: the live records within the dates that match `where`. */
export interface RecordQuery extends DateRange {
    type: RecordType;
    id?: string;
    /** Equality on top-level scalar fields. */
    where?: Record<string, unknown>;
}

/**
 * A pure computation that yields the records it needs. The server answers from
 * PostgreSQL under the circle's lock; the app answers from its cache.
 */
export type RecordReader<Result> = Generator<
    RecordQuery,
    Result,
    StoredRecord[]
>;

/** Returns the record with `id`, including a deleted one. */
export function* findStoredRecord<Type extends RecordType>(
    type: Type,
    id: string,
): RecordReader<StoredRecord<RecordOf<Type>> | undefined> {
    const [stored] = yield { type, id };
    return stored as StoredRecord<RecordOf<Type>> | undefined;
}

export function* findRecord<Type extends RecordType>(
    type: Type,
    id: string,
): RecordReader<RecordOf<Type> | undefined> {
    const stored = yield* findStoredRecord(type, id);
    return stored?.isDeleted ? undefined : stored?.record;
}

export function* requireRecord<Type extends RecordType>(
    type: Type,
    id: string,
): RecordReader<RecordOf<Type>> {
    const record = yield* findRecord(type, id);
    if (!record) throw createNotFoundError(`${type} "${id}" does not exist`);
    return record;
}

/** Lists live records in no particular order. A date bound excludes records whose sort key is null. */
export function* listRecords<Type extends RecordType>(
    type: Type,
    filter: DateRange & { where?: Partial<RecordOf<Type>> } = {},
): RecordReader<RecordOf<Type>[]> {
    const storedRecords = yield { type, ...filter };
    return storedRecords.map((stored) => stored.record as RecordOf<Type>);
}
