import {
    requireSuccess,
    TEST_TIMEZONE,
} from '@marva/server/testing/test-server';
import path from 'node:path';
import { DEMO_ACCOUNTS } from '../../dev/accounts';
import { seedDemo } from '../../dev/demo/seed';

/** The output of `npm run export:web -w dev`. */
export const WEB_DIRECTORY = path.resolve(__dirname, '../../dev/dist/web');

/** The device storage of an app in which `member` is signed in, with `member.circleId` open. */
async function buildSignedInStorage(member) {
    const user = requireSuccess(await member.sendRequest('GET', '/v1/me'));
    const { items: circles } = requireSuccess(
        await member.sendRequest('GET', '/v1/circles'),
    );
    return {
        'marva/session-token': member.token,
        'marva/account': JSON.stringify({
            user,
            circles,
            activeCircleId: member.circleId ?? null,
        }),
    };
}

/** Opens `urlPath` in a new browser context as `member`, or signed out for null. The page's clock runs with the server's. */
export async function openAppPage(
    browser,
    server,
    member,
    urlPath = '/',
    {
        locale = 'en',
        width = 390,
        height = 844,
        hasSystemClock = false,
        ...contextOptions
    } = {},
) {
    const storage = {
        ...(locale && { 'marva/locale': locale }),
        ...(member && (await buildSignedInStorage(member))),
    };
    const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width, height },
        timezoneId: TEST_TIMEZONE,
        reducedMotion: 'reduce',
        permissions: ['notifications'],
        storageState: {
            cookies: [],
            origins: [
                {
                    origin: server.url,
                    localStorage: Object.entries(storage).map(
                        ([name, value]) => ({ name, value }),
                    ),
                },
            ],
        },
        ...contextOptions,
    });
    if (!hasSystemClock)
        await context.clock.install({ time: new Date(server.clock.getNow()) });
    const page = await context.newPage();
    await page.goto(urlPath);
    return page;
}

/** Seeds the demo and signs its accounts in: `{id, admin, family, caregiver, professional, expert}`. */
export async function createDemoCircle(server) {
    const { circleId } = await seedDemo(server.context);
    const circle = { id: circleId };
    for (const { role, name, subject } of Object.values(DEMO_ACCOUNTS)) {
        const user = await server.signIn(name, { subject });
        circle[role] =
            role === 'expert' ? user : server.bindToCircle(user, circleId);
    }
    return circle;
}

/** Lists the uncaught exceptions and console errors of `page`, apart from failed requests and the print frame's refusal of Playwright's scripts. */
export async function listPageErrors(page) {
    const consoleErrors = (await page.consoleMessages())
        .filter((message) => message.type() === 'error')
        .map((message) => message.text());
    return [
        ...(await page.pageErrors()).map(
            (error) => error.stack ?? error.message,
        ),
        ...consoleErrors,
    ].filter(
        (text) =>
            !/^(Failed to load resource|WebSocket connection|Blocked script execution in 'about:srcdoc')/.test(
                text,
            ),
    );
}
