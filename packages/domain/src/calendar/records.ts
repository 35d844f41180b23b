import { defineRecord } from '../sync/record-definition';
import type { LocalDate } from '../time/local-date';
import type { Instant } from '../time/zoned-time';
import type { HolidayTradition } from './holidays';

export const EVENT_TYPES = [
    'appointment',
    'treatment',
    'visit',
    'family',
    'other',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const MONTHLY_MODES = ['date', 'weekday'] as const;
export type MonthlyMode = (typeof MONTHLY_MODES)[number];

export interface Recurrence {
    frequency: Frequency;
    interval: number;
    /** Weekly only; 0 is Sunday. Null means the weekday of the start. */
    weekdays: number[] | null;
    /** Monthly only. Null means `date`. */
    monthlyMode: MonthlyMode | null;
    /** Inclusive. */
    untilDate: LocalDate | null;
    occurrenceCount: number | null;
}

export interface EventPeriod {
    start: Instant;
    /** Exclusive. An all-day event ends at the local midnight after its last day. */
    end: Instant;
    isAllDay: boolean;
}

/** The fields in which one occurrence may differ from its series. */
export interface EventDetails extends EventPeriod {
    title: string;
    type: EventType;
    location: string | null;
    assigneeId: string | null;
    reminderMin: number | null;
    notes: string | null;
}

export interface ChangeStamp {
    updatedBy: string | null;
    updatedAt: Instant | null;
}

/** Holds all fields of `EventPeriod` or none. */
export interface OccurrenceOverride extends Partial<EventDetails>, ChangeStamp {
    isDeleted?: boolean;
}

/** A single event or, with `recurrence`, a series. */
export interface CalendarEvent extends EventDetails, ChangeStamp {
    id: string;
    circleId: string;
    recurrence: Recurrence | null;
    /** By the date on which `recurrence` schedules the occurrence. */
    overrides: Record<LocalDate, OccurrenceOverride>;
    /** The circle's timezone when the instants were written. */
    timezone: string;
    /** Defines the day of a monthly or yearly series: a series of the 31st that is split in February keeps the 31st. */
    anchorDate: LocalDate;
    /** The series that took over from `date` in a split. */
    continuation: { id: string; date: LocalDate } | null;
    /** Derived: no occurrence is scheduled after this date. Null for an endless series. */
    repeatEndDate: LocalDate | null;
    /** Derived: bounds of the dates that the occurrences cover. */
    firstDate: LocalDate;
    lastDate: LocalDate | null;
    createdBy: string;
    createdAt: Instant;
}

interface CalendarSettings {
    /** Equal to the circle's id. */
    id: string;
    holidayTraditions: HolidayTradition[];
}

export const calendarRecords = {
    event: defineRecord<CalendarEvent>({
        readPermission: 'care.read',
        listPath: '/events',
        hasOwnListRoute: true,
        socketEvent: 'event.changed',
        history: { keyType: 'date', getSortKey: (event) => event.lastDate },
    }),
    calendarSettings: defineRecord<CalendarSettings>({
        readPermission: 'care.read',
    }),
};
