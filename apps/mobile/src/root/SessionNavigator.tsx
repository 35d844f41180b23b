import type { Role } from '@marva/domain/permissions';
import { use, useMemo, useState, type ReactNode } from 'react';
import { SessionContext } from '../features/auth/queries';
import { useOptionalCircle } from '../features/sync/active-circle';
import { AppNavigator } from '../navigation/AppNavigator';
import { AreasContext } from '../navigation/area';
import {
    buildCircleTable,
    buildStackTable,
    listRoutes,
    type NamedRoute,
    type RouteTable,
} from '../navigation/route-table';
import { NameScreen } from '../screens/auth/NameScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CircleLoading } from '../screens/circles/CircleLoading';
import { AREAS } from './areas';

type Stage = 'signedOut' | 'unnamed' | 'noCircle' | Role;

const ROUTES = listRoutes(AREAS);

function buildRouteTable(stage: Stage): RouteTable {
    switch (stage) {
        case 'signedOut':
            return buildStackTable([
                {
                    name: 'Welcome',
                    path: 'welcome',
                    access: 'account',
                    component: WelcomeScreen,
                },
            ]);
        case 'unnamed':
            return buildStackTable([
                {
                    name: 'Name',
                    path: 'welcome/name',
                    access: 'account',
                    component: NameScreen,
                },
            ]);
        case 'noCircle':
            // The circle picker is the first account route of the first area.
            return buildStackTable(
                ROUTES.filter((route) => route.access === 'account') as [
                    NamedRoute,
                ],
            );
        default:
            return buildCircleTable(ROUTES, stage);
    }
}

/** Chooses the routes for the session's state. A change of state, circle or role starts a new navigation history. */
export function SessionNavigator(): ReactNode {
    const session = use(SessionContext);
    const activeCircle = useOptionalCircle();
    const stage: Stage = !session
        ? 'signedOut'
        : !session.user.displayName
          ? 'unnamed'
          : (activeCircle?.member.role ?? 'noCircle');
    const table = useMemo(() => buildRouteTable(stage), [stage]);
    const navigatorKey =
        session?.activeCircleId && !activeCircle
            ? null
            : `${stage}/${activeCircle?.circle.id}`;

    // Only the first navigator opens the launch URL; a later one would find the URL of the screen that was just left.
    const [mounts, setMounts] = useState({
        key: navigatorKey,
        count: navigatorKey ? 1 : 0,
    });
    if (mounts.key !== navigatorKey)
        setMounts({
            key: navigatorKey,
            count: mounts.count + (navigatorKey ? 1 : 0),
        });

    return (
        <AreasContext value={AREAS}>
            {navigatorKey ? (
                <AppNavigator
                    key={navigatorKey}
                    table={table}
                    shouldOpenLaunchUrl={mounts.count === 1}
                />
            ) : (
                <CircleLoading />
            )}
            {session &&
                AREAS.map(
                    ({ sessionEffect: Effect }, index) =>
                        Effect && (
                            <Effect key={`${session.user.id}/${index}`} />
                        ),
                )}
        </AreasContext>
    );
}
