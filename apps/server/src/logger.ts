import { pino, type Logger } from 'pino';

/** Messages and driver details can quote user data, so only an error's class, code, constraint and stack frames are logged. */
function serializeError(error: unknown): object {
    if (!(error instanceof Error)) return { type: typeof error };
    const { code, constraint } = error as {
        code?: string;
        constraint?: string;
    };
    const frames = error.stack
        ?.replace(error.message, '')
        .split('\n')
        .filter((line) => /^\s+at /.test(line));
    return { type: error.constructor.name, code, constraint, frames };
}

/** Log a thrown value under the key `error`. */
export function createLogger(level: string): Logger {
    return pino({ level, serializers: { error: serializeError } });
}
