import type {
    Holiday,
    HolidayTradition,
} from '@marva/domain/calendar/holidays';
import { groupBy } from '@marva/domain/collections';
import { type LocalDate, type LocalMonth } from '@marva/domain/time/local-date';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useRecords } from '../sync/queries';

interface HolidayState {
    holidays: Holiday[];
    fetchMonth: LocalMonth | null;
}

const NO_TRADITIONS: HolidayTradition[] = [];

export const useHolidayStore = create<HolidayState>()(
    persist((): HolidayState => ({ holidays: [], fetchMonth: null }), {
        name: 'marva/holidays',
        storage: createJSONStorage(() => AsyncStorage),
        skipHydration: true,
    }),
);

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
