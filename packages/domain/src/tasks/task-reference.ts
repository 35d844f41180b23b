import { sortBy } from '../collections';
import { createNotFoundError } from '../errors';
import type { MutationContext } from '../sync/mutation';
import {
    findStoredRecord,
    listRecords,
    type RecordReader,
} from '../sync/reads';
import {
    addDays,
    countDaysBetween,
    listDates,
    type LocalDate,
} from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import { createDateField, createIdField } from '../validation/fields';
import type { TaskInstance } from './records';
import { buildInstance, getInstanceId, isScheduled } from './schedule';

/** An untouched instance is found by its id alone within this many days of today. */
const ID_SEARCH_DAYS = 90;

/** `templateId` and `date` locate a routine's untouched instance without a search. */
interface TaskReference {
    id: string;
    templateId?: string | null;
    date?: LocalDate;
}

export const referenceFields = {
    id: createIdField(),
    templateId: createIdField().nullable().optional(),
    date: createDateField().optional(),
};

export function toTaskReference({
    id,
    templateId,
    date,
}: TaskInstance): TaskReference {
    return templateId ? { id, templateId, date } : { id };
}

/** The app URL of `task`. */
export function getTaskPath({ id, date }: TaskInstance): string {
    return `/tasks/day/${date}/${id}`;
}

function* deriveInstance(
    { id, templateId, date }: TaskReference,
    today: LocalDate,
): RecordReader<TaskInstance | undefined> {
    if (templateId && date && getInstanceId(templateId, date) === id) {
        // Work done offline is recorded even if its routine has since been rescheduled or deleted.
        const stored = yield* findStoredRecord('taskTemplate', templateId);
        return stored && buildInstance(stored.record, date);
    }

    const templates = yield* listRecords('taskTemplate');
    const nearestDates = sortBy(
        listDates(
            addDays(today, -ID_SEARCH_DAYS),
            addDays(today, ID_SEARCH_DAYS),
        ),
        (candidate) => Math.abs(countDaysBetween(today, candidate)),
    );
    for (const candidate of nearestDates) {
        const template = templates.find(
            (item) =>
                isScheduled(item, candidate) &&
                getInstanceId(item.id, candidate) === id,
        );
        if (template) return buildInstance(template, candidate);
    }
    return undefined;
}

/** Returns the stored task of `reference`, or else its routine's untouched instance. */
export function* requireTask(
    reference: TaskReference,
    { now, timezone }: MutationContext,
): RecordReader<TaskInstance> {
    const stored = yield* findStoredRecord('taskInstance', reference.id);
    const task =
        stored?.record ??
        (yield* deriveInstance(reference, toLocalDate(now, timezone)));
    if (!task || stored?.isDeleted)
        throw createNotFoundError(
            `taskInstance "${reference.id}" does not exist`,
        );
    return task;
}
