import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import { addMinutes } from '@marva/domain/time/zoned-time';
import {
    useNavigation,
    type NavigationProp,
    type ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { parseDateParameter } from '../../navigation/parameters';
import { useClockStore } from '../../stores/clock-store';

/** Another day that stayed on screen could be mistaken for today. */
const SELECTION_TIMEOUT_MINUTES = 10;

/** Returns the date that the route's `dateParameter` selects, and its setter. Without one, the date follows the circle's midnight. */
export function useShownDate(
    dateParameter: string | undefined,
): [LocalDate, (date: LocalDate) => void] {
    const { today } = useFormatter();
    const navigation = useNavigation<NavigationProp<ParamListBase>>();
    useEffect(() => {
        if (!dateParameter) return undefined;
        const clearParameter = (): void =>
            navigation.setParams({ date: undefined });
        if (dateParameter === today) return clearParameter();
        const expiresAt = addMinutes(getNow(), SELECTION_TIMEOUT_MINUTES);
        return useClockStore.subscribe(({ now }) => {
            if (now >= expiresAt) clearParameter();
        });
    }, [dateParameter, today, navigation]);

    const requestedDate = parseDateParameter(dateParameter);
    return [
        requestedDate && requestedDate <= addDays(today, 1)
            ? requestedDate
            : today,
        (date) =>
            navigation.setParams({ date: date === today ? undefined : date }),
    ];
}
