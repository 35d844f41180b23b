const { once } = require('node:events');

/** Waits until the child process has dropped its databases. */
module.exports = async function stopDemoProcess() {
    globalThis.demoProcess.disconnect();
    await once(globalThis.demoProcess, 'exit');
};
