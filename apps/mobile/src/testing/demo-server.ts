import { startTestServer } from '@marva/server/testing/test-server';
import { createDemoCircle } from '../../../../e2e/support/app-page';
import { SCREEN_CASES } from '../../../../e2e/support/screen-cases';

/** A child process of the Jest run: serves the demo circle, reports how to reach it, and ends with its parent. */
async function serveDemo() {
    const server = await startTestServer();
    process.once('disconnect', () => server.close());
    const circle = await createDemoCircle(server);
    const screens = new Map();
    for (const { path, role = 'admin', isEmpty } of SCREEN_CASES) {
        if (!circle[role]?.circleId || (isEmpty && typeof path !== 'string'))
            continue;
        const urlPath =
            typeof path === 'string' ? path : await path(circle[role]);
        screens.set(role + urlPath, { role, urlPath });
    }
    process.send({ url: server.url, screens: [...screens.values()] });
}

void serveDemo();
