import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSession } from '../../features/auth/queries';
import {
    useCircle,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import { formatProgress, formatRepeatDays } from '../../features/tasks/format';
import {
    useHasTasks,
    useRoutines,
    useTasksOn,
    useUpcomingTasks,
    type Routine,
} from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { DayTaskList } from './DayTaskList';
import { TASK_ICON } from './task-states';
import { TaskHistory } from './TaskHistory';
import { TaskRow } from './TaskRow';

const VIEWS = ['today', 'routine', 'history'] as const;

function CurrentTasks(): ReactNode {
    const formatter = useFormatter();
    const { t, today } = formatter;
    const tasks = useTasksOn(today);
    const upcomingTasks = useUpcomingTasks();
    return (
        <>
            <Section
                title={formatter.joinParts(
                    formatter.formatDate(today),
                    formatProgress(formatter, tasks),
                )}
            >
                <DayTaskList date={today} tasks={tasks} />
            </Section>
            {upcomingTasks.length > 0 && (
                <Section title={t('tasks.upcoming')}>
                    <ListCard>
                        {upcomingTasks.map((task) => (
                            <TaskRow
                                key={task.id}
                                task={task}
                                listDate={today}
                            />
                        ))}
                    </ListCard>
                </Section>
            )}
        </>
    );
}

function RoutineRow({ routine }: { routine: Routine }): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const getMemberName = useMemberNames();
    const { weekStart } = useSession().user;
    const canEdit = usePermission('routines.edit');
    const renderStatus = (): ReactNode => {
        if (routine.isPending) return <PendingPill />;
        if (!routine.active)
            return <Pill icon='pause' label={t('tasks.paused')} />;
        return routine.effectiveFrom > formatter.today ? (
            <Pill tone='info' label={t('tasks.fromTomorrow')} />
        ) : undefined;
    };
    return (
        <ListRow
            testID='routine-row'
            icon='repeat'
            tone={routine.active ? 'success' : 'neutral'}
            title={routine.title}
            subtitle={formatter.joinParts(
                routine.time,
                formatRepeatDays(formatter, routine.repeatDays, weekStart),
                routine.assigneeId && getMemberName(routine.assigneeId),
            )}
            trailing={renderStatus()}
            onPress={
                canEdit
                    ? () => openScreen('EditRoutine', { id: routine.id })
                    : undefined
            }
        />
    );
}

export function TasksScreen({ params }: ScreenProps<'Tasks'>): ReactNode {
    const { t } = useFormatter();
    const view = VIEWS.find((name) => name === params?.view) ?? 'today';
    const routines = useRoutines();
    const hasTasks = useHasTasks();
    const addTaskAction = usePermission('care.mark') && {
        label: t('tasks.addTask'),
        onPress: () => openScreen('NewTask'),
    };
    const addRoutineAction = usePermission('routines.edit') && {
        label: t('tasks.addRoutine'),
        onPress: () => openScreen('NewRoutine'),
    };
    const isRoutineView = view === 'routine';
    const isEmpty = isRoutineView ? routines.length === 0 : !hasTasks;
    const content = {
        today: <CurrentTasks />,
        routine: (
            <ListCard>
                {routines.map((routine) => (
                    <RoutineRow key={routine.id} routine={routine} />
                ))}
            </ListCard>
        ),
        history: <TaskHistory />,
    };
    return (
        <Screen
            title={t('tasks.title')}
            hasTimes
            subtitle={useCircle().patientName}
            toolbar={
                <SegmentedControl
                    choices={VIEWS.map((value) => ({
                        value,
                        label: t(`tasks.views.${value}`),
                    }))}
                    value={view}
                    onChange={(value) => openScreen('Tasks', { view: value })}
                />
            }
            addAction={
                !isEmpty &&
                view !== 'history' &&
                (isRoutineView ? addRoutineAction : addTaskAction)
            }
        >
            {isEmpty ? (
                <MessageCard
                    icon={isRoutineView ? 'repeat' : TASK_ICON}
                    tone='success'
                    title={t(
                        isRoutineView ? 'tasks.noRoutine' : 'tasks.emptyTitle',
                    )}
                    message={t(
                        addRoutineAction
                            ? 'tasks.emptyMessage'
                            : 'tasks.emptyReadOnly',
                    )}
                    actions={[
                        addRoutineAction,
                        !isRoutineView && addTaskAction,
                    ]}
                />
            ) : (
                content[view]
            )}
        </Screen>
    );
}

export function TasksMoreEntry(): ReactNode {
    const { t } = useFormatter();
    const count = useRoutines().filter((routine) => routine.active).length;
    return (
        <ListRow
            icon={TASK_ICON}
            tone='success'
            title={t('tasks.title')}
            subtitle={
                count > 0
                    ? t('tasks.routineCount', { count })
                    : t('tasks.moreHint')
            }
            onPress={() => openScreen('Tasks')}
        />
    );
}
