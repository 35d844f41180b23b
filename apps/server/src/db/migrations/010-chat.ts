import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        CREATE TABLE chat_credits (
            user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
            sessions_left integer NOT NULL CHECK (sessions_left >= 0),
            last_purchase_id text
        );

        -- A row outlives its buyer's account, so a purchase id is never credited twice.
        CREATE TABLE purchases (
            id text PRIMARY KEY,
            product_id text NOT NULL,
            user_id uuid REFERENCES users ON DELETE SET NULL,
            recorded_at timestamptz NOT NULL
        );
        CREATE INDEX ON purchases (user_id);

        CREATE TABLE experts (
            user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
            topics text[] NOT NULL CHECK (topics <> '{}' AND topics <@ '{medical,nursing,legal,labor}')
        );

        -- The queue is the open sessions without an expert, so deleting an expert requeues their sessions.
        CREATE TABLE chat_sessions (
            id uuid PRIMARY KEY,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            circle_id uuid REFERENCES circles ON DELETE SET NULL,
            expert_id uuid REFERENCES experts ON DELETE SET NULL CHECK (expert_id <> user_id),
            topic text NOT NULL CHECK (topic IN ('medical', 'nursing', 'legal', 'labor')),
            opened_at timestamptz NOT NULL,
            closed_at timestamptz,
            has_reply boolean NOT NULL DEFAULT false,
            message_count integer NOT NULL DEFAULT 0,
            asker_read_sequence integer NOT NULL DEFAULT 0,
            expert_read_sequence integer NOT NULL DEFAULT 0
        );
        CREATE INDEX ON chat_sessions (user_id, opened_at, id);
        CREATE INDEX ON chat_sessions (expert_id, opened_at, id);
        CREATE INDEX ON chat_sessions (expert_id, opened_at, id) WHERE closed_at IS NULL;
        CREATE INDEX ON chat_sessions (circle_id);

        CREATE TABLE chat_messages (
            session_id uuid NOT NULL REFERENCES chat_sessions ON DELETE CASCADE,
            sequence integer NOT NULL,
            id uuid NOT NULL,
            author_role text NOT NULL CHECK (author_role IN ('asker', 'expert')),
            expert_id uuid REFERENCES users ON DELETE SET NULL,
            text text,
            summary jsonb,
            sent_at timestamptz NOT NULL,
            PRIMARY KEY (session_id, sequence),
            UNIQUE (session_id, id),
            CHECK (text IS NOT NULL OR summary IS NOT NULL)
        );
        CREATE INDEX ON chat_messages (expert_id);
    `.execute(db);
}
