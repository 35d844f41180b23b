import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TRANSLATIONS } from '../../apps/mobile/src/i18n/translator';
import { listPageErrors } from '../support/app-page';
import {
    SCREEN_CASES,
    screenTest,
    waitUntilRendered,
} from '../support/screen-cases';

/** A translation key, an unfilled placeholder, an id, an ISO date or a missing value. */
const RAW_TEXT_PATTERN = new RegExp(
    `\\b(${Object.keys(TRANSLATIONS.en).join('|')})\\.[a-z]\\w+|\\{\\{|[0-9a-f]{8}-[0-9a-f]{4}-|\\d{4}-\\d{2}-\\d{2}|\\b(undefined|null|NaN)\\b`,
    'g',
);

/** Runs in the page. Lists the text that lies outside the viewport, except inside a horizontal scroller. */
function listOverflowingText() {
    const isInScroller = (element) =>
        element !== null &&
        (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
            isInScroller(element.parentElement));
    const texts = [];
    const walker = document.createTreeWalker(
        document.getElementById('root'),
        NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
        const { parentElement, textContent } = walker.currentNode;
        const { left, right, width } = parentElement.getBoundingClientRect();
        if (
            width > 0 &&
            (left < -1 || right > innerWidth + 1) &&
            !parentElement.closest('[inert]') &&
            !isInScroller(parentElement)
        )
            texts.push(textContent);
    }
    return texts;
}

SCREEN_CASES.forEach((screenCase, index) => {
    // Each screen is audited in both directions; the two languages of a direction alternate.
    for (const locale of process.env.AUDIT_LOCALES?.split(',') ??
        (index % 2 ? ['en', 'ar'] : ['ru', 'he'])) {
        screenTest(
            `${screenCase.name}.${locale} has no overflow, raw text, console error or serious accessibility violation`,
            async ({ openScreen }) => {
                const page = await openScreen(screenCase, { locale });
                const { violations } = await new AxeBuilder({ page })
                    .setLegacyMode()
                    .options({ resultTypes: ['violations'] })
                    .analyze();
                const seriousViolations = violations.filter(({ impact }) =>
                    ['serious', 'critical'].includes(impact),
                );
                expect
                    .soft(
                        seriousViolations.flatMap(({ id, nodes }) =>
                            nodes.map(
                                (node) => `${id}: ${node.html.slice(0, 240)}`,
                            ),
                        ),
                    )
                    .toEqual([]);
                expect
                    .soft(
                        (await page.locator('#root').innerText())
                            .replace(/\S+:\/\/\S+/g, '')
                            .match(RAW_TEXT_PATTERN),
                    )
                    .toBeNull();

                await page.setViewportSize({ width: 320, height: 640 });
                await waitUntilRendered(page);
                expect
                    .soft(await page.evaluate(listOverflowingText))
                    .toEqual([]);
                expect(await listPageErrors(page)).toEqual([]);
            },
        );
    }
});
