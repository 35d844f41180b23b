import { explainConnectionError } from '@marva/server/db/database';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL =
    'postgres://postgres:postgres@localhost:5432/marva_dev';
const MISSING_DATABASE_SQLSTATE = '3D000';

/** Returns `DATABASE_URL` or its default; with `databaseName`, that database on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
    const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
    if (databaseName) url.pathname = `/${databaseName}`;
    return url.href;
}

async function executeStatement(
    databaseUrl: string,
    statement: string,
): Promise<void> {
    const client = new Client({
        connectionString: databaseUrl,
        connectionTimeoutMillis: 10_000,
    });
    try {
        await client.connect();
        await client.query(statement);
    } finally {
        await client.end();
    }
}

/** Runs `statement` in the server's `postgres` database. */
export async function executeAdminStatement(statement: string): Promise<void> {
    const databaseUrl = getDatabaseUrl('postgres');
    await executeStatement(databaseUrl, statement).catch((error: unknown) => {
        throw explainConnectionError(error, databaseUrl);
    });
}

export async function createDatabaseIfMissing(): Promise<void> {
    const databaseUrl = getDatabaseUrl();
    try {
        await executeStatement(databaseUrl, 'SELECT 1');
    } catch (error) {
        if (!(
            error instanceof DatabaseError &&
            error.code === MISSING_DATABASE_SQLSTATE
        ))
            throw explainConnectionError(error, databaseUrl);
        await executeAdminStatement(
            `CREATE DATABASE ${escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))}`,
        );
    }
}
