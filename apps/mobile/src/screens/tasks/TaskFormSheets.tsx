import { addTask } from '@marva/domain/tasks/mutations';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerFields';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { useCircle } from '../../features/circles/queries';
import { deleteTask, saveTask } from '../../features/tasks/mutations';
import { useTask, type Task } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { getTaskValues, TaskFields } from './TaskFields';

function TaskForm({ task }: { task?: Task }): ReactNode {
    const { t, today, joinParts, formatDay } = useFormatter();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: { ...getTaskValues(task), date: task?.date ?? today },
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
            <TaskFields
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
            </TaskFields>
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
