import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
    fullyParallel: true,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    forbidOnly: true,
    // The report still lists a test that passed only on its retry.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000 },
    projects: [
        { name: 'browser', testDir: 'e2e/browser' },
        // Needs the output of `npm run build`, with the sign-in ids that `.ci/run` sets.
        { name: 'production', testDir: 'e2e/production' },
        {
            name: 'screenshots',
            testDir: 'e2e',
            testMatch: 'screenshots.spec.ts',
        },
    ],
});
