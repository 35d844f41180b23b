import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await sql`
        CREATE TABLE grant_revocations (
            id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
            provider_grant text NOT NULL,
            due_at timestamptz NOT NULL,
            expires_at timestamptz NOT NULL
        )
    `.execute(db);
}
