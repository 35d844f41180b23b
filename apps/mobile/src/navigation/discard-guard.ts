import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

type DiscardGuard = () => true | Promise<boolean>;

const activeGuards = new Set<DiscardGuard>();

/** While `isDirty`, the screen is removed only after `confirmDiscard` resolves to true. */
export function useDiscardGuard(
    isDirty: boolean,
    confirmDiscard: DiscardGuard,
): void {
    const navigation = useNavigation();
    usePreventRemove(isDirty, async ({ data }) => {
        const decision = confirmDiscard();
        // A saved form closes synchronously, before its caller's next navigation.
        if (decision === true || (await decision))
            navigation.dispatch(data.action);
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
