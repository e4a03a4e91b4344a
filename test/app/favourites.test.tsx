import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { refuseWith } from '../memory-server/memory-server';
import { CONTACT } from '../memory-server/records';
import { launchApp, pressControl, relaunchApp, server, setNetwork } from './support/app-driver';
import { device } from './support/device';

async function starContact() {
  await launchApp('/contacts/anna');
  await pressControl('Add Dr. Anna Müller as favourite');
}

async function reopenContact(behaviour) {
  server.setBehaviour('GET /contacts/{id}', behaviour);
  await relaunchApp('/favourites/anna');
  await relaunchApp('/favourites');
}

test('a favourite is callable offline after a restart', async () => {
  await starContact();
  await setNetwork({ isConnected: false });
  await relaunchApp('/favourites');
  await pressControl('Call Dr. Anna Müller');
  expect(device.openURL).toHaveBeenCalledWith('tel:+442079460100,12');
});

test('opening a favourite online refreshes its snapshot', async () => {
  await starContact();
  await reopenContact({ body: { ...CONTACT, phone: '+44 20 7946 0999' } });
  expect(screen.getByText('+44 20 7946 0999')).toBeOnTheScreen();
});

test('a deleted contact shows as "No longer listed"', async () => {
  await starContact();
  await reopenContact(refuseWith(404, 'not_found'));
  expect(screen.getByText('No longer listed')).toBeOnTheScreen();
});

test.each([
  ['a 503', refuseWith(503, 'database_unavailable')],
  ['a network error', { isUnreachable: true }],
  ["a proxy's 404 page", { refusal: { status: 404, body: '<h1>Not Found</h1>' } }],
])('%s leaves a favourite listed', async (_name, behaviour) => {
  await starContact();
  await reopenContact(behaviour);
  expect(screen.getByText(CONTACT.phone)).toBeOnTheScreen();
});

test('a failed write is reported, and the star stays off', async () => {
  await launchApp('/contacts/anna');
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await pressControl('Add Dr. Anna Müller as favourite');
  expect(screen.getByText('That did not work. Please try again.')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add Dr. Anna Müller as favourite' }),
  ).toBeOnTheScreen();
});
