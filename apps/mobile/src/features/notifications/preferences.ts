import type { NotificationCategory } from '@marva/domain/notifications/notification';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../stores/feedback-store';
import { updateUser } from '../auth/account';
import { useSession } from '../auth/queries';

/** A change shows at once, and reverts with an error if the server cannot store it. */
export function useMutedCategories(): {
    mutedCategories: NotificationCategory[];
    setCategoryEnabled(
        category: NotificationCategory,
        isEnabled: boolean,
    ): void;
} {
    const { user } = useSession();
    const { mutate, isPending, variables } = useMutation({
        mutationFn: (mutedNotifications: NotificationCategory[]) =>
            updateUser({ mutedNotifications }),
        onError: showErrorToast,
    });
    const mutedCategories = isPending ? variables : user.mutedNotifications;
    return {
        mutedCategories,
        setCategoryEnabled(category, isEnabled) {
            const others = mutedCategories.filter(
                (other) => other !== category,
            );
            mutate(isEnabled ? others : [...others, category]);
        },
    };
}
