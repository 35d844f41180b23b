import { HOLIDAY_TRADITIONS } from '@marva/domain/calendar/holidays';
import { toggleValue } from '@marva/domain/collections';
import type { ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { Divider, ListCard } from '../../components/ui/Card';
import {
    ChoiceGroup,
    type ChoiceGroupProps,
} from '../../components/ui/ChoiceGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useHolidayTraditions } from '../../features/calendar/holidays';
import { saveHolidayTradition } from '../../features/calendar/mutations';
import { useCalendarPreferences } from '../../features/calendar/preferences';
import {
    useCircle,
    useCurrentMember,
    useMembers,
    usePermission,
} from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { goBack, openScreen } from '../../navigation/actions';
import { listTypeChoices } from './event-types';
import { useAssigneeFilterLabels } from './use-assignee-filter-labels';

function OptionGroup<Value>({
    hint,
    ...group
}: ChoiceGroupProps<Value> & { hint?: string }): ReactNode {
    return (
        <Field label={group.label} hint={hint}>
            <ChoiceGroup {...group} isMultiple />
        </Field>
    );
}

export function CalendarOptionsSheet(): ReactNode {
    const { t } = useFormatter();
    const { patientName } = useCircle();
    const { id: userId } = useCurrentMember();
    const assigneeIds = new Set([
        userId,
        null,
        ...useMembers().map(({ id }) => id),
    ]);
    const getAssigneeLabel = useAssigneeFilterLabels();
    const [{ filter }, updatePreferences] = useCalendarPreferences();
    const traditions = useHolidayTraditions();
    const canChooseHolidays = usePermission('events.editAny');

    return (
        <Sheet
            title={t('calendar.options')}
            subtitle={patientName}
            footer={<Button label={t('common.done')} onPress={goBack} />}
        >
            <OptionGroup
                label={t('calendar.filterByAssignee')}
                choices={[...assigneeIds].map((value) => ({
                    value,
                    label: getAssigneeLabel(value),
                }))}
                selectedValues={filter.assigneeIds}
                onSelect={(value) =>
                    updatePreferences({
                        filter: {
                            ...filter,
                            assigneeIds: toggleValue(filter.assigneeIds, value),
                        },
                    })
                }
            />
            <OptionGroup
                label={t('calendar.filterByType')}
                choices={listTypeChoices(t)}
                selectedValues={filter.types}
                onSelect={(value) =>
                    updatePreferences({
                        filter: {
                            ...filter,
                            types: toggleValue(filter.types, value),
                        },
                    })
                }
            />
            <Divider />
            {canChooseHolidays && (
                <OptionGroup
                    label={t('calendar.holidays')}
                    hint={t('calendar.holidaysHint')}
                    choices={HOLIDAY_TRADITIONS.map((value) => ({
                        value,
                        label: t(`calendar.traditions.${value}`),
                    }))}
                    selectedValues={traditions}
                    onSelect={(value) =>
                        saveHolidayTradition(value, !traditions.includes(value))
                    }
                />
            )}
            <ListCard>
                <ListRow
                    icon='link-outline'
                    tone='info'
                    title={t('calendar.subscription.title')}
                    subtitle={t('calendar.subscription.providers')}
                    onPress={() => openScreen('CalendarSubscription')}
                />
            </ListCard>
        </Sheet>
    );
}
