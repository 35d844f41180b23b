import { sortBy } from '@marva/domain/collections';
import type { Role } from '@marva/domain/permissions';
import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import type { Area, RouteDefinition, RouteName } from './area';

export const TABS_ROUTE_NAME = 'Tabs';

export type NamedRoute = RouteDefinition<RouteName> & { name: string };

/** The navigator's routes in one state of the session. */
export interface RouteTable {
    firstRouteName: string;
    tabRoutes: NamedRoute[];
    stackRoutes: NamedRoute[];
    linkingConfig: NonNullable<LinkingOptions<ParamListBase>['config']>;
}

export function listRoutes(areas: readonly Area[]): NamedRoute[] {
    return areas.flatMap((area) =>
        Object.entries(area.routes).map(
            ([name, route]) => ({ ...route, name }) as NamedRoute,
        ),
    );
}

/** Identifies what a route shows: every parameter of a sheet, and the required path parameters of a screen. */
export function getSubjectKey(
    { path, isSheet }: NamedRoute,
    params: object = {},
): string {
    return Object.entries(params)
        .filter(
            ([name, value]) =>
                value !== undefined &&
                (isSheet || path.split('/').includes(`:${name}`)),
        )
        .sort()
        .join();
}

function mapPaths(routes: NamedRoute[]): Record<string, string> {
    return Object.fromEntries(routes.map((route) => [route.name, route.path]));
}

/** A stack without tabs that starts at the first of `stackRoutes`. */
export function buildStackTable(
    stackRoutes: [NamedRoute, ...NamedRoute[]],
): RouteTable {
    const firstRouteName = stackRoutes[0].name;
    return {
        firstRouteName,
        tabRoutes: [],
        stackRoutes,
        linkingConfig: {
            initialRouteName: firstRouteName,
            screens: mapPaths(stackRoutes),
        },
    };
}

/** Includes the routes that `role` may not open, so that their URLs show "No access". */
export function buildCircleTable(routes: NamedRoute[], role: Role): RouteTable {
    const tabRoutes = sortBy(
        routes.filter((route) => route.tab?.roles.includes(role)),
        (route) => route.tab?.position ?? 0,
    );
    const stackRoutes = routes.filter((route) => !tabRoutes.includes(route));
    const tabsConfig = { path: '', screens: mapPaths(tabRoutes) };
    return {
        firstRouteName: TABS_ROUTE_NAME,
        tabRoutes,
        stackRoutes,
        linkingConfig: {
            initialRouteName: TABS_ROUTE_NAME,
            screens: {
                [TABS_ROUTE_NAME]: tabsConfig,
                ...mapPaths(stackRoutes),
            },
        },
    };
}
