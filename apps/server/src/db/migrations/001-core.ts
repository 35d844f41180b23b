import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        CREATE TABLE users (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            auth_subject text NOT NULL UNIQUE,
            display_name text NOT NULL,
            locale text NOT NULL CHECK (locale IN ('he', 'ar', 'ru', 'en')),
            week_start smallint NOT NULL DEFAULT 0 CHECK (week_start BETWEEN 0 AND 6),
            muted_notifications text[] NOT NULL DEFAULT '{}',
            push_id text,
            provider_grant text,
            created_at timestamptz NOT NULL
        );

        CREATE TABLE sessions (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            expires_at timestamptz NOT NULL
        );
        CREATE INDEX ON sessions (user_id);
        CREATE INDEX ON sessions (expires_at);

        CREATE TABLE circles (
            id uuid PRIMARY KEY,
            version integer NOT NULL DEFAULT 0
        ) WITH (fillfactor = 50);

        CREATE TABLE records (
            circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
            type text COLLATE "C" NOT NULL,
            id uuid NOT NULL,
            version integer NOT NULL,
            sort_key text COLLATE "C",
            is_deleted boolean NOT NULL,
            data jsonb NOT NULL,
            PRIMARY KEY (circle_id, id, type)
        ) PARTITION BY LIST (type);
        CREATE INDEX ON records (circle_id, version);
        CREATE INDEX ON records (circle_id, sort_key);

        CREATE TABLE commits (
            circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
            version integer NOT NULL,
            nonce integer NOT NULL,
            user_id uuid,
            idempotency_key uuid,
            record_keys jsonb NOT NULL,
            error jsonb,
            PRIMARY KEY (circle_id, version),
            UNIQUE (idempotency_key, user_id, circle_id)
        );

        CREATE TABLE invites (
            code text PRIMARY KEY CHECK (length(code) = 8),
            circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
            role text NOT NULL CHECK (role IN ('family', 'caregiver', 'professional')),
            expires_at timestamptz NOT NULL,
            idempotency_key uuid NOT NULL,
            UNIQUE (circle_id, role)
        );

        CREATE TABLE rate_limits (
            key varchar(255) PRIMARY KEY,
            points integer NOT NULL DEFAULT 0,
            expire bigint
        );

        CREATE TABLE socket_io_attachments (
            id bigserial UNIQUE,
            created_at timestamptz DEFAULT now(),
            payload bytea
        );
    `.execute(db);

    await createRecordTable(db, 'circle', 'circle_profiles', {
        id: 'id = circle_id',
        patient_name: `data->>'patientName' <> ''`,
        timezone: `data->>'timezone' <> ''`,
    });
    await createRecordTable(db, 'member', 'members', {
        role: `data->>'role' IN ('admin', 'family', 'caregiver', 'professional')`,
    });
    await sql`CREATE INDEX ON members (id)`.execute(db);
}
