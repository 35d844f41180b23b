import { SHIFT_GUARD_MS } from '../../apps/mobile/src/features/today/shift-monitor';
import { getI18n } from '../../apps/mobile/src/i18n/translator';

/** Waits until Today shows the page's connection state, then advances the page's clock past the guard interval of any layout shift. */
export async function waitUntilDosesStable(page) {
    await page.getByTestId('dose-row').first().waitFor();
    const { isOnline, locale } = await page.evaluate(async () => {
        await document.fonts.ready;
        return {
            isOnline: navigator.onLine,
            locale: document.documentElement.lang,
        };
    });
    const { t } = getI18n(locale);
    await page
        .getByText(t(isOnline ? 'today.updating' : 'today.outdatedWarning'))
        .first()
        .waitFor({ state: isOnline ? 'hidden' : 'visible' });
    await page.clock.runFor(2 * SHIFT_GUARD_MS);
}

/** Clicks a Given, "Mark all" or Undo `button` of Today when no layout shift can cause a question. */
export async function clickDoseButton(button, options?) {
    await button.click({ trial: true });
    await waitUntilDosesStable(button.page());
    await button.click(options);
}

/** Pauses the page's clock without a jump. The time is fixed meanwhile, because `pauseAt` rejects one that has passed. */
export async function pauseClock(page) {
    const time = await page.evaluate(() => Date.now());
    await page.clock.setFixedTime(time);
    await page.clock.pauseAt(time);
    await page.clock.setSystemTime(time);
}
