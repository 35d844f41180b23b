import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
    DefaultTheme,
    getFocusedRouteNameFromRoute,
    NavigationContainer,
    useNavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsRtl } from '../stores/locale-store';
import { useAppTheme } from '../styles/theme';
import { useIsWideLayout } from '../styles/use-layout';
import {
    deferLaunchUrl,
    navigateTo,
    navigationRef,
    openDeferredPath,
    setMountedRouteTable,
} from './actions';
import { GuardedRoute } from './GuardedRoute';
import {
    TABS_ROUTE_NAME,
    type NamedRoute,
    type RouteTable,
} from './route-table';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// A contained modal stays in the app's view hierarchy on iOS, so dialogs and toasts draw above it.
const SHEET_OPTIONS = {
    presentation: 'containedTransparentModal',
    animation: 'fade',
    contentStyle: { backgroundColor: 'transparent' },
} as const;

function TabNavigator({ routes }: { routes: NamedRoute[] }): ReactNode {
    // The position `left` means first in the row, so it mirrors with the layout.
    return (
        <Tabs.Navigator
            screenOptions={{
                headerShown: false,
                tabBarPosition: useIsWideLayout() ? 'left' : 'bottom',
            }}
            tabBar={({ state, navigation }) => (
                <TabBar
                    routes={routes}
                    selectedName={state.routeNames[state.index]}
                    onSelect={(name) =>
                        navigation.navigate(
                            name,
                            state.routes.find((route) => route.name === name)
                                ?.params,
                        )
                    }
                />
            )}
        >
            {routes.map((route) => (
                <Tabs.Screen key={route.name} name={route.name}>
                    {() => <GuardedRoute definition={route} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
}

/** In a wide window, the side rail stays beside a pushed screen. */
function PushedRoute({
    route,
    tabRoutes,
}: {
    route: NamedRoute;
    tabRoutes: NamedRoute[];
}): ReactNode {
    const hasRail = useIsWideLayout() && !route.isSheet && tabRoutes.length > 0;
    const tabName = useNavigationState(
        ({ routes: [tabsRoute] }) =>
            tabsRoute && getFocusedRouteNameFromRoute(tabsRoute),
    );
    return (
        <View style={{ flex: 1, flexDirection: 'row' }}>
            {hasRail && (
                <TabBar
                    routes={tabRoutes}
                    selectedName={tabName}
                    onSelect={navigateTo}
                />
            )}
            <GuardedRoute definition={route} />
        </View>
    );
}

/** Mounts the routes of `table`. It starts at the first route unless `shouldOpenLaunchUrl` is set. */
export function AppNavigator({
    table,
    shouldOpenLaunchUrl,
}: {
    table: RouteTable;
    shouldOpenLaunchUrl: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const { dark, palette } = useAppTheme();
    const theme = useMemo(
        () => ({
            ...DefaultTheme,
            dark,
            colors: { ...DefaultTheme.colors, background: palette.page },
        }),
        [dark, palette],
    );
    const linking = useMemo(
        () => ({ prefixes: ['marva://'], config: table.linkingConfig }),
        [table],
    );
    const [initialState] = useState(
        shouldOpenLaunchUrl
            ? undefined
            : { routes: [{ name: table.firstRouteName }] },
    );
    useLayoutEffect(() => setMountedRouteTable(table), [table]);

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={theme}
            linking={linking}
            initialState={initialState}
            onReady={
                shouldOpenLaunchUrl && table.tabRoutes.length === 0
                    ? deferLaunchUrl
                    : openDeferredPath
            }
            direction={useIsRtl() ? 'rtl' : 'ltr'}
            documentTitle={{
                formatter: (options) =>
                    [options?.title, t('common.appName')]
                        .filter(Boolean)
                        .join(' · '),
            }}
        >
            <Stack.Navigator
                initialRouteName={table.firstRouteName}
                screenOptions={{ headerShown: false }}
            >
                {table.tabRoutes.length > 0 && (
                    <Stack.Screen name={TABS_ROUTE_NAME}>
                        {() => <TabNavigator routes={table.tabRoutes} />}
                    </Stack.Screen>
                )}
                {table.stackRoutes.map((route) => (
                    <Stack.Screen
                        key={route.name}
                        name={route.name}
                        options={route.isSheet ? SHEET_OPTIONS : undefined}
                    >
                        {() => (
                            <PushedRoute
                                route={route}
                                tabRoutes={table.tabRoutes}
                            />
                        )}
                    </Stack.Screen>
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
}
