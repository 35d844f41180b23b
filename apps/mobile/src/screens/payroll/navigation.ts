import type { LocalMonth } from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { openPath } from '../../navigation/actions';

/** Returns the URL parameter `text` if it is a month. */
export function parseMonth(text: string | undefined): LocalMonth | undefined {
    return isSupportedDate(`${text}-01`) ? text : undefined;
}

export function openLaborExpert(): void {
    openPath('/chat?topic=labor');
}
