import { useEffect } from 'react';
import { create } from 'zustand';
import type { NotificationTarget } from '../../lib/notifications/types';
import { navigationRef, openPath } from '../../navigation/actions';
import { showErrorToast } from '../../stores/feedback-store';
import { useSession } from '../auth/queries';
import { selectCircle } from '../circles/mutations';
import { useOptionalCircle } from '../sync/active-circle';
import { markAsRead } from './inbox';

const useTargetStore = create<{ target: NotificationTarget | null }>(() => ({
    target: null,
}));

/** Sets what `useTargetNavigation` opens next. */
export function setPendingTarget(target: NotificationTarget | null): void {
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
            else setPendingTarget(null);
            return undefined;
        }
        if (!isCircleLoaded) return undefined;

        const openTarget = (): void => {
            setPendingTarget(null);
            openPath(path);
            if (inboxId) void markAsRead({ id: inboxId });
        };
        return navigationRef.isReady()
            ? openTarget()
            : navigationRef.addListener('ready', openTarget);
    }, [target, circles, activeCircleId, isCircleLoaded]);
}
