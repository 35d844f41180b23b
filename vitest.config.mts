import { defineConfig } from 'vitest/config';

const HOST_TIMEZONES = [
    'UTC',
    'America/Los_Angeles',
    'Asia/Jerusalem',
    'Pacific/Auckland',
];
const timeouts = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
    test: {
        // Each test file holds a connection pool; PostgreSQL allows 100 connections by default.
        maxWorkers: 3,
        projects: [
            ...HOST_TIMEZONES.map((TZ) => ({
                test: {
                    name: `domain ${TZ}`,
                    include: ['packages/domain/src/**/*.test.ts'],
                    env: { TZ },
                    isolate: false,
                    ...timeouts,
                },
            })),
            {
                test: {
                    name: 'integration',
                    include: [
                        'apps/*/src/**/*.test.ts',
                        'dev/**/*.test.ts',
                        'e2e/**/*.test.ts',
                    ],
                    env: { TZ: 'America/New_York' },
                    expect: { poll: { timeout: 15_000, interval: 20 } },
                    ...timeouts,
                },
            },
        ],
    },
});
