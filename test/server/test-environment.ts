import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { SAMPLE_CHAMBER_ENVIRONMENT } from '@chamberline/dev/sample/chamber';

export const TEST_ENVIRONMENT = {
  ...SAMPLE_CHAMBER_ENVIRONMENT,
  PUBLIC_URL: 'http://localhost:4000',
  WEB_APP_URL: 'http://localhost:8081',
  OFFICE_TOKEN: 'office-token-for-tests-0123456789abcdef',
  AUTH_SECRET: 'auth-secret-for-tests-0123456789abcdef',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  LOG_LEVEL: process.env.TEST_LOG_LEVEL ?? 'silent',
  RATE_LIMIT_PER_MINUTE: '100000000',
};

export const OFFICE_HEADERS = { authorization: `Bearer ${TEST_ENVIRONMENT.OFFICE_TOKEN}` };

export async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
