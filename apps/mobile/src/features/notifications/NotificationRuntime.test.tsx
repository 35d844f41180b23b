import {
    demo,
    issueIdToken,
    renderApp,
    renderSignedInApp,
    waitForRoute,
} from '../../testing/render-app';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
    BackgroundTaskResult,
    registerTaskAsync,
    unregisterTaskAsync,
} from 'expo-background-task';
import { systemState } from 'expo-notifications';
import { definedTasks } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { setServices } from '../../services';
import { useSessionStore } from '../../stores/session-store';
import { refreshAccount } from '../auth/account';
import { signIn, signOut } from '../auth/session';

/** Leaves a signed-in session without any mounted component. */
async function startHeadlessSession(role) {
    setServices({ apiUrl: demo.url });
    useSessionStore.setState({ isRestored: true, token: null });
    await signIn({
        provider: 'google',
        idToken: await issueIdToken(`demo-${role}`),
    });
    await refreshAccount();
}

test('a caregiver gets 64 dated reminders, and signing out cancels them and the background task', async () => {
    await renderSignedInApp('caregiver');
    await waitFor(() => expect(systemState.scheduled.size).toBe(64));
    for (const { trigger } of systemState.scheduled.values()) {
        expect(trigger).toMatchObject({ type: 'date', channelId: 'reminders' });
        expect(trigger.date).toBeGreaterThan(Date.now());
    }
    expect(Object.keys(systemState.channels)).toEqual(
        Platform.OS === 'android' ? ['reminders', 'updates'] : [],
    );
    const [taskName] = definedTasks.keys();
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
        minimumInterval: 15,
    });

    await act(() => signOut());
    expect([systemState.scheduled.size, systemState.displayed.length]).toEqual([
        0, 0,
    ]);
    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

test('after a refused prompt, nothing is scheduled and the banner opens the system settings', async () => {
    systemState.permission = { status: 'undetermined', canAskAgain: true };
    systemState.promptResult = { status: 'denied', canAskAgain: false };
    jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderSignedInApp('caregiver');
    await screen.findByText('Reminders are off on this device.');
    await waitFor(() => {
        fireEvent.press(screen.getByText('Turn on'));
        expect(Linking.openSettings).toHaveBeenCalled();
    });
    expect(systemState.permission.status).toBe('denied');
    expect([systemState.scheduled.size, systemState.displayed.length]).toEqual([
        0, 0,
    ]);
});

test('the background task shows an alert once and plans reminders without a mounted app', async () => {
    await startHeadlessSession('admin');
    const [runTask] = definedTasks.values();
    expect([await runTask(), await runTask()]).toEqual([
        BackgroundTaskResult.Success,
        BackgroundTaskResult.Success,
    ]);
    expect(
        systemState.displayed.filter(
            ({ content }) => content.title === 'A new note was added',
        ),
    ).toHaveLength(1);
    expect(systemState.scheduled.size).toBe(64);
});

test('the tap that launched the app opens its path', async () => {
    await startHeadlessSession('family');
    const target = JSON.stringify({
        circleId: useSessionStore.getState().session.activeCircleId,
        path: '/tasks?view=routine',
    });
    systemState.lastResponse = {
        notification: { request: { content: { data: { target } } } },
    };
    renderApp();
    await waitForRoute('Tasks');
    expect(await screen.findAllByTestId('routine-row')).toHaveLength(4);
    expect(systemState.lastResponse).toBeNull();
});
