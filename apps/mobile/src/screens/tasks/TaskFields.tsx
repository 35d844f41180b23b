import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { MemberField } from '../../components/form/ChoiceFields';
import { PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { TimezoneNote } from '../../components/layout/TimezoneNote';
import type { Task } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';

type TaskValues = Pick<Task, 'title' | 'time' | 'assigneeId'>;

export function getTaskValues(record?: TaskValues): TaskValues {
    return {
        title: record?.title ?? '',
        time: record?.time ?? null,
        assigneeId: record?.assigneeId ?? null,
    };
}

/** Title, time and assignee; `children` are the fields that choose the day. */
export function TaskFields<Values extends TaskValues>({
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
        name: keyof TaskValues,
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
