import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Serves a web export as a single-page app, using `.gz` files where they exist. */
export async function startStaticServer(directory: string) {
  const server = createServer(sirv(directory, { single: true, gzip: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => server.close() };
}
