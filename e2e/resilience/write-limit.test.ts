import { addVital } from '@marva/domain/vitals/mutations';
import {
    CIRCLE_WRITE_LIMIT,
    consumeCircleWrite,
} from '@marva/server/http/rate-limit';
import { buildReading } from '@marva/server/testing/readings';
import { setUpTestServer } from '@marva/server/testing/server-suite';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
    rejectAsOffline,
    startTestDevice,
} from '../../apps/mobile/src/sync/testing/test-device';

const server = setUpTestServer();
let circle;

beforeEach(async () => {
    circle = await server.createCircle();
    vi.useFakeTimers({ toFake: ['Date'] });
});
afterEach(() => void vi.useRealTimers());

function startNextWindow() {
    vi.advanceTimersByTime(CIRCLE_WRITE_LIMIT.windowSeconds * 1000);
}

async function setRemainingWriteCount(member, remainingCount) {
    startNextWindow();
    for (
        let count = CIRCLE_WRITE_LIMIT.maxCount;
        count > remainingCount;
        count--
    )
        await consumeCircleWrite(member.id);
}

const sendWrite = (member) => member.submitMutation(addVital, buildReading());

test('the limit refuses one user’s writes, but neither their reads nor another user’s writes', async () => {
    const { admin, family } = circle;
    await setRemainingWriteCount(admin, 1);
    expect((await sendWrite(admin)).status).toBe(200);

    const response = await sendWrite(admin);
    expect(response).toMatchObject({
        status: 429,
        body: { error: { code: 'rate_limited' } },
    });
    expect(response.headers.get('Retry-After')).toBe('60');
    expect(
        (await admin.sendCircleRequest('POST', '/invites', { role: 'family' }))
            .status,
    ).toBe(429);
    expect((await sendWrite(family)).status).toBe(200);
    expect(await admin.listItems('/vitals')).toHaveLength(2);
});

test('a revoked session does not consume the limit of its user', async () => {
    const { admin } = circle;
    const revoked = server.bindToCircle(
        await server.signIn(admin.name, { subject: admin.subject }),
        circle.id,
    );
    await revoked.sendRequest('DELETE', '/v1/auth/sessions/current');
    await setRemainingWriteCount(admin, 1);
    const statuses = [];
    for (const member of [revoked, revoked, admin, revoked, admin])
        statuses.push((await sendWrite(member)).status);
    expect(statuses).toEqual([401, 401, 200, 401, 429]);
});

test('a queue that exceeds the limit continues by itself in the next window, and each write applies once, in order', async () => {
    const pulses = Array.from({ length: 20 }, (_, index) => 60 + index);
    const device = await startTestDevice(server, circle.caregiver);
    device.intercept = rejectAsOffline;
    for (const pulse of pulses) await device.logPulse(pulse);
    await setRemainingWriteCount(circle.caregiver, 12);
    await device.goOnline();
    expect(device.getQueue()).toHaveLength(8);

    startNextWindow();
    await vi.waitFor(() => expect(device.getQueue()).toEqual([]), {
        timeout: 20_000,
    });
    const { changes } = await circle.admin.pullChanges();
    expect(
        changes
            .filter(({ type }) => type === 'vital')
            .map(({ record }) => record.value1),
    ).toEqual(pulses);
    expect(device.refusals).toEqual([]);
});
