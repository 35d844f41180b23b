import { ROLES, type Role } from '../permissions';
import {
    NOTIFICATION_PREFERENCES,
    type NotificationPreference,
} from './notification';

/** The roles that can receive each category; null where no circle is needed. */
const RECIPIENT_ROLES: Record<NotificationPreference, readonly Role[] | null> =
    {
        missedDose: ['admin', 'family'],
        doseMarked: ['admin', 'family'],
        medicationChanged: ['admin', 'family', 'caregiver'],
        assignment: ROLES,
        note: ROLES,
        memberJoined: ['admin'],
        documentExpiry: ['admin'],
        chatReply: null,
    };

/** Lists the categories that can reach a user who holds `roles` in their circles. */
export function listRelevantCategories(
    roles: readonly Role[],
): NotificationPreference[] {
    return NOTIFICATION_PREFERENCES.filter(
        (category) =>
            RECIPIENT_ROLES[category]?.some((role) => roles.includes(role)) ??
            true,
    );
}
