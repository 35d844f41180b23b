import path from 'node:path';
import { readConfig } from './config';
import { createIdentityProviders } from './modules/auth/identity-providers';
import { unavailablePurchaseVerifier } from './modules/chat/purchase-verifier';
import { createSocketPushSender } from './modules/notifications/push-sender';
import { runEntryPoint, serveUntilSignal } from './process';
import { createServer } from './server';

runEntryPoint(async () => {
    const config = readConfig(
        process.env,
        path.resolve(__dirname, '../../mobile/dist/web'),
    );
    const server = await createServer(config, {
        clock: { getNow: () => new Date().toISOString() },
        identityProviders: createIdentityProviders(config),
        createPushSender: createSocketPushSender,
        purchaseVerifier: unavailablePurchaseVerifier,
    });
    await serveUntilSignal(server);
});
