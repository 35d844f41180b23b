import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'medication', 'medications', {
        label: `data->>'name' <> '' AND data->>'doseText' <> ''`,
        course: `data->>'endDate' IS NULL OR data->>'endDate' >= data->>'startDate'`,
        revisions: `jsonb_array_length(data->'revisions') > 0`,
    });
    await createRecordTable(db, 'deletedMedication', 'deleted_medications', {
        actor: `data->>'deletedBy' IS NOT NULL`,
    });
    await createRecordTable(db, 'doseEvent', 'dose_events', {
        state: `data->>'state' IN ('pending', 'given', 'skipped', 'missed')`,
        actor: `(data->>'state' IN ('given', 'skipped')) = (data->>'actedBy' IS NOT NULL)`,
    });
    await sql`
        CREATE TABLE dose_checks (
            circle_id uuid PRIMARY KEY REFERENCES circles ON DELETE CASCADE,
            due_at timestamptz
        );
        CREATE INDEX ON dose_checks (due_at);
    `.execute(db);
}
