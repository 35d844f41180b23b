import type { Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'note', 'notes', {
        text: `data->>'text' <> ''`,
        kind: `data->>'kind' IN ('handover', 'visit')`,
    });
}
