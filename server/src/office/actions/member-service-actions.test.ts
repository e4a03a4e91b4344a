import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createOfficeRunner } from '@chamberline/test/office/office-runner';
import { addSignedInMember } from '@chamberline/test/server/members';
import { startTestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, describe, expect, it } from 'vitest';

const PDF_CONTENT = '%PDF-1.7\nlicence\n%%EOF';

const server = await startTestServer({ environment: { MAILBOX_TOPICS: 'Fees,Export' } });
const office = await createOfficeRunner(server.context.settings.DATABASE_URL);
afterAll(() => Promise.all([office.removeDirectory(), server.stop()]));

async function addRepresentative() {
  const firmId = randomUUID();
  await server.putRecords('businesses', [{ id: firmId, name: 'Alder', town: 'Linz' }]);
  const memberships = [{ firmId, membershipNo: '1', canFile: true }];
  const { email, headers } = await addSignedInMember(server, { memberships });

  async function sendRequest(method, url, payload?) {
    const { body } = await server.app.inject({ method, url, payload, headers });
    return body && JSON.parse(body);
  }

  async function startThread(fields = {}) {
    const form = new FormData();
    const defaults = { id: randomUUID(), subject: 'Annual fee', topic: 'Fees', body: 'How much?' };
    for (const [name, value] of Object.entries({ ...defaults, ...fields }))
      form.append(name, value);
    return (await sendRequest('POST', '/threads', form)).id;
  }

  function fileNotice(reason?: string) {
    const effectiveDate = new Date().toISOString().slice(0, 10);
    const notice = { id: randomUUID(), firmId, kind: 'dormancy', effectiveDate, reason };
    return sendRequest('POST', '/notices', notice);
  }

  return { firmId, email, headers, sendRequest, startThread, fileNotice };
}

describe('threads', async () => {
  const member = await addRepresentative();

  it('lists only the threads that wait with --unanswered', async () => {
    const [waitingId, answeredId] = [await member.startThread(), await member.startThread()];
    await office.runCommand(['threads', 'reply', answeredId, 'Forty euros.']);
    const { stdout } = await office.runCommand(['threads', 'list', '--unanswered']);
    expect(stdout).toMatch(new RegExp(`${waitingId} .* unanswered +Kim Berger +Annual fee`));
    expect(stdout).not.toContain(answeredId);
  });

  it('sends standard input as the reply', async () => {
    const id = await member.startThread();
    await office.runCommand(['threads', 'reply', id], { input: 'Forty\neuros.\n' });
    const { items } = await member.sendRequest('GET', `/threads/${id}/messages`);
    expect(items[1]).toMatchObject({ sender: 'chamber', body: 'Forty\neuros.' });
  });

  it('queues a push that the server sends', async () => {
    await member.sendRequest('PUT', '/push-tokens', { token: 'device-token', platform: 'ios' });
    const id = await member.startThread();
    await office.runCommand(['threads', 'reply', id, 'Forty euros.']);
    const { sentPushes } = server.standIns.pushSender;
    const push = await waitUntil(() => sentPushes.find(({ target }) => target.id === id));
    expect(push).toMatchObject({ token: 'device-token' });
  });

  it('prints the messages of every page in order', async () => {
    const id = await member.startThread({ body: 'Text 0' });
    const bodies = Array.from({ length: 35 }, (_, index) => `Text ${index}`);
    for (const body of bodies.slice(1)) {
      await server.requestAsOffice('POST', `/office/threads/${id}/messages`, { body });
    }
    const { stdout } = await office.runCommand(['threads', 'read', id]);
    expect(stdout.match(/Text \d+/g)).toEqual(bodies);
  });

  it("prints a member's control characters as text", async () => {
    const id = await member.startThread({ subject: 'Fee \u001b[2J', body: 'a\u009bb\n\u202ec' });
    const { stdout: threadText } = await office.runCommand(['threads', 'read', id]);
    const { stdout: listText } = await office.runCommand(['threads', 'list']);
    expect(threadText).toContain('  | a\\u009bb\n  | \\u202ec');
    expect(listText).toContain('Fee \\u001b[2J');
    expect(threadText + listText).not.toContain('\u001b');
  });

  it('takes no reply while a thread is closed', async () => {
    const id = await member.startThread();
    await office.runCommand(['threads', 'close', id]);
    const whileClosed = await office.runCommand(['threads', 'reply', id, 'Hello']);
    await office.runCommand(['threads', 'reopen', id]);
    const afterReopening = await office.runCommand(['threads', 'reply', id, 'Hello']);
    expect(whileClosed).toMatchObject({ exitCode: 1, stderr: 'The thread is closed\n' });
    expect(afterReopening.exitCode).toBe(0);
  });

  const startArguments = ['threads', 'start', member.email, 'It is due.', '--subject', 'Invoice'];

  it('starts a thread as the portal', async () => {
    const { stdout } = await office.runCommand([
      ...startArguments,
      '--topic=Fees',
      '--sender=portal',
    ]);
    const id = stdout.match(/[\da-f-]{36}/)[0];
    const { items } = await member.sendRequest('GET', `/threads/${id}/messages`);
    expect(items).toMatchObject([{ sender: 'portal', body: 'It is due.' }]);
  });

  it('names the topics that the server stored when the topic is unknown', async () => {
    const { stderr } = await office.runCommand([...startArguments, '--topic=Weather']);
    expect(stderr).toBe('topic: Must be one of: Fees, Export\n');
  });

  async function uploadAttachment() {
    const id = await member.startThread({ attachments: new File([PDF_CONTENT], 'licence.pdf') });
    const { stdout } = await office.runCommand(['threads', 'read', id]);
    return stdout.match(/Attachment (\S+):/)[1];
  }

  it('saves an attachment under its own name', async () => {
    await office.runCommand(['threads', 'save-attachment', await uploadAttachment()]);
    expect(await readFile(join(office.directory, 'licence.pdf'), 'utf8')).toBe(PDF_CONTENT);
  });

  it('does not overwrite a file with an attachment', async () => {
    const path = join(office.directory, 'existing.pdf');
    await writeFile(path, 'original');
    const result = await office.runCommand([
      'threads',
      'save-attachment',
      await uploadAttachment(),
      path,
    ]);
    expect(result.stderr).toContain('exists already');
    expect(await readFile(path, 'utf8')).toBe('original');
  });
});

describe('notices', () => {
  it('accepts a notice by its reference', async () => {
    const member = await addRepresentative();
    await office.runCommand(['notices', 'accept', (await member.fileNotice()).reference]);
    expect((await member.sendRequest('GET', '/me')).memberships[0].firmStatus).toBe('dormant');
  });

  it('rejects a notice by its id, with a note', async () => {
    const member = await addRepresentative();
    const { id } = await member.fileNotice();
    await office.runCommand(['notices', 'reject', id, '--note', 'Fees are open.']);
    const notice = await member.sendRequest('GET', `/notices/${id}`);
    expect(notice).toMatchObject({ status: 'rejected', note: 'Fees are open.' });
  });

  it('lists only the notices of --status', async () => {
    const submitted = await (await addRepresentative()).fileNotice();
    const rejected = await (await addRepresentative()).fileNotice();
    await office.runCommand(['notices', 'reject', rejected.id]);
    const { stdout } = await office.runCommand(['notices', 'list', '--status', 'submitted']);
    expect(stdout).toContain(submitted.reference);
    expect(stdout).not.toContain(rejected.reference);
  });

  it('prints the reason as text', async () => {
    const { reference } = await (await addRepresentative()).fileNotice('Illness\u0007');
    const { stdout } = await office.runCommand(['notices', 'read', reference]);
    expect(stdout).toContain('Reason:\n  | Illness\\u0007');
  });
});

it('says that a deleted firm with members is only unlisted', async () => {
  const { firmId } = await addRepresentative();
  expect((await office.runCommand(['delete', 'businesses', firmId])).stdout).toContain('Unlisted');
});

it('keeps notices and messages when their member and firm are pruned', async () => {
  const member = await addRepresentative();
  const [threadId, notice] = [await member.startThread(), await member.fileNotice()];
  await office.importLines('members', ['id,email,name', 'other,other@x.example,Bo'], ['--prune']);
  await office.importLines('businesses', ['id,name,town', 'other,Birch,Graz'], ['--prune']);
  const { stdout: threadText } = await office.runCommand(['threads', 'read', threadId]);
  const { stdout: noticeText } = await office.runCommand(['notices', 'read', notice.id]);
  expect(threadText).toMatch(/Kim Berger \(removed\).*How much\?/s);
  expect(noticeText).toContain(`Alder (id ${member.firmId})`);
});

it('prints what a record sheet stated when it was issued', async () => {
  const { firmId, headers } = await addRepresentative();
  const response = await server.app.inject({
    method: 'POST',
    url: '/record-sheets',
    headers,
    payload: { firmId },
  });
  const [reference] = response.headers['content-disposition'].match(/[A-Z]+-\d[\w-]+/);
  await server.putRecords('businesses', [{ id: firmId, name: 'Renamed', town: 'Linz' }]);
  expect((await office.runCommand(['record-sheet', reference])).stdout).toMatch(/Firm: +Alder/);
});
