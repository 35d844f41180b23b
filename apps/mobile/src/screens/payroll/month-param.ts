import { getMonth, type LocalMonth } from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { useFormatter } from '../../i18n/use-formatter';

/** Returns the URL parameter `text` if it is a month. */
export function parseMonth(text: string | undefined): LocalMonth | undefined {
    return isSupportedDate(`${text}-01`) ? text : undefined;
}

/** Returns `params.month` if it is a month, or else the current one. */
export function useMonthParam(params?: { month?: string }): LocalMonth {
    const { today } = useFormatter();
    return parseMonth(params?.month) ?? getMonth(today);
}
