import type { NotificationPreference } from '@marva/domain/notifications/notification';
import type { UserPatch } from '@marva/domain/users/user';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '../../stores/feedback-store';
import { updateUser } from '../auth/account';
import { useSession } from '../auth/queries';

/** A change shows at once, and reverts with an error if the server cannot store it. */
export function useMutedCategories(): {
    mutedCategories: NotificationPreference[];
    setCategoryEnabled(
        category: NotificationPreference,
        isEnabled: boolean,
    ): void;
} {
    const { user } = useSession();
    const { mutate, isPending, variables } = useMutation({
        mutationFn: ({
            patch,
        }: {
            patch: UserPatch;
            mutedCategories: NotificationPreference[];
        }) => updateUser(patch),
        onError: showErrorToast,
    });
    const mutedCategories = isPending
        ? variables.mutedCategories
        : user.mutedNotifications;
    return {
        mutedCategories,
        setCategoryEnabled(category, isEnabled) {
            const others = mutedCategories.filter(
                (other) => other !== category,
            );
            mutate(
                isEnabled
                    ? {
                          patch: { unmuteCategories: [category] },
                          mutedCategories: others,
                      }
                    : {
                          patch: { muteCategories: [category] },
                          mutedCategories: [...others, category],
                      },
            );
        },
    };
}
