import { parse as parseDotenv } from 'dotenv';
import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readConfig } from './config';

const EXAMPLE = parseDotenv(
    readFileSync(path.join(__dirname, '../../../.env.example')),
);
const ENVIRONMENT = {
    ...EXAMPLE,
    DATABASE_URL: 'postgres://marva:database-password@database.invalid/marva',
    SESSION_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://care.example.org/',
    RECEIPT_DIRECTORY: '/var/lib/marva/receipts',
    GOOGLE_CLIENT_IDS: 'web-id, ios-id',
};

test('a copy of .env.example sets nothing, so every default applies', () => {
    expect(new Set(Object.values(EXAMPLE))).toEqual(new Set(['']));
    expect(readConfig(ENVIRONMENT, null)).toMatchObject({
        port: 3000,
        databasePoolSize: 20,
        publicUrl: 'https://care.example.org',
        allowedOrigins: [],
        trustedProxyCount: 0,
        googleClientIds: ['web-id', 'ios-id'],
        appleKey: null,
    });
});

test('.env.example lists every variable that is read', () => {
    const names = [];
    const recordingEnvironment = new Proxy(ENVIRONMENT, {
        get(target, name) {
            names.push(name);
            return target[name];
        },
    });
    readConfig(recordingEnvironment, null);
    expect(names.sort()).toEqual(Object.keys(EXAMPLE).sort());
});

test.each([
    [{ SESSION_SECRET: '' }, 'SESSION_SECRET'],
    [{ SESSION_SECRET: 'short-secret' }, 'SESSION_SECRET'],
    [
        {
            DATABASE_URL:
                'mysql://marva:database-password@database.invalid/marva',
        },
        'DATABASE_URL',
    ],
    [
        {
            DATABASE_URL:
                'postgres://marva:database-password#1@database.invalid/marva',
        },
        'percent-encode',
    ],
    [{ PORT: '70000' }, 'PORT'],
    [{ DATABASE_POOL_SIZE: 'many' }, 'DATABASE_POOL_SIZE'],
    [{ PUBLIC_URL: 'https://care.example.org/marva' }, 'PUBLIC_URL'],
    [{ GOOGLE_CLIENT_IDS: ' ' }, 'GOOGLE_CLIENT_IDS or APPLE_CLIENT_IDS'],
    [{ APPLE_CLIENT_IDS: 'care.marva.app' }, 'APPLE_KEY_ID'],
    [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY'],
])(
    '%o is refused with "%s", and no secret is printed',
    (overrides, expectedText) => {
        const readInvalidConfig = () =>
            readConfig({ ...ENVIRONMENT, ...overrides }, null);
        expect(readInvalidConfig).toThrow(expectedText);
        expect(readInvalidConfig).not.toThrow(/database-password|short-secret/);
    },
);

test("Apple's key is accepted with real or escaped line breaks", () => {
    const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' })
        .privateKey.export({ type: 'pkcs8', format: 'pem' })
        .trim();
    for (const APPLE_PRIVATE_KEY of [
        privateKey,
        privateKey.replaceAll('\n', '\\n'),
    ]) {
        const { appleKey } = readConfig(
            {
                ...ENVIRONMENT,
                APPLE_CLIENT_IDS: 'care.marva.app',
                APPLE_TEAM_ID: 'TEAM',
                APPLE_KEY_ID: 'KEY',
                APPLE_PRIVATE_KEY,
            },
            null,
        );
        expect(appleKey).toEqual({ teamId: 'TEAM', keyId: 'KEY', privateKey });
    }
});
