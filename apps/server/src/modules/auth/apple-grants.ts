import { importPKCS8, SignJWT } from 'jose';
import type { IdentityConfig } from '../../config';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 5_000;

export interface GrantService {
    /** Exchanges a sign-in's authorization code for an opaque grant. */
    exchangeCode(authorizationCode: string, clientId: string): Promise<string>;
    revokeGrant(grant: string): Promise<void>;
}

interface AppleGrant {
    clientId: string;
    refreshToken: string;
}

/** A client of the token and revocation endpoints of Sign in with Apple at `origin`. */
export function createAppleGrants(
    key: NonNullable<IdentityConfig['appleKey']>,
    origin: string = APPLE_ORIGIN,
): GrantService {
    async function postForm(
        path: string,
        clientId: string,
        fields: Record<string, string>,
    ): Promise<Response> {
        const clientSecret = await new SignJWT()
            .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
            .setIssuer(key.teamId)
            .setSubject(clientId)
            .setAudience(APPLE_ORIGIN)
            .setIssuedAt()
            .setExpirationTime('5m')
            .sign(await importPKCS8(key.privateKey, 'ES256'));
        const response = await fetch(origin + path, {
            method: 'POST',
            body: new URLSearchParams({
                client_id: clientId,
                client_secret: clientSecret,
                ...fields,
            }),
            signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
        });
        if (!response.ok)
            throw new Error(
                `POST ${path} at Apple returned status ${response.status}`,
            );
        return response;
    }

    return {
        async exchangeCode(authorizationCode, clientId) {
            const response = await postForm('/auth/token', clientId, {
                grant_type: 'authorization_code',
                code: authorizationCode,
            });
            const { refresh_token: refreshToken } = (await response.json()) as {
                refresh_token: string;
            };
            return JSON.stringify({
                clientId,
                refreshToken,
            } satisfies AppleGrant);
        },
        async revokeGrant(grant) {
            const { clientId, refreshToken } = JSON.parse(grant) as AppleGrant;
            await postForm('/auth/revoke', clientId, {
                token: refreshToken,
                token_type_hint: 'refresh_token',
            });
        },
    };
}
