import { addEventListener, configure } from '@react-native-community/netinfo';
import { impactAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import { subscribeToForeground } from './app-activity';
import { playLightHaptic } from './haptics';
import { subscribeToNetworkChange } from './network';

jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics', () => ({
    ImpactFeedbackStyle: { Light: 'light' },
    impactAsync: jest.fn(),
}));

test('network changes are reported, and the reachability probe never runs', () => {
    const listener = jest.fn();
    subscribeToNetworkChange(listener);
    addEventListener.mock.lastCall[0]({ isConnected: true });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('only a return to the foreground is reported', () => {
    const listener = jest.fn();
    subscribeToForeground(listener);
    for (const state of ['inactive', 'background', 'active'])
        AppState.addEventListener.mock.lastCall[1](state);
    expect(listener).toHaveBeenCalledTimes(1);
});

test('the rejection of a device without a haptic engine is handled', () => {
    const rejection = Promise.reject(new Error('haptics are unavailable'));
    const handleRejection = jest.spyOn(rejection, 'catch');
    impactAsync.mockReturnValueOnce(rejection);
    playLightHaptic();
    expect(impactAsync).toHaveBeenCalledWith('light');
    expect(handleRejection).toHaveBeenCalledTimes(1);
});
