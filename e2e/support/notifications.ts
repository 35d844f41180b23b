/** Opens `urlPath` with the browser's notifications recorded in `window.shownNotifications`. */
export async function openRecordingApp(openApp, member, urlPath) {
    const page = await openApp(member, '/health');
    await page.addInitScript(() => {
        window.shownNotifications = [];
        window.Notification = class extends Notification {
            constructor(title, options) {
                super(title, options);
                window.shownNotifications.push(this);
            }
        };
    });
    await page.goto(urlPath);
    return {
        page,
        listTitles: () =>
            page.evaluate(() =>
                window.shownNotifications.map(({ title }) => title),
            ),
    };
}

/** Lets a pending replan run, then advances the page's clock by `duration`. */
export async function advanceClock(page, duration) {
    await page.clock.runFor(1000);
    await page.clock.fastForward(duration);
}
