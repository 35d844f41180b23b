import {
    createNavigationContainerRef,
    findFocusedRoute,
    getStateFromPath,
    type ParamListBase,
} from '@react-navigation/native';
import type { RouteName, RouteParams } from './area';
import { TABS_ROUTE_NAME, type RouteTable } from './route-table';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let mountedTable: RouteTable | undefined;

export function setMountedRouteTable(table: RouteTable): void {
    mountedTable = table;
}

function navigateTo(name: string, params: object | undefined): void {
    if (mountedTable?.tabRoutes.some((route) => route.name === name)) {
        navigationRef.navigate(
            TABS_ROUTE_NAME,
            { screen: name, params },
            { pop: true },
        );
    } else {
        navigationRef.navigate(name, params);
    }
}

/** Opens a route, whether it is a tab or a pushed screen for the current role. */
export function openScreen<Name extends RouteName>(
    name: Name,
    ...[params]: undefined extends RouteParams[Name]
        ? [RouteParams[Name]?]
        : [RouteParams[Name]]
): void {
    navigateTo(name, params);
}

/** Opens an app URL such as `/vitals?type=bp`; does nothing for an unknown one. */
export function openPath(path: string): void {
    const state = getStateFromPath(path, mountedTable?.linkingConfig);
    const route = state && findFocusedRoute(state);
    if (route) navigateTo(route.name, route.params);
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}
