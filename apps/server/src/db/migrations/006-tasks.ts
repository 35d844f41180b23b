import type { Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'taskTemplate', 'task_templates', {
        title: `data->>'title' <> ''`,
        repeat_days: `data->'repeatDays' <@ '[0,1,2,3,4,5,6]' AND data->'repeatDays' <> '[]'`,
    });
    await createRecordTable(db, 'taskInstance', 'task_instances', {
        title: `data->>'title' <> ''`,
        state: `data->>'state' IN ('open', 'done', 'skipped')`,
        done_by: `(data->>'state' = 'open') = (data->>'doneBy' IS NULL)`,
    });
}
