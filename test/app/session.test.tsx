import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { redirectSystemPath } from '@/app/+native-intent';
import { refuseWith } from '../memory-server/memory-server';
import { MESSAGE, THREAD } from '../memory-server/records';
import {
  advanceTime,
  enterText,
  launchApp,
  launchAppAsMember,
  pressControl,
  push,
  relaunchApp,
  server,
  setNetwork,
  storeSessionInKeychain,
} from './support/app-driver';
import { device } from './support/device';

const THREAD_ROUTES = ['GET /threads', 'GET /threads/{id}', 'GET /threads/{id}/messages'];

function expireAccessToken() {
  for (const routeName of THREAD_ROUTES) {
    server.setBehaviour(routeName, ({ headers }) =>
      headers.Authorization === 'Bearer access-1' ? refuseWith(401, 'unauthorized') : {},
    );
  }
}

test('a reinstall starts as a guest although the keychain holds tokens', async () => {
  storeSessionInKeychain();
  await launchApp('/mailbox');
  expect(screen.getByText('Sign in to use your mailbox')).toBeOnTheScreen();
  expect(device.keychain.size).toBe(0);
});

test('sign-in uses PKCE and the native redirect URI', async () => {
  await launchApp('/mailbox');
  await pressControl('Sign in');
  const parameters = new URL(device.openAuthSessionAsync.mock.lastCall[0]).searchParams;
  expect(parameters.get('code_challenge_method')).toBe('S256');
  expect(parameters.get('redirect_uri')).toBe('chamberline://sign-in/callback');
  expect(screen.getByText(THREAD.subject)).toBeOnTheScreen();
});

test.each([
  ['chamberline://sign-in/callback?code=1', false, null],
  ['chamberline://sign-in/callback?code=1', true, '/'],
  ['chamberline://contacts/anna', false, 'chamberline://contacts/anna'],
])('the system link %s (initial: %s) routes to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});

test('three 401s at once cause one refresh and three retries', async () => {
  expireAccessToken();
  server.setBehaviour('POST /oauth/token', { delayMs: 1000 });
  await launchAppAsMember(`/mailbox/${THREAD.id}`);
  await advanceTime(1000);
  expect(server.getRequests('POST /oauth/token')).toHaveLength(1);
  expect(THREAD_ROUTES.map((routeName) => server.getRequests(routeName).length)).toEqual([2, 2, 2]);
  expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
});

test.each([
  ['a 503', refuseWith(503, 'database_unavailable')],
  ['a lost reply', { isUnreachable: true }],
])('%s during a refresh does not sign the member out', async (_name, behaviour) => {
  expireAccessToken();
  server.setBehaviour('POST /oauth/token', behaviour);
  await launchAppAsMember('/mailbox');
  await relaunchApp('/profile');
  expect(screen.getByText('alex@member.example')).toBeOnTheScreen();
});

test('a refused refresh leads to Sign-in and back to the draft', async () => {
  await launchAppAsMember('/mailbox/new');
  await enterText('Subject', 'Half written');
  expireAccessToken();
  server.setBehaviour('POST /oauth/token', ({ data }) =>
    data.includes('refresh_token')
      ? { refusal: { status: 400, body: { error: 'invalid_grant' } } }
      : {},
  );
  await advanceTime(60_000);
  expect(screen).toHavePathname('/sign-in');
  await pressControl('Sign in');
  expect(screen).toHavePathname('/mailbox/new');
  expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
});

test('an offline sign-out revokes the refresh token once the device is online again', async () => {
  await launchAppAsMember('/profile');
  await setNetwork({ isConnected: false });
  await pressControl('Sign out');
  await relaunchApp();
  await setNetwork({ isConnected: true });
  expect(server.getRequests('POST /oauth/revoke')[0].data).toContain('token=refresh-1');
  expect([...device.keychain.values()].join()).not.toContain('refresh-1');
});

test('sign-out deletes the stored mailbox cache', async () => {
  await launchAppAsMember('/mailbox');
  await pressControl('Profile');
  expect(await AsyncStorage.getItem('chamberline/query-cache')).toContain(THREAD.subject);
  await pressControl('Sign out');
  expect(await AsyncStorage.getItem('chamberline/query-cache')).not.toContain(THREAD.subject);
});

test('push permission is not requested at launch', async () => {
  await launchAppAsMember();
  expect(push.register).not.toHaveBeenCalled();
});

test('sign-in registers the device for push', async () => {
  await launchApp('/mailbox');
  await pressControl('Sign in');
  expect(JSON.parse(server.getRequests('PUT /push-tokens')[0].data).token).toBe('push-1');
});

test('with push permission denied, the mailbox works and says that alerts are off', async () => {
  push.permissionState.mockResolvedValue('denied');
  await launchAppAsMember('/mailbox');
  expect(screen.getByText(/^Alerts are off/)).toBeOnTheScreen();
  expect(screen.getByText(THREAD.subject)).toBeOnTheScreen();
});

test('a push tapped on a cold start opens its thread once, after the tokens load', async () => {
  push.onReceive.mockImplementation((handler) => {
    handler({ target: { type: 'thread', id: THREAD.id }, wasTapped: true });
    return () => {};
  });
  await launchAppAsMember();
  expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen).toHavePathname('/mailbox');
});
