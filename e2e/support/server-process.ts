import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Builds the production server and returns the path of the file that `npm start` runs. */
export function buildProductionServer() {
    execSync('npm run build -w apps/server', {
        cwd: ROOT_DIRECTORY,
        stdio: 'pipe',
    });
    return path.join(ROOT_DIRECTORY, 'apps/server/dist/main.js');
}

export function getProductionEnvironment(databaseUrl) {
    return {
        DATABASE_URL: databaseUrl,
        SESSION_SECRET: 'a-session-secret-for-tests-and-benchmarks',
        PUBLIC_URL: 'https://marva.invalid',
        RECEIPT_DIRECTORY: path.join(tmpdir(), 'marva-process-receipts'),
        GOOGLE_CLIENT_IDS: 'test-client-id',
    };
}

/** Runs Node with `nodeArguments` on a free loopback port, in a directory without a `.env` file. `output` collects stdout and stderr. */
export function spawnServer(nodeArguments, environment) {
    const child = spawn(process.execPath, nodeArguments, {
        cwd: __dirname,
        env: {
            PATH: process.env.PATH,
            HOST: '127.0.0.1',
            PORT: '0',
            LOG_LEVEL: 'info',
            ...environment,
        },
    });
    const serverProcess = {
        child,
        output: '',
        exitCode: once(child, 'close').then(([code]) => code),
        sendSignal(signal) {
            child.kill(signal);
            return serverProcess.exitCode;
        },
    };
    for (const stream of [child.stdout, child.stderr])
        stream.on('data', (chunk) => (serverProcess.output += chunk));
    return serverProcess;
}

/** As `spawnServer`, but resolves once the process has logged its port, and adds `port` and `url`. */
export async function startServerProcess(nodeArguments, environment) {
    const serverProcess = spawnServer(nodeArguments, environment);
    const port = await new Promise((resolve, reject) => {
        serverProcess.child.stdout.on('data', () => {
            const match = /"port":(\d+)/.exec(serverProcess.output);
            if (match) resolve(match[1]);
        });
        void serverProcess.exitCode.then((code) =>
            reject(
                new Error(
                    `the server exited with code ${code}: ${serverProcess.output}`,
                ),
            ),
        );
    });
    return Object.assign(serverProcess, {
        port,
        url: `http://127.0.0.1:${port}`,
    });
}
