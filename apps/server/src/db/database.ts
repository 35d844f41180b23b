import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types, type PoolClient } from 'pg';
import { StartupError } from '../config';
import type { Tables } from './tables';

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
/** With the system's keep-alive defaults, a host that becomes unreachable in a transaction holds a circle's lock for two hours. */
const SESSION_OPTIONS =
    '-c tcp_keepalives_idle=10 -c tcp_keepalives_interval=5 -c tcp_keepalives_count=3';
const MAX_PREPARED_STATEMENT_COUNT = 500;

/** Connection exception, invalid authorization, missing database, rollback, insufficient resources, operator intervention, read-only. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|28|3D|40|53|57|25006|55000)/;
const OUTAGE_MESSAGE_PATTERN =
    /^(Connection terminated|timeout exceeded when trying to connect|Client (has encountered a connection error|was closed))/;
const NETWORK_ERROR_CODES = new Set([
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'ENOTFOUND',
    'EAI_AGAIN',
    'EHOSTUNREACH',
    'ENETUNREACH',
]);

/** Reads `timestamptz` as an ISO instant, `date` as `YYYY-MM-DD` and `bigint` as a number. */
function createTypeParsers(): TypeOverrides {
    const parsers = new TypeOverrides();
    const parseTimestamp: (text: string) => Date = types.getTypeParser(
        types.builtins.TIMESTAMPTZ,
    );
    parsers.setTypeParser(types.builtins.TIMESTAMPTZ, 'text', (text) =>
        parseTimestamp(text).toISOString(),
    );
    parsers.setTypeParser(types.builtins.DATE, 'text', String);
    parsers.setTypeParser(types.builtins.INT8, 'text', Number);
    return parsers;
}

export function createPool(
    databaseUrl: string,
    size: number,
    onError: (error: Error) => void,
): Pool {
    const pool = new Pool({
        connectionString: databaseUrl,
        max: size,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        options: SESSION_OPTIONS,
        types: createTypeParsers(),
    });
    // Without both listeners, a database restart raises an unhandled `error` event.
    pool.on('error', onError);
    pool.on('connect', (client) => client.on('error', onError));
    return pool;
}

/** Wraps `pool` in Kysely. Parameterized statements are named, so each connection parses them once. The caller ends `pool`. */
export function createDatabase(pool: Pool): Database {
    const statementNames = new Map<string, string>();
    const getStatementName = (text: string): string | undefined => {
        if (
            !statementNames.has(text) &&
            statementNames.size < MAX_PREPARED_STATEMENT_COUNT
        ) {
            statementNames.set(text, `marva_${statementNames.size}`);
        }
        return statementNames.get(text);
    };
    const wrapClient = (client: PoolClient): PostgresPoolClient => ({
        query: ((text: string, values: unknown[]) =>
            values.length > 0
                ? client.query({ text, values, name: getStatementName(text) })
                : client.query(text)) as unknown as PostgresPoolClient['query'],
        release: () => client.release(),
    });
    return new Kysely({
        dialect: new PostgresDialect({
            pool: {
                connect: () => pool.connect().then(wrapClient),
                end: () => pool.end(),
            },
        }),
    });
}

/** True when `error` reports that the database is unavailable, so the same request can succeed later. */
export function isDatabaseOutage(error: unknown): boolean {
    if (error instanceof DatabaseError)
        return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
    return (
        error instanceof Error &&
        (NETWORK_ERROR_CODES.has((error as NodeJS.ErrnoException).code ?? '') ||
            OUTAGE_MESSAGE_PATTERN.test(error.message))
    );
}

/** Converts a failed first connection to `databaseUrl` into instructions. */
export function explainConnectionError(
    error: unknown,
    databaseUrl: string,
): unknown {
    if (!isDatabaseOutage(error)) return error;
    const { host, username, pathname } = new URL(databaseUrl);
    const sqlState = error instanceof DatabaseError ? (error.code ?? '') : '';
    if (sqlState.startsWith('28')) {
        return new StartupError(
            `PostgreSQL at ${host} refused the login "${username}". Create it (README, "What to have first") or set DATABASE_URL.`,
        );
    }
    if (sqlState.startsWith('3D')) {
        return new StartupError(
            `PostgreSQL at ${host} has no database "${pathname.slice(1)}". Create it with createdb or set DATABASE_URL.`,
        );
    }
    return new StartupError(
        `PostgreSQL is not reachable at ${host}. Start it (README, "What to have first") or set DATABASE_URL.`,
    );
}
