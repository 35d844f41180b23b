import isDeepEqual from 'fast-deep-equal';
import { applyPatch, pickChangedFields } from '../collections';
import { createConflictError } from '../errors';
import { assertNoUnseenEdit, pickExpectedValues } from '../sync/edit-conflict';
import { findRecord, type RecordReader } from '../sync/reads';
import { getWeekday, type LocalDate } from '../time/local-date';
import { toLocalDate } from '../time/zoned-time';
import { normalizeRecurrence } from './event-rules';
import { buildOccurrence, getStartDate } from './occurrences';
import type { CalendarEvent, EventDetails, Recurrence } from './records';
import type { EventPatch, ExpectedValues, RecurrenceInput } from './schemas';
import { patchSeries } from './series';

type LastEdit = Pick<CalendarEvent, 'updatedBy' | 'createdBy'>;

const CONFLICT_CODE = 'event_changed';
/** A series has one end, given by either field. */
const END_FIELDS = ['untilDate', 'occurrenceCount'] as const;
/** `frequency` determines the meaning of the others. */
const PATTERN_FIELDS = [
    'frequency',
    'interval',
    'weekdays',
    'monthlyMode',
] as const;

/** Makes the defaults explicit, so that equivalent rules are equal. */
function resolveRecurrence(
    recurrence: RecurrenceInput,
    startDate: LocalDate,
): Recurrence {
    return normalizeRecurrence({
        ...recurrence,
        weekdays: recurrence.weekdays ?? [getWeekday(startDate)],
        monthlyMode: recurrence.monthlyMode ?? 'date',
    });
}

/** Returns the `expectedValues` for a `patch` that was made on `draft`: `event` itself, its tail or one occurrence. */
export function buildExpectedValues(
    event: CalendarEvent,
    draft: EventDetails & { recurrence?: Recurrence | null },
    patch: EventPatch,
): ExpectedValues {
    const values = pickExpectedValues(draft, patch);
    const startDate = toLocalDate(draft.start, event.timezone);
    return {
        ...values,
        ...(values.recurrence && {
            recurrence: resolveRecurrence(values.recurrence, startDate),
        }),
        ...(patch.recurrence &&
            patch.recurrence.frequency !== draft.recurrence?.frequency && {
                startDate,
            }),
        continuationId: event.continuation?.id ?? null,
    };
}

function assertUnchanged<Value extends object>(
    { updatedBy, createdBy }: LastEdit,
    stored: Value,
    edited: NoInfer<Value>,
    expectedValues: NoInfer<Partial<Value>>,
): void {
    assertNoUnseenEdit(stored, edited, expectedValues, () => ({
        code: CONFLICT_CODE,
        actorId: updatedBy ?? createdBy,
    }));
}

/** An assignment overwrites nothing where there is no assignee, as after the removal of a member. */
function assertDetailsUnchanged(
    lastEdit: LastEdit,
    stored: EventDetails,
    edited: EventDetails,
    expectedValues: Partial<EventDetails>,
): void {
    assertUnchanged(lastEdit, stored, edited, {
        ...expectedValues,
        ...(!stored.assigneeId && { assigneeId: null }),
    });
}

/** A three-way merge: applies the fields in which `editedInput` differs from `expectedInput` to the rule of `event`. */
function mergeRecurrence(
    event: CalendarEvent,
    editedInput: RecurrenceInput | null,
    expectedInput: RecurrenceInput | null,
): RecurrenceInput | null {
    const [stored, edited, expected] = [
        event.recurrence,
        editedInput,
        expectedInput,
    ].map(
        (recurrence) =>
            recurrence && resolveRecurrence(recurrence, getStartDate(event)),
    );
    if (
        !stored ||
        !edited ||
        !expected ||
        isDeepEqual(stored, expected) ||
        isDeepEqual(stored, edited)
    ) {
        assertUnchanged(
            event,
            { recurrence: stored },
            { recurrence: edited },
            { recurrence: expected },
        );
        return editedInput;
    }
    const isSameFrequency = [stored, edited].every(
        ({ frequency }) => frequency === expected.frequency,
    );
    const changes = pickChangedFields(
        expected,
        edited,
        isSameFrequency ? [END_FIELDS] : [END_FIELDS, PATTERN_FIELDS],
    );
    assertUnchanged(
        event,
        stored,
        edited,
        pickExpectedValues(expected, changes),
    );
    return applyPatch(stored, changes);
}

/** Throws if `event` was split after the edit was made, since the edit would not reach the dates that were split off. */
function* assertNoUnseenSplit(
    { continuation }: CalendarEvent,
    expectedId: string | null,
): RecordReader<void> {
    if (!continuation || continuation.id === expectedId) return;
    const tail = yield* findRecord('event', continuation.id);
    if (tail) {
        throw createConflictError(
            CONFLICT_CODE,
            `continuation.id is "${tail.id}", but expectedValues.continuationId is ${JSON.stringify(expectedId)}`,
            { actorId: tail.updatedBy ?? tail.createdBy },
        );
    }
}

/** `patchSeries` that retains the edits made since `expectedValues`, or throws a conflict if `patch` would overwrite one. */
export function* mergeSeriesPatch(
    event: CalendarEvent,
    patch: EventPatch,
    {
        recurrence,
        continuationId,
        startDate,
        ...expectedDetails
    }: ExpectedValues = {},
): RecordReader<CalendarEvent> {
    if (continuationId !== undefined && Object.keys(patch).length > 0)
        yield* assertNoUnseenSplit(event, continuationId);
    if (startDate && !patch.start)
        assertUnchanged(
            event,
            { startDate: getStartDate(event) },
            { startDate },
            { startDate },
        );
    const patched = patchSeries(
        event,
        patch.recurrence === undefined || recurrence === undefined
            ? patch
            : {
                  ...patch,
                  recurrence: mergeRecurrence(
                      event,
                      patch.recurrence,
                      recurrence,
                  ),
              },
    );
    assertDetailsUnchanged(event, event, patched, expectedDetails);
    return patched;
}

/** Throws if `patched` overwrites an unseen edit of the occurrence on `date`. A first override loses no edit of the series. */
export function assertNoUnseenOverride(
    event: CalendarEvent,
    patched: CalendarEvent,
    date: LocalDate,
    expectedValues: ExpectedValues = {},
): void {
    const override = event.overrides[date];
    if (!override) return;
    const isSeriesNewer = (event.updatedAt ?? '') > (override.updatedAt ?? '');
    assertDetailsUnchanged(
        isSeriesNewer ? event : { ...event, ...override },
        buildOccurrence(event, date, event.timezone),
        buildOccurrence(patched, date, event.timezone),
        expectedValues,
    );
}
