import { DomainError } from '@marva/domain/errors';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { ConnectionError, createHttpClient } from './http-client';

test.each([
    ['a captive portal page', 200, '<html>Welcome</html>', ConnectionError],
    ['a proxy login page', 401, '<html>Sign in</html>', ConnectionError],
    [
        'the JSON error of a gateway',
        404,
        '{"error":{"code":"NotFound","message":"No backend"}}',
        ConnectionError,
    ],
    [
        'an API error',
        422,
        '{"error":{"code":"validation_failed","message":"value1","details":{}}}',
        DomainError,
    ],
])('classifies %s', async (_name, status, body, expectedClass) => {
    const server = createServer((_request, response) =>
        response.writeHead(status, { Connection: 'close' }).end(body),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const sendRequest = createHttpClient(
        `http://127.0.0.1:${server.address().port}`,
        () => null,
    );
    await expect(sendRequest({ path: '/v1/me' })).rejects.toBeInstanceOf(
        expectedClass,
    );
});
