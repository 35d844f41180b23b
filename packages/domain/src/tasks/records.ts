import { defineRecord } from '../sync/record-definition';
import type { LocalDate, LocalTime } from '../time/local-date';
import type { Instant } from '../time/zoned-time';

export const TASK_STATES = ['open', 'done', 'skipped'] as const;
export type TaskState = (typeof TASK_STATES)[number];

/** The definition of a routine from `effectiveFrom` until the next revision. */
export interface TemplateRevision {
    effectiveFrom: LocalDate;
    title: string;
    time: LocalTime | null;
    /** Ascending; 0 is Sunday. */
    repeatDays: number[];
    assigneeId: string | null;
    active: boolean;
}

/** A routine. Its top-level fields are its latest revision. */
export interface TaskTemplate extends TemplateRevision {
    id: string;
    circleId: string;
    /** Oldest first. */
    previousRevisions: TemplateRevision[];
}

/** A routine's instance is stored only once someone acts on it; until then `schedule.ts` derives it. */
export interface TaskInstance {
    id: string;
    circleId: string;
    /** Null for a one-off task. */
    templateId: string | null;
    date: LocalDate;
    time: LocalTime | null;
    title: string;
    assigneeId: string | null;
    state: TaskState;
    /** The member who completed or skipped it. */
    doneBy: string | null;
    doneAt: Instant | null;
    note: string | null;
    /** Null for a routine's instance. */
    createdBy: string | null;
}

export const taskRecords = {
    taskTemplate: defineRecord<TaskTemplate>({
        readPermission: 'care.read',
        listPath: '/task-templates',
        socketEvent: 'task.updated',
    }),
    taskInstance: defineRecord<TaskInstance>({
        readPermission: 'care.read',
        listPath: '/task-instances',
        hasOwnListRoute: true,
        socketEvent: 'task.updated',
        history: { keyType: 'date', getSortKey: (task) => task.date },
    }),
};
