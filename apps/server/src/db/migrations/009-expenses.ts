import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'expense', 'expenses', {
        amount: `(data->'amount')::numeric <@ '(0,1000000]'::numrange AND scale((data->'amount')::numeric) <= 2`,
        currency: `data->>'currency' ~ '^[A-Z]{3}$'`,
        category: `data->>'category' IN ('medical', 'caregiver', 'equipment', 'transport', 'home', 'other')`,
    });
    await sql`
        CREATE TABLE receipt_files (
            name text PRIMARY KEY,
            circle_id uuid REFERENCES circles ON DELETE SET NULL,
            expense_id uuid NOT NULL,
            expires_at timestamptz
        );
        CREATE INDEX ON receipt_files (circle_id, expense_id);
    `.execute(db);
}
