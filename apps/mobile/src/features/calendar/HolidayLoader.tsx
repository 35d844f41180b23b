import type { Holiday } from '@marva/domain/calendar/holidays';
import { getMonth } from '@marva/domain/time/local-date';
import { useQuery } from '@tanstack/react-query';
import { fetchAllItems } from '../../api/client';
import { useFormatter } from '../../i18n/use-formatter';
import { useHolidayStore } from './holidays';

/** Stores the holidays of every tradition on the device and renews them monthly, so any choice works offline. */
export function HolidayLoader(): null {
    const month = getMonth(useFormatter().today);
    useQuery({
        queryKey: ['holidays', month],
        staleTime: Infinity,
        refetchOnReconnect: true,
        async queryFn() {
            await useHolidayStore.persist.rehydrate();
            if (useHolidayStore.getState().fetchMonth !== month) {
                const holidays = await fetchAllItems<Holiday>('/v1/holidays');
                await useHolidayStore.setState({ holidays, fetchMonth: month });
            }
            return null;
        },
    });
    return null;
}
