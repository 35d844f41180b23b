import { CHAT_TOPICS } from '@marva/domain/chat/chat-session';
import { DomainError } from '@marva/domain/errors';
import { parseArgs } from 'node:util';
import { DatabaseError } from 'pg';
import { StartupError } from '../config';
import {
    createDatabase,
    createPool,
    explainConnectionError,
} from '../db/database';
import { COMMANDS, type Command, type CommandArguments } from './commands';

const UNDEFINED_TABLE_SQLSTATE = '42P01';

const USAGE = [
    'Usage: node apps/server/dist/cli.js <command>',
    '',
    ...COMMANDS.map(
        (command) =>
            `  ${formatSynopsis(command).padEnd(40)}${command.description}`,
    ),
    '',
    '<user> is the account code that the app shows, such as 3F2A-9C01-77BE, or a user id.',
    `Topics: ${CHAT_TOPICS.join(', ')}. DATABASE_URL is read from the environment or .env.`,
].join('\n');

function formatSynopsis({ name, operandName, option }: Command): string {
    return [name, operandName && `<${operandName}>`, option?.synopsis]
        .filter(Boolean)
        .join(' ');
}

function parseCommandArguments(
    command: Command,
    args: string[],
): CommandArguments {
    const { operandName, option } = command;
    try {
        const { positionals, values } = parseArgs({
            args,
            allowPositionals: true,
            options: option ? { [option.name]: { type: 'string' } } : {},
        });
        const expectedCount = operandName ? 1 : 0;
        if (positionals.length !== expectedCount) {
            throw new Error(
                `expected ${expectedCount} positional arguments, received ${positionals.length}`,
            );
        }
        return {
            operand: positionals[0] ?? '',
            optionValue: option && values[option.name],
        };
    } catch (error) {
        throw new StartupError(
            `${(error as Error).message}\nUsage: ${formatSynopsis(command)}`,
        );
    }
}

/** Runs the command in `argv` and returns its output. An operator's mistake is thrown as a `StartupError`. */
export async function runCli(
    argv: string[],
    databaseUrl = '',
): Promise<string> {
    const [name, ...args] = argv;
    if (!name || argv.includes('--help') || argv.includes('-h')) return USAGE;
    const command = COMMANDS.find((candidate) => candidate.name === name);
    if (!command) throw new StartupError(`unknown command "${name}"\n${USAGE}`);
    const commandArguments = parseCommandArguments(command, args);
    if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
        throw new StartupError(
            'DATABASE_URL is required and must start with postgres://',
        );
    }

    // A connection failure also rejects the query in progress, which reports it.
    const pool = createPool(databaseUrl, 1, () => undefined);
    try {
        return await command.execute(createDatabase(pool), commandArguments);
    } catch (error) {
        if (error instanceof DomainError) throw new StartupError(error.message);
        if (
            error instanceof DatabaseError &&
            error.code === UNDEFINED_TABLE_SQLSTATE
        ) {
            throw new StartupError(
                'The database at DATABASE_URL is not migrated. Start the server once, or correct DATABASE_URL.',
            );
        }
        throw explainConnectionError(error, databaseUrl);
    } finally {
        await pool.end();
    }
}
