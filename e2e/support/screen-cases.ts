import { startTestServer } from '@marva/server/testing/test-server';
import { test as baseTest } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { getI18n } from '../../apps/mobile/src/i18n/translator';
import { createDemoCircle, openAppPage, WEB_DIRECTORY } from './app-page';

const SCREENS_DIRECTORY = path.resolve(__dirname, '../screens');
const loadModule = createRequire(__filename);

/**
 * Each file in `screens/` exports `screens`, a list of:
 * - `name`;
 * - `path`: a URL, or an async function from the member to one;
 * - `role`: a demo account (default `admin`), `newUser` or `signedOut`;
 * - `isEmpty`: use a new, empty circle instead of the demo, which all cases share and must not change;
 * - `isMissing`: the URL names a record that does not exist;
 * - `setUp({member, circle, server})`: writes data before the page opens;
 * - `interact({page, t, member, circle, server})`: brings the page to the state to look at.
 */
export const SCREEN_CASES = readdirSync(SCREENS_DIRECTORY).flatMap((fileName) =>
    loadModule(path.join(SCREENS_DIRECTORY, fileName)).screens.map(
        (screen) => ({
            ...screen,
            name: `${path.parse(fileName).name}/${screen.name}`,
        }),
    ),
);

export async function waitUntilRendered(page) {
    await page.locator('[role=heading]:not([inert] *)').first().waitFor();
    await page
        .locator('[role=progressbar]:not([aria-valuenow], [inert] *):visible')
        .first()
        .waitFor({ state: 'hidden' });
    await page.evaluate(async () => {
        await document.fonts.ready;
        for (let frameCount = 0; frameCount < 6; frameCount++)
            await new Promise(requestAnimationFrame);
    });
}

export const screenTest = baseTest.extend({
    demo: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
        async ({}, provideFixture) => {
            const server = await startTestServer({
                webDirectory: WEB_DIRECTORY,
            });
            await provideFixture({
                server,
                circle: await createDemoCircle(server),
            });
            await server.close();
        },
        { scope: 'worker', timeout: 300_000 },
    ],

    /** `openScreen(screenCase, options)` resolves to a page that shows the case. */
    async openScreen(
        { browser, demo: { server, circle: demoCircle } },
        provideFixture,
    ) {
        const pages = [];
        await provideFixture(
            async (
                { role = 'admin', isEmpty, setUp, interact, path: urlPath },
                options,
            ) => {
                const circle = isEmpty
                    ? await server.createCircle()
                    : demoCircle;
                const member =
                    role === 'newUser'
                        ? await server.signIn('Noa Cohen')
                        : circle[role];
                await setUp?.({ member, circle, server });
                const page = await openAppPage(
                    browser,
                    server,
                    member,
                    typeof urlPath === 'string'
                        ? urlPath
                        : await urlPath(member),
                    options,
                );
                pages.push(page);
                await waitUntilRendered(page);
                await interact?.({
                    page,
                    t: getI18n(options.locale).t,
                    member,
                    circle,
                    server,
                });
                await waitUntilRendered(page);
                return page;
            },
        );
        await Promise.all(pages.map((page) => page.context().close()));
    },
});
