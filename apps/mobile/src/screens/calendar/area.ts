import { ROLES } from '@marva/domain/permissions';
import { calendarDescriptions } from '../../features/calendar/descriptions';
import { HolidayLoader } from '../../features/calendar/HolidayLoader';
import type { Area } from '../../navigation/area';
import { CalendarOptionsSheet } from './CalendarOptionsSheet';
import { CalendarScreen } from './CalendarScreen';
import { EventScreen } from './EventScreen';
import {
    DuplicateEventSheet,
    EditEventSheet,
    NewEventSheet,
} from './EventSheets';
import { NextEventsSection } from './NextEventsSection';
import { SubscriptionSheet } from './SubscriptionSheet';

declare module '../../navigation/area' {
    interface RouteParams {
        Calendar: { date?: string } | undefined;
        CalendarOptions: undefined;
        CalendarSubscription: undefined;
        NewEvent: { date?: string } | undefined;
        Event: { id: string; date?: string };
        EditEvent: { id: string; date?: string; scope?: string };
        DuplicateEvent: { id: string; date?: string };
    }
}

export const calendarArea: Area = {
    routes: {
        Calendar: {
            path: 'calendar',
            component: CalendarScreen,
            access: 'care.read',
            tab: {
                roles: ROLES,
                position: 1,
                icon: 'calendar',
                labelKey: 'calendar.title',
            },
        },
        CalendarOptions: {
            path: 'calendar/options',
            component: CalendarOptionsSheet,
            access: 'care.read',
            isSheet: true,
        },
        CalendarSubscription: {
            path: 'calendar/subscription',
            component: SubscriptionSheet,
            access: 'care.read',
            isSheet: true,
        },
        NewEvent: {
            path: 'calendar/new',
            component: NewEventSheet,
            access: 'events.edit',
            isSheet: true,
        },
        Event: {
            path: 'calendar/events/:id',
            component: EventScreen,
            access: 'care.read',
        },
        EditEvent: {
            path: 'calendar/events/:id/edit',
            component: EditEventSheet,
            access: 'events.edit',
            isSheet: true,
        },
        DuplicateEvent: {
            path: 'calendar/events/:id/duplicate',
            component: DuplicateEventSheet,
            access: 'events.edit',
            isSheet: true,
        },
    },
    mutationDescriptions: calendarDescriptions,
    todayParts: [{ slot: 'section', component: NextEventsSection }],
    sessionEffect: HolidayLoader,
};
