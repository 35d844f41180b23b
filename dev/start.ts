import { runEntryPoint } from '@marva/server/process';
import { concurrently } from 'concurrently';
import { readDevConfig } from './server/dev-server';
import { prepareDatabase } from './server/prepare-database';

runEntryPoint(async () => {
    await prepareDatabase();
    const appPort = Number(process.env.APP_PORT || 8081);
    const { result } = concurrently(
        [
            { name: 'server', command: 'tsx dev/server/main.ts' },
            {
                name: 'app',
                command: `expo start --port ${appPort} --host ${process.env.HOST ? 'lan' : 'localhost'}`,
                cwd: __dirname,
                env: {
                    EXPO_PUBLIC_API_URL: readDevConfig().publicUrl,
                    EXPO_OFFLINE: '1',
                    EXPO_NO_TELEMETRY: '1',
                    EXPO_UNSTABLE_HEADLESS: '1',
                    BROWSER: 'none',
                },
            },
        ],
        { killOthersOn: ['failure', 'success'] },
    );
    console.log(`Open Marva at http://localhost:${appPort}`);
    await result.catch(() => {
        process.exitCode = 1;
    });
});
