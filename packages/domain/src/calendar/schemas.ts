import type { InferType } from 'yup';
import { MINUTES_PER_DAY } from '../time/local-date';
import {
    createBooleanField,
    createDateField,
    createEnumField,
    createIdField,
    createInstantField,
    createListField,
    createNumberField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    createWeekdayField,
    makeOptional,
} from '../validation/fields';
import { EVENT_TYPES, FREQUENCIES, MONTHLY_MODES } from './records';

export const MAX_REPEAT_INTERVAL = 99;
export const MAX_OCCURRENCE_COUNT = 730;
export const MAX_REMINDER_MINUTES = 28 * MINUTES_PER_DAY;

const recurrenceSchema = createObjectSchema({
    frequency: createEnumField(FREQUENCIES),
    interval: createNumberField({
        min: 1,
        max: MAX_REPEAT_INTERVAL,
    }).optional(),
    weekdays: createListField(createWeekdayField(), { min: 1, max: 7 })
        .nullable()
        .optional(),
    monthlyMode: createEnumField(MONTHLY_MODES).nullable().optional(),
    untilDate: createDateField().nullable().optional(),
    occurrenceCount: createNumberField({ min: 1, max: MAX_OCCURRENCE_COUNT })
        .nullable()
        .optional(),
});
export type RecurrenceInput = InferType<typeof recurrenceSchema>;

export const detailFields = {
    title: createTextField(200),
    type: createEnumField(EVENT_TYPES),
    start: createInstantField(),
    end: createInstantField(),
    isAllDay: createBooleanField().optional(),
    location: createOptionalTextField(200),
    assigneeId: createIdField().nullable().optional(),
    reminderMin: createNumberField({ min: 0, max: MAX_REMINDER_MINUTES })
        .nullable()
        .optional(),
    notes: createOptionalTextField(2000),
};

export const eventFields = {
    ...detailFields,
    recurrence: recurrenceSchema.nullable().optional(),
};

export const occurrenceAddressFields = {
    id: createIdField(),
    date: createDateField(),
};

export const newEventSchema = createObjectSchema({
    id: createIdField(),
    ...eventFields,
});
export type EventInput = InferType<typeof newEventSchema>;
export type EventPatch = Partial<Omit<EventInput, 'id'>>;

/** The values that the actor saw in the edited fields, and the `continuation.id` of the event at that time. */
export const expectedValuesField = createObjectSchema({
    ...makeOptional(eventFields),
    continuationId: createIdField().nullable().optional(),
    /** The date for which a new frequency was chosen. */
    startDate: createDateField().optional(),
}).optional();
export type ExpectedValues = NonNullable<InferType<typeof expectedValuesField>>;
