const { fork } = require('node:child_process');

module.exports = async function startDemoServer() {
    const child = fork(require.resolve('./demo-server.ts'), {
        execArgv: ['--import', 'tsx'],
    });
    const demo = await new Promise((resolve, reject) => {
        child
            .once('message', resolve)
            .once('exit', (code) =>
                reject(new Error(`the demo server exited with code ${code}`)),
            );
    });
    process.env.DEMO_SERVER = JSON.stringify(demo);
    child.unref();
    child.channel.unref();
};
