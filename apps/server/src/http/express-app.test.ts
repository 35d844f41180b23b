import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpTestServer } from '../testing/server-suite';
import { requireSuccess } from '../testing/test-server';
import { MAX_BODY_BYTES } from './express-app';

const INDEX_HTML = '<title>Marva</title>';
const parentDirectory = mkdtempSync(path.join(tmpdir(), 'marva-web-'));
const webDirectory = path.join(parentDirectory, 'web');
mkdirSync(path.join(webDirectory, '_expo'), { recursive: true });
writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
writeFileSync(path.join(webDirectory, '_expo/index-0123.js'), 'void 0');
writeFileSync(path.join(parentDirectory, 'outside.txt'), 'private');
afterAll(() => rmSync(parentDirectory, { recursive: true }));

const server = setUpTestServer({ webDirectory });

describe('the web app', () => {
    test.each(['/', '/calendar', '/vitals/bp'])(
        '%s serves the page, revalidated on each load',
        async (urlPath) => {
            const { body, headers } = await server.sendRequest('GET', urlPath);
            expect(body).toBe(INDEX_HTML);
            expect(headers.get('Cache-Control')).toBe('no-cache');
        },
    );

    test('the content security policy allows no inline script, eval, plugin or framing', async () => {
        const { headers } = await server.sendRequest('GET', '/');
        expect(headers.get('Content-Security-Policy').split(';')).toEqual(
            expect.arrayContaining([
                "default-src 'self'",
                "script-src 'self' https://accounts.google.com/gsi/ https://appleid.cdn-apple.com/appleauth/",
                "object-src 'none'",
                "base-uri 'none'",
                "frame-ancestors 'none'",
            ]),
        );
        expect(headers.get('Strict-Transport-Security')).toContain('max-age=');
    });

    test('a hashed file is immutable, and an API response is never stored', async () => {
        const getCacheControl = async (urlPath) =>
            (await server.sendRequest('GET', urlPath)).headers.get(
                'Cache-Control',
            );
        expect(await getCacheControl('/_expo/index-0123.js')).toContain(
            'immutable',
        );
        expect(await getCacheControl('/v1/me')).toBe('no-store');
    });

    test.each(['/v1/unknown', '/_expo/missing.js', '/..%2foutside.txt'])(
        '%s is not found',
        async (urlPath) => {
            expect(await server.sendRequest('GET', urlPath)).toMatchObject({
                status: 404,
                body: { error: { code: 'not_found' } },
            });
        },
    );
});

describe('request bodies', () => {
    const oversizedJson = JSON.stringify({
        idToken: 'x'.repeat(MAX_BODY_BYTES),
    });

    test.each([
        ['truncated JSON', '{"provider":', {}, 422],
        ['a JSON string', '"google"', {}, 422],
        ['an array', '[]', {}, 422],
        [
            'an unknown charset',
            '{}',
            { 'Content-Type': 'application/json; charset=koi8-r' },
            422,
        ],
        ['corrupt gzip data', '{}', { 'Content-Encoding': 'gzip' }, 422],
        ['an oversized body', oversizedJson, {}, 413],
        [
            'a body that is oversized once inflated',
            gzipSync(oversizedJson),
            { 'Content-Encoding': 'gzip' },
            413,
        ],
    ])('%s is refused', async (_name, body, headers, expectedStatus) => {
        const response = await fetch(`${server.url}/v1/auth/sessions`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', ...headers },
            body,
        });
        expect(response.status).toBe(expectedStatus);
        expect((await response.json()).error.message).toMatch(/^body must be/);
    });
});

test("a week's queue replays without a rate limit, and the large pull that follows is compressed", async () => {
    const { caregiver } = await server.createCircle();
    for (let index = 0; index < 7 * 60; index++) {
        requireSuccess(
            await caregiver.sendCircleRequest('POST', '/vitals', {
                id: randomUUID(),
                type: 'pulse',
                value1: 72,
            }),
        );
    }
    const { headers, body } = await caregiver.sendCircleRequest(
        'GET',
        '/changes',
        undefined,
        { 'Accept-Encoding': 'gzip' },
    );
    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(body.changes.filter(({ type }) => type === 'vital')).toHaveLength(
        7 * 60,
    );
});
