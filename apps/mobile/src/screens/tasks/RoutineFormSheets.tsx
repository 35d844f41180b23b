import { addTemplate } from '@marva/domain/tasks/template-mutations';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField, WeekdayField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useCircle } from '../../features/circles/queries';
import { useRecord } from '../../features/sync/queries';
import {
    addRoutine,
    deleteRoutine,
    editRoutine,
} from '../../features/tasks/mutations';
import type { Routine } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { getTaskValues, TaskFields } from './TaskFields';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function RoutineForm({ routine }: { routine?: Routine }): ReactNode {
    const { t, today } = useFormatter();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: {
            ...getTaskValues(routine),
            repeatDays: routine?.repeatDays ?? EVERY_DAY,
            isPaused: routine?.active === false,
            includesToday: false,
        },
        schema: addTemplate.schema,
        buildInput: (values) => ({
            ...values,
            id: routine?.id ?? newId,
            active: !values.isPaused,
        }),
        onSubmit: (input): Promise<void> =>
            routine
                ? editRoutine(
                      routine,
                      input,
                      form.getValues('includesToday') ? today : undefined,
                  )
                : addRoutine(input),
    });
    const { control } = form;
    const time = useWatch({ control, name: 'time' });
    const [isDaily, setIsDaily] = useState(
        () => form.getValues('repeatDays').length === EVERY_DAY.length,
    );
    return (
        <FormSheet
            form={form}
            title={t(routine ? 'tasks.editRoutine' : 'tasks.newRoutine')}
            subtitle={useCircle().patientName}
            deleteAction={
                routine && {
                    label: t('tasks.deleteRoutine'),
                    onPress: () =>
                        deleteRoutine(routine.id, t('tasks.routineDeleted')),
                }
            }
        >
            <TaskFields
                control={control}
                isNew={!routine}
                titleExample={t('tasks.routineExample')}
                timeHint={!routine && time ? t('tasks.startHint') : undefined}
            >
                <SwitchRow
                    label={t('tasks.everyDay')}
                    value={isDaily}
                    onChange={(value) => {
                        setIsDaily(value);
                        form.setValue('repeatDays', value ? EVERY_DAY : [], {
                            shouldDirty: true,
                        });
                    }}
                />
                {!isDaily && (
                    <WeekdayField
                        control={control}
                        name='repeatDays'
                        label={t('tasks.repeatDays')}
                    />
                )}
            </TaskFields>
            {routine && (
                <>
                    <SwitchField
                        control={control}
                        name='isPaused'
                        label={t('tasks.pause')}
                        hint={t('tasks.pauseHint')}
                    />
                    <SwitchField
                        control={control}
                        name='includesToday'
                        label={t('tasks.includeToday')}
                        hint={t('tasks.includeTodayHint')}
                    />
                </>
            )}
        </FormSheet>
    );
}

export function NewRoutineSheet(): ReactNode {
    return <RoutineForm />;
}

export function EditRoutineSheet({
    params,
}: ScreenProps<'EditRoutine'>): ReactNode {
    const { t } = useFormatter();
    const routine = useEditedRecord(useRecord('taskTemplate', params.id));
    return routine ? (
        <RoutineForm routine={routine} />
    ) : (
        <MissingRecord title={t('tasks.views.routine')} isSheet />
    );
}
