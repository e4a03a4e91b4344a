import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import type { ServiceMode } from '../server/smtp-server';

/** Forwards a loopback port to `targetUrl`. `url` is the same address through the proxy. */
export async function startTcpProxy(targetUrl: string, defaultPort?: number) {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let mode: ServiceMode = 'accept';
  let blockedConnectionCount = 0;

  const server = createServer({ noDelay: true }, (client) => {
    clientSockets.add(client);
    client.on('close', () => clientSockets.delete(client)).on('error', () => {});
    if (mode === 'accept') {
      const upstream = connect(Number(target.port || defaultPort), target.hostname).setNoDelay();
      pipeline(client, upstream, client, () => {});
      return;
    }
    blockedConnectionCount += 1;
    if (mode === 'refuse') client.resetAndDestroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const closeConnections = () => clientSockets.forEach((socket) => socket.destroy());

  return {
    url: proxyUrl.href,
    getBlockedConnectionCount: () => blockedConnectionCount,
    /** An outage closes the open connections. One that hangs still hangs after the outage. */
    setMode(nextMode: ServiceMode) {
      mode = nextMode;
      if (mode !== 'accept') closeConnections();
    },
    async stop() {
      closeConnections();
      await once(server.close(), 'close');
    },
  };
}
