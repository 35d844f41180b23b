import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        CREATE TABLE notifications (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            circle_id uuid REFERENCES circles ON DELETE CASCADE,
            category text NOT NULL,
            deduplication_key text NOT NULL,
            actor_id uuid,
            required_roles text[],
            path text NOT NULL,
            text jsonb NOT NULL,
            created_at timestamptz NOT NULL,
            read_at timestamptz,
            UNIQUE NULLS NOT DISTINCT (circle_id, deduplication_key, user_id)
        );
        CREATE INDEX ON notifications (user_id, created_at);
        CREATE INDEX ON notifications (created_at);
    `.execute(db);
}
