import type { Member } from '../circles/records';
import { hasPermission } from '../permissions';
import { recordDefinitions } from '../record-registry';
import { addDays, type LocalDate } from '../time/local-date';
import { getDayStart } from '../time/zoned-time';
import type { RecordDefinition } from './record-definition';

export type RecordType = keyof typeof recordDefinitions;
export type RecordOf<Type extends RecordType> = {
    [
        Name in RecordType
    ]: (typeof recordDefinitions)[Name] extends RecordDefinition<infer Value>
        ? Value
        : never;
}[Type];
export type AnyRecord = RecordOf<RecordType>;

/** Days of history in a first pull and in the device cache. */
export const CACHED_HISTORY_DAYS = 90;

/** An entry of the change feed; `record` is null for a tombstone. */
export interface Change {
    type: RecordType;
    id: string;
    version: number;
    record: AnyRecord | null;
}

export interface ChangePage {
    changes: Change[];
    cursor: string;
    hasMore: boolean;
    /** Dated records before this date are read through the list routes. */
    historyStart: LocalDate;
}

export interface WriteResult {
    changes: Change[];
    /** Identifies the commit, so that a pull can detect its loss in a database restore. */
    commit: string;
}

export interface ListPage<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** Inclusive local dates. */
export interface DateRange {
    from?: LocalDate;
    to?: LocalDate;
}

export const RECORD_TYPES = Object.keys(recordDefinitions) as RecordType[];

export function getRecordDefinition(
    type: RecordType,
): RecordDefinition<AnyRecord> {
    return recordDefinitions[type];
}

export function canReadRecord(
    member: Member,
    type: RecordType,
    record: AnyRecord,
): boolean {
    const definition = getRecordDefinition(type);
    return (
        hasPermission(member.role, definition.readPermission) &&
        (definition.canRead?.(member, record) ?? true)
    );
}

export function getSortKey(type: RecordType, record: AnyRecord): string | null {
    return getRecordDefinition(type).history?.getSortKey(record) ?? null;
}

/** Converts `range` to sort keys of `type`: `start` is inclusive, `end` exclusive. */
export function getSortKeyBounds(
    type: RecordType,
    { from, to }: DateRange,
    timezone: string,
): { start?: string; end?: string } {
    const isInstant = getRecordDefinition(type).history?.keyType === 'instant';
    const toSortKey = (date: LocalDate): string =>
        isInstant ? getDayStart(date, timezone) : date;
    return {
        start: from && toSortKey(from),
        end: to && toSortKey(addDays(to, 1)),
    };
}
