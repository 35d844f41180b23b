import { MUTATIONS } from '@marva/domain/mutation-registry';
import { setUpTestServer } from '@marva/server/testing/server-suite';
import { expect, test } from 'vitest';
import { Coverage } from './coverage';
import { ACTIONS, runSimulation } from './run-simulation';

const WRITE_COUNT_PER_SEED = 250;
const seedCount = Math.ceil(
    Number(process.env.SIMULATION_WRITE_COUNT ?? 750) / WRITE_COUNT_PER_SEED,
);
const MAX_EXTRA_SEED_COUNT = 100;
const coverage = new Coverage();
const server = setUpTestServer();

test('every mutation has a simulated action', () => {
    const simulatedNames = new Set(
        ACTIONS.map((action) => action.mutation.name),
    );
    expect(
        MUTATIONS.map((mutation) => mutation.name).filter(
            (name) => !simulatedNames.has(name),
        ),
    ).toEqual([]);
});

test.each(Array.from({ length: seedCount }, (_, index) => index + 1))(
    'three faulty devices apply each saved write once and converge (seed %i)',
    async (seed) => {
        const { faultCounts } = await runSimulation(server, {
            seed,
            coverage,
            writeCount: WRITE_COUNT_PER_SEED,
        });
        for (const fault of Object.keys(faultCounts[0])) {
            expect(
                faultCounts.reduce((sum, counts) => sum + counts[fault], 0),
                `count of fault "${fault}"`,
            ).toBeGreaterThan(0);
        }
    },
);

test(
    'every mutation has changed a record, and a schedule edit has met an offline mark',
    async () => {
        // Ids and timing differ between runs of one seed, so a rare mutation may need further seeds.
        for (
            let index = 1;
            index <= MAX_EXTRA_SEED_COUNT && coverage.missingNames.size > 0;
            index++
        ) {
            await runSimulation(server, {
                seed: seedCount + index,
                writeCount: WRITE_COUNT_PER_SEED,
                coverage,
            });
        }
        expect([...coverage.missingNames]).toEqual([]);
    },
    MAX_EXTRA_SEED_COUNT * 30_000,
);
