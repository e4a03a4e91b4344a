import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { refuseWith } from '../memory-server/memory-server';
import { ACCOUNT } from '../memory-server/records';
import {
  advanceTime,
  launchAppAsMember,
  pressControl,
  relaunchApp,
  server,
} from './support/app-driver';
import { device, getSharedFile } from './support/device';
import { moveDocumentDirectory } from './support/fake-file-system';

async function generateSheet() {
  await launchAppAsMember('/services/record-sheet');
  await pressControl('Generate');
}

async function submitNotice() {
  await pressControl('Continue');
  await pressControl('Submit notice');
}

function getPostedNotices() {
  return server.getRequests('POST /notices').map(({ data }) => JSON.parse(data));
}

test("a generated sheet opens in the platform's viewer", async () => {
  await generateSheet();
  const openViewer = Platform.OS === 'ios' ? device.shareAsync : device.startActivityAsync;
  expect(JSON.stringify(openViewer.mock.lastCall)).toContain(
    'Record sheet 2027-03-01 Alder Joinery.pdf',
  );
});

test('a sheet still opens after the document directory moves', async () => {
  await generateSheet();
  moveDocumentDirectory();
  device.shareAsync.mockClear();
  await relaunchApp('/services/record-sheet');
  await pressControl('Share');
  expect(getSharedFile().text).toBe('%PDF-1.4');
});

test('a sheet is not shown to another member', async () => {
  await generateSheet();
  device.keychain.clear();
  server.setBehaviour('GET /me', { body: { ...ACCOUNT, user: { ...ACCOUNT.user, id: 'sam' } } });
  await relaunchApp('/services/record-sheet');
  await pressControl('Sign in');
  expect(screen.getByText('Sheets that you generate are kept here.')).toBeOnTheScreen();
});

test('sheet generation times out after 30 s', async () => {
  server.setBehaviour('POST /record-sheets', { delayMs: Infinity });
  await generateSheet();
  await advanceTime(29_000);
  expect(screen.queryByText('Try again later')).toBeNull();
  await advanceTime(1000);
  expect(screen.getByText('Try again later')).toBeOnTheScreen();
});

test('at 00:30 on 1 March in Vienna, the default effective date is 1 March', async () => {
  jest.setSystemTime(new Date('2027-03-01T00:30:00+01:00'));
  await launchAppAsMember('/services/dormancy');
  await submitNotice();
  expect(getPostedNotices()[0].effectiveDate).toBe('2027-03-01');
});

test('a date picked with the time 00:30 keeps its day', async () => {
  await launchAppAsMember('/services/dormancy');
  await pressControl(/^Effective date/);
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date('2027-04-01T00:30:00+02:00'),
  );
  await submitNotice();
  expect(getPostedNotices()[0].effectiveDate).toBe('2027-04-01');
});

test('submitting again after a failure sends the same notice id', async () => {
  server.setBehaviour('POST /notices', { isUnreachable: true });
  await launchAppAsMember('/services/dormancy');
  await submitNotice();
  await pressControl('Submit notice');
  const [firstNotice, secondNotice] = getPostedNotices();
  expect(secondNotice.id).toBe(firstNotice.id);
});

test('a 403 shows the lock explanation', async () => {
  server.setBehaviour('POST /notices', refuseWith(403, 'no_filing_right'));
  await launchAppAsMember('/services/dormancy');
  await submitNotice();
  expect(screen.getByText(/^You need filing rights for this firm/)).toBeOnTheScreen();
});
