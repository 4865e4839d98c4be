import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds `server` and returns its port. Port 0 selects a free one; without `host`, every interface is bound. */
export async function bindServer(server, { host, port = 0 } = {}) {
  await once(server.listen(port, host), 'listening');
  return server.address().port;
}

export async function closeServer(server) {
  await once(server.close(), 'close');
}

export async function findFreePort() {
  const server = net.createServer();
  const port = await bindServer(server, { host: LOOPBACK_HOST });
  await closeServer(server);
  return port;
}

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = net.connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}
