import { addTask } from '@marva/domain/tasks/mutations';
import { addTemplate } from '@marva/domain/tasks/template-mutations';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import {
    MemberField,
    SwitchField,
    WeekdayField,
} from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { TimezoneNote } from '../../components/layout/TimezoneNote';
import { useCircle } from '../../features/circles/queries';
import { useRecord } from '../../features/sync/queries';
import {
    addRoutine,
    deleteRoutine,
    deleteTask,
    editRoutine,
    saveTask,
} from '../../features/tasks/mutations';
import { useTask, type Routine, type Task } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';

type CommonValues = Pick<Task, 'title' | 'time' | 'assigneeId'>;

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function getCommonValues(record?: CommonValues): CommonValues {
    return {
        title: record?.title ?? '',
        time: record?.time ?? null,
        assigneeId: record?.assigneeId ?? null,
    };
}

/** Title, time and assignee; `children` are the fields that choose the day. */
function CommonFields<Values extends CommonValues>({
    control,
    isNew,
    titleExample,
    timeHint,
    children,
}: {
    control: Control<Values>;
    isNew: boolean;
    titleExample: string;
    timeHint?: string;
    children: ReactNode;
}): ReactNode {
    const { t } = useFormatter();
    const bindField = (
        name: keyof CommonValues,
    ): { control: Control<Values>; name: FieldPath<Values> } => ({
        control,
        name: name as FieldPath<Values>,
    });
    return (
        <>
            <TextField
                {...bindField('title')}
                label={t('tasks.titleField')}
                placeholder={titleExample}
                autoFocus={isNew}
            />
            {children}
            <PickerField
                {...bindField('time')}
                mode='time'
                label={t('common.optionalField', { label: t('tasks.time') })}
                placeholder={t('tasks.anyTime')}
                hint={timeHint}
                isClearable
            />
            <TimezoneNote />
            <MemberField
                {...bindField('assigneeId')}
                label={t('tasks.assignee')}
                emptyLabel={t('tasks.anyone')}
                permission='care.mark'
            />
        </>
    );
}

function TaskForm({ task }: { task?: Task }): ReactNode {
    const { t, today, joinParts, formatDay } = useFormatter();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: { ...getCommonValues(task), date: task?.date ?? today },
        schema: addTask.schema,
        buildInput: (values) => ({ id: task?.id ?? newId, ...values }),
        onSubmit: (input) => saveTask(input, task),
    });
    return (
        <FormSheet
            form={form}
            title={t(
                task?.templateId
                    ? 'tasks.editOneDay'
                    : task
                      ? 'tasks.editTask'
                      : 'tasks.newTask',
            )}
            subtitle={joinParts(
                useCircle().patientName,
                task?.templateId && formatDay(task.date),
            )}
            deleteAction={
                task &&
                !task.templateId && {
                    label: t('tasks.deleteTask'),
                    onPress: () => deleteTask(task.id, t('tasks.taskDeleted')),
                }
            }
        >
            <CommonFields
                control={form.control}
                isNew={!task}
                titleExample={t('tasks.taskExample')}
            >
                {!task?.templateId && (
                    <PickerField
                        control={form.control}
                        name='date'
                        mode='date'
                        label={t('tasks.date')}
                    />
                )}
            </CommonFields>
        </FormSheet>
    );
}

function RoutineForm({ routine }: { routine?: Routine }): ReactNode {
    const { t, today } = useFormatter();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: {
            ...getCommonValues(routine),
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
            <CommonFields
                control={control}
                isNew={!routine}
                titleExample={t('tasks.routineExample')}
                timeHint={routine ? undefined : t('tasks.startHint')}
            >
                <WeekdayField
                    control={control}
                    name='repeatDays'
                    label={t('tasks.repeatDays')}
                />
            </CommonFields>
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

export function NewTaskSheet(): ReactNode {
    return <TaskForm />;
}

export function EditTaskSheet({ params }: ScreenProps<'EditTask'>): ReactNode {
    const { t } = useFormatter();
    const task = useEditedRecord(useTask(params));
    return task ? (
        <TaskForm task={task} />
    ) : (
        <MissingRecord title={t('tasks.task')} isSheet />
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
