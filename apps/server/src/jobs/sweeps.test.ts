import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { setUpTestServer } from '../testing/server-suite';
import { runSweeps, scheduleSweeps } from './sweeps';

const server = setUpTestServer({ logLevel: 'silent' });
const withSweeps = (sweeps) => ({ ...server.context, modules: [{ sweeps }] });
const failSweep = () => Promise.reject(new Error('injected'));

test('a failed sweep is reported after the others have run', async () => {
    const laterSweep = vi.fn();
    await expect(
        runSweeps(withSweeps({ failSweep, laterSweep })),
    ).rejects.toThrow('1 sweeps failed');
    expect(laterSweep).toHaveBeenCalledOnce();
});

test('two schedules never overlap, continue after a failure, and stop after the run in progress', async () => {
    const steps = [];
    const context = withSweeps({
        failSweep,
        async recordSteps() {
            steps.push('start');
            await delay(30);
            steps.push('end');
        },
    });
    const stopFunctions = [
        scheduleSweeps(context, 10),
        scheduleSweeps(context, 10),
    ];
    await expect.poll(() => steps.length).toBeGreaterThan(8);
    await Promise.all(stopFunctions.map((stopSweeps) => stopSweeps()));
    expect(steps.join(' ')).toMatch(/^start end( start end)+$/);
});
