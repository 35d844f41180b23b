import type { Permission, Role } from '@marva/domain/permissions';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ParseKeys } from 'i18next';
import { createContext, use, type ComponentType } from 'react';
import type { IconName } from '../components/ui/Icon';
import type { MutationDescription } from '../features/sync/mutation-description';

/** Parameters by route name; each area adds its routes by declaration merging. Values are strings, since they come from URLs too. */
export interface RouteParams {
    SyncStatus: undefined;
}

export type RouteName = keyof RouteParams;

export interface ScreenProps<Name extends RouteName> {
    /** Parameters from a URL are unchecked text. */
    params: RouteParams[Name];
}

export interface RouteDefinition<Name extends RouteName> {
    /** Without a leading slash; `:name` is a parameter, and the others go in the query. */
    path: string;
    component: ComponentType<ScreenProps<Name>>;
    /** A role without this permission gets "No access". `account` opens without a circle. */
    access: Permission | 'account';
    /** Presented over the previous screen; the component renders a `Sheet`. */
    isSheet?: boolean;
    /** For these roles the route is a tab; for the others it is a pushed screen. */
    tab?: {
        roles: readonly Role[];
        position: 0 | 1 | 2 | 3 | 4;
        icon: IconName;
        labelKey: ParseKeys;
    };
}

export type MoreGroup = 'circle' | 'care' | 'money' | 'help';

/** What one area adds to the app. */
export interface Area {
    routes: { [Name in RouteName]?: RouteDefinition<Name> };
    /** One for each of the area's queued mutations. */
    mutationDescriptions?: MutationDescription[];
    /** Rows of the More screen; `help` entries are cards of their own. */
    moreEntries?: {
        group: MoreGroup;
        permission: Permission;
        component: ComponentType;
    }[];
    /** Parts of the Today screen, for the day that it shows. */
    todayParts?: {
        slot: 'action' | 'banner' | 'section';
        component: ComponentType<{ date: LocalDate }>;
    }[];
    /** Mounted, without any output, while a user is signed in. */
    sessionEffect?: ComponentType;
}

export const AreasContext = createContext<readonly Area[]>([]);

export function useAreas(): readonly Area[] {
    return use(AreasContext);
}
