import { LOCALES } from '@marva/domain/locales';
import { expect } from '@playwright/test';
import { listPageErrors } from './support/app-page';
import {
    SCREEN_CASES,
    screenTest,
    waitUntilRendered,
} from './support/screen-cases';

const widths = (process.env.SCREENSHOT_WIDTHS ?? '320,390,1280')
    .split(',')
    .map(Number);
const height = Number(process.env.SCREENSHOT_HEIGHT ?? 844);
const colorScheme = process.env.SCREENSHOT_SCHEME ?? 'light';

for (const screenCase of SCREEN_CASES) {
    for (const locale of LOCALES) {
        screenTest(`${screenCase.name}.${locale}`, async ({ openScreen }) => {
            const page = await openScreen(screenCase, {
                locale,
                height,
                colorScheme,
            });
            for (const width of widths) {
                await page.setViewportSize({ width, height });
                await waitUntilRendered(page);
                await page.screenshot({
                    path: `screenshots/${screenCase.name}.${locale}.${width}.png`,
                });
            }
            expect(await listPageErrors(page)).toEqual([]);
        });
    }
}
