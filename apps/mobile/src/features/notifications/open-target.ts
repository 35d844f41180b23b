import { useEffect } from 'react';
import { create } from 'zustand';
import type { NotificationTarget } from '../../lib/notifications/types';
import { navigationRef, openPath } from '../../navigation/actions';
import { runDiscardGuards } from '../../navigation/discard-guard';
import { showErrorToast } from '../../stores/feedback-store';
import { useSessionStore } from '../../stores/session-store';
import { useSession } from '../auth/queries';
import { selectCircle } from '../circles/mutations';
import { useOptionalCircle } from '../sync/active-circle';
import { markAsRead } from './inbox';

const useTargetStore = create<{ target: NotificationTarget | null }>(() => ({
    target: null,
}));

export function clearPendingTarget(): void {
    useTargetStore.setState({ target: null });
}

/** Passes `target` to `useTargetNavigation`. A switch of circles closes every form, so it asks first if one has unsaved input. */
export async function openTarget(target: NotificationTarget): Promise<void> {
    const isCircleSwitch =
        target.circleId &&
        target.circleId !== useSessionStore.getState().session?.activeCircleId;
    if (!isCircleSwitch || (await runDiscardGuards()))
        useTargetStore.setState({ target });
}

/** Switches to the circle of the pending target, waits for that circle's navigator and opens the path. */
export function useTargetNavigation(): void {
    const target = useTargetStore((state) => state.target);
    const { circles, activeCircleId } = useSession();
    const isCircleLoaded =
        (useOptionalCircle()?.circle.id ?? null) === activeCircleId;
    useEffect(() => {
        if (!target || !circles) return undefined;
        const { circleId, path, inboxId } = target;
        if (circleId && circleId !== activeCircleId) {
            if (circles.some(({ id }) => id === circleId))
                selectCircle(circleId).catch(showErrorToast);
            else clearPendingTarget();
            return undefined;
        }
        if (!isCircleLoaded) return undefined;

        const navigateToTarget = (): void => {
            clearPendingTarget();
            openPath(path);
            if (inboxId) void markAsRead({ id: inboxId });
        };
        return navigationRef.isReady()
            ? navigateToTarget()
            : navigationRef.addListener('ready', navigateToTarget);
    }, [target, circles, activeCircleId, isCircleLoaded]);
}
