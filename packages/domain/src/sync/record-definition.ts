import type { Member } from '../circles/records';
import type { Permission } from '../permissions';

export const CIRCLE_EVENTS = [
    'dose.updated',
    'task.updated',
    'event.changed',
    'vital.added',
    'status.changed',
    'circle.changed',
] as const;
export type CircleEvent = (typeof CIRCLE_EVENTS)[number];

/** How one type of record is shared, listed and cached. */
export interface RecordDefinition<Value extends { id: string }> {
    readPermission: Permission;
    /** Narrows `readPermission` to single records. May depend only on the member's `id`, `role` and `caregiverId`. */
    canRead?(member: Member, record: Value): boolean;
    /** Path of the list route, under the circle. */
    listPath?: string;
    /** A server module defines the route at `listPath`, so none is generated. */
    hasOwnListRoute?: boolean;
    /** String fields that the list route accepts as equality filters. */
    listFilters?: readonly string[];
    /** Socket event that announces a change. Default: `circle.changed`. */
    socketEvent?: CircleEvent;
    /** Present for dated records, of which a device caches only the last 90 days. */
    history?: {
        keyType: 'instant' | 'date';
        /** Returns the record's instant or local date; null keeps it cached regardless of age. */
        getSortKey(record: Value): string | null;
        /** The field by which the list route selects and orders, for a type whose sort key can be null. */
        listField?: string;
        /** The newest record for each value of this field is cached regardless of age. */
        latestBy?: string;
    };
}

export function defineRecord<Value extends { id: string }>(
    definition: RecordDefinition<Value>,
): RecordDefinition<Value> {
    return definition;
}
