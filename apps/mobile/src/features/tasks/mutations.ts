import { pickChangedFields } from '@marva/domain/collections';
import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addTask,
    takeTask,
    taskDeletion,
    updateTask,
} from '@marva/domain/tasks/mutations';
import { findRevision } from '@marva/domain/tasks/schedule';
import { toTaskReference } from '@marva/domain/tasks/task-reference';
import {
    addTemplate,
    editTemplate,
    templateDeletion,
} from '@marva/domain/tasks/template-mutations';
import type { LocalDate } from '@marva/domain/time/local-date';
import { getNow } from '../../lib/clock';
import { playLightHaptic } from '../../lib/haptics';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import type { Routine, Task } from './queries';

export async function markTask(
    task: Task,
    { state, note }: Pick<InputOf<typeof updateTask>, 'state' | 'note'>,
): Promise<void> {
    await submitMutation(updateTask, {
        ...toTaskReference(task),
        state,
        note,
        doneAt: getNow(),
    });
    playLightHaptic();
}

export function reopenTask(task: Task): Promise<void> {
    return submitMutation(updateTask, {
        ...toTaskReference(task),
        state: 'open',
        doneBy: task.doneBy,
    });
}

export function saveTaskTake(task: Task): Promise<void> {
    return submitMutation(takeTask, toTaskReference(task));
}

export function releaseTask(task: Task): Promise<void> {
    return submitMutation(updateTask, {
        ...toTaskReference(task),
        assigneeId: null,
    });
}

/** Adds a one-off task, or edits the fields of `original` that `input` changes. */
export function saveTask(
    input: InputOf<typeof addTask>,
    original?: Task,
): Promise<void> {
    if (!original) return submitMutation(addTask, input);
    return submitMutation(updateTask, {
        ...toTaskReference(original),
        ...pickChangedFields(original, input),
    });
}

export function deleteTask(id: string, message: string): Promise<void> {
    return deleteWithUndo(taskDeletion, id, message);
}

export function addRoutine(input: InputOf<typeof addTemplate>): Promise<void> {
    return submitMutation(addTemplate, { ...input, createdAt: getNow() });
}

/** With `today`, the edit also covers that day, including what an earlier edit changed only from tomorrow. */
export function editRoutine(
    original: Routine,
    input: InputOf<typeof addTemplate>,
    today?: LocalDate,
): Promise<void> {
    const fields = { ...input, repeatDays: [...input.repeatDays].sort() };
    const currentRevision = today ? findRevision(original, today) : undefined;
    return submitMutation(editTemplate, {
        ...pickChangedFields(original, fields),
        ...(currentRevision && pickChangedFields(currentRevision, fields)),
        id: original.id,
        previousRepeatDays: original.repeatDays,
        includesToday: today !== undefined,
    });
}

export function deleteRoutine(id: string, message: string): Promise<void> {
    return deleteWithUndo(templateDeletion, id, message);
}
