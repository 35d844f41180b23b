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
    const firstCause =
        error instanceof AggregateError
            ? serializeError(error.errors[0])
            : undefined;
    return {
        type: error.constructor.name,
        code,
        constraint,
        frames,
        firstCause,
    };
}

/** Log a thrown value under the key `error`. */
export function createLogger(level: string): Logger {
    return pino({ level, serializers: { error: serializeError } });
}
