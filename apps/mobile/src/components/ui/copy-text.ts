import { setStringAsync } from 'expo-clipboard';
import type { TFunction } from 'i18next';
import { showToast } from '../../stores/feedback-store';

/** Puts `text` on the clipboard and confirms it in a toast. */
export async function copyText(t: TFunction, text: string): Promise<void> {
    await setStringAsync(text);
    showToast(t('common.copied'));
}
