import { fromEpochMs, type Instant } from '@marva/domain/time/zoned-time';
import type { Clock, ServerServices } from '@marva/server/context';
import { createSocketPushSender } from '@marva/server/modules/notifications/push-sender';
import type { PushMessage } from '@marva/server/sync/notification-store';
import {
    createLocalJWKSet,
    exportJWK,
    generateKeyPair,
    SignJWT,
    type JWTPayload,
} from 'jose';
import { fakePurchaseVerifier } from './purchase-verifier';

const ISSUER = 'marva-dev-issuer';
const AUDIENCE = 'marva-dev-app';
const ID_TOKEN_LIFETIME_SECONDS = 3600;

interface SettableClock extends Clock {
    /** The clock continues from `now`; null returns it to the system time. */
    setNow(now: Instant | null): void;
}

export interface DevServices {
    services: ServerServices;
    clock: SettableClock;
    pushMessages: PushMessage[];
    /** Signs a token that provider `google` accepts; `claims` override the valid defaults. */
    issueIdToken(claims: JWTPayload): Promise<string>;
}

function createSettableClock(): SettableClock {
    let offsetMs = 0;
    return {
        getNow: () => fromEpochMs(Date.now() + offsetMs),
        setNow(now) {
            offsetMs = now ? Date.parse(now) - Date.now() : 0;
        },
    };
}

export async function createDevServices(): Promise<DevServices> {
    const clock = createSettableClock();
    const pushMessages: PushMessage[] = [];
    const { publicKey, privateKey } = await generateKeyPair('RS256');
    const getKey = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });

    return {
        clock,
        pushMessages,
        issueIdToken(claims) {
            const exp =
                Math.floor(Date.parse(clock.getNow()) / 1000) +
                ID_TOKEN_LIFETIME_SECONDS;
            return new SignJWT({ iss: ISSUER, aud: AUDIENCE, exp, ...claims })
                .setProtectedHeader({ alg: 'RS256' })
                .sign(privateKey);
        },
        services: {
            clock,
            identityProviders: {
                google: { issuers: [ISSUER], audiences: [AUDIENCE], getKey },
            },
            purchaseVerifier: fakePurchaseVerifier,
            createPushSender(db, io) {
                const sender = createSocketPushSender(db, io);
                return {
                    ...sender,
                    send(userIds, title, body) {
                        pushMessages.push({ userIds, title, body });
                        return sender.send(userIds, title, body);
                    },
                };
            },
        },
    };
}
