import { MINUTE_MS } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';
import { create } from 'zustand';
import { subscribeToForeground } from '../lib/app-activity';
import { getNow } from '../lib/clock';

export const useClockStore = create<{ now: Instant }>(() => ({
    now: getNow(),
}));

/** The current time for rendering; it changes at each minute and on a return to the foreground. Stamp writes with `getNow`. */
export function useNow(): Instant {
    return useClockStore((state) => state.now);
}

/** Returns the function that stops the clock. */
export function startClock(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const updateClock = (): void => {
        clearTimeout(timer);
        useClockStore.setState({ now: getNow() });
        timer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    updateClock();
    const unsubscribe = subscribeToForeground(updateClock);
    return () => {
        clearTimeout(timer);
        unsubscribe();
    };
}
