import type {
    Holiday,
    HolidayTradition,
} from '@marva/domain/calendar/holidays';
import { groupBy } from '@marva/domain/collections';
import {
    getMonth,
    type LocalDate,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fetchAllItems } from '../../api/client';
import { useFormatter } from '../../i18n/use-formatter';
import { useRecords } from '../sync/queries';

interface HolidayState {
    holidays: Holiday[];
    fetchMonth: LocalMonth | null;
}

const NO_TRADITIONS: HolidayTradition[] = [];

const useHolidayStore = create<HolidayState>()(
    persist((): HolidayState => ({ holidays: [], fetchMonth: null }), {
        name: 'marva/holidays',
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
    }),
);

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

export function useHolidayTraditions(): HolidayTradition[] {
    return (
        useRecords('calendarSettings')[0]?.holidayTraditions ?? NO_TRADITIONS
    );
}

/** The holidays of the circle's traditions, by date. */
export function useHolidays(): Map<LocalDate, Holiday[]> {
    const holidays = useHolidayStore((state) => state.holidays);
    const traditions = useHolidayTraditions();
    return useMemo(
        () =>
            groupBy(
                holidays.filter(({ tradition }) =>
                    traditions.includes(tradition),
                ),
                ({ date }) => date,
            ),
        [holidays, traditions],
    );
}
