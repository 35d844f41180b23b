import { sql, type Kysely } from 'kysely';

/**
 * Creates `tableName` as the partition of `records` that holds `type`.
 * `checks` maps constraint names to SQL conditions on the `data` column; a condition that evaluates to NULL fails.
 */
export async function createRecordTable(
    db: Kysely<unknown>,
    type: string,
    tableName: string,
    checks: Record<string, string>,
): Promise<void> {
    const table = sql.id(tableName);
    await sql`CREATE TABLE ${table} PARTITION OF records FOR VALUES IN (${sql.lit(type)})`.execute(
        db,
    );
    for (const [name, condition] of Object.entries(checks)) {
        await sql`ALTER TABLE ${table} ADD CONSTRAINT ${sql.id(`${tableName}_${name}`)} CHECK ((${sql.raw(condition)}) IS TRUE)`.execute(
            db,
        );
    }
}
