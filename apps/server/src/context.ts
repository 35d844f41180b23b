import type { Instant } from '@marva/domain/time/zoned-time';
import type { IdentityProviderName } from '@marva/domain/users/user';
import type { CryptoKey } from 'jose';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Socket, Server as SocketServer } from 'socket.io';
import type { ServerConfig } from './config';
import type { Database } from './db/database';
import type { Route } from './http/route';
import type { Session } from './http/sessions';
import type { IdentityProvider } from './modules/auth/identity-providers';
import type { PurchaseVerifier } from './modules/chat/purchase-verifier';
import type { PushSender } from './modules/notifications/push-sender';
import type { CommitAnnouncer } from './sync/commit-announcer';
import type { CircleWriteHook } from './sync/write-circle';

export interface Clock {
    getNow(): Instant;
}

/** The outside world, passed in by an entry point. */
export interface ServerServices {
    clock: Clock;
    identityProviders: Partial<Record<IdentityProviderName, IdentityProvider>>;
    createPushSender(db: Database, io: SocketServer): PushSender;
    purchaseVerifier: PurchaseVerifier;
}

export interface ServerContext extends Omit<
    ServerServices,
    'createPushSender'
> {
    config: ServerConfig;
    db: Database;
    pool: Pool;
    io: SocketServer;
    commitAnnouncer: CommitAnnouncer;
    logger: Logger;
    pushSender: PushSender;
    sessionKey: CryptoKey;
    modules: readonly ServerModule[];
}

/** What one area adds to the server beyond the routes generated from its records and mutations. */
export interface ServerModule {
    routes?: Route[];
    /** Idempotent jobs by name, run once a minute. Each reads only due rows and catches up after downtime. */
    sweeps?: Record<string, (context: ServerContext) => Promise<void>>;
    /** Runs inside the transaction of every write to a circle. */
    onCircleWrite?: CircleWriteHook;
    onSocketConnection?(
        context: ServerContext,
        socket: Socket,
        session: Session,
    ): void;
}
