import {
    demo,
    issueIdToken,
    renderApp,
    waitForRoute,
} from '../../testing/render-app';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { getItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createHttpClient } from '../../api/http-client';
import { writeToken } from '../../lib/token-storage';
import { useSessionStore } from '../../stores/session-store';
import { writeStoredAccount } from './account';

/** Answers the platform's own provider with `idToken` and `name`, or cancels for null, and presses its button. */
function pressProviderButton(idToken, name?) {
    if (Platform.OS === 'ios') {
        if (idToken)
            signInAsync.mockResolvedValueOnce({
                identityToken: idToken,
                fullName: { givenName: name },
            });
        else
            signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
        fireEvent.press(screen.UNSAFE_getByType('AppleAuthenticationButton'));
    } else {
        pressGoogleButton(idToken, name);
    }
}

function pressGoogleButton(idToken, name?) {
    GoogleSignin.signIn.mockResolvedValueOnce({
        data: idToken && { idToken, user: { name } },
    });
    fireEvent.press(screen.getByText('Continue with Google'));
}

test('a cancelled sign-in shows no error, and a refused one does', async () => {
    renderApp();
    await waitForRoute('Welcome');
    pressProviderButton(null);
    await waitFor(() => expect(screen.queryByText('Signing in…')).toBeNull());
    expect(screen.queryByText(/didn’t succeed/)).toBeNull();

    pressProviderButton(`${await issueIdToken(createUuid())}x`);
    expect(await screen.findByText(/didn’t succeed/)).toBeTruthy();
});

test('a name given once is retained while the server is down', async () => {
    const idToken = await issueIdToken(createUuid());
    const services = renderApp();
    await waitForRoute('Welcome');
    services.apiUrl = 'unreachable://server';
    pressGoogleButton(idToken, 'Noa');
    await screen.findByText(/Can’t reach the server/);

    services.apiUrl = demo.url;
    pressGoogleButton(idToken, null);
    await waitForRoute('Circles');
    expect(useSessionStore.getState().session.user.displayName).toBe('Noa');
});

test('secure storage that throws once leaves the user signed in and the queue intact', async () => {
    const { token, user } = await createHttpClient(
        demo.url,
        () => null,
    )({
        method: 'POST',
        path: '/v1/auth/sessions',
        body: {
            provider: 'google',
            idToken: await issueIdToken(createUuid()),
            displayName: 'Noa',
        },
    });
    const sendRequest = createHttpClient(demo.url, () => token);
    const circle = await sendRequest({
        method: 'POST',
        path: '/v1/circles',
        body: {
            id: createUuid(),
            patientName: 'Test patient',
            timezone: 'UTC',
        },
    });
    const entry = {
        formatVersion: 1,
        id: createUuid(),
        sequence: 1,
        circleId: circle.id,
        name: 'circle.setStatusNote',
        input: { statusNote: 'Queued' },
        queuedAt: new Date().toISOString(),
    };
    await AsyncStorage.setItem(
        `marva/queue/${user.id}/${entry.id}`,
        JSON.stringify(entry),
    );
    await writeStoredAccount({
        user,
        circles: [circle],
        activeCircleId: circle.id,
    });
    await writeToken(token);

    getItemAsync.mockRejectedValueOnce(new Error('the keychain is locked'));
    renderApp();
    await waitForRoute('Today');
    await waitFor(async () =>
        expect(
            (await sendRequest({ path: '/v1/circles' })).items[0].statusNote,
        ).toBe('Queued'),
    );
});
