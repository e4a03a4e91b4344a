import { TEST_ENVIRONMENT } from '@chamberline/test/server/test-environment';
import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const VALID_ENVIRONMENT = { ...TEST_ENVIRONMENT, DATABASE_URL: 'postgres://localhost/chamberline' };

test('names every missing setting at once', () => {
  expect(() => parseSettings({})).toThrow(
    /DATABASE_URL.*PUBLIC_URL.*OFFICE_TOKEN.*AUTH_SECRET.*SMTP_URL.*MAIL_FROM.*CHAMBER_NAME.*CHAMBER_PHONE.*CHAMBER_EMAIL.*CHAMBER_COUNTRY.*CHAMBER_TIME_ZONE/s,
  );
});

test.each([
  [{ PUBLIC_URL: 'http://chamber.example' }, 'PUBLIC_URL: Must be https'],
  [{ PUBLIC_URL: 'https://chamber.example' }, 'TRUST_PROXY: Required'],
  [{ TRUST_PROXY: 'false' }, 'TRUST_PROXY: Must be'],
  [{ OFFICE_TOKEN: 'short' }, 'OFFICE_TOKEN: Must have at least 32'],
  [{ CHAMBER_COUNTRY: 'Austria' }, 'CHAMBER_COUNTRY: Must be'],
  [{ CHAMBER_TIME_ZONE: 'Vienna' }, 'CHAMBER_TIME_ZONE: Must be'],
  [{ LEDGER_RPC_URL: 'http://127.0.0.1:8545' }, 'LEDGER_PRIVATE_KEY: Required'],
])('rejects %o', (overrides, expectedMessage) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, ...overrides })).toThrow(expectedMessage);
});

test('an empty optional setting takes its default', () => {
  expect(parseSettings({ ...VALID_ENVIRONMENT, PORT: '', HOST: ' ' })).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
  });
});

test('TRUST_PROXY takes a list of addresses and ranges', () => {
  const settings = parseSettings({ ...VALID_ENVIRONMENT, TRUST_PROXY: '127.0.0.0/8, ::1' });
  expect(settings.TRUST_PROXY).toEqual(['127.0.0.0/8', '::1']);
});
