const { fork } = require('node:child_process');

module.exports = async function startDemoProcess() {
    const child = fork(require.resolve('./demo-servers.ts'), {
        execArgv: ['--import', 'tsx'],
    });
    const message = await new Promise((resolve, reject) => {
        child
            .once('message', resolve)
            .once('exit', (code) =>
                reject(new Error(`demo-servers.ts exited with code ${code}`)),
            );
    });
    process.env.DEMO_SERVERS = JSON.stringify(message);
    globalThis.demoProcess = child;
};
