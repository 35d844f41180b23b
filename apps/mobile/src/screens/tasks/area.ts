import { taskDescriptions } from '../../features/tasks/descriptions';
import type { Area } from '../../navigation/area';
import { TodayTasksSection } from './DayTaskList';
import { EditRoutineSheet, NewRoutineSheet } from './RoutineFormSheets';
import { EditTaskSheet, NewTaskSheet } from './TaskFormSheets';
import { TaskSheet } from './TaskSheet';
import { TasksMoreEntry, TasksScreen } from './TasksScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Tasks: { view?: string } | undefined;
        Task: { id: string; date: string };
        NewTask: undefined;
        EditTask: { id: string; date: string };
        NewRoutine: undefined;
        EditRoutine: { id: string };
    }
}

export const tasksArea: Area = {
    routes: {
        Tasks: { path: 'tasks', component: TasksScreen, access: 'care.read' },
        Task: {
            path: 'tasks/day/:date/:id',
            component: TaskSheet,
            access: 'care.read',
            isSheet: true,
        },
        NewTask: {
            path: 'tasks/new',
            component: NewTaskSheet,
            access: 'care.mark',
            isSheet: true,
        },
        EditTask: {
            path: 'tasks/day/:date/:id/edit',
            component: EditTaskSheet,
            access: 'care.mark',
            isSheet: true,
        },
        NewRoutine: {
            path: 'tasks/routines/new',
            component: NewRoutineSheet,
            access: 'routines.edit',
            isSheet: true,
        },
        EditRoutine: {
            path: 'tasks/routines/:id/edit',
            component: EditRoutineSheet,
            access: 'routines.edit',
            isSheet: true,
        },
    },
    mutationDescriptions: taskDescriptions,
    moreEntries: [
        { group: 'care', permission: 'care.read', component: TasksMoreEntry },
    ],
    todayParts: [{ slot: 'section', component: TodayTasksSection }],
};
