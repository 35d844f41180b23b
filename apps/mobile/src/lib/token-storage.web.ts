const TOKEN_KEY = 'marva/session-token';

export async function readToken(): Promise<string | null> {
    return localStorage.getItem(TOKEN_KEY);
}

export async function writeToken(token: string | null): Promise<void> {
    if (token) localStorage.setItem(TOKEN_KEY, token);
    else localStorage.removeItem(TOKEN_KEY);
}
