import { TRANSLATIONS } from '../../apps/mobile/src/i18n/translations';
import { listLayoutFaults } from './layout-faults';
import { waitUntilRendered } from './screen-cases';

const NO_INSETS = { top: 0, bottom: 0 };
const NOTCH_INSETS = { top: 47, bottom: 34 };

/** The displays on which every screen is audited and captured. */
export const DISPLAYS = [
    { name: '390', width: 390, height: 844, insets: NOTCH_INSETS },
    { name: 'dark', width: 390, height: 844, colorScheme: 'dark' },
    { name: 'large-text', width: 390, height: 844, fontScale: 2 },
    { name: '320', width: 320, height: 640 },
    { name: '1280', width: 1280, height: 800 },
];

export async function applyDisplay(
    page,
    { width, height, insets = NO_INSETS, fontScale = 1, colorScheme = 'light' },
) {
    // An override lasts as long as the session that set it.
    page.devtoolsSession ??= await page.context().newCDPSession(page);
    await page.devtoolsSession.send('Emulation.setSafeAreaInsetsOverride', {
        insets,
    });
    await page.devtoolsSession.send('Page.setFontSizes', {
        fontSizes: { standard: 16 * fontScale },
    });
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitUntilRendered(page);
}

export function findLayoutFaults(page, { insets = NO_INSETS }, locale) {
    const listTexts = (node) =>
        typeof node === 'string'
            ? [node]
            : Object.values(node).flatMap(listTexts);
    return page.evaluate(listLayoutFaults, {
        insets,
        labels: listTexts(TRANSLATIONS[locale]),
    });
}
