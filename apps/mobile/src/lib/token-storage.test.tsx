import * as SecureStore from 'expo-secure-store';
import { readToken, writeToken } from './token-storage';

jest.mock('expo-secure-store', () => {
    const items = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
        getItemAsync: async (key) => items.get(key) ?? null,
        setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
        deleteItemAsync: async (key) => void items.delete(key),
    };
});

test('the token is stored under a valid key for this device only, and removed by null', async () => {
    await writeToken('token');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
        expect.stringMatching(/^[\w.-]+$/),
        'token',
        { keychainAccessible: 1 },
    );
    expect(await readToken()).toBe('token');
    await writeToken(null);
    expect(await readToken()).toBeNull();
});
