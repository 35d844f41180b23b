import {
    getMonth,
    type LocalDate,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { useFormatter } from '../i18n/use-formatter';

/** Returns the URL parameter `text` if it is a month. */
export function parseMonthParameter(
    text: string | undefined,
): LocalMonth | undefined {
    return isSupportedDate(`${text}-01`) ? text : undefined;
}

/** Returns `params.month` if it is a month, or else the current one. */
export function useMonthParameter(params?: { month?: string }): LocalMonth {
    const { today } = useFormatter();
    return parseMonthParameter(params?.month) ?? getMonth(today);
}

/** Returns undefined for a URL parameter that is not a date. */
export function parseDateParameter(
    text: string | undefined,
): LocalDate | undefined {
    return text && isSupportedDate(text) ? text : undefined;
}
