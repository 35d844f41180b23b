import {
    createConflictError,
    createNotFoundError,
    createValidationError,
    type DomainError,
} from '../errors';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
} from '../sync/mutation';
import { findRecord, findStoredRecord, type RecordReader } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import type { LocalDate, LocalTime } from '../time/local-date';
import {
    addMinutes,
    toInstant,
    toLocalDate,
    type Instant,
} from '../time/zoned-time';
import {
    createDateField,
    createEnumField,
    createIdField,
    createInstantField,
    createObjectSchema,
    createOptionalTextField,
    createTimeField,
} from '../validation/fields';
import { CLOCK_TOLERANCE_MINUTES } from '../validation/time-rules';
import { isMarkable } from './daily-doses';
import { buildDose, getDeadline, getDoseId, isCancelled } from './doses';
import { applyMarks, assertActedAt, listActiveMarks } from './marks';
import {
    buildAsNeededNotification,
    buildMarkNotification,
} from './notifications';
import {
    MARK_STATES,
    type DoseEvent,
    type DoseMark,
    type MarkState,
    type Medication,
} from './records';
import { getLabel, getRevision, resolveSlotTime } from './schedule';

interface MarkInput {
    state: MarkState;
    actedAt?: Instant | null;
    recordedAt?: Instant;
    note?: string | null;
    doseText?: string | null;
}

const slotFields = {
    medicationId: createIdField(),
    date: createDateField(),
    time: createTimeField(),
};

const markFields = {
    actedAt: createInstantField().nullable().optional(),
    /** The device's time at the tap. */
    recordedAt: createInstantField().optional(),
    note: createOptionalTextField(500),
    /** The dose text on the actor's screen, which is outdated on a device that has not pulled an edit. */
    doseText: createOptionalTextField(200),
};

/** Includes a deleted medication, because a queued Given is stored regardless. */
function* requireStoredMedication(id: string): RecordReader<Medication> {
    const stored = yield* findStoredRecord('medication', id);
    if (!stored)
        throw createNotFoundError(`medicationId "${id}" does not exist`);
    return stored.record;
}

function* requireDose(
    medication: Medication,
    {
        date,
        time: requestedTime,
        state,
        recordedAt,
    }: { date: LocalDate; time: LocalTime } & Partial<MarkInput>,
): RecordReader<DoseEvent> {
    // A queued Given may follow a schedule edit that the server refused; it is stored regardless.
    const time =
        resolveSlotTime(medication, date, requestedTime) ??
        (state === 'given' && recordedAt ? requestedTime : undefined);
    if (!time) {
        throw createValidationError({
            path: 'time',
            code: 'dose_not_scheduled',
            message: `date and time must name a scheduled dose, received ${date} ${requestedTime}`,
        });
    }
    const id = getDoseId(medication.id, date, time);
    const scheduledAt = toInstant(
        date,
        time,
        getRevision(medication, date).timezone,
    );
    return (
        (yield* findRecord('doseEvent', id)) ??
        buildDose(medication, { id, date, time, scheduledAt })
    );
}

function createAlreadyMarkedError(
    dose: DoseEvent,
    mark: DoseMark,
): DomainError {
    return createConflictError(
        'already_marked',
        `dose "${dose.id}" is already marked as ${mark.state}`,
        { actorId: mark.actedBy },
    );
}

/** Appends the actor's mark and retracts their previous one. */
function appendMark(
    medication: Medication,
    dose: DoseEvent,
    input: MarkInput,
    { actor, now, mutationId }: MutationContext,
): DoseEvent {
    if (input.actedAt)
        assertActedAt(input.actedAt, input.recordedAt ?? now, dose.scheduledAt);
    const recordedAt = resolveActionTime(input.recordedAt, now);
    const actedAt = resolveActionTime(input.actedAt ?? recordedAt, now);
    const deadline = getDeadline(dose.scheduledAt);
    const label = getLabel(medication, actedAt < deadline ? actedAt : deadline);
    return applyMarks(
        { ...dose, name: dose.actedAt ? dose.name : label.name },
        [
            ...dose.marks.map((mark) =>
                mark.actedBy === actor.id && mark.retractedAt === null
                    ? {
                          ...mark,
                          retractedBy: actor.id,
                          retractedAt: recordedAt,
                      }
                    : mark,
            ),
            {
                id: mutationId,
                state: input.state,
                actedBy: actor.id,
                actedAt,
                recordedAt,
                note: input.note ?? null,
                doseText: input.doseText ?? label.doseText,
                retractedBy: null,
                retractedAt: null,
            },
        ],
    );
}

export const markDose = defineMutation({
    name: 'dose.mark',
    method: 'POST',
    path: '/dose-events/mark',
    permission: 'care.mark',
    schema: createObjectSchema({
        ...slotFields,
        state: createEnumField(MARK_STATES),
        ...markFields,
    }),
    *apply(input, context) {
        const { actor, now, timezone, mutationId } = context;
        const medication = yield* requireStoredMedication(input.medicationId);
        const dose = yield* requireDose(medication, input);
        if (dose.marks.some(({ id }) => id === mutationId)) return NO_WRITES;
        if (
            !isMarkable(
                dose,
                addMinutes(now, CLOCK_TOLERANCE_MINUTES),
                timezone,
            )
        ) {
            throw createValidationError({
                path: 'date',
                code: 'dose_not_due',
                message: `date must not be after today, received ${input.date}`,
            });
        }

        const activeMarks = listActiveMarks(dose);
        const ownMark = activeMarks.find((mark) => mark.actedBy === actor.id);
        const otherMark = activeMarks.find((mark) => mark !== ownMark);
        const isRepeated = ownMark?.state === input.state;
        if (isRepeated && ownMark === activeMarks[0]) return NO_WRITES;
        const error = otherMark && createAlreadyMarkedError(dose, otherMark);
        // Of the marks that lose, only a new Given is stored.
        if (error && (isRepeated || input.state === 'skipped')) throw error;
        if (ownMark?.state === 'given') {
            throw createConflictError(
                'dose_already_given',
                `the actor's Given on dose "${dose.id}" must be undone before a Skipped`,
                { actorId: actor.id },
            );
        }

        const notification = yield* buildMarkNotification(
            dose,
            input.state,
            context,
        );
        const marked = appendMark(medication, dose, input, context);
        return {
            writes: [putRecord('doseEvent', marked)],
            notifications: notification ? [notification] : [],
            error,
        };
    },
});

export const giveAsNeededDose = defineMutation({
    name: 'dose.giveAsNeeded',
    method: 'POST',
    path: '/dose-events',
    permission: 'care.mark',
    schema: createObjectSchema({
        id: createIdField(),
        medicationId: createIdField(),
        ...markFields,
    }),
    *apply(input, context) {
        const medication = yield* requireStoredMedication(input.medicationId);
        if (
            !medication.revisions.some(
                ({ frequency }) => frequency === 'asNeeded',
            )
        ) {
            throw createValidationError({
                path: 'medicationId',
                code: 'invalid',
                message: `medicationId must name an as-needed medication, received "${medication.id}"`,
            });
        }
        if (yield* findStoredRecord('doseEvent', input.id)) return NO_WRITES;

        const scheduledAt = resolveActionTime(
            input.actedAt ?? input.recordedAt,
            context.now,
        );
        const dose = buildDose(medication, {
            id: input.id,
            date: toLocalDate(scheduledAt, context.timezone),
            time: null,
            scheduledAt,
        });
        return {
            writes: [
                putRecord(
                    'doseEvent',
                    appendMark(
                        medication,
                        dose,
                        { ...input, state: 'given' },
                        context,
                    ),
                ),
            ],
            notifications: [buildAsNeededNotification(dose, context)],
        };
    },
});

export const moveDose = defineMutation({
    name: 'dose.move',
    method: 'POST',
    path: '/dose-events/move',
    permission: 'care.mark',
    schema: createObjectSchema({
        ...slotFields,
        toTime: createTimeField(),
        movedAt: createInstantField().optional(),
    }),
    *apply(input, { actor, now, timezone }) {
        const medication = yield* requireStoredMedication(input.medicationId);
        const dose = yield* requireDose(medication, input);
        const date = toLocalDate(dose.scheduledAt, timezone);
        const scheduledAt = toInstant(date, input.toTime, timezone);
        if (scheduledAt === dose.scheduledAt) return NO_WRITES;
        const [mark] = listActiveMarks(dose);
        if (mark?.actedBy === actor.id) return NO_WRITES;
        if (mark) throw createAlreadyMarkedError(dose, mark);

        const movedAt = resolveActionTime(input.movedAt, now);
        if (date !== toLocalDate(movedAt, timezone)) {
            throw createValidationError({
                path: 'date',
                code: 'dose_not_today',
                message: `date must be the date of the move, received ${input.date}`,
            });
        }
        if (
            scheduledAt < addMinutes(movedAt, -CLOCK_TOLERANCE_MINUTES) ||
            isCancelled(medication, scheduledAt)
        ) {
            throw createValidationError({
                path: 'toTime',
                code: 'dose_time_unavailable',
                message: `toTime must be a future time at which the medication is active, received ${input.toTime}`,
            });
        }
        return {
            writes: [
                putRecord('doseEvent', {
                    ...dose,
                    scheduledAt,
                    state: 'pending',
                    movedBy: actor.id,
                }),
            ],
        };
    },
});

export const doseMutations = [markDose, giveAsNeededDose, moveDose];
