import { LOCALES } from '@marva/domain/locales';
import { expect } from '@playwright/test';
import { listPageErrors } from './support/app-page';
import { applyDisplay, DISPLAYS, findLayoutFaults } from './support/displays';
import { SCREEN_CASES, screenTest } from './support/screen-cases';

const MAX_SCREENSHOT_HEIGHT = 2200;
/** On these displays the window grows to show what would scroll. */
const FULL_LENGTH_DISPLAY_NAMES = ['390', 'large-text'];

const displays = DISPLAYS.filter(
    ({ name }) =>
        process.env.SCREENSHOT_DISPLAYS?.split(',').includes(name) ?? true,
);

/** Runs in the page. */
function measureScrollRange() {
    return Math.max(
        0,
        ...[...document.querySelectorAll('#root div:not([inert] *)')]
            .filter(
                (element) =>
                    element.scrollHeight > element.clientHeight &&
                    /auto|scroll/.test(getComputedStyle(element).overflowY),
            )
            .map((element) => element.scrollHeight - element.clientHeight),
    );
}

for (const screenCase of SCREEN_CASES) {
    for (const locale of LOCALES) {
        screenTest(`${screenCase.name}.${locale}`, async ({ openScreen }) => {
            const page = await openScreen(screenCase, { locale });
            for (const display of displays) {
                await applyDisplay(page, display);
                expect
                    .soft(
                        await findLayoutFaults(page, display, locale),
                        display.name,
                    )
                    .toEqual([]);
                const scrollRange = FULL_LENGTH_DISPLAY_NAMES.includes(
                    display.name,
                )
                    ? await page.evaluate(measureScrollRange)
                    : 0;
                if (scrollRange > 0)
                    await applyDisplay(page, {
                        ...display,
                        height: Math.min(
                            display.height + scrollRange,
                            MAX_SCREENSHOT_HEIGHT,
                        ),
                    });
                await page.screenshot({
                    path: `screenshots/${screenCase.name}.${locale}.${display.name}.png`,
                });
            }
            expect(await listPageErrors(page)).toEqual([]);
        });
    }
}
