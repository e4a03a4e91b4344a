import * as Notifications from 'expo-notifications';
import { createExpoPushService } from './expo-push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ type: 'android', data: 'device-token' }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
}));

const TARGET = { type: 'thread', id: '11111111-1111-4111-8111-111111111111' };

function createNotification(data) {
  return { request: { identifier: 'push-1', content: { data } } };
}

test.each([
  [true, { token: 'device-token', platform: 'android' }],
  [false, null],
])('with permission granted: %s, register resolves to %o', async (granted, expectedToken) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await createExpoPushService().register('alex')).toEqual(expectedToken);
});

test('a tap that is both the launch response and an event is delivered once', () => {
  const response = { notification: createNotification(TARGET) };
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  createExpoPushService().onReceive(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
  expect(handler.mock.calls).toEqual([[{ target: TARGET, wasTapped: true }]]);
});

test('a push without a valid target is ignored', () => {
  const handler = jest.fn();
  createExpoPushService().onReceive(handler);
  Notifications.addNotificationReceivedListener.mock.lastCall[0](
    createNotification({ type: 'thread', id: '../x' }),
  );
  expect(handler).not.toHaveBeenCalled();
});
