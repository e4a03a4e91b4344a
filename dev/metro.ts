import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { spawnExpoCli } from './expo-cli';

export const APP_PORT = 8081;
const FORWARDED_METRO_PORT = 8082;
const METRO_ADDRESS = '127.0.0.1';

/** Metro binds to loopback or to every interface, so one other address needs a forwarder. */
async function forwardToMetro(host: string): Promise<void> {
  const forwarder = createServer((client) => {
    pipeline(client, connect(FORWARDED_METRO_PORT, METRO_ADDRESS), client, () => {});
  });
  await once(forwarder.listen(APP_PORT, host), 'listening');
}

export async function startMetro(appUrl: string, apiUrl: string): Promise<ChildProcess> {
  const { hostname } = new URL(appUrl);
  const isForwarded = hostname !== 'localhost';
  if (isForwarded) await forwardToMetro(hostname);
  const metroPort = isForwarded ? FORWARDED_METRO_PORT : APP_PORT;
  return spawnExpoCli(['start', '--localhost', '--port', String(metroPort)], {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PACKAGER_PROXY_URL: appUrl,
  });
}
