import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'event', 'events', {
        title: `data->>'title' <> ''`,
        type: `data->>'type' IN ('appointment', 'treatment', 'visit', 'family', 'other')`,
        period: `data->>'end' >= (data->>'start') COLLATE "C"`,
    });
    await createRecordTable(db, 'calendarSettings', 'calendar_settings', {
        id: 'id = circle_id',
    });
    await sql`
        CREATE TABLE calendar_feeds (
            token text PRIMARY KEY,
            circle_id uuid NOT NULL REFERENCES circles ON DELETE CASCADE,
            user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
            UNIQUE (circle_id, user_id)
        );
        CREATE INDEX ON calendar_feeds (user_id);
    `.execute(db);
}
