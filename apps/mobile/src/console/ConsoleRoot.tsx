import { use, type ReactNode } from 'react';
import { SessionContext } from '../features/auth/queries';
import { ChatConnection } from '../features/chat/ChatConnection';
import { NotificationRuntime } from '../features/notifications/NotificationRuntime';
import { AppNavigator } from '../navigation/AppNavigator';
import { AreasContext } from '../navigation/area';
import {
    buildStackTable,
    listRoutes,
    type NamedRoute,
    type RouteTable,
} from '../navigation/route-table';
import { NameScreen } from '../screens/auth/NameScreen';
import { notificationsArea } from '../screens/notifications/area';
import { settingsArea } from '../screens/settings/area';
import { syncArea } from '../screens/sync/area';
import { ConsoleScreen } from './ConsoleScreen';
import { ConsoleSignInScreen } from './ConsoleSignInScreen';

declare module '../navigation/area' {
    interface RouteParams {
        Console: { sessionId?: string; list?: string } | undefined;
    }
}

/** The areas that manage the expert's own account. */
const ACCOUNT_AREAS = [settingsArea, notificationsArea, syncArea];

/** Every stage has the same URL, so a link to a conversation survives the sign-in. */
function buildConsoleTable(
    component: typeof ConsoleScreen,
    otherRoutes: NamedRoute[] = [],
): RouteTable {
    const consoleRoute = {
        name: 'Console',
        path: 'console/:sessionId?',
        access: 'account',
        component,
    } as NamedRoute;
    return buildStackTable([consoleRoute, ...otherRoutes]);
}

const TABLES_BY_STAGE = {
    signedOut: buildConsoleTable(ConsoleSignInScreen),
    unnamed: buildConsoleTable(NameScreen),
    signedIn: buildConsoleTable(
        ConsoleScreen,
        listRoutes(ACCOUNT_AREAS).filter((route) => route.access === 'account'),
    ),
};

export function ConsoleRoot(): ReactNode {
    const session = use(SessionContext);
    const stage = !session
        ? 'signedOut'
        : session.user.displayName
          ? 'signedIn'
          : 'unnamed';
    return (
        <AreasContext value={ACCOUNT_AREAS}>
            <AppNavigator
                key={stage}
                table={TABLES_BY_STAGE[stage]}
                shouldOpenLaunchUrl
            />
            {session && <ChatConnection />}
            {session && <NotificationRuntime />}
        </AreasContext>
    );
}
