import { isOwnerOrPermitted } from '@marva/domain/permissions';
import { updateTask } from '@marva/domain/tasks/mutations';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import {
    markTask,
    releaseTask,
    reopenTask,
    saveTaskTake,
} from '../../features/tasks/mutations';
import {
    useIsUnassigned,
    useTask,
    type Task,
} from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { goBack } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { STATE_APPEARANCES } from './task-states';

const MARK_STATES = ['done', 'skipped'] as const;

function AssigneeRow({ task }: { task: Task }): ReactNode {
    const { t } = useFormatter();
    const name = useMemberNames()(task.assigneeId);
    const isUnassigned = useIsUnassigned(task);
    const isOwn = useCurrentMember().id === task.assigneeId;
    const action = isUnassigned ? (
        <Pill
            tone='brand'
            icon='hand-right-outline'
            label={t('tasks.take')}
            onPress={() => saveTaskTake(task)}
        />
    ) : (
        isOwn && (
            <Pill
                label={t('tasks.release')}
                onPress={() => releaseTask(task)}
            />
        )
    );
    return (
        <ListRow
            icon='person-outline'
            tone='neutral'
            leading={task.assigneeId && <Avatar name={name} size={40} />}
            title={task.assigneeId ? name : t('tasks.anyone')}
            subtitle={t('tasks.assignee')}
            trailing={usePermission('care.mark') && action}
        />
    );
}

function MarkRow({
    task,
    doneAt,
    hasNote,
}: {
    task: Task;
    doneAt: string;
    hasNote: boolean;
}): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const member = useCurrentMember();
    const canUndo =
        usePermission('care.mark') &&
        isOwnerOrPermitted(member, task.doneBy, 'care.undoAny');
    return (
        <ListRow
            {...STATE_APPEARANCES[task.state]}
            title={t(`tasks.states.${task.state}`)}
            subtitle={joinParts(
                getMemberName(task.doneBy),
                formatDateTime(doneAt),
            )}
            trailing={
                canUndo && (
                    <Pill
                        icon='arrow-undo-outline'
                        label={t('common.undo')}
                        onPress={() => reopenTask(task).then(goBack)}
                    />
                )
            }
        >
            {hasNote && <AppText isUserText>{task.note}</AppText>}
        </ListRow>
    );
}

function TaskDetails({
    task,
    hasNote = false,
}: {
    task: Task;
    hasNote?: boolean;
}): ReactNode {
    const { t, joinParts, formatDay } = useFormatter();
    const navigation = useNavigation();
    const member = useCurrentMember();
    const canEdit =
        usePermission('care.mark') &&
        isOwnerOrPermitted(member, task.createdBy, 'routines.edit') &&
        !(task.templateId && task.doneAt);
    const openEditor = (): void =>
        navigation.dispatch(
            StackActions.replace('EditTask', { id: task.id, date: task.date }),
        );
    return (
        <ListCard>
            <ListRow
                icon={task.templateId ? 'repeat' : 'calendar-outline'}
                title={joinParts(formatDay(task.date), task.time)}
                subtitle={t(
                    task.templateId ? 'tasks.partOfRoutine' : 'tasks.oneOff',
                )}
                trailing={
                    canEdit && (
                        <Pill
                            icon='create-outline'
                            label={t('common.edit')}
                            onPress={openEditor}
                        />
                    )
                }
            />
            {task.doneAt ? (
                <MarkRow task={task} doneAt={task.doneAt} hasNote={hasNote} />
            ) : (
                <AssigneeRow task={task} />
            )}
        </ListCard>
    );
}

function MarkForm({ task }: { task: Task }): ReactNode {
    const { t } = useFormatter();
    const form = useEntryForm({
        defaultValues: {
            state: task.state === 'open' ? 'done' : task.state,
            note: task.note ?? '',
        } as const,
        schema: updateTask.schema,
        buildInput: (values) => ({ id: task.id, ...values }),
        onSubmit: (input) => markTask(task, input),
    });
    const { control } = form;
    const state = useWatch({ control, name: 'state' });
    return (
        <FormSheet
            form={form}
            title={task.title}
            subtitle={useCircle().patientName}
            submitLabel={
                state === task.state ? undefined : t(`tasks.markAs.${state}`)
            }
        >
            <TaskDetails task={task} />
            <ChoiceField
                control={control}
                name='state'
                label={t('tasks.outcome')}
                columnCount={2}
                choices={MARK_STATES.map((value) => ({
                    value,
                    label: t(`tasks.states.${value}`),
                }))}
            />
            <TextField
                control={control}
                name='note'
                label={t('common.optionalField', { label: t('common.note') })}
                placeholder={t(`tasks.notePrompts.${state}`)}
            />
        </FormSheet>
    );
}

export function TaskSheet({ params }: ScreenProps<'Task'>): ReactNode {
    const { t, today } = useFormatter();
    const { patientName } = useCircle();
    const member = useCurrentMember();
    const canMark = usePermission('care.mark');
    const task = useTask(params);
    // The form stays open with its typed note if another member marks or deletes the task meanwhile.
    const initialTask = useEditedRecord(task);
    const hasForm =
        canMark &&
        initialTask &&
        (initialTask.doneBy ?? member.id) === member.id &&
        (initialTask.date <= today || !initialTask.templateId);
    if (hasForm) return <MarkForm task={task ?? initialTask} />;
    if (!task) return <MissingRecord title={t('tasks.task')} isSheet />;
    return (
        <Sheet title={task.title} subtitle={patientName}>
            <TaskDetails task={task} hasNote={Boolean(task.note)} />
        </Sheet>
    );
}
