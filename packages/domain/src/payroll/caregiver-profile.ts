import type { MutationContext } from '../sync/mutation';
import { toLocalDate } from '../time/zoned-time';
import { isPriorLeaveUnknown } from './leave-balance';
import type { Caregiver, CaregiverProfile } from './records';

/** Returns the part of `caregiver` that the linked account may read at `now`. */
export function buildCaregiverProfile(
    caregiver: Caregiver,
    { now, timezone }: Pick<MutationContext, 'now' | 'timezone'>,
): CaregiverProfile {
    const { endDate, leaveDaysPerYear } = caregiver;
    return {
        id: caregiver.id,
        circleId: caregiver.circleId,
        name: caregiver.name,
        restWeekday: caregiver.restWeekday,
        active: caregiver.active,
        startDate: caregiver.startDate,
        // A planned end is confidential; the expiry sweep writes it once it has passed.
        endDate:
            endDate && endDate < toLocalDate(now, timezone) ? endDate : null,
        // Without `priorLeaveDays` the balance would be overstated.
        leaveDaysPerYear: isPriorLeaveUnknown(caregiver, timezone)
            ? null
            : leaveDaysPerYear,
        priorLeaveDays: caregiver.priorLeaveDays,
    };
}
