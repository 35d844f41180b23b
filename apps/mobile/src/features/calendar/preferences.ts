import { EMPTY_FILTER, type EventFilter } from '@marva/domain/calendar/views';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useCurrentMember } from '../circles/queries';

export const CALENDAR_VIEWS = ['month', 'agenda'] as const;

interface CalendarPreferences {
    view: (typeof CALENDAR_VIEWS)[number];
    filter: EventFilter;
}

const DEFAULT_PREFERENCES: CalendarPreferences = {
    view: 'month',
    filter: EMPTY_FILTER,
};

const usePreferenceStore = create<Record<string, CalendarPreferences>>()(
    persist(() => ({}), {
        name: 'marva/calendar-preferences',
        storage: createJSONStorage(() => AsyncStorage),
    }),
);

/** The view and filter that this device remembers for the current user and circle. */
export function useCalendarPreferences(): [
    CalendarPreferences,
    (patch: Partial<CalendarPreferences>) => void,
] {
    const { id, circleId } = useCurrentMember();
    const key = `${id}/${circleId}`;
    const preferences = usePreferenceStore(
        (state) => state[key] ?? DEFAULT_PREFERENCES,
    );
    return [
        preferences,
        (patch) =>
            void usePreferenceStore.setState({
                [key]: { ...preferences, ...patch },
            }),
    ];
}
