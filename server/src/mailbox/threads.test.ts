import { randomUUID } from 'node:crypto';
import {
  createMessageForm,
  postForm,
  postOfficeThread,
  startMemberThread,
} from '@chamberline/test/server/mailbox';
import { addSignedInMember } from '@chamberline/test/server/members';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server: TestServer;
let member;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  member = await addSignedInMember(server);
});
afterAll(() => server.stop());

const getJson = async (url) => (await server.app.inject({ url, headers: member.headers })).json();
const startThread = () => startMemberThread(server, member.headers);
const postThread = (fields, { headers } = member) =>
  postForm(server, headers, '/threads', createMessageForm(fields));
const postReply = (threadId, fields = {}) =>
  postForm(server, member.headers, `/threads/${threadId}/messages`, createMessageForm(fields));
const postOfficeReply = (threadId, fields = {}) =>
  server.requestAsOffice('POST', `/office/threads/${threadId}/messages`, {
    body: 'Yes',
    ...fields,
  });
const closeThread = (threadId) =>
  server.requestAsOffice('PATCH', `/office/threads/${threadId}`, { state: 'closed' });

describe('starting a thread', () => {
  test("answers with the thread under the client's id", async () => {
    const id = randomUUID();
    expect((await postThread({ id, body: 'One\ntwo' })).json()).toEqual({
      id,
      userId: member.id,
      subject: 'Annual fee',
      topic: 'Membership',
      lastMessageAt: expect.any(String),
      snippet: 'One two',
      unreadCount: 0,
      state: 'open',
    });
  });

  test('5,000 characters with line breaks read back as typed', async () => {
    const body = `${'Grüße\n€€\n\n'.repeat(499)}0123456789`;
    const { id } = (await postThread({ body })).json();
    expect((await getJson(`/threads/${id}/messages`)).items).toMatchObject([{ id, body }]);
  });

  test.each([
    ['id', 'not a UUID', '7'],
    ['subject', 'too short', 'ab'],
    ['subject', 'too long', 'a'.repeat(121)],
    ['topic', 'unknown', 'Gardening'],
    ['body', 'blank', ' '],
    ['body', 'too long', 'a'.repeat(5001)],
    ['body', 'cut off by the parser', `a${' '.repeat(70_000)}b`],
    ['body', 'not storable', 'a\0b'],
  ])('names the field when %s is %s', async (field, _problem, value) => {
    const response = await postThread({ [field]: value });
    expect([response.statusCode, Object.keys(response.json().error.fields)]).toEqual([
      400,
      [field],
    ]);
  });

  test("staff get a mail without the message's text", async () => {
    const { id } = (await postThread({ subject: 'Secret plan', body: 'Secret text' })).json();
    const { sentMails } = server.standIns.mailer;
    const mail = await waitUntil(() => sentMails.find(({ text }) => text.includes(id)));
    expect(mail.to).toBe(server.context.settings.CHAMBER_EMAIL);
    expect(JSON.stringify(mail)).not.toContain('Secret');
  });
});

describe('repeated requests', () => {
  const getStatusCodes = (responses) => responses.map(({ statusCode }) => statusCode).sort();

  test('a thread posted four times at once is stored once', async () => {
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3, 4].map(() => postThread({ id })));
    expect(getStatusCodes(responses)).toEqual([200, 200, 200, 201]);
    expect((await getJson(`/threads/${id}/messages`)).total).toBe(1);
  });

  test.each([
    ['member', postReply],
    ['office', postOfficeReply],
  ])('a reply that the %s posts four times at once is stored once', async (_sender, post) => {
    const thread = await startThread();
    const id = randomUUID();
    const responses = await Promise.all([1, 2, 3, 4].map(() => post(thread.id, { id })));
    expect(getStatusCodes(responses)).toEqual([200, 200, 200, 201]);
    expect((await getJson(`/threads/${thread.id}/messages`)).total).toBe(2);
  });

  test.each([{ body: 'Other' }, { subject: 'Other' }, { topic: 'Events' }])(
    'the same id with %j is a conflict',
    async (change) => {
      const { id } = await startThread();
      expect((await postThread({ id, ...change })).statusCode).toBe(409);
    },
  );

  test('the same id from another member is a conflict', async () => {
    const { id } = await startThread();
    expect((await postThread({ id }, await addSignedInMember(server))).statusCode).toBe(409);
  });

  test('the same id in another thread is a conflict', async () => {
    const { id } = (await postReply((await startThread()).id)).json();
    expect((await postReply((await startThread()).id, { id })).statusCode).toBe(409);
  });

  test('a reply repeated after the thread closed returns the first result', async () => {
    const thread = await startThread();
    const message = (await postReply(thread.id)).json();
    await closeThread(thread.id);
    expect((await postReply(thread.id, { id: message.id })).json()).toEqual(message);
  });
});

describe('reading', () => {
  test('an answer moves its thread to the top as unread', async () => {
    const [older, newer] = [await startThread(), await startThread()];
    await postOfficeReply(older.id);
    expect(await getJson('/threads')).toMatchObject({
      items: [{ id: older.id, unreadCount: 1, snippet: 'Yes' }, { id: newer.id }],
      unreadTotal: 1,
    });
  });

  test("marking a thread as read marks the office's messages", async () => {
    const { id } = await startThread();
    await postOfficeReply(id);
    const url = `/threads/${id}/read`;
    const response = await server.app.inject({ method: 'POST', url, headers: member.headers });
    expect(response.statusCode).toBe(204);
    expect((await getJson('/threads')).unreadTotal).toBe(0);
    expect((await getJson(`/threads/${id}/messages`)).items).toMatchObject([
      { readAt: null },
      { readAt: expect.any(String) },
    ]);
  });

  test.each([
    ['page=2', 'Reply 30'],
    ['page=2&order=newest', 'Hello'],
  ])('?%s holds one of 31 messages: %s', async (query, body) => {
    const { id } = await startThread();
    for (let index = 1; index <= 30; index += 1)
      await postOfficeReply(id, { body: `Reply ${index}` });
    const page = await getJson(`/threads/${id}/messages?${query}`);
    expect(page).toMatchObject({ items: [{ body }], total: 31 });
  });
});

describe('the office', () => {
  test('unanswered=true lists the open threads in which the member wrote last', async () => {
    const [waiting, answered, closed] = await Promise.all([1, 2, 3].map(startThread));
    await postOfficeReply(answered.id);
    await closeThread(closed.id);
    const { items } = (
      await server.requestAsOffice('GET', '/office/threads?unanswered=true')
    ).json();
    expect(items.filter(({ userId }) => userId === member.id)).toMatchObject([{ id: waiting.id }]);
  });

  test('a closed thread takes no reply', async () => {
    const { id } = await startThread();
    await closeThread(id);
    const response = await postReply(id);
    expect([response.statusCode, response.json().error.code]).toEqual([409, 'thread_closed']);
  });

  test('the portal can write first', async () => {
    const { id } = (await postOfficeThread(server, member.email, { sender: 'portal' })).json();
    expect((await getJson(`/threads/${id}/messages`)).items).toMatchObject([{ sender: 'portal' }]);
  });

  test('writing to an unknown address names the field', async () => {
    const response = await postOfficeThread(server, 'nobody@member.example');
    expect(response.json().error.fields).toEqual({ email: 'No member has this address' });
  });

  test('answering a removed member is refused', async () => {
    const { id } = await startThread();
    await server.requestAsOffice('DELETE', `/office/members/${member.id}`);
    expect((await postOfficeReply(id)).json().error.code).toBe('member_removed');
  });
});
