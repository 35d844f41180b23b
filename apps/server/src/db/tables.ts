import type { ErrorBody } from '@marva/domain/errors';
import type { Locale } from '@marva/domain/locales';
import type { NotificationPreference } from '@marva/domain/notifications/notification';
import type { AnyRecord, RecordType } from '@marva/domain/sync/records';
import type { Instant } from '@marva/domain/time/zoned-time';
import type { ColumnType, Generated } from 'kysely';

/** Read as a value, written as JSON text. */
export type JsonColumn<Value> = ColumnType<
    Value,
    null extends Value ? string | null | undefined : string,
    null extends Value ? string | null : string
>;

export interface RecordKey {
    type: RecordType;
    id: string;
}

/** Row types by table name. A module adds its own tables by declaration merging. */
export interface Tables {
    users: {
        id: Generated<string>;
        auth_subject: string;
        display_name: string;
        locale: Locale;
        week_start: Generated<number>;
        muted_notifications: Generated<NotificationPreference[]>;
        push_id: string | null;
        /** Opaque value from `GrantService.exchangeCode`. */
        provider_grant: string | null;
        created_at: Instant;
    };
    sessions: {
        id: Generated<string>;
        user_id: string;
        expires_at: Instant;
    };
    circles: {
        id: string;
        version: Generated<number>;
    };
    records: {
        circle_id: string;
        type: RecordType;
        id: string;
        version: number;
        sort_key: string | null;
        is_deleted: boolean;
        data: JsonColumn<AnyRecord>;
    };
    commits: {
        circle_id: string;
        version: number;
        nonce: number;
        user_id: string | null;
        idempotency_key: string | null;
        record_keys: JsonColumn<RecordKey[]>;
        error: JsonColumn<(ErrorBody & { status: number }) | null>;
    };
}
