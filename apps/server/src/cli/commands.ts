import {
    CHAT_TOPICS,
    findChatTopic,
    type ChatTopic,
} from '@marva/domain/chat/chat-session';
import { StartupError } from '../config';
import type { Database } from '../db/database';
import { addCredit } from '../modules/chat/credit';
import { grantExpertRole, revokeExpertRole } from '../modules/chat/experts';
import {
    formatUsers,
    listExperts,
    requireUser,
    searchUsers,
} from './user-lookup';

const MAX_GRANT_COUNT = 1000;

export interface CommandArguments {
    operand: string;
    optionValue: string | undefined;
}

export interface Command {
    name: string;
    operandName?: string;
    option?: { name: string; synopsis: string };
    description: string;
    /** Resolves to the text to print. */
    execute(db: Database, commandArguments: CommandArguments): Promise<string>;
}

function parseTopics(text = ''): ChatTopic[] {
    const topics = text
        .split(',')
        .map((name) => findChatTopic(name.trim().toLowerCase()));
    if (topics.includes(undefined)) {
        throw new StartupError(
            `--topics must be a comma-separated list of ${CHAT_TOPICS.join(', ')}, received "${text}"`,
        );
    }
    return CHAT_TOPICS.filter((topic) => topics.includes(topic));
}

function parseCount(text = '1'): number {
    if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_GRANT_COUNT) {
        throw new StartupError(
            `--count must be an integer from 1 to ${MAX_GRANT_COUNT}, received "${text}"`,
        );
    }
    return Number(text);
}

/** Runs `action` on the user whom `reference` names, and returns their state after it. */
async function changeUser(
    db: Database,
    reference: string,
    action: (userId: string) => Promise<void>,
): Promise<string> {
    const { id } = await requireUser(db, reference);
    await action(id);
    return formatUsers([await requireUser(db, id)]);
}

export const COMMANDS: readonly Command[] = [
    {
        name: 'find-users',
        operandName: 'text',
        description: 'Find users by part of a name, or by account code',
        execute: async (db, { operand }) =>
            formatUsers(await searchUsers(db, operand)),
    },
    {
        name: 'list-experts',
        description: 'List the experts and their topics',
        execute: async (db) => formatUsers(await listExperts(db)),
    },
    {
        name: 'grant-expert',
        operandName: 'user',
        option: { name: 'topics', synopsis: '--topics <a,b>' },
        description: 'Grant the expert role, or replace its topics',
        execute: (db, { operand, optionValue }) =>
            changeUser(db, operand, (userId) =>
                grantExpertRole(db, userId, parseTopics(optionValue)),
            ),
    },
    {
        name: 'revoke-expert',
        operandName: 'user',
        description: 'Revoke the role and requeue the open conversations',
        execute: (db, { operand }) =>
            changeUser(db, operand, async (userId) => {
                if (!(await revokeExpertRole(db, userId)))
                    throw new StartupError(
                        `user "${operand}" is not an expert`,
                    );
            }),
    },
    {
        name: 'grant-credit',
        operandName: 'user',
        option: { name: 'count', synopsis: '[--count <n>]' },
        description: 'Add n conversations to the credit (default 1)',
        execute: (db, { operand, optionValue }) =>
            changeUser(db, operand, (userId) =>
                addCredit(db, userId, parseCount(optionValue)),
            ),
    },
];
