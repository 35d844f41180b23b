import {
    createNavigationContainerRef,
    findFocusedRoute,
    getStateFromPath,
    StackActions,
    type ParamListBase,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import type { RouteName, RouteParams } from './area';
import { getSubjectKey, TABS_ROUTE_NAME, type RouteTable } from './route-table';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

let mountedTable: RouteTable | undefined;
let deferredPath: string | undefined;

export function setMountedRouteTable(table: RouteTable): void {
    mountedTable = table;
}

function isFocusedOnOtherSubject(name: string, params?: object): boolean {
    const route = mountedTable?.stackRoutes.find((item) => item.name === name);
    const focusedRoute = navigationRef.getCurrentRoute();
    return (
        route !== undefined &&
        focusedRoute?.name === name &&
        getSubjectKey(route, focusedRoute.params) !==
            getSubjectKey(route, params)
    );
}

export function navigateTo(name: string, params?: object): void {
    if (mountedTable?.tabRoutes.some((route) => route.name === name)) {
        navigationRef.navigate(
            TABS_ROUTE_NAME,
            { screen: name, params },
            { pop: true },
        );
    } else if (isFocusedOnOtherSubject(name, params)) {
        // `navigate` would replace the focused route's `params`, and with them its typed input.
        navigationRef.dispatch(StackActions.push(name, params));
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

function findRoute(
    path: string,
): { name: string; params?: object } | undefined {
    const state = getStateFromPath(path, mountedTable?.linkingConfig);
    return state && findFocusedRoute(state);
}

/** Opens an app URL such as `/vitals?type=bp`; does nothing for an unknown one. */
export function openPath(path: string): void {
    const route = findRoute(path);
    if (route) navigateTo(route.name, route.params);
}

/** Remembers the URL that launched the app until a circle is open, as after a sign-in. */
export async function deferLaunchUrl(): Promise<void> {
    deferredPath = (await Linking.getInitialURL())?.replace(
        /^(https?:\/\/[^/]+|marva:\/)/,
        '',
    );
}

/** An account route, such as the form that just created the circle, is not opened again. */
export function openDeferredPath(): void {
    if (!deferredPath || !mountedTable?.tabRoutes.length) return;
    const route = findRoute(deferredPath);
    deferredPath = undefined;
    const isAccountRoute = mountedTable.stackRoutes.some(
        ({ name, access }) => name === route?.name && access === 'account',
    );
    if (route && !isAccountRoute) navigateTo(route.name, route.params);
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}
