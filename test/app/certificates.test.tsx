import { hash } from 'node:crypto';
import { screen } from 'expo-router/testing-library';
import { CHAMBER } from '../memory-server/records';
import { advanceTime, enterText, launchApp, pressControl, server } from './support/app-driver';
import { setPickedDocument } from './support/device';
import { File } from './support/fake-file-system';

const FIFTY_MEGABYTES = 50 * 1024 * 1024;

async function certifyFile(bytes: Uint8Array, overrides = {}) {
  await launchApp('/services/certify');
  setPickedDocument('data.bin', bytes, overrides);
  await pressControl('Choose a file');
  await pressControl('Certify');
}

function getPostedCertificates() {
  return server.getRequests('POST /certificates').map(({ data }) => JSON.parse(data));
}

test.each([
  ['the byte 0x80', Uint8Array.of(0x80)],
  ['the byte 0x81', Uint8Array.of(0x81)],
  ['50 MB', new Uint8Array(FIFTY_MEGABYTES)],
])('a file of %s sends only its SHA-256 hash and its label', async (_name, bytes) => {
  await certifyFile(bytes);
  expect(getPostedCertificates()).toEqual([{ sha256: hash('sha256', bytes), label: 'data.bin' }]);
});

test('a file over 50 MB is refused before it is read', async () => {
  const readBytes = jest.spyOn(File.prototype, 'bytes');
  await certifyFile(Uint8Array.of(0), { size: FIFTY_MEGABYTES + 1 });
  expect(screen.getByText('data.bin is larger than 50 MB.')).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('text is hashed as its exact UTF-8 bytes', async () => {
  const text = ' Mu\u0308ller\r\n';
  await launchApp('/services/certify');
  await pressControl('Text', 'tab');
  await enterText('Text', text);
  await pressControl('Certify');
  expect(getPostedCertificates()).toEqual([{ sha256: hash('sha256', text), label: 'Text' }]);
});

test('a pending certificate is polled every 30 s for 10 minutes, and then only on Refresh', async () => {
  const countRequests = () => server.getRequests('GET /certificates/{id}').length;
  await certifyFile(Uint8Array.of(1));
  await advanceTime(9 * 60_000);
  expect(countRequests()).toBe(1 + 18);
  await advanceTime(60_000);
  const countAtExpiry = countRequests();
  await advanceTime(5 * 60_000);
  await pressControl('Refresh');
  expect(countRequests()).toBe(countAtExpiry + 1);
});

test('without a ledger, the tile says that certification is not offered', async () => {
  server.setBehaviour('GET /chamber', {
    body: { ...CHAMBER, services: { certification: false, push: true } },
  });
  await launchApp('/services');
  expect(screen.getByText('Not offered by your chamber at present')).toBeOnTheScreen();
});
