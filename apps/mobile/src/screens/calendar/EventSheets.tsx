import { PERIOD_FIELDS } from '@marva/domain/calendar/period';
import { pickChangedFields } from '@marva/domain/collections';
import { useState, type ReactNode } from 'react';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import {
    buildDuplicateDraft,
    buildEditDraft,
    buildNewDraft,
    type EventDraft,
} from '../../features/calendar/form-values';
import {
    listScopes,
    saveEventChanges,
    saveNewEvent,
} from '../../features/calendar/mutations';
import { useOccurrence } from '../../features/calendar/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import type { ScreenProps } from '../../navigation/area';
import { parseDateParameter } from '../../navigation/parameters';
import { EventForm } from './EventForm';

function NewEventForm({ draft }: { draft: EventDraft }): ReactNode {
    const { t } = useFormatter();
    return (
        <EventForm
            id={useNewId()}
            title={t('calendar.newEvent')}
            draft={draft}
            onSubmit={saveNewEvent}
        />
    );
}

export function NewEventSheet({ params }: ScreenProps<'NewEvent'>): ReactNode {
    const { today, timezone } = useFormatter();
    const [draft] = useState(() =>
        buildNewDraft(
            parseDateParameter(params?.date) ?? today,
            getNow(),
            timezone,
        ),
    );
    return <NewEventForm draft={draft} />;
}

export function DuplicateEventSheet({
    params,
}: ScreenProps<'DuplicateEvent'>): ReactNode {
    const { t, today, timezone } = useFormatter();
    const occurrence = useEditedRecord(useOccurrence(params));
    return occurrence ? (
        <NewEventForm
            draft={buildDuplicateDraft(occurrence, today, timezone)}
        />
    ) : (
        <MissingRecord title={t('calendar.newEvent')} isSheet />
    );
}

export function EditEventSheet({
    params,
}: ScreenProps<'EditEvent'>): ReactNode {
    const { t } = useFormatter();
    const occurrence = useEditedRecord(useOccurrence(params));
    if (!occurrence)
        return <MissingRecord title={t('calendar.editEvent')} isSheet />;

    const { event } = occurrence;
    const scope =
        listScopes(occurrence).find((value) => value === params.scope) ?? 'all';
    const draft = buildEditDraft(occurrence, scope);
    return (
        <EventForm
            id={event.id}
            title={t('calendar.editEvent')}
            draft={draft}
            scope={event.recurrence ? scope : undefined}
            returnDate={
                event.recurrence && scope === 'all'
                    ? occurrence.firstDate
                    : undefined
            }
            onSubmit={(input, initialInput) =>
                saveEventChanges(
                    occurrence,
                    scope,
                    draft,
                    pickChangedFields(initialInput, input, [PERIOD_FIELDS]),
                )
            }
        />
    );
}
