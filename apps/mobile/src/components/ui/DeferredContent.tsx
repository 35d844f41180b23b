import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in a background render, so that content below the fold does not delay a screen's first paint. Later updates are not deferred. */
export function DeferredContent({
    children,
}: {
    children: ReactNode;
}): ReactNode {
    return useDeferredValue(true, false) ? children : null;
}

/** Returns the first `initialCount` of `items` on mount, and all of them from a background render on. */
export function useDeferredItems<Item>(
    items: Item[],
    initialCount: number,
): Item[] {
    return useDeferredValue(true, items.length <= initialCount)
        ? items
        : items.slice(0, initialCount);
}
