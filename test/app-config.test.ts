import { execSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import germanTexts from '../mobile/permissions/de.json' with { type: 'json' };
import englishTexts from '../mobile/permissions/en.json' with { type: 'json' };

let nativeConfig;
beforeAll(() => {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execSync('npx expo config --type introspect --json', { cwd: 'mobile', env });
  nativeConfig = JSON.parse(output.toString())._internal.modResults;
});

test('iOS declares exactly the permissions that have our own text', () => {
  const usageTexts = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageTexts)).toEqual(englishTexts.ios);
});

test('every permission text has a German translation', () => {
  expect(Object.keys(germanTexts.ios)).toEqual(Object.keys(englishTexts.ios));
});

test('Android requests only the permissions that the app uses', () => {
  const permissionNames = nativeConfig.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_CONTACTS',
  ]);
});
