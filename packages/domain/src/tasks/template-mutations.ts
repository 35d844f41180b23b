import isDeepEqual from 'fast-deep-equal';
import { applyPatch } from '../collections';
import { createValidationError } from '../errors';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import { defineMutation, NO_WRITES, putRecord } from '../sync/mutation';
import {
    findRecord,
    findStoredRecord,
    listRecords,
    requireRecord,
} from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import { addDays, type LocalDate } from '../time/local-date';
import { toLocalDate, toLocalDateTime } from '../time/zoned-time';
import {
    createBooleanField,
    createIdField,
    createInstantField,
    createListField,
    createObjectSchema,
    createWeekdayField,
    makeOptional,
} from '../validation/fields';
import type { TaskTemplate, TemplateRevision } from './records';
import { prepareAssignment, taskFields } from './rules';
import { findRevision, getInstanceId, listRevisions } from './schedule';

export const MAX_TEMPLATE_COUNT = 100;
const ROUTINES_PATH = '/tasks?view=routine';

const templateFields = {
    ...taskFields,
    repeatDays: createListField(createWeekdayField(), { min: 1, max: 7 }),
    active: createBooleanField().optional(),
};

function normalizeWeekdays(weekdays: number[]): number[] {
    return [...new Set(weekdays)].sort();
}

/** Applies to `current` only the weekdays in which `edited` differs from `previous`, so concurrent edits of other weekdays survive. */
function mergeWeekdays(
    current: number[],
    edited: number[],
    previous = current,
): number[] {
    const merged = normalizeWeekdays([
        ...current.filter(
            (weekday) =>
                edited.includes(weekday) || !previous.includes(weekday),
        ),
        ...edited.filter((weekday) => !previous.includes(weekday)),
    ]);
    if (merged.length === 0) {
        throw createValidationError({
            path: 'repeatDays',
            code: 'no_days_left',
            message: `repeatDays must keep one of the template's current weekdays: ${current.join(', ')}`,
        });
    }
    return merged;
}

/** Applies `patch` to every day from `effectiveFrom` on. Returns `template` itself if no day changes. */
export function reviseTemplate(
    template: TaskTemplate,
    patch: Partial<TemplateRevision>,
    effectiveFrom: LocalDate,
): TaskTemplate {
    const revisions = listRevisions(template);
    const current = findRevision(template, effectiveFrom);
    const affected = [
        ...(current ? [{ ...current, effectiveFrom }] : []),
        ...revisions.filter(
            (revision) => revision.effectiveFrom > effectiveFrom,
        ),
    ];
    const patched = affected.map((revision) => applyPatch(revision, patch));
    if (isDeepEqual(patched, affected)) return template;
    const distinct = patched.filter(
        (revision, index) =>
            !isDeepEqual(revision, {
                ...patched[index - 1],
                effectiveFrom: revision.effectiveFrom,
            }),
    );
    return {
        ...template,
        ...distinct.at(-1),
        previousRevisions: [
            ...revisions.filter(
                (revision) => revision.effectiveFrom < effectiveFrom,
            ),
            ...distinct.slice(0, -1),
        ],
    };
}

export const addTemplate = defineMutation({
    name: 'taskTemplate.add',
    method: 'POST',
    path: '/task-templates',
    permission: 'routines.edit',
    schema: createObjectSchema({
        id: createIdField(),
        ...templateFields,
        createdAt: createInstantField().optional(),
    }),
    *apply(input, context) {
        if (yield* findStoredRecord('taskTemplate', input.id)) return NO_WRITES;
        if ((yield* listRecords('taskTemplate')).length >= MAX_TEMPLATE_COUNT) {
            throw createValidationError({
                path: 'id',
                code: 'too_many_routines',
                params: { max: MAX_TEMPLATE_COUNT },
                message: `a circle must have at most ${MAX_TEMPLATE_COUNT} task templates`,
            });
        }

        const created = toLocalDateTime(
            resolveActionTime(input.createdAt, context.now),
            context.timezone,
        );
        const hasTimePassed = !!input.time && input.time < created.time;
        const template: TaskTemplate = {
            id: input.id,
            circleId: context.circleId,
            effectiveFrom: addDays(created.date, hasTimePassed ? 1 : 0),
            title: input.title,
            time: input.time ?? null,
            repeatDays: normalizeWeekdays(input.repeatDays),
            assigneeId: input.assigneeId ?? null,
            active: input.active ?? true,
            previousRevisions: [],
        };
        return {
            writes: [putRecord('taskTemplate', template)],
            notifications: yield* prepareAssignment(
                null,
                template.assigneeId,
                ROUTINES_PATH,
                context,
            ),
        };
    },
});

export const editTemplate = defineMutation({
    name: 'taskTemplate.edit',
    method: 'PATCH',
    path: '/task-templates/:id',
    permission: 'routines.edit',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(templateFields),
        /** The weekdays that the editor saw. Default: the current ones, so `repeatDays` replaces them. */
        previousRepeatDays: templateFields.repeatDays.optional(),
        /** Also changes today's instance, unless it is marked. */
        includesToday: createBooleanField().optional(),
    }),
    *apply(
        {
            id,
            includesToday,
            repeatDays,
            previousRepeatDays,
            active,
            ...details
        },
        context,
    ) {
        const template = yield* requireRecord('taskTemplate', id);
        // The day of arrival, not of typing: a queued edit must not rewrite days that others have already seen.
        const today = toLocalDate(context.now, context.timezone);
        const revised = reviseTemplate(
            template,
            {
                ...details,
                active,
                repeatDays:
                    repeatDays &&
                    mergeWeekdays(
                        template.repeatDays,
                        repeatDays,
                        previousRepeatDays,
                    ),
            },
            addDays(today, includesToday ? 0 : 1),
        );
        if (revised === template) return NO_WRITES;

        const writes = [putRecord('taskTemplate', revised)];
        if (includesToday) {
            const task = yield* findRecord(
                'taskInstance',
                getInstanceId(id, today),
            );
            if (task?.state === 'open')
                writes.push(
                    putRecord('taskInstance', applyPatch(task, details)),
                );
        }
        return {
            writes,
            notifications: yield* prepareAssignment(
                template.assigneeId,
                revised.assigneeId,
                ROUTINES_PATH,
                context,
            ),
        };
    },
});

export const templateDeletion = defineDeletionMutations({
    type: 'taskTemplate',
    path: '/task-templates',
    permission: 'routines.edit',
});
