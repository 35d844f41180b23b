import {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    deleteItemAsync,
    getItemAsync,
    setItemAsync,
} from 'expo-secure-store';

const TOKEN_KEY = 'marva.session-token';
// Background tasks read the token while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
    return getItemAsync(TOKEN_KEY, OPTIONS);
}

export function writeToken(token: string | null): Promise<void> {
    return token
        ? setItemAsync(TOKEN_KEY, token, OPTIONS)
        : deleteItemAsync(TOKEN_KEY, OPTIONS);
}
