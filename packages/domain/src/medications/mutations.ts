import isDeepEqual from 'fast-deep-equal';
import { applyPatch } from '../collections';
import {
    createConflictError,
    createValidationError,
    type ValidationIssue,
} from '../errors';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import { assertNoUnseenEdit } from '../sync/edit-conflict';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
} from '../sync/mutation';
import { findStoredRecord, listRecords, requireRecord } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import { toLocalDate, type Instant } from '../time/zoned-time';
import {
    createBooleanField,
    createDateField,
    createEnumField,
    createIdField,
    createInstantField,
    createListField,
    createNumberField,
    createObjectSchema,
    createTextField,
    createTimeField,
    createWeekdayField,
    makeOptional,
} from '../validation/fields';
import {
    buildChangeNotification,
    type MedicationChange,
} from './change-notification';
import { addDeletedCopy } from './deleted-copy';
import { doseMutations } from './dose-mutations';
import { markMutations } from './mark-mutations';
import {
    FREQUENCIES,
    MEDICATION_STATUSES,
    type Medication,
    type MedicationStatus,
    type Schedule,
} from './records';
import {
    extractVersion,
    findOpenInterruption,
    isCurrentMedication,
    MAX_INTERVAL_DAYS,
    normalizeSchedule,
} from './schedule';
import { planRevisions } from './schedule-change';

export const MAX_TIME_COUNT = 12;
export const MAX_CURRENT_MEDICATION_COUNT = 100;

type ChangeStamp = Pick<Medication, 'changedAt' | 'changedBy'> & {
    mutationId: string;
};

/** The time of saving, which precedes the time of arrival for a queued write. */
const changedAtField = createInstantField().optional();

const medicationFields = {
    name: createTextField(100),
    doseText: createTextField(200),
    times: createListField(createTimeField(), {
        max: MAX_TIME_COUNT,
    }).optional(),
    frequency: createEnumField(FREQUENCIES).optional(),
    repeatDays: createListField(createWeekdayField(), { max: 7 }).optional(),
    intervalDays: createNumberField({ min: 2, max: MAX_INTERVAL_DAYS })
        .nullable()
        .optional(),
    startDate: createDateField().optional(),
    endDate: createDateField().nullable().optional(),
    notifyOnMiss: createBooleanField().optional(),
    active: createBooleanField().optional(),
    changedAt: changedAtField,
};

function assertSchedule({
    frequency,
    times,
    repeatDays,
    intervalDays,
    startDate,
    endDate,
}: Schedule): void {
    const missingFields = {
        times: frequency !== 'asNeeded' && times.length === 0,
        repeatDays: frequency === 'weekdays' && repeatDays.length === 0,
        intervalDays: frequency === 'interval' && intervalDays === null,
    };
    const issues: ValidationIssue[] = Object.entries(missingFields)
        .filter(([, isMissing]) => isMissing)
        .map(([path]) => ({
            path,
            code: 'required',
            message: `${path} must not be empty when frequency is "${frequency}"`,
        }));
    if (endDate !== null && endDate < startDate) {
        issues.push({
            path: 'endDate',
            code: 'course_ends_before_start',
            message: `endDate must not be before startDate (${startDate}), received ${endDate}`,
        });
    }
    if (issues.length > 0) throw createValidationError(...issues);
}

function buildStamp(
    deviceTime: Instant | undefined,
    { actor, now, mutationId }: MutationContext,
): ChangeStamp {
    return {
        changedAt: resolveActionTime(deviceTime, now),
        changedBy: actor.id,
        mutationId,
    };
}

function applyStatus(
    medication: Medication,
    status: MedicationStatus,
    { changedAt, changedBy, mutationId }: ChangeStamp,
): Medication {
    const open = findOpenInterruption(medication);
    if (status === (open?.status ?? 'active')) return medication;
    const from = open && open.from > changedAt ? open.from : changedAt;
    const interruptions = medication.interruptions.map((item) =>
        item === open
            ? {
                  ...item,
                  until: from,
                  resumedBy: status === 'active' ? changedBy : null,
              }
            : item,
    );
    if (status !== 'active')
        interruptions.push({
            id: mutationId,
            status,
            from,
            until: null,
            byUser: changedBy,
            resumedBy: null,
        });
    return { ...medication, interruptions, active: status === 'active' };
}

function applyActiveFlag(
    medication: Medication,
    active: boolean | undefined,
    stamp: ChangeStamp,
): Medication {
    return active === undefined || active === medication.active
        ? medication
        : applyStatus(medication, active ? 'active' : 'stopped', stamp);
}

/** Returns undefined if at most `notifyOnMiss` differs, which affects no dose. */
function classifyChange(
    previous: Medication,
    next: Medication,
): MedicationChange | undefined {
    const status = findOpenInterruption(next)?.status;
    if (status !== findOpenInterruption(previous)?.status)
        return status ?? 'resumed';
    return isDeepEqual(previous, {
        ...next,
        notifyOnMiss: previous.notifyOnMiss,
    })
        ? undefined
        : 'changed';
}

function writeIfChanged(
    previous: Medication,
    next: Medication,
    { changedAt, changedBy }: ChangeStamp,
    context: MutationContext,
): MutationOutcome {
    if (isDeepEqual(previous, next)) return NO_WRITES;
    const change = classifyChange(previous, next);
    return {
        writes: [putRecord('medication', { ...next, changedAt, changedBy })],
        notifications: change && [
            buildChangeNotification(next.id, change, context),
        ],
    };
}

export const addMedication = defineMutation({
    name: 'medication.add',
    method: 'POST',
    path: '/medications',
    permission: 'routines.edit',
    schema: createObjectSchema({ id: createIdField(), ...medicationFields }),
    *apply(input, context) {
        const { circleId, timezone } = context;
        const stamp = buildStamp(input.changedAt, context);
        const date = toLocalDate(stamp.changedAt, timezone);
        const schedule = normalizeSchedule(
            applyPatch<Schedule>(
                {
                    frequency: 'daily',
                    times: [],
                    repeatDays: [],
                    intervalDays: null,
                    startDate: date,
                    endDate: null,
                },
                input,
            ),
        );
        assertSchedule(schedule);
        if (yield* findStoredRecord('medication', input.id)) return NO_WRITES;

        const medications = yield* listRecords('medication');
        if (
            medications.filter((item) => isCurrentMedication(item, date))
                .length >= MAX_CURRENT_MEDICATION_COUNT
        ) {
            throw createValidationError({
                path: 'name',
                code: 'too_many_medications',
                message: `a circle has at most ${MAX_CURRENT_MEDICATION_COUNT} current medications`,
                params: { max: MAX_CURRENT_MEDICATION_COUNT },
            });
        }
        const medication: Medication = {
            id: input.id,
            circleId,
            name: input.name,
            doseText: input.doseText,
            ...schedule,
            notifyOnMiss: input.notifyOnMiss ?? true,
            active: true,
            revisions: [{ ...schedule, timezone, effectiveFrom: date }],
            previousVersions: [],
            interruptions: [],
            createdAt: stamp.changedAt,
            createdBy: stamp.changedBy,
            changedAt: stamp.changedAt,
            changedBy: stamp.changedBy,
        };
        return {
            writes: [
                putRecord(
                    'medication',
                    applyActiveFlag(medication, input.active, stamp),
                ),
            ],
            notifications: [
                buildChangeNotification(input.id, 'added', context),
            ],
        };
    },
});

export const editMedication = defineMutation({
    name: 'medication.edit',
    method: 'PATCH',
    path: '/medications/:id',
    permission: 'routines.edit',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(medicationFields),
        /** The values that the actor saw in the edited fields. */
        expectedValues: createObjectSchema(
            makeOptional(medicationFields),
        ).optional(),
    }),
    *apply(
        { active, changedAt: deviceTime, expectedValues, ...patch },
        context,
    ) {
        const { now, timezone } = context;
        const medication = yield* requireRecord('medication', patch.id);
        const stamp = buildStamp(deviceTime, context);
        const { changedAt, changedBy } = stamp;
        const patched = applyPatch(medication, patch);
        const schedule = normalizeSchedule(patched);
        assertSchedule(schedule);
        assertNoUnseenEdit(
            medication,
            { ...patched, ...schedule },
            expectedValues,
            () => ({
                code: 'medication_changed',
                actorId: medication.changedBy,
            }),
        );

        const doseEvents = yield* listRecords('doseEvent', {
            from: toLocalDate(changedAt, timezone),
            where: { medicationId: medication.id },
        });
        const { previousVersions, revisions } = medication;
        const version = extractVersion(medication);
        const edited: Medication = {
            ...patched,
            ...schedule,
            revisions: [
                ...revisions,
                ...planRevisions({
                    medication,
                    schedule,
                    doseEvents,
                    changedAt,
                    now,
                    timezone,
                }),
            ],
            previousVersions: isDeepEqual(version, extractVersion(patched))
                ? previousVersions
                : [
                      ...previousVersions,
                      { ...version, until: changedAt, replacedBy: changedBy },
                  ],
        };

        return writeIfChanged(
            medication,
            applyActiveFlag(edited, active, stamp),
            stamp,
            context,
        );
    },
});

export const setMedicationStatus = defineMutation({
    name: 'medication.setStatus',
    method: 'POST',
    path: '/medications/:id/status',
    permission: 'routines.edit',
    schema: createObjectSchema({
        id: createIdField(),
        status: createEnumField(MEDICATION_STATUSES),
        /** The open interruption that the actor saw, or null. A queued pause or resume does not override another one. */
        interruptionId: createIdField().nullable().optional(),
        changedAt: changedAtField,
    }),
    *apply({ id, status, interruptionId, changedAt }, context) {
        const medication = yield* requireRecord('medication', id);
        const open = findOpenInterruption(medication);
        if (
            open &&
            status !== open.status &&
            status !== 'stopped' &&
            interruptionId !== undefined &&
            interruptionId !== open.id
        ) {
            throw createConflictError(
                'medication_interrupted',
                `medication "${id}" was ${open.status} at ${open.from}`,
                { actorId: open.byUser },
            );
        }
        const stamp = buildStamp(changedAt, context);
        return writeIfChanged(
            medication,
            applyStatus(medication, status, stamp),
            stamp,
            context,
        );
    },
});

export const medicationDeletion = addDeletedCopy(
    defineDeletionMutations({
        type: 'medication',
        path: '/medications',
        permission: 'routines.edit',
        buildNotifications: ({ id }, isDeleted, context) => [
            buildChangeNotification(
                id,
                isDeleted ? 'deleted' : 'added',
                context,
            ),
        ],
    }),
);

export const medicationMutations = [
    addMedication,
    editMedication,
    setMedicationStatus,
    medicationDeletion.remove,
    medicationDeletion.restore,
    ...doseMutations,
    ...markMutations,
];
