import { NotificationRuntime } from '../../features/notifications/NotificationRuntime';
import type { Area } from '../../navigation/area';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { InboxButton, RemindersOffBanner } from './TodayParts';

declare module '../../navigation/area' {
    interface RouteParams {
        Inbox: undefined;
        NotificationSettings: undefined;
    }
}

export const notificationsArea: Area = {
    routes: {
        Inbox: {
            path: 'notifications',
            component: InboxScreen,
            access: 'account',
        },
        NotificationSettings: {
            path: 'settings/notifications',
            component: NotificationSettingsScreen,
            access: 'account',
        },
    },
    todayParts: [
        { slot: 'action', component: InboxButton },
        { slot: 'banner', component: RemindersOffBanner },
    ],
    sessionEffect: NotificationRuntime,
};
