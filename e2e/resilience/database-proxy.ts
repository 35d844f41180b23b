import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** Starts a TCP proxy in front of the test's own database. While unreachable, it resets every connection. */
export async function startDatabaseProxy(databaseUrl) {
    const { hostname, port } = new URL(databaseUrl);
    const sockets = new Set();
    let isReachable = true;
    const proxy = createServer({ noDelay: true }, (socket) => {
        if (!isReachable) return void socket.resetAndDestroy();
        sockets.add(socket);
        const upstream = connect({
            host: hostname,
            port: Number(port || 5432),
            noDelay: true,
        });
        pipeline(socket, upstream, socket, () => sockets.delete(socket));
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    function setReachable(value) {
        isReachable = value;
        if (!isReachable) for (const socket of sockets) socket.destroy();
    }
    onTestFinished(() => {
        setReachable(false);
        proxy.close();
    });
    const url = new URL(databaseUrl);
    url.host = `127.0.0.1:${proxy.address().port}`;
    return { url: url.href, setReachable };
}
