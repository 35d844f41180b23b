import { startTestServer } from '@marva/server/testing/test-server';
import { test as baseTest, expect } from '@playwright/test';
import { listPageErrors, openAppPage, WEB_DIRECTORY } from './app-page';

export { expect };

export const test = baseTest.extend({
    webDirectory: [WEB_DIRECTORY, { option: true }],

    /** The real server, with a database and a clock of its own, serving `webDirectory`. */
    async server({ webDirectory }, provideFixture) {
        const server = await startTestServer({ webDirectory });
        await provideFixture(server);
        await server.close();
    },

    /** An empty circle with one member per role. */
    circle: async ({ server }, provideFixture) =>
        provideFixture(await server.createCircle()),

    /** `openApp(member, urlPath, options)`: see `openAppPage`. A page error fails the test. */
    async openApp({ browser, server }, provideFixture, testInfo) {
        const contexts = [];
        await provideFixture(async (...parameters) => {
            const page = await openAppPage(browser, server, ...parameters);
            contexts.push(page.context());
            return page;
        });
        const errors = [];
        for (const [index, page] of contexts
            .flatMap((context) => context.pages())
            .entries()) {
            if (testInfo.status !== testInfo.expectedStatus)
                await page.screenshot({
                    path: testInfo.outputPath(`page-${index}.png`),
                });
            errors.push(...(await listPageErrors(page)));
        }
        await Promise.all(contexts.map((context) => context.close()));
        expect(errors).toEqual([]);
    },
});
