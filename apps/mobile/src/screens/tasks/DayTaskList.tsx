import { sortOpenFirst } from '@marva/domain/tasks/schedule';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import { Section } from '../../components/ui/Section';
import { usePermission } from '../../features/circles/queries';
import { useRecordHistory } from '../../features/sync/queries';
import { formatProgress } from '../../features/tasks/format';
import {
    useHasTasks,
    useTasksOn,
    type Task,
} from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import { TASK_ICON } from './task-states';
import { TaskRow } from './TaskRow';

/** The card of one day's tasks; a future day is read-only. `children` are further rows. */
export function DayTaskList({
    date,
    tasks,
    children,
}: {
    date: LocalDate;
    tasks: Task[];
    children?: ReactNode;
}): ReactNode {
    const { t, today } = useFormatter();
    const now = useNow();
    return (
        <ListCard>
            {tasks.length === 0 && (
                <ListRow
                    icon={TASK_ICON}
                    tone='neutral'
                    title={t('tasks.noneThisDay')}
                    titleColor='secondary'
                />
            )}
            {(date === today ? sortOpenFirst(tasks, now) : tasks).map(
                (task) => (
                    <TaskRow
                        key={task.id}
                        task={task}
                        listDate={date}
                        isReadOnly={date > today}
                    />
                ),
            )}
            {children}
        </ListCard>
    );
}

export function TodayTasksSection({ date }: { date: LocalDate }): ReactNode {
    const formatter = useFormatter();
    const { t, today } = formatter;
    const tasks = useTasksOn(date);
    const { isLoading, error, retry } = useRecordHistory('taskInstance', {
        from: date,
        to: date,
    });
    const canAdd = usePermission('care.mark') && date === today;
    if (!useHasTasks()) return null;
    return (
        <Section
            testID='tasks-section'
            title={formatter.joinParts(
                t('tasks.title'),
                date <= today &&
                    !isLoading &&
                    !error &&
                    formatProgress(formatter, tasks),
            )}
            action={{
                label: t('tasks.views.routine'),
                onPress: () => openScreen('Tasks', { view: 'routine' }),
            }}
        >
            {isLoading ? (
                <LoadingCard />
            ) : error ? (
                <ErrorCard error={error} onRetry={retry} />
            ) : (
                <DayTaskList date={date} tasks={tasks}>
                    {canAdd && (
                        <ListRow
                            icon='add'
                            title={t('tasks.addTask')}
                            titleColor='brand'
                            trailing={null}
                            onPress={() => openScreen('NewTask')}
                        />
                    )}
                </DayTaskList>
            )}
        </Section>
    );
}
