import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { TRANSLATIONS } from '../../apps/mobile/src/i18n/translations';
import { listPageErrors } from '../support/app-page';
import { applyDisplay, DISPLAYS, findLayoutFaults } from '../support/displays';
import { SCREEN_CASES, screenTest } from '../support/screen-cases';

/** A translation key, an unfilled placeholder, an id, an ISO date or a missing value. */
const RAW_TEXT_PATTERN = new RegExp(
    `\\b(${Object.keys(TRANSLATIONS.en).join('|')})\\.[a-z]\\w+|\\{\\{|[0-9a-f]{8}-[0-9a-f]{4}-|\\d{4}-\\d{2}-\\d{2}|\\b(undefined|null|NaN)\\b`,
    'g',
);

/** Runs in the page. Lists what reacts to a click but has no Tab stop, of its own or in its group. */
function listUnreachableControls() {
    return [
        ...document.querySelectorAll(
            '#root *:not([inert] *, [aria-hidden=true], [aria-disabled=true])',
        ),
    ]
        .filter(
            (element) =>
                getComputedStyle(element).cursor === 'pointer' &&
                !element.closest(
                    '[tabindex="0"], input, a[href], [aria-disabled=true]',
                ) &&
                !element
                    .closest('[role=radiogroup]')
                    ?.querySelector('[tabindex="0"]'),
        )
        .map((element) => element.outerHTML.slice(0, 160));
}

/** What a keyboard leaves of a small phone's window. */
const KEYBOARD_DISPLAY = { width: 360, height: 340 };

/** The last text field and the last button, which saves or sends, stay in view. */
async function expectUsableWithKeyboard(page) {
    const input = page
        .locator(
            ':is(input:not([type=date], [type=time], [type=file]), textarea):not([inert] *):visible',
        )
        .last();
    if ((await input.count()) === 0) return;
    await applyDisplay(page, { ...KEYBOARD_DISPLAY, height: 640 });
    await input.focus();
    await applyDisplay(page, KEYBOARD_DISPLAY);
    await expect(input).toBeInViewport({ ratio: 0.6 });
    await expect(
        page.locator('[role=button]:not([inert] *):visible').last(),
    ).toBeInViewport({ ratio: 0.9 });
}

SCREEN_CASES.forEach((screenCase, index) => {
    // Each screen is audited in both directions and both colour schemes; the two languages of a direction alternate.
    for (const locale of process.env.AUDIT_LOCALES?.split(',') ??
        (index % 2 ? ['en', 'ar'] : ['ru', 'he'])) {
        screenTest(
            `${screenCase.name}.${locale} has no layout fault, raw text, console error or serious accessibility violation`,
            async ({ openScreen }) => {
                const page = await openScreen(screenCase, {
                    locale,
                    colorScheme: ['en', 'he'].includes(locale)
                        ? 'light'
                        : 'dark',
                });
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

                expect
                    .soft(await page.evaluate(listUnreachableControls))
                    .toEqual([]);

                for (const display of DISPLAYS) {
                    if (display.colorScheme) continue;
                    await applyDisplay(page, display);
                    expect
                        .soft(
                            await findLayoutFaults(page, display, locale),
                            display.name,
                        )
                        .toEqual([]);
                }
                await expectUsableWithKeyboard(page);
                expect(await listPageErrors(page)).toEqual([]);
            },
        );
    }
});
