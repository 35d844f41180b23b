import isDeepEqual from 'fast-deep-equal';
import { createAccessError, createValidationError } from '../errors';
import {
    defineDeletionMutations,
    type DeletionMutations,
} from '../sync/deletion-mutations';
import { applyEdit } from '../sync/edit-conflict';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
} from '../sync/mutation';
import {
    findStoredRecord,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import {
    createBooleanField,
    createEnumField,
    createIdField,
    createInstantField,
    createObjectSchema,
    createOptionalTextField,
    makeOptional,
} from '../validation/fields';
import { assertNotFuture } from '../validation/time-rules';
import { SHIFT_KINDS, WORK_KINDS, type Shift } from './records';
import {
    assertHoursAccess,
    assertNoOverlap,
    assertValidDuration,
    canDeleteShift,
} from './shift-rules';
import { listLeaveDates, suggestShiftKind, toPeriod } from './shift-time';

const referenceFields = { id: createIdField(), caregiverId: createIdField() };
const shiftFields = {
    start: createInstantField(),
    end: createInstantField(),
    /** Default: suggested from the weekly rest day. */
    kind: createEnumField(SHIFT_KINDS).optional(),
    note: createOptionalTextField(500),
};

type NewShift = Pick<Shift, 'id' | 'caregiverId' | 'start'> &
    Partial<Pick<Shift, 'end' | 'kind' | 'note'>>;

/** Validates `shift` and writes it with its leave dates. */
function* writeShift(
    shift: Shift,
    restWeekday: number,
    timezone: string,
): RecordReader<MutationOutcome> {
    assertValidDuration(shift, timezone);
    const isLeave = shift.kind === 'leave';
    const leaveDates = isLeave
        ? listLeaveDates(toPeriod(shift, timezone), restWeekday)
        : [];
    if (isLeave && leaveDates.length === 0) {
        throw createValidationError({
            path: 'start',
            code: 'leave_on_rest_day',
            message: `start and end must include a date other than restWeekday (${restWeekday})`,
        });
    }
    yield* assertNoOverlap(shift, timezone);
    return { writes: [putRecord('shift', { ...shift, leaveDates })] };
}

function* createShift(
    { id, caregiverId, start, end = null, kind, note = null }: NewShift,
    { circleId, actor, now, timezone }: MutationContext,
): RecordReader<MutationOutcome> {
    assertHoursAccess(actor, caregiverId);
    if (yield* findStoredRecord('shift', id)) return NO_WRITES;
    const { restWeekday } = yield* requireRecord(
        'caregiverProfile',
        caregiverId,
    );
    const shift: Shift = {
        id,
        circleId,
        caregiverId,
        start,
        end,
        kind: kind ?? suggestShiftKind({ start, end }, restWeekday, timezone),
        state: 'logged',
        leaveDates: [],
        note,
        revision: 1,
        editorIds: {},
        loggedBy: actor.id,
        loggedAt: now,
        reviewedBy: null,
        reviewedAt: null,
    };
    return yield* writeShift(shift, restWeekday, timezone);
}

export const logShift = defineMutation({
    name: 'shift.log',
    method: 'POST',
    path: '/shifts',
    permission: 'shifts.log',
    schema: createObjectSchema({ ...referenceFields, ...shiftFields }),
    apply: (input, context) => createShift(input, context),
});

/** Creates a running shift; `editShift` ends it. */
export const startShift = defineMutation({
    name: 'shift.start',
    method: 'POST',
    path: '/shifts/start',
    permission: 'shifts.log',
    schema: createObjectSchema({
        ...referenceFields,
        start: shiftFields.start,
        kind: createEnumField(WORK_KINDS).optional(),
    }),
    *apply(input, context) {
        assertNotFuture('start', input.start, context.now);
        return yield* createShift(input, context);
    },
});

export const editShift = defineMutation({
    name: 'shift.edit',
    method: 'PATCH',
    path: '/shifts/:id',
    permission: 'shifts.log',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(shiftFields),
        /** A stored kind that was only suggested is suggested again from the edited times. */
        shouldSuggestKind: createBooleanField().optional(),
        /** The values that the actor saw in the edited fields. */
        expectedValues: createObjectSchema(
            makeOptional({ ...shiftFields, end: shiftFields.end.nullable() }),
        ).optional(),
    }),
    *apply(
        { expectedValues, shouldSuggestKind, ...patch },
        { actor, timezone },
    ) {
        const previous = yield* requireRecord('shift', patch.id);
        assertHoursAccess(actor, previous.caregiverId);
        const edited = applyEdit(previous, patch, {
            actorId: actor.id,
            expectedValues,
            conflictCode: 'shift_edited',
        });
        if (isDeepEqual(edited, previous)) return NO_WRITES;

        const { restWeekday } = yield* requireRecord(
            'caregiverProfile',
            previous.caregiverId,
        );
        const isKindSuggested =
            !edited.editorIds.kind &&
            previous.kind === suggestShiftKind(previous, restWeekday, timezone);
        const shift: Shift = {
            ...edited,
            kind:
                shouldSuggestKind && isKindSuggested
                    ? suggestShiftKind(edited, restWeekday, timezone)
                    : edited.kind,
            state: 'logged',
            revision: previous.revision + 1,
            reviewedBy: null,
            reviewedAt: null,
        };
        const { note, editorIds } = edited;
        if (isDeepEqual(edited, { ...previous, note, editorIds }))
            return { writes: [putRecord('shift', shift)] };
        return yield* writeShift(shift, restWeekday, timezone);
    },
});

const { remove, restore } = defineDeletionMutations({
    type: 'shift',
    path: '/shifts',
    permission: 'shifts.log',
    assertAllowed(shift, { actor }) {
        if (!canDeleteShift(actor, shift))
            throw createAccessError(
                `member "${actor.id}" may not delete or restore shift "${shift.id}"`,
            );
    },
});

export const shiftDeletion: DeletionMutations = {
    remove,
    restore: {
        ...restore,
        *apply(input, context) {
            const outcome = yield* restore.apply(input, context);
            for (const { record } of outcome.writes) {
                const shift = record as Shift;
                yield* requireRecord('caregiverProfile', shift.caregiverId);
                if (shift.state !== 'rejected')
                    yield* assertNoOverlap(shift, context.timezone);
            }
            return outcome;
        },
    },
};
