import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { applyLayoutDirection } from './layout-direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual(
        '@react-native-async-storage/async-storage/jest/async-storage-mock',
    ),
);

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

/** React Native reads the forced direction when the app starts. */
function restartApp(locale) {
    I18nManager.isRTL = forceRtl.mock.lastCall[0];
    return applyLayoutDirection(locale);
}

beforeEach(async () => {
    jest.clearAllMocks();
    I18nManager.isRTL = false;
    await AsyncStorage.clear();
});

test('each change of direction reloads once, and a change within a direction does not', async () => {
    const reloadCounts = [];
    for (const locale of ['ru', 'he', 'ar', 'en', 'he']) {
        await applyLayoutDirection(locale);
        await restartApp(locale);
        reloadCounts.push(reloadAppAsync.mock.calls.length);
    }
    expect(reloadCounts).toEqual([0, 1, 1, 2, 3]);
    expect(I18nManager.isRTL).toBe(true);
});

test('English on a phone set to Hebrew disallows the mirrored layout', async () => {
    I18nManager.isRTL = true;
    const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
    await applyLayoutDirection('en');
    expect(allowRtl).toHaveBeenLastCalledWith(false);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a host that ignores forceRTL causes no reload loop', async () => {
    for (let startCount = 0; startCount < 3; startCount++)
        await applyLayoutDirection('ar');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
