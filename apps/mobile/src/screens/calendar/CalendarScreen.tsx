import { EMPTY_FILTER, isFilterActive } from '@marva/domain/calendar/views';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import {
    CALENDAR_VIEWS,
    useCalendarPreferences,
} from '../../features/calendar/preferences';
import { useHasEvents } from '../../features/calendar/queries';
import { useCircle, usePermission } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { parseDateParameter } from '../../navigation/parameters';
import { useIsWideLayout } from '../../styles/use-layout';
import { AgendaView } from './AgendaView';
import { MonthView, WIDE_MAX_WIDTH } from './MonthView';
import { useAssigneeFilterLabels } from './use-assignee-filter-labels';

export function CalendarScreen({ params }: ScreenProps<'Calendar'>): ReactNode {
    const { t, today, joinParts } = useFormatter();
    const { patientName } = useCircle();
    const canAdd = usePermission('events.edit');
    const hasEvents = useHasEvents();
    const isWide = useIsWideLayout();
    const getAssigneeLabel = useAssigneeFilterLabels();
    const [{ view, filter }, updatePreferences] = useCalendarPreferences();
    // A selection lasts until the route receives new parameters. Without a date it follows today.
    const [selection, setSelection] = useState<{
        params: typeof params;
        date?: string;
    }>();
    const selectedDate =
        parseDateParameter(
            selection && selection.params === params
                ? selection.date
                : params?.date,
        ) ?? today;
    const [agendaKey, setAgendaKey] = useState(0);

    return (
        <Screen
            title={t('calendar.title')}
            hasTimes
            subtitle={patientName}
            maxWidth={isWide && view === 'month' ? WIDE_MAX_WIDTH : undefined}
            hasOwnScroll
            addAction={
                canAdd &&
                hasEvents && {
                    label: t('calendar.addEvent'),
                    onPress: () =>
                        openScreen('NewEvent', {
                            date: view === 'month' ? selectedDate : today,
                        }),
                }
            }
            actions={
                <>
                    <IconButton
                        icon='today-outline'
                        label={t('calendar.backToToday')}
                        onPress={() => {
                            setSelection({ params });
                            setAgendaKey(agendaKey + 1);
                        }}
                    />
                    <IconButton
                        icon='options-outline'
                        color={isFilterActive(filter) ? 'brand' : undefined}
                        label={t('calendar.options')}
                        onPress={() => openScreen('CalendarOptions')}
                    />
                </>
            }
            toolbar={
                <>
                    <SegmentedControl
                        choices={CALENDAR_VIEWS.map((value) => ({
                            value,
                            label: t(`calendar.views.${value}`),
                        }))}
                        value={view}
                        onChange={(value) => updatePreferences({ view: value })}
                    />
                    {isFilterActive(filter) && (
                        <Banner
                            tone='brand'
                            icon='funnel-outline'
                            text={joinParts(
                                ...filter.assigneeIds.map(getAssigneeLabel),
                                ...filter.types.map((type) =>
                                    t(`calendar.types.${type}`),
                                ),
                            )}
                            action={{
                                label: t('calendar.showAll'),
                                onPress: () =>
                                    updatePreferences({ filter: EMPTY_FILTER }),
                            }}
                        />
                    )}
                </>
            }
        >
            {view === 'month' ? (
                <MonthView
                    selectedDate={selectedDate}
                    filter={filter}
                    onSelect={(date) => setSelection({ params, date })}
                />
            ) : (
                <AgendaView
                    key={`${agendaKey}${JSON.stringify(filter)}`}
                    filter={filter}
                />
            )}
        </Screen>
    );
}
