import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import { queryClient } from '../api/client';
import { createHttpClient } from '../api/http-client';
import { endSession, signIn } from '../features/auth/session';
import { unavailableBilling } from '../lib/billing';
import { ProviderButtons } from '../lib/sign-in/ProviderButtons';
import { navigationRef } from '../navigation/actions';
import { createApp } from '../root/create-app';
import { useSessionStore } from '../stores/session-store';

// The whole app runs against the real server. Only the native side of each module is replaced.
jest.mock('axios', () => {
    const axios = jest.requireActual('axios/dist/node/axios.cjs');
    axios.defaults.adapter = 'http';
    return axios;
});
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-safe-area-context', () => ({
    ...jest.requireActual('react-native-safe-area-context/jest/mock').default,
    useSafeAreaInsets: () => mockInsets,
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
    GoogleSignin: {
        configure: jest.fn(),
        hasPlayServices: jest.fn(),
        signOut: jest.fn(),
        signIn: jest.fn(),
    },
}));
jest.mock('expo-apple-authentication', () => ({
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: 'AppleAuthenticationButton',
    signInAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-localization', () => ({
    getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
        setItemAsync: async (key, value) => void items.set(key, value),
        deleteItemAsync: async (key) => void items.delete(key),
    };
});

const mockInsets = { top: 47, bottom: 34, left: 0, right: 0 };
export { mockInsets as SAFE_AREA_INSETS };

configure({ asyncUtilTimeout: 30_000 });

const { controlUrl, screens } = JSON.parse(process.env.DEMO_SERVERS);
const sendControlRequest = createHttpClient(controlUrl, () => null);

/** `url` is the current test's own server, which starts from a copy of the demo database. */
export const demo = { screens, url: '' };

export async function issueIdToken(subject) {
    return (
        await createHttpClient(
            demo.url,
            () => null,
        )({
            method: 'POST',
            path: '/dev/id-tokens',
            body: { subject },
        })
    ).idToken;
}

export function waitForRoute(name) {
    return waitFor(() =>
        expect(
            navigationRef.isReady() && navigationRef.getCurrentRoute()?.name,
        ).toBe(name),
    );
}

/** Renders the app with its production services, as after a start with the current device storage. */
export function renderApp() {
    const services = {
        apiUrl: demo.url,
        SignInButtons: ProviderButtons,
        billing: unavailableBilling,
    };
    const App = createApp(services);
    render(<App />);
    return services;
}

export async function renderSignedInApp(role) {
    renderApp();
    await waitForRoute('Welcome');
    await act(async () =>
        signIn({
            provider: 'google',
            idToken: await issueIdToken(`demo-${role}`),
        }),
    );
    await waitForRoute('Today');
}

beforeEach(async () => {
    ({ url: demo.url } = await sendControlRequest({
        method: 'POST',
        path: '/servers',
        timeout: 0,
    }));
    // The clock runs from the time of the demo; timers stay real, since the network is.
    jest.useFakeTimers({
        now: new Date('2027-01-07T10:00:00.000Z'),
        advanceTimers: true,
        doNotFake: [
            'hrtime',
            'nextTick',
            'performance',
            'queueMicrotask',
            'requestAnimationFrame',
            'cancelAnimationFrame',
            'setImmediate',
            'clearImmediate',
            'setInterval',
            'clearInterval',
            'setTimeout',
            'clearTimeout',
        ],
    });
    // Socket events and responses update the app at any time, outside `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
    await act(() => endSession());
    queryClient.clear();
    await AsyncStorage.clear();
    useSessionStore.setState(useSessionStore.getInitialState());
    await sendControlRequest({
        method: 'DELETE',
        path: '/servers',
        params: { url: demo.url },
        timeout: 0,
    });
});

afterAll(() => jest.useRealTimers());
