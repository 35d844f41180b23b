import {
    getMonth,
    getMonthStart,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { useFormatter } from '../../i18n/use-formatter';

/** Returns `params.month` if it is a month, or else the current one. */
export function useMonthParam({
    month = '',
}: { month?: string } = {}): LocalMonth {
    const { today } = useFormatter();
    return isSupportedDate(getMonthStart(month)) ? month : getMonth(today);
}
