import {
    newEventSchema,
    type EventInput,
} from '@marva/domain/calendar/schemas';
import {
    createFilterPredicate,
    EMPTY_FILTER,
} from '@marva/domain/calendar/views';
import type { LocalDate } from '@marva/domain/time/local-date';
import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField, MemberField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import {
    useEntryForm,
    type EntryForm,
} from '../../components/form/use-entry-form';
import {
    shiftDependentValues,
    toEventInput,
    toFormValues,
    type EventDraft,
    type EventFormValues,
} from '../../features/calendar/form-values';
import type { SeriesScope } from '../../features/calendar/mutations';
import { useCalendarPreferences } from '../../features/calendar/preferences';
import { useCircle } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { showToast } from '../../stores/feedback-store';
import { ConflictBanner } from './ConflictBanner';
import { listTypeChoices } from './event-types';
import { PeriodFields } from './PeriodFields';
import { ReminderField } from './ReminderField';
import { RepeatFields } from './RepeatFields';

interface EventFormProps {
    id: string;
    title: string;
    draft: EventDraft;
    /** Present when a series is edited. */
    scope?: SeriesScope;
    /** The day that the calendar shows after a save that leaves the series' start as it is. */
    returnDate?: LocalDate;
    onSubmit(input: EventInput, initialInput: EventInput): Promise<void>;
}

/** Applies `shiftDependentValues` whenever the start changes. */
function useStartSubscription({
    subscribe,
    getValues,
    setValue,
    clearErrors,
}: EntryForm<EventFormValues>): void {
    useEffect(() => {
        let { startDate, startTime } = getValues();
        return subscribe({
            formState: { values: true },
            callback({ values }) {
                if (
                    values.startDate === startDate &&
                    values.startTime === startTime
                )
                    return;
                const shifted = shiftDependentValues(values, {
                    startDate,
                    startTime,
                });
                ({ startDate, startTime } = values);
                for (const name of Object.keys(
                    shifted,
                ) as (keyof typeof shifted)[])
                    setValue(name, shifted[name]);
                clearErrors('untilDate');
            },
        });
    }, [subscribe, getValues, setValue, clearErrors]);
}

function DraftConflict({
    control,
    id,
}: {
    control: Control<EventFormValues>;
    id: string;
}): ReactNode {
    const { timezone } = useFormatter();
    // The texts do not affect an overlap, so typing them does not repeat the search.
    const draft = useWatch({
        control,
        compute: (values: EventFormValues) =>
            toEventInput(
                id,
                { ...values, title: id, location: '', notes: '' },
                timezone,
            ),
    });
    return <ConflictBanner draft={draft} />;
}

export function EventForm({
    id,
    title,
    draft,
    scope,
    returnDate,
    onSubmit,
}: EventFormProps): ReactNode {
    const { t, timezone, joinParts, formatDateWithWeekday } = useFormatter();
    const { patientName } = useCircle();
    const [{ view, filter }, updatePreferences] = useCalendarPreferences();
    const [defaultValues] = useState(() => toFormValues(draft, timezone));
    const form = useEntryForm({
        defaultValues,
        schema: newEventSchema,
        buildInput: (values, { readNumber }) =>
            toEventInput(id, values, timezone, readNumber),
        fieldsByPath: {
            start: 'startDate',
            end: 'endDate',
            recurrence: 'repeatEnd',
            'recurrence.interval': 'interval',
            'recurrence.weekdays': 'weekdays',
            'recurrence.untilDate': 'untilDate',
            'recurrence.occurrenceCount': 'occurrenceCount',
        },
        onSubmit: (input) =>
            onSubmit(input, toEventInput(id, defaultValues, timezone)),
    });
    const { control } = form;
    useStartSubscription(form);

    const showSavedEvent = (): void => {
        const values = form.getValues();
        const isRescheduled =
            values.startDate !== defaultValues.startDate || !values.frequency;
        openScreen('Calendar', {
            date: returnDate && !isRescheduled ? returnDate : values.startDate,
        });
        if (!createFilterPredicate(filter)(values))
            showToast(t('calendar.hiddenByFilter'), {
                label: t('calendar.showAll'),
                onPress: () => updatePreferences({ filter: EMPTY_FILTER }),
            });
        else if (view === 'agenda')
            showToast(
                joinParts(
                    t('calendar.saved'),
                    formatDateWithWeekday(values.startDate),
                ),
            );
    };

    return (
        <FormSheet
            form={form}
            title={title}
            subtitle={joinParts(
                patientName,
                scope && t(`calendar.scopes.${scope}`),
            )}
            submitLabel={t('calendar.save')}
            onSaved={showSavedEvent}
        >
            <TextField
                control={control}
                name='title'
                label={t('calendar.eventTitle')}
                placeholder={t('calendar.titleExample')}
                autoFocus={!draft.title}
                onSubmitEditing={undefined}
            />
            <ChoiceField
                control={control}
                name='type'
                label={t('calendar.type')}
                columnCount={3}
                choices={listTypeChoices(t)}
            />
            <PeriodFields control={control} />
            <MemberField
                control={control}
                name='assigneeId'
                label={t('calendar.assignee')}
                emptyLabel={t('calendar.nobodyYet')}
            />
            <DraftConflict control={control} id={id} />
            <TextField
                control={control}
                name='location'
                label={t('common.optionalField', {
                    label: t('calendar.location'),
                })}
                icon='location-outline'
            />
            {scope !== 'this' && (
                <RepeatFields
                    control={control}
                    defaultValues={defaultValues}
                    anchorDate={draft.anchorDate}
                />
            )}
            <ReminderField control={control} />
            <TextField
                control={control}
                name='notes'
                label={t('common.optionalField', {
                    label: t('calendar.notes'),
                })}
                placeholder={t('calendar.notesExample')}
                multiline
            />
        </FormSheet>
    );
}
