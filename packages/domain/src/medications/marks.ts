import type { Member } from '../circles/records';
import { isOwnerOrPermitted } from '../permissions';
import { addMinutes, type Instant } from '../time/zoned-time';
import type { DoseEvent, DoseMark, DoseState } from './records';

export const UNDO_WINDOW_HOURS = 12;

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
