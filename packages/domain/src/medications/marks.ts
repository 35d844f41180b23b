import type { Member } from '../circles/records';
import { createValidationError } from '../errors';
import { isOwnerOrPermitted } from '../permissions';
import { addMinutes, type Instant } from '../time/zoned-time';
import { assertNotFuture } from '../validation/time-rules';
import type { DoseEvent, DoseMark, DoseState } from './records';

export const UNDO_WINDOW_HOURS = 12;
const QUICK_UNDO_MINUTES = 10;
/** Exceeds the longest local day, so any of today's doses can be marked. */
const MAX_EARLY_MINUTES = 26 * 60;

/** Lists the marks of `dose` that are not retracted; the first one won. */
export function listActiveMarks(dose: Pick<DoseEvent, 'marks'>): DoseMark[] {
    return dose.marks.filter((mark) => mark.retractedAt === null);
}

export function listGivenMarks(dose: DoseEvent): DoseMark[] {
    return listActiveMarks(dose).filter((mark) => mark.state === 'given');
}

/** The state to show and count: `given` also when a Given lost to an earlier Skipped. */
export function getEffectiveState(dose: DoseEvent): DoseState {
    return listGivenMarks(dose).length > 0 ? 'given' : dose.state;
}

/** Returns `dose` with `marks` and the top-level fields of the winning mark. */
export function applyMarks(dose: DoseEvent, marks: DoseMark[]): DoseEvent {
    const [winner] = listActiveMarks({ marks });
    return {
        ...dose,
        marks,
        state: winner?.state ?? 'pending',
        actedBy: winner?.actedBy ?? null,
        actedAt: winner?.actedAt ?? null,
        note: winner?.note ?? null,
        doseText: winner?.doseText ?? dose.doseText,
        scheduledAt:
            dose.time === null && winner ? winner.actedAt : dose.scheduledAt,
    };
}

export function isWithinUndoWindow(mark: DoseMark, instant: Instant): boolean {
    return instant <= addMinutes(mark.recordedAt, UNDO_WINDOW_HOURS * 60);
}

export function canUndoMark(
    mark: DoseMark,
    member: Member,
    now: Instant,
): boolean {
    return (
        mark.retractedAt === null &&
        isWithinUndoWindow(mark, now) &&
        isOwnerOrPermitted(member, mark.actedBy, 'care.undoAny')
    );
}

/** Returns the mark that `userId` may undo without a confirmation: their own recent one, unless another member marked `dose` too. */
export function findQuickUndoMark(
    dose: DoseEvent,
    userId: string,
    now: Instant,
): DoseMark | undefined {
    const [mark, otherMark] = listActiveMarks(dose);
    return !otherMark &&
        mark?.actedBy === userId &&
        now < addMinutes(mark.recordedAt, QUICK_UNDO_MINUTES)
        ? mark
        : undefined;
}

/** Refuses a time of giving that is after `deviceNow`, or more than 26 hours before `scheduledAt`. */
export function assertActedAt(
    actedAt: Instant,
    deviceNow: Instant,
    scheduledAt: Instant,
): void {
    assertNotFuture('actedAt', actedAt, deviceNow);
    const earliest = addMinutes(scheduledAt, -MAX_EARLY_MINUTES);
    if (actedAt < earliest) {
        throw createValidationError({
            path: 'actedAt',
            code: 'dose_time_too_early',
            message: `actedAt must not be before ${earliest}, received ${actedAt}`,
        });
    }
}
