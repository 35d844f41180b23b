import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'vital', 'vital_readings', {
        value_range: `(data->'value1')::numeric <@ CASE data->>'type'
            WHEN 'bp' THEN '[50,260]'::numrange
            WHEN 'pulse' THEN '[20,250]'
            WHEN 'temp' THEN '[33,43]'
            WHEN 'glucose' THEN '[20,600]'
            WHEN 'spo2' THEN '[50,100]'
            WHEN 'weight' THEN '[1,300]' END`,
        diastolic: `data @@ '$.type != "bp" || ($.value2 >= 30 && $.value2 <= 160 && $.value2 < $.value1)'`,
    });
    await sql`CREATE INDEX ON vital_readings (circle_id, (data->>'type'), sort_key) WHERE NOT is_deleted`.execute(
        db,
    );
}
