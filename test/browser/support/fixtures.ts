import { loadSampleChamber } from '@chamberline/dev/sample/load-sample-chamber';
import { registerStaffDesk } from '@chamberline/dev/staff-desk/routes';
import { test as baseTest, expect } from '@playwright/test';
import { findFreePort } from '../../server/test-environment';
import { startTestServer, type TestServer } from '../../server/test-server';
import { getLaunchOptions } from './chromium';
import { DEV_EXPORT_DIRECTORY } from './export-dev-app';
import { startStaticServer } from './static-server';

// Chromium logs every failed request, which tests of outages and refusals cause on purpose.
const EXPECTED_CONSOLE_MESSAGE = /^Failed to load resource/;

interface TestFixtures {
  /** The real server with the sample chamber, on a fresh database. */
  server: TestServer;
  consoleCheck: void;
}

export const test = baseTest.extend<TestFixtures, { ports: { apiPort: number; appPort: number } }>({
  ports: [
    async ({}, use) => {
      const appServer = await startStaticServer(DEV_EXPORT_DIRECTORY);
      await use({ apiPort: await findFreePort(), appPort: appServer.port });
      appServer.stop();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ ports }, use) => use(getLaunchOptions(ports)), { scope: 'worker' }],

  server: [
    async ({ ports }, use) => {
      const server = await startTestServer();
      await registerStaffDesk(server.app, server.context, server.standIns);
      await loadSampleChamber(server.context);
      await server.app.listen({ host: '127.0.0.1', port: ports.apiPort });
      await use(server);
      server.app.server.closeAllConnections();
      await server.stop();
    },
    { auto: true },
  ],

  consoleCheck: [
    async ({ context }, use) => {
      const problems: string[] = [];
      context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !EXPECTED_CONSOLE_MESSAGE.test(message.text()))
          problems.push(message.text());
      });
      await use();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
