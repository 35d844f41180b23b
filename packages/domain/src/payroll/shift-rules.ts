import type { Member } from '../circles/records';
import { createAccessError, createValidationError } from '../errors';
import { hasPermission } from '../permissions';
import { listRecords, type RecordReader } from '../sync/reads';
import { addDays, countDaysBetween } from '../time/local-date';
import { type Period } from '../time/period';
import { canAccessHours, type Shift } from './records';
import {
    countOverlapMinutes,
    MAX_LEAVE_DAYS,
    MAX_SHIFT_DAYS,
    toPeriod,
} from './shift-time';

export function assertHoursAccess(actor: Member, caregiverId: string): void {
    if (!canAccessHours(actor, caregiverId)) {
        throw createAccessError(
            `member "${actor.id}" is not linked to the caregiver of this shift`,
        );
    }
}

/** An approved shift counts towards pay or leave, so only an admin deletes or restores it. */
export function canDeleteShift(actor: Member, shift: Shift): boolean {
    return shift.state === 'approved'
        ? hasPermission(actor.role, 'payroll.manage')
        : canAccessHours(actor, shift.caregiverId);
}

/** Lists the caregiver's finished work shifts that start within `span`, all leave, and the running shift. */
export function* listCaregiverShifts(
    caregiverId: string,
    span: Period,
): RecordReader<Shift[]> {
    return [
        ...(yield* listRecords('shift', { ...span, where: { caregiverId } })),
        ...(yield* listRecords('shift', {
            where: { caregiverId, kind: 'leave' },
        })),
        ...(yield* listRecords('shift', { where: { caregiverId, end: null } })),
    ];
}

export function assertValidDuration(shift: Shift, timezone: string): void {
    const { start, end, kind } = shift;
    if (end === null ? kind === 'leave' : end <= start) {
        throw createValidationError({
            path: 'end',
            code: 'end_before_start',
            message: `end must be after start (${start}), received ${end}`,
        });
    }
    const max = kind === 'leave' ? MAX_LEAVE_DAYS : MAX_SHIFT_DAYS;
    const { from, to } = toPeriod(shift, timezone);
    if (countDaysBetween(from, to) >= max) {
        throw createValidationError({
            path: 'end',
            code: 'shift_too_long',
            message: `end must be within ${max} calendar days of start (${start}), received ${end}`,
        });
    }
}

/** Refuses `shift` if it shares a minute with another that is not rejected, or is a second running shift. */
export function* assertNoOverlap(
    shift: Shift,
    timezone: string,
): RecordReader<void> {
    const { from, to } = toPeriod(shift, timezone);
    const candidates = yield* listCaregiverShifts(shift.caregiverId, {
        from: addDays(from, -MAX_SHIFT_DAYS),
        to,
    });
    const overlapping = candidates.find(
        (other) =>
            other.id !== shift.id &&
            other.state !== 'rejected' &&
            ((!other.end && !shift.end) ||
                countOverlapMinutes(shift, other) > 0),
    );
    if (overlapping) {
        throw createValidationError({
            path: 'start',
            code:
                overlapping.kind === 'leave'
                    ? 'leave_overlap'
                    : 'shift_overlap',
            message: `start and end must not overlap shift "${overlapping.id}" (${overlapping.start} to ${overlapping.end})`,
        });
    }
}
