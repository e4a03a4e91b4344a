import { screen } from 'expo-router/testing-library';
import { refuseWith } from '../memory-server/memory-server';
import { ACCOUNT, MESSAGE, THREAD } from '../memory-server/records';
import {
  advanceTime,
  enterText,
  launchAppAsMember,
  pressControl,
  relaunchApp,
  server,
  setNetwork,
} from './support/app-driver';
import { device, setPickedDocument } from './support/device';
import { fileContents, moveDocumentDirectory } from './support/fake-file-system';

const THREAD_PATH = `/mailbox/${THREAD.id}`;
const REPLY_ROUTE = 'POST /threads/{id}/messages';
const PDF_BYTES = Buffer.from('%PDF-1.4');

beforeEach(() => launchAppAsMember(THREAD_PATH));

async function sendReply(body: string) {
  await enterText('Reply', body);
  await pressControl('Send');
}

async function attachDocument(...document) {
  setPickedDocument(...document);
  await pressControl('Attachments');
  await pressControl('Add file');
}

function getPostedValues(fieldName: string) {
  return server.getRequests(REPLY_ROUTE).flatMap(({ data }) => data.getAll(fieldName));
}

test('a message is sent while connected with reachability false', async () => {
  await setNetwork({ isConnected: true, isInternetReachable: false });
  await sendReply('Hello');
  expect(getPostedValues('body')).toEqual(['Hello']);
});

test('queued messages survive a restart and keep their order', async () => {
  await setNetwork({ isConnected: false });
  for (const body of ['First', 'Second', 'Third']) await sendReply(body);
  await relaunchApp();
  await setNetwork({ isConnected: true });
  expect(getPostedValues('body')).toEqual(['First', 'Second', 'Third']);
});

test('a queued attachment is still found after the document directory moves', async () => {
  await setNetwork({ isConnected: false });
  await attachDocument('offer.pdf', PDF_BYTES);
  await sendReply('See the file');
  fileContents.delete('file:///picker/offer.pdf');
  moveDocumentDirectory();
  server.setBehaviour(REPLY_ROUTE, { delayMs: 5000 });
  await relaunchApp();
  await setNetwork({ isConnected: true });
  expect(fileContents.get(getPostedValues('attachments')[0].uri)).toEqual(PDF_BYTES);
});

test('time offline uses up no attempts', async () => {
  await setNetwork({ isConnected: false });
  await sendReply('Hello');
  await advanceTime(120_000);
  expect(screen.getByText(/^Queued/)).toBeOnTheScreen();
});

test('a message fails after three attempts', async () => {
  server.setBehaviour(REPLY_ROUTE, refuseWith(503, 'database_unavailable'));
  await sendReply('Hello');
  await advanceTime(30_000);
  expect(getPostedValues('body')).toHaveLength(3);
  expect(screen.getByText(/^Failed/)).toBeOnTheScreen();
});

test('Retry sends the same message id', async () => {
  server.setBehaviour(REPLY_ROUTE, { isUnreachable: true });
  await sendReply('Hello');
  await advanceTime(30_000);
  await pressControl('Retry');
  const [firstId] = getPostedValues('id');
  expect(getPostedValues('id')).toEqual([firstId, firstId, firstId, firstId]);
});

test('a read thread is readable offline after a restart', async () => {
  await setNetwork({ isConnected: false });
  await relaunchApp(THREAD_PATH);
  expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
});

test("one member's queued message is neither shown nor sent under the next member", async () => {
  await setNetwork({ isConnected: false });
  await sendReply('Private');
  device.keychain.clear();
  server.setBehaviour('GET /me', { body: { ...ACCOUNT, user: { ...ACCOUNT.user, id: 'sam' } } });
  await relaunchApp(THREAD_PATH);
  await setNetwork({ isConnected: true });
  await pressControl('Sign in');
  expect(screen.getByText(MESSAGE.body)).toBeOnTheScreen();
  expect(screen.queryByText('Private')).toBeNull();
  expect(getPostedValues('body')).toEqual([]);
});

test('sign-out asks first when a message is unsent', async () => {
  await setNetwork({ isConnected: false });
  await sendReply('Hello');
  await relaunchApp('/profile');
  await pressControl('Sign out');
  expect(screen.getByText(/^One message has not been sent yet/)).toBeOnTheScreen();
  expect(device.keychain.has('chamberline.session')).toBe(true);
});

test.each([
  [{ size: 10 * 1024 * 1024 + 1 }, 'a.pdf is larger than 10 MB.'],
  [{ mimeType: 'application/zip' }, 'a.pdf is not a PDF or an image.'],
])('an attachment with %o is refused', async (overrides, expectedText) => {
  await attachDocument('a.pdf', PDF_BYTES, overrides);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a reply over 5,000 characters is refused and kept', async () => {
  await sendReply('x'.repeat(5001));
  expect(screen.getByText('Use at most 5,000 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('x'.repeat(5001));
});
