import { defineRecord } from '../sync/record-definition';
import type { LocalDate, LocalTime } from '../time/local-date';
import type { Instant } from '../time/zoned-time';

export const FREQUENCIES = [
    'daily',
    'weekdays',
    'interval',
    'asNeeded',
] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MEDICATION_STATUSES = ['active', 'paused', 'stopped'] as const;
export type MedicationStatus = (typeof MEDICATION_STATUSES)[number];

export const MARK_STATES = ['given', 'skipped'] as const;
export type MarkState = (typeof MARK_STATES)[number];
export type DoseState = MarkState | 'pending' | 'missed';

export interface MedicationLabel {
    name: string;
    doseText: string;
}

export interface Schedule {
    frequency: Frequency;
    /** Sorted; empty for `asNeeded`. */
    times: LocalTime[];
    /** 0 is Sunday; empty unless `frequency` is `weekdays`. */
    repeatDays: number[];
    /** Counted from `startDate`; null unless `frequency` is `interval`. */
    intervalDays: number | null;
    startDate: LocalDate;
    endDate: LocalDate | null;
}

export interface ScheduleRevision extends Schedule {
    effectiveFrom: LocalDate;
    timezone: string;
}

export interface Interruption {
    id: string;
    status: Exclude<MedicationStatus, 'active'>;
    from: Instant;
    /** Null until the medication is resumed. */
    until: Instant | null;
    byUser: string;
    /** Null while open, and if another interruption replaced this one. */
    resumedBy: string | null;
}

export type MedicationVersion = MedicationLabel & Schedule;

/** The top-level label and schedule are those of the latest edit; `revisions` says which schedule applies on a date. */
export interface Medication extends MedicationVersion {
    id: string;
    circleId: string;
    notifyOnMiss: boolean;
    /** False while paused or stopped. */
    active: boolean;
    /** Append-only. On a date, the last entry whose `effectiveFrom` has been reached applies. */
    revisions: ScheduleRevision[];
    /** What each edit of the label or the schedule replaced, in the order of arrival. */
    previousVersions: (MedicationVersion & {
        until: Instant;
        replacedBy: string;
    })[];
    interruptions: Interruption[];
    /** No dose is scheduled before the minute of this instant. */
    createdAt: Instant;
    createdBy: string;
    changedAt: Instant;
    changedBy: string;
}

/** Exists while the medication with the same id is deleted, whose tombstone carries no data. */
export interface DeletedMedication extends Medication {
    deletedAt: Instant;
    deletedBy: string;
}

export interface DoseMark {
    id: string;
    state: MarkState;
    actedBy: string;
    /** The time of giving, which the actor may set. */
    actedAt: Instant;
    recordedAt: Instant;
    note: string | null;
    /** The dose text that the actor saw. */
    doseText: string;
    retractedBy: string | null;
    retractedAt: Instant | null;
}

/** Stored once a dose is marked, moved or missed; until then `listDoses` derives it from the schedule. */
export interface DoseEvent extends MedicationLabel {
    id: string;
    medicationId: string;
    /** With `time`, the schedule slot that identifies the dose. A move changes only `scheduledAt`. */
    date: LocalDate;
    /** Null for an as-needed dose. */
    time: LocalTime | null;
    scheduledAt: Instant;
    /** `state`, `actedBy`, `actedAt` and `note` repeat the first mark that is not retracted. */
    state: DoseState;
    actedBy: string | null;
    actedAt: Instant | null;
    note: string | null;
    /** In order of precedence, including retracted marks. */
    marks: DoseMark[];
    movedBy: string | null;
    /** A missed-dose alert was sent. The first sweep after a mark resets this. */
    isAlerted: boolean;
}

export const medicationRecords = {
    medication: defineRecord<Medication>({
        readPermission: 'care.read',
        listPath: '/medications',
    }),
    deletedMedication: defineRecord<DeletedMedication>({
        readPermission: 'care.read',
        listPath: '/deleted-medications',
        history: {
            keyType: 'instant',
            getSortKey: ({ deletedAt }) => deletedAt,
        },
    }),
    doseEvent: defineRecord<DoseEvent>({
        readPermission: 'care.read',
        // `/dose-events` also lists the doses that have no record.
        listPath: '/dose-records',
        listFilters: ['medicationId'],
        socketEvent: 'dose.updated',
        history: { keyType: 'instant', getSortKey: (dose) => dose.scheduledAt },
    }),
};
