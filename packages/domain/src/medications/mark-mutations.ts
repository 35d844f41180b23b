import { createConflictError, createNotFoundError } from '../errors';
import { assertOwnerOrPermitted } from '../permissions';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
} from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import { addDays, type LocalDate } from '../time/local-date';
import type { Instant } from '../time/zoned-time';
import {
    createDateField,
    createIdField,
    createInstantField,
    createObjectSchema,
} from '../validation/fields';
import {
    applyMarks,
    assertActedAt,
    isWithinUndoWindow,
    UNDO_WINDOW_HOURS,
} from './marks';
import { buildRetractionNotifications } from './notifications';
import type { DoseEvent, DoseMark } from './records';

/** Has no dose id: the server may have stored a queued mark under another slot (see `resolveSlotTime`). */
interface MarkReference {
    medicationId: string;
    date: LocalDate;
    markId: string;
    /** The device's time at the tap. */
    retractedAt?: Instant;
}

const referenceFields = {
    medicationId: createIdField(),
    date: createDateField(),
    markId: createIdField(),
    retractedAt: createInstantField().optional(),
};

/** Retracts one mark. The result of `buildReplacement` takes over its precedence. */
function* retractMark(
    { medicationId, date, markId, retractedAt: deviceTime }: MarkReference,
    context: MutationContext,
    buildReplacement?: (mark: DoseMark, dose: DoseEvent) => DoseMark,
): RecordReader<MutationOutcome> {
    const { actor, now } = context;
    const doses = yield* listRecords('doseEvent', {
        from: addDays(date, -2),
        to: addDays(date, 2),
        where: { medicationId },
    });
    const dose = doses.find(({ marks }) =>
        marks.some(({ id }) => id === markId),
    );
    const mark = dose?.marks.find(({ id }) => id === markId);
    if (!dose || !mark)
        throw createNotFoundError(
            `markId "${markId}" does not exist on ${date}`,
        );
    assertOwnerOrPermitted(actor, mark.actedBy, 'care.undoAny');
    if (mark.retractedAt !== null) return NO_WRITES;

    const retractedAt = resolveActionTime(deviceTime, now);
    if (!isWithinUndoWindow(mark, retractedAt)) {
        throw createConflictError(
            'dose_undo_expired',
            `mark "${markId}" was recorded more than ${UNDO_WINDOW_HOURS} hours before ${retractedAt}`,
        );
    }
    const replacements = [
        { ...mark, retractedBy: actor.id, retractedAt },
        ...(buildReplacement ? [buildReplacement(mark, dose)] : []),
    ];
    const marks = dose.marks.flatMap((item) =>
        item === mark ? replacements : [item],
    );
    const updatedDose = applyMarks(dose, marks);
    return {
        writes: [putRecord('doseEvent', updatedDose)],
        notifications: yield* buildRetractionNotifications(
            dose,
            updatedDose,
            mark.state,
            context,
        ),
    };
}

export const undoDoseMark = defineMutation({
    name: 'dose.undo',
    method: 'POST',
    path: '/dose-events/undo',
    permission: 'care.mark',
    schema: createObjectSchema(referenceFields),
    apply: (input, context) => retractMark(input, context),
});

/** Replaces a mark in one write, so the dose never shows as due in between. */
export const correctDoseTime = defineMutation({
    name: 'dose.correctTime',
    method: 'POST',
    path: '/dose-events/correct-time',
    permission: 'care.mark',
    schema: createObjectSchema({
        ...referenceFields,
        actedAt: createInstantField(),
    }),
    apply: (input, context) =>
        retractMark(input, context, (mark, dose) => {
            assertActedAt(
                input.actedAt,
                input.retractedAt ?? context.now,
                dose.scheduledAt,
            );
            return {
                ...mark,
                id: context.mutationId,
                actedAt: resolveActionTime(input.actedAt, context.now),
            };
        }),
});

export const markMutations = [undoDoseMark, correctDoseTime];
