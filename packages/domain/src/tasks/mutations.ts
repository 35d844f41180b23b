import isDeepEqual from 'fast-deep-equal';
import { applyPatch } from '../collections';
import { createConflictError, createValidationError } from '../errors';
import { assertOwnerOrPermitted, isOwnerOrPermitted } from '../permissions';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import {
    defineMutation,
    NO_WRITES,
    putRecord,
    type MutationContext,
    type MutationOutcome,
} from '../sync/mutation';
import { findRecord, findStoredRecord, type RecordReader } from '../sync/reads';
import { resolveActionTime } from '../time/action-time';
import { toLocalDate } from '../time/zoned-time';
import {
    createEnumField,
    createIdField,
    createInstantField,
    createObjectSchema,
    createOptionalTextField,
    makeOptional,
} from '../validation/fields';
import { TASK_STATES, type TaskInstance } from './records';
import { isActiveAssignee, prepareAssignment, taskFields } from './rules';
import { getTaskPath, referenceFields, requireTask } from './task-reference';
import {
    addTemplate,
    editTemplate,
    templateDeletion,
} from './template-mutations';

type TaskMark = Partial<
    Pick<TaskInstance, 'state' | 'doneBy' | 'doneAt' | 'note'>
>;

const NO_MARK = {
    state: 'open',
    doneBy: null,
    doneAt: null,
    note: null,
} as const;

const markFields = {
    state: createEnumField(TASK_STATES).optional(),
    doneAt: createInstantField().nullable().optional(),
    note: createOptionalTextField(500),
};

function assertOneOff(
    path: string,
    templateId: string | null | undefined,
    message: string,
): void {
    if (templateId)
        throw createValidationError({
            path,
            code: 'routine_instance',
            message,
        });
}

/** Completes, skips, annotates or reopens `task`. The first member's mark wins. */
function applyMark(
    task: TaskInstance,
    { state, doneBy, doneAt, note }: TaskMark,
    { actor, now }: MutationContext,
): TaskInstance {
    if (state === 'open' && task.doneBy) {
        if (doneBy && doneBy !== task.doneBy) return task;
        assertOwnerOrPermitted(actor, task.doneBy, 'care.undoAny');
        return { ...task, ...NO_MARK };
    }
    if (!state && note === undefined) return task;
    if (task.doneBy && task.doneBy !== actor.id) {
        throw createConflictError(
            'already_marked',
            `taskInstance "${task.id}" is already ${task.state}`,
            {
                actorId: task.doneBy,
            },
        );
    }
    const annotated = applyPatch(task, { note });
    return !state || state === task.state
        ? annotated
        : {
              ...annotated,
              state,
              doneBy: actor.id,
              doneAt: resolveActionTime(doneAt, now),
          };
}

function* assertNotTaken(
    task: TaskInstance,
    { actor }: MutationContext,
): RecordReader<void> {
    if (!task.assigneeId || task.assigneeId === actor.id) return;
    if (isActiveAssignee(yield* findRecord('member', task.assigneeId))) {
        throw createConflictError(
            'already_taken',
            `taskInstance "${task.id}" already has an assignee`,
            {
                actorId: task.assigneeId,
            },
        );
    }
}

function* writeTask(
    previous: TaskInstance | null,
    task: TaskInstance,
    context: MutationContext,
): RecordReader<MutationOutcome> {
    if (isDeepEqual(previous, task)) return NO_WRITES;
    return {
        writes: [putRecord('taskInstance', task)],
        notifications: yield* prepareAssignment(
            previous?.assigneeId ?? null,
            task.assigneeId,
            getTaskPath(task),
            context,
        ),
    };
}

export const addTask = defineMutation({
    name: 'taskInstance.add',
    method: 'POST',
    path: '/task-instances',
    permission: 'care.mark',
    schema: createObjectSchema({
        ...referenceFields,
        ...taskFields,
        ...markFields,
    }),
    *apply(input, context) {
        assertOneOff(
            'templateId',
            input.templateId,
            'templateId must be null: a template generates its own instances',
        );
        if (yield* findStoredRecord('taskInstance', input.id)) return NO_WRITES;
        const task: TaskInstance = {
            id: input.id,
            circleId: context.circleId,
            templateId: null,
            date: input.date ?? toLocalDate(context.now, context.timezone),
            time: input.time ?? null,
            title: input.title,
            assigneeId: input.assigneeId ?? null,
            createdBy: context.actor.id,
            ...NO_MARK,
        };
        return yield* writeTask(null, applyMark(task, input, context), context);
    },
});

export const updateTask = defineMutation({
    name: 'taskInstance.update',
    method: 'PATCH',
    path: '/task-instances/:id',
    permission: 'care.mark',
    schema: createObjectSchema({
        ...referenceFields,
        ...makeOptional(taskFields),
        ...markFields,
        /** With the state `open`: retracts the mark only if it is this member's. */
        doneBy: createIdField().nullable().optional(),
    }),
    *apply(input, context) {
        const { actor } = context;
        const { title, time, date, assigneeId } = input;
        const task = yield* requireTask(input, context);
        const edited = applyPatch(task, { title, time, date, assigneeId });
        if (edited.date !== task.date)
            assertOneOff(
                'date',
                task.templateId,
                `date must stay ${task.date} for an instance of a template`,
            );

        if (
            !isDeepEqual(edited, task) &&
            !isOwnerOrPermitted(actor, task.createdBy, 'routines.edit')
        ) {
            // Other members may only take a free task or give back their own.
            const isOwnAssignment = [actor.id, null].some((id) =>
                isDeepEqual(edited, { ...task, assigneeId: id }),
            );
            if (!isOwnAssignment)
                assertOwnerOrPermitted(actor, task.createdBy, 'routines.edit');
            yield* assertNotTaken(task, context);
        }
        return yield* writeTask(
            task,
            applyMark(edited, input, context),
            context,
        );
    },
});

export const takeTask = defineMutation({
    name: 'taskInstance.take',
    method: 'POST',
    path: '/task-instances/:id/take',
    permission: 'care.mark',
    schema: createObjectSchema(referenceFields),
    *apply(input, context) {
        const task = yield* requireTask(input, context);
        yield* assertNotTaken(task, context);
        return yield* writeTask(
            task,
            { ...task, assigneeId: context.actor.id },
            context,
        );
    },
});

export const taskDeletion = defineDeletionMutations({
    type: 'taskInstance',
    path: '/task-instances',
    permission: 'care.mark',
    assertAllowed(task, { actor }) {
        assertOwnerOrPermitted(actor, task.createdBy, 'routines.edit');
        assertOneOff(
            'id',
            task.templateId,
            'id must name a one-off task; an instance of a template is skipped instead',
        );
    },
});

export const taskMutations = [
    addTemplate,
    editTemplate,
    templateDeletion.remove,
    templateDeletion.restore,
    addTask,
    updateTask,
    takeTask,
    taskDeletion.remove,
    taskDeletion.restore,
];
