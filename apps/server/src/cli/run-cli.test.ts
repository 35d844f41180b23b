import { formatAccountCode } from '@marva/domain/chat/account-code';
import { expect, onTestFinished, test } from 'vitest';
import { StartupError } from '../config';
import { getSessionsLeft } from '../testing/chat-fixtures';
import { setUpTestServer } from '../testing/server-suite';
import { createTestDatabase, TEST_NOW } from '../testing/test-server';
import { runCli } from './run-cli';

const server = setUpTestServer();

function runCommand(...argv) {
    return runCli(argv, server.database.url);
}

async function expectRefusal(result, expectedText) {
    await expect(result).rejects.toBeInstanceOf(StartupError);
    await expect(result).rejects.toThrow(expectedText);
}

test('grants, changes and revokes the expert role', async () => {
    const user = await server.signIn('Amal Nassar');
    const code = formatAccountCode(user.id);
    const getTopics = async () =>
        (await user.sendRequest('GET', '/v1/expert')).body.topics;
    await runCommand('grant-expert', code, '--topics', 'Labor, legal,labor');
    expect(await getTopics()).toEqual(['legal', 'labor']);
    await runCommand('grant-expert', user.id, '--topics=medical');
    expect(await runCommand('list-experts')).toMatch(
        new RegExp(`^${code} .* expert=medical  name=Amal Nassar$`),
    );
    expect(await runCommand('revoke-expert', code)).toContain('expert=no');
    expect(await getTopics()).toEqual([]);
});

test('grants credit', async () => {
    const user = await server.signIn();
    await runCommand('grant-credit', user.id);
    expect(
        await runCommand(
            'grant-credit',
            formatAccountCode(user.id),
            '--count',
            '3',
        ),
    ).toContain('credit=4');
    expect(await getSessionsLeft(user)).toBe(4);
});

test('finds users by part of a name and prints no control character', async () => {
    const user = await server.signIn('Olga\u001b[2J\nPetrova');
    expect(await runCommand('find-users', 'petrov')).toBe(
        `${formatAccountCode(user.id)}  id=${user.id}  provider=google  created=2027-01-07  credit=0  expert=no  name=Olga [2J Petrova`,
    );
    expect(await runCommand('find-users', '%')).toBe('No users found.');
});

test('refuses an account code that two users share', async () => {
    const ids = [
        'aaaaaaaa-bbbb-4000-8000-000000000001',
        'aaaaaaaa-bbbb-4000-8000-000000000002',
    ];
    await server.context.db
        .insertInto('users')
        .values(
            ids.map((id) => ({
                id,
                auth_subject: `google:${id}`,
                display_name: 'User',
                locale: 'en',
                created_at: TEST_NOW,
            })),
        )
        .execute();
    await expectRefusal(
        runCommand('grant-credit', 'AAAA-AAAA-BBBB'),
        '2 users match',
    );
    expect(await runCommand('grant-credit', ids[1])).toContain('credit=1');
});

test('names the cause of each mistake and changes nothing', async () => {
    const { admin } = await server.createCircle();
    for (const [argv, expectedText] of [
        [['promote'], 'unknown command "promote"'],
        [['grant-credit'], 'Usage: grant-credit <user> [--count <n>]'],
        [['grant-credit', admin.id, '5'], 'received 2'],
        [
            ['grant-credit', admin.id, '--topics', 'legal'],
            "Unknown option '--topics'",
        ],
        [
            ['grant-credit', admin.id, '--count', '1e3'],
            '--count must be an integer from 1 to 1000',
        ],
        [['grant-credit', admin.name], 'find-users'],
        [['grant-credit', '0000-0000-0000'], 'no user matches'],
        [['grant-expert', admin.id], '--topics must be'],
        [
            ['grant-expert', admin.id, '--topics', 'legal,tax'],
            'received "legal,tax"',
        ],
        [
            ['grant-expert', admin.id, '--topics', 'legal'],
            'is a member of a circle',
        ],
        [['revoke-expert', admin.id], 'is not an expert'],
    ]) {
        await expectRefusal(runCommand(...argv), expectedText);
    }
    expect(await runCommand('find-users', admin.id)).toContain(
        'credit=0  expert=no',
    );
});

test('prints its usage without a database, and explains a missing or empty one', async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    expect(await runCli(['--help'])).toContain('grant-expert <user> --topics');
    await expectRefusal(runCli(['list-experts']), 'DATABASE_URL is required');
    await expectRefusal(runCli(['list-experts'], database.url), 'not migrated');
});
