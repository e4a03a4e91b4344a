import { once } from 'node:events';
import { resolve } from 'node:path';
import { spawnExpoCli } from '@chamberline/dev/expo-cli';
import { TEST_ENVIRONMENT } from '../../server/test-environment';

export const DEV_EXPORT_DIRECTORY = resolve(import.meta.dirname, '../../../dev/dist');

export default async function exportDevApp() {
  const environment = { EXPO_PUBLIC_API_URL: TEST_ENVIRONMENT.PUBLIC_URL };
  const [exitCode] = await once(spawnExpoCli(['export', '--platform', 'web'], environment), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}
