import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';
import { EVENT, NEWS_ITEM } from '../memory-server/records';
import { createList } from '../memory-server/routes';
import {
  advanceTime,
  launchApp,
  pressControl,
  relaunchApp,
  server,
  setNetwork,
} from './support/app-driver';
import { device, getSharedFile } from './support/device';

async function relaunchOfflineAfter(hours: number, path: string) {
  await launchApp();
  await setNetwork({ isConnected: false });
  jest.setSystemTime(Date.now() + hours * 3_600_000);
  await relaunchApp(path);
}

test('offline after a restart, Home shows the cached items under a banner', async () => {
  await relaunchOfflineAfter(23, '/');
  expect(screen.getByText('You are offline. Showing saved content.')).toBeOnTheScreen();
  expect(screen.getByText(EVENT.title)).toBeOnTheScreen();
});

test('offline after a restart, a news item that was never opened shows its body', async () => {
  await relaunchOfflineAfter(23, `/news/${NEWS_ITEM.id}`);
  expect(screen.getByText('rises')).toHaveStyle({ fontFamily: 'Semibold' });
});

test('the cache expires after 24 hours', async () => {
  await relaunchOfflineAfter(25, '/');
  expect(screen.queryByText(EVENT.title)).toBeNull();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('pulling Home down loads new items', async () => {
  await launchApp();
  server.setBehaviour('GET /news', { body: createList({ ...NEWS_ITEM, title: 'Just in' }) });
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
  expect(screen.getByText('Just in')).toBeOnTheScreen();
});

test('an event is added with write-only calendar access', async () => {
  device.requestCalendarPermissions.mockImplementation(async (isWriteOnly) => ({
    granted: isWriteOnly,
  }));
  await launchApp(`/events/${EVENT.id}`);
  await pressControl('Add to calendar');
  expect(device.calendar.createEvent).toHaveBeenCalledWith(
    expect.objectContaining({ title: EVENT.title, startDate: new Date(EVENT.startsAt) }),
  );
});

test('with calendar permission denied, the event is shared as an .ics file', async () => {
  device.requestCalendarPermissions.mockResolvedValue({ granted: false });
  await launchApp(`/events/${EVENT.id}`);
  await pressControl('Add to calendar');
  expect(getSharedFile()).toEqual({
    uri: expect.stringMatching(/Export Day\.ics$/),
    text: expect.stringContaining('DTSTART:20270601T070000Z\r\n'),
  });
});

test('registration opens in the in-app browser', async () => {
  await launchApp(`/events/${EVENT.id}`);
  await pressControl('Register');
  expect(device.openBrowserAsync).toHaveBeenCalledWith(EVENT.registrationUrl);
});
