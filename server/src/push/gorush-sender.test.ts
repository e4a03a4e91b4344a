import { startPushGateway } from '@chamberline/test/server/push-gateway';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createGorushSender } from './gorush-sender';

const PUSH = {
  token: 'device-token',
  platform: 'ios',
  title: 'Chamber',
  body: 'You have a new message.',
  target: { type: 'thread', id: '0b9c3c0e-6f0a-4c57-9d53-0d3c6f1f8a11' },
};

async function startSender({
  timeoutMs = undefined,
  enabledPlatforms = undefined,
  path = '',
} = {}) {
  const gateway = await startPushGateway({ enabledPlatforms });
  onTestFinished(gateway.stop);
  const settings = { PUSH_GATEWAY_URL: `${gateway.url}${path}`, PUSH_IOS_BUNDLE_ID: 'example.app' };
  return { gateway, ...createGorushSender(settings, timeoutMs) };
}

test('there is no sender without PUSH_GATEWAY_URL', () => {
  expect(createGorushSender({ PUSH_IOS_BUNDLE_ID: 'example.app' })).toBeNull();
});

test('an iOS push has the bundle id as its topic and the target in data.body', async () => {
  const { gateway, sendPush } = await startSender();
  await sendPush(PUSH);
  expect(gateway.notifications).toMatchObject([
    { tokens: [PUSH.token], platform: 1, topic: 'example.app', data: { body: PUSH.target } },
  ]);
});

test('an Android push has no topic', async () => {
  const { gateway, sendPush } = await startSender();
  await sendPush({ ...PUSH, platform: 'android' });
  expect(gateway.notifications[0].platform).toBe(2);
  expect(gateway.notifications[0]).not.toHaveProperty('topic');
});

test('the URL may include the push path', async () => {
  const { sendPush } = await startSender({ path: '/api/push' });
  expect(await sendPush(PUSH)).toBe('delivered');
});

test('credentials in the URL are sent as Basic authentication', async () => {
  const { gateway } = await startSender();
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const PUSH_GATEWAY_URL = gateway.url.replace('//', '//push:p%40ss@');
  await createGorushSender({ PUSH_GATEWAY_URL, PUSH_IOS_BUNDLE_ID: 'example.app' }).sendPush(PUSH);
  expect(fetchSpy.mock.lastCall[1].headers.get('authorization')).toBe(`Basic ${btoa('push:p@ss')}`);
});

test.each([
  'BadDeviceToken',
  'Unregistered',
  'Requested entity was not found.',
  'The registration token is not a valid FCM registration token',
])('"%s" means an invalid token', async (error) => {
  const { gateway, sendPush } = await startSender();
  gateway.errorsByToken.set(PUSH.token, error);
  expect(await sendPush(PUSH)).toBe('invalid_token');
});

test.each([
  ['DeviceTokenNotForTopic', 'DeviceTokenNotForTopic'],
  ['Post "/3/device/device-token": EOF', 'Post "/3/device/[token]": EOF'],
])('%s is thrown for a retry as %s', async (error, message) => {
  const { gateway, sendPush } = await startSender();
  gateway.errorsByToken.set(PUSH.token, error);
  await expect(sendPush(PUSH)).rejects.toThrow(message);
});

test('a platform that the gateway has disabled does not count as delivered', async () => {
  const { sendPush } = await startSender({ enabledPlatforms: [2] });
  await expect(sendPush(PUSH)).rejects.toThrow('platform ios disabled');
});

test('a refusal is thrown', async () => {
  const { gateway, sendPush } = await startSender();
  gateway.setMode('refuse');
  await expect(sendPush(PUSH)).rejects.toThrow('status 503');
});

test('a gateway that hangs times out', async () => {
  const { gateway, sendPush } = await startSender({ timeoutMs: 50 });
  gateway.setMode('hang');
  await expect(sendPush(PUSH)).rejects.toThrow('timeout');
});
