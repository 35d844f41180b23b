import { demo, renderSignedInApp, waitForRoute } from '../testing/render-app';

import { groupBy } from '@marva/domain/collections';
import { MUTATIONS } from '@marva/domain/mutation-registry';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler } from 'react-native';
import { navigationRef, openPath } from '../navigation/actions';
import { buildCircleTable, listRoutes } from '../navigation/route-table';
import { AREAS } from './areas';

const ROUTES = listRoutes(AREAS);
const SCREENS = [
    ...demo.screens,
    ...ROUTES.filter(
        ({ path }) =>
            !path.includes(':') &&
            !demo.screens.some(({ urlPath }) => urlPath === `/${path}`),
    ).map(({ path }) => ({ role: 'admin', urlPath: `/${path}` })),
];

test('the rendered screens cover every route', () => {
    const { linkingConfig } = buildCircleTable(ROUTES, 'admin');
    const coveredNames = SCREENS.map(
        ({ urlPath }) =>
            findFocusedRoute(getStateFromPath(urlPath, linkingConfig)).name,
    );
    expect(
        ROUTES.map(({ name }) => name).filter(
            (name) => !coveredNames.includes(name),
        ),
    ).toEqual([]);
});

/** Charts and photos are drawn only after the native side reports a size. */
function emitNativeEvents() {
    const size = { width: 360, height: 240 };
    for (const view of screen.UNSAFE_root.findAll(
        (node) => node.type === 'View' && node.props.onLayout,
    )) {
        fireEvent(view, 'layout', {
            persist: jest.fn(),
            nativeEvent: { layout: { x: 0, y: 0, ...size } },
        });
    }
    for (const image of screen.UNSAFE_queryAllByType(Image))
        fireEvent(image, 'load', { source: size });
}

afterEach(() => jest.restoreAllMocks());

test.each([...groupBy(SCREENS, (entry) => entry.role)])(
    'every screen of the %s renders with the demo circle',
    async (role, screens) => {
        await renderSignedInApp(role);
        const logError = jest.spyOn(console, 'error');
        for (const { urlPath } of screens) {
            await act(async () =>
                navigationRef.resetRoot({
                    routes: [{ name: 'Tabs', params: { screen: 'More' } }],
                }),
            );
            await act(async () => openPath(urlPath));
            emitNativeEvents();
            await waitFor(() =>
                expect({
                    urlPath,
                    isLoading: screen.queryAllByText('Loading…').length > 0,
                    isOpen:
                        navigationRef.getCurrentRoute().name !== 'More' ||
                        urlPath === '/more',
                    hasHeading: screen.queryAllByRole('heading').length > 0,
                    isMissing: screen.queryByText('Not found') !== null,
                    errors: logError.mock.calls,
                }).toEqual({
                    urlPath,
                    isOpen: true,
                    hasHeading: true,
                    isMissing: false,
                    isLoading: false,
                    errors: [],
                }),
            );
        }
    },
    600_000,
);

test('the back button asks before discarding typed text, and cancels that question first', async () => {
    const handlers = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation(
        (_name, handler) => {
            handlers.push(handler);
            return {
                remove: () => handlers.splice(handlers.indexOf(handler), 1),
            };
        },
    );
    const pressBack = () =>
        act(async () => handlers.findLast((handler) => handler()));
    await renderSignedInApp('caregiver');
    await act(async () => openPath('/today/status'));
    fireEvent.changeText(screen.getByLabelText('Status note'), 'Resting');

    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeTruthy();
    await pressBack();
    expect(screen.getByDisplayValue('Resting')).toBeTruthy();
    await pressBack();
    fireEvent.press(screen.getByText('Discard'));
    await waitForRoute('Today');
});

test('every queued mutation can be shown in the "Not saved" list', () => {
    const describedNames = AREAS.flatMap(
        (area) => area.mutationDescriptions ?? [],
    ).map(({ name }) => name);
    expect(
        MUTATIONS.filter(
            ({ name, isOnlineOnly }) =>
                !isOnlineOnly && !describedNames.includes(name),
        ).map(({ name }) => name),
    ).toEqual([]);
});
