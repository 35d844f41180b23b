import type { ServerModule } from '../../context';
import { listEventsRoute } from './event-list';
import { deleteFeedsOfRemovedMembers, feedRoutes } from './feed';
import { listHolidaysRoute } from './holidays';

export const calendarModule: ServerModule = {
    routes: [listEventsRoute, listHolidaysRoute, ...feedRoutes],
    onCircleWrite: deleteFeedsOfRemovedMembers,
};
