import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { TEST_ENVIRONMENT } from '../../server/test-environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/**
 * An export has its API address compiled in. Chromium maps the two fixed addresses to free ports,
 * so that workers run in parallel and beside `npm run dev`. No other host resolves.
 */
export function getLaunchOptions({ apiPort, appPort }: { apiPort: number; appPort: number }) {
  const hostRules = [
    `MAP ${new URL(TEST_ENVIRONMENT.PUBLIC_URL).host} 127.0.0.1:${apiPort}`,
    `MAP ${new URL(TEST_ENVIRONMENT.WEB_APP_URL).host} 127.0.0.1:${appPort}`,
    'MAP * ~NOTFOUND',
  ];
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=${hostRules.join(',')}`, '--no-proxy-server', '--disable-quic'],
  };
}
