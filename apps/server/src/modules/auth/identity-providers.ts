import { createAuthenticationError, DomainError } from '@marva/domain/errors';
import type { Instant } from '@marva/domain/time/zoned-time';
import type {
    IdentityProviderName,
    SignInInput,
} from '@marva/domain/users/user';
import {
    createRemoteJWKSet,
    errors,
    jwtVerify,
    type JWTVerifyGetKey,
} from 'jose';
import type { IdentityConfig } from '../../config';
import {
    APPLE_ORIGIN,
    createAppleGrants,
    type GrantService,
} from './apple-grants';

export interface IdentityProvider {
    issuers: string[];
    /** The client ids of the iOS, Android and web apps. */
    audiences: string[];
    getKey: JWTVerifyGetKey;
    /** Present for a provider whose grant must be revoked when the account is deleted. */
    grants?: GrantService;
}

interface Identity {
    subject: string;
    audience: string;
    name: string | undefined;
}

export function createIdentityProviders(
    config: IdentityConfig,
): Record<IdentityProviderName, IdentityProvider> {
    return {
        apple: {
            issuers: [APPLE_ORIGIN],
            audiences: config.appleClientIds,
            getKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
            grants: config.appleKey
                ? createAppleGrants(config.appleKey)
                : undefined,
        },
        google: {
            issuers: ['https://accounts.google.com', 'accounts.google.com'],
            audiences: config.googleClientIds,
            getKey: createRemoteJWKSet(
                new URL('https://www.googleapis.com/oauth2/v3/certs'),
            ),
        },
    };
}

/** jose reports an unreachable or malformed key set as a fetch error, a timeout or its generic error. */
function isKeySetFailure(error: unknown): boolean {
    return (
        !(error instanceof errors.JOSEError) ||
        ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'].includes(
            error.code,
        )
    );
}

/** Verifies the signature, issuer, audience, expiry and nonce of an ID token. */
export async function verifyIdToken(
    provider: IdentityProvider | undefined,
    input: SignInInput,
    now: Instant,
): Promise<Identity> {
    if (!provider?.audiences.length)
        throw createAuthenticationError(
            `provider "${input.provider}" is not configured`,
        );
    const { payload } = await jwtVerify<{ sub: string }>(
        input.idToken,
        provider.getKey,
        {
            algorithms: ['RS256'],
            issuer: provider.issuers,
            audience: provider.audiences,
            requiredClaims: ['sub', 'exp'],
            currentDate: new Date(now),
            clockTolerance: 30,
        },
    ).catch((error: Error) => {
        throw isKeySetFailure(error)
            ? new DomainError(
                  503,
                  'unavailable',
                  `the keys of provider "${input.provider}" are unavailable`,
              )
            : createAuthenticationError(
                  `idToken was refused: ${error.message}`,
              );
    });
    if ((payload.nonce ?? null) !== (input.nonce ?? null)) {
        throw createAuthenticationError(
            'nonce does not match the nonce claim of idToken',
        );
    }
    return {
        subject: payload.sub,
        audience: String(payload.aud),
        name: typeof payload.name === 'string' ? payload.name : undefined,
    };
}
