import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

const activeGuards = new Set<() => Promise<boolean>>();

/** While `isDirty`, the screen is removed only after `confirmDiscard` resolves to true. */
export function useDiscardGuard(
    isDirty: boolean,
    confirmDiscard: () => Promise<boolean>,
): void {
    const navigation = useNavigation();
    usePreventRemove(isDirty, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
    useEffect(() => {
        if (isDirty) activeGuards.add(confirmDiscard);
        return () => void activeGuards.delete(confirmDiscard);
    }, [isDirty, confirmDiscard]);
}

/** Call before replacing the navigator, which removes its screens without an event. Resolves to false if a guard refuses. */
export async function runDiscardGuards(): Promise<boolean> {
    for (const confirmDiscard of [...activeGuards])
        if (!(await confirmDiscard())) return false;
    return true;
}
