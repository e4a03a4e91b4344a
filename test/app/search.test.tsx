import { fireEvent, screen } from 'expo-router/testing-library';
import { CONTACT } from '../memory-server/records';
import { createContactResults, createList } from '../memory-server/routes';
import {
  advanceTime,
  enterText,
  launchApp,
  pressControl,
  relaunchApp,
  server,
  setNetwork,
} from './support/app-driver';
import { device } from './support/device';

const OTHER_CONTACT = { ...CONTACT, id: 'otto', name: 'Otto Exner' };

function getSearchedTexts() {
  return server.getRequests('GET /contacts').map(({ params }) => params.q);
}

test('typing sends one request, 300 ms after the last keystroke', async () => {
  await launchApp('/search');
  for (const text of ['ex', 'exp', 'export']) {
    fireEvent.changeText(screen.getByLabelText('Search contacts'), text);
    await advanceTime(280);
  }
  expect(getSearchedTexts()).toEqual([]);
  await advanceTime(20);
  expect(getSearchedTexts()).toEqual(['export']);
});

test('one character sends no request', async () => {
  await launchApp('/search');
  await enterText('Search contacts', ' e ');
  expect(getSearchedTexts()).toEqual([]);
});

test('a late reply for an earlier query does not replace the results', async () => {
  server.setBehaviour('GET /contacts', ({ params }) =>
    params.q === 'ex' ? { delayMs: 2000, body: createContactResults(OTHER_CONTACT) } : {},
  );
  await launchApp('/search');
  await enterText('Search contacts', 'ex');
  await enterText('Search contacts', 'export');
  await advanceTime(3000);
  expect(screen.getByText(CONTACT.name)).toBeOnTheScreen();
  expect(screen.queryByText(OTHER_CONTACT.name)).toBeNull();
});

test('the last results stay while the next ones load', async () => {
  await launchApp('/search');
  await enterText('Search contacts', 'export');
  server.setBehaviour('GET /contacts', { delayMs: 5000 });
  await enterText('Search contacts', 'export documents');
  expect(screen.getByText(CONTACT.name)).toBeOnTheScreen();
});

test('a search times out after 15 s', async () => {
  server.setBehaviour('GET /contacts', { delayMs: Infinity });
  await launchApp('/search');
  await enterText('Search contacts', 'export');
  await advanceTime(15_000);
  expect(screen.getByText('Try again later')).toBeOnTheScreen();
});

test('loose matches are headed "Closest matches"', async () => {
  server.setBehaviour('GET /contacts', {
    body: { ...createContactResults(CONTACT), approximate: true },
  });
  await launchApp('/search');
  await enterText('Search contacts', 'exprot');
  expect(screen.getByText('Closest matches')).toBeOnTheScreen();
});

test('offline after a restart, Search still offers the service desk', async () => {
  await launchApp();
  await setNetwork({ isConnected: false });
  await relaunchApp('/search');
  await pressControl('Call Service desk');
  expect(device.openURL).toHaveBeenCalledWith('tel:+442079460000');
});

test('the office state follows the clock', async () => {
  await launchApp('/contacts/anna');
  expect(screen.getByText('In office hours until 16:30')).toBeOnTheScreen();
  jest.setSystemTime(new Date('2027-03-01T15:30:00Z'));
  await advanceTime(10_000);
  expect(screen.getByText('Back Mon 08:00')).toBeOnTheScreen();
});

test('outside office hours, the detail offers colleagues who are in', async () => {
  jest.setSystemTime(new Date('2027-03-02T09:00:00Z'));
  server.setBehaviour('GET /contacts/{id}/colleagues', { body: createList(OTHER_CONTACT) });
  await launchApp('/contacts/anna');
  expect(screen.getByRole('button', { name: 'Call Otto Exner' })).toBeOnTheScreen();
});

test('location is requested only by "Near me", and is sent rounded to about 100 m', async () => {
  await launchApp('/search');
  await pressControl('Businesses', 'tab');
  await enterText('Trade', 'joiner');
  await enterText('Place', 'Riverton');
  expect(device.requestLocationPermission).not.toHaveBeenCalled();
  await pressControl('Near me');
  const sentLocations = server.getRequests('GET /businesses').map(({ params }) => params.near);
  expect(sentLocations).toEqual([undefined, '48.307,14.286']);
});
