import type { ServerModule } from '../../context';
import { listEventsRoute } from './event-list';
import { feedRoute } from './feed';
import { listHolidaysRoute } from './holidays';
import {
    deleteFeedsOfRemovedMembers,
    subscriptionRoutes,
} from './subscriptions';

export const calendarModule: ServerModule = {
    routes: [
        listEventsRoute,
        listHolidaysRoute,
        ...subscriptionRoutes,
        feedRoute,
    ],
    onCircleWrite: deleteFeedsOfRemovedMembers,
};
