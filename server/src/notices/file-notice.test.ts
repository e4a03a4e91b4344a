import { randomUUID } from 'node:crypto';
import { createNoticeFixture } from '@chamberline/test/server/notice-fixture';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import type { LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function getOutcome(response: LightMyRequestResponse) {
  return `${response.statusCode} ${response.json().error?.code ?? response.json().status}`;
}

test('a filed notice is submitted and has a reference', async () => {
  const { member, notice, firm } = await createNoticeFixture(server);
  expect((await member.fileNotice()).json()).toEqual({
    ...notice,
    userId: member.id,
    firmName: firm.name,
    status: 'submitted',
    reference: expect.stringMatching(/^N-\d{4}-\d{6}$/),
    note: null,
    submittedAt: expect.any(String),
  });
});

test('staff get a mail with the reference', async () => {
  const { member } = await createNoticeFixture(server);
  const { reference } = (await member.fileNotice()).json();
  const mail = await waitUntil(() =>
    server.standIns.mailer.sentMails.find(({ subject }) => subject.includes(reference)),
  );
  expect(mail.to).toBe(server.context.settings.CHAMBER_EMAIL);
});

test("a member reads their own notices and not a colleague's", async () => {
  const { member, addMember, notice } = await createNoticeFixture(server);
  const colleague = await addMember({ canFile: true });
  const filedNotice = (await member.fileNotice()).json();
  expect((await member.sendRequest('GET', '/notices')).json().items).toEqual([filedNotice]);
  expect((await colleague.sendRequest('GET', '/notices')).json().total).toBe(0);
  expect((await colleague.sendRequest('GET', `/notices/${notice.id}`)).statusCode).toBe(404);
});

describe('eligibility', () => {
  test('a member without the filing right gets 403', async () => {
    const { addMember } = await createNoticeFixture(server);
    const employee = await addMember({ canFile: false });
    expect(getOutcome(await employee.fileNotice())).toBe('403 no_filing_right');
  });

  test("another member's firm answers 404", async () => {
    const { member } = await createNoticeFixture(server);
    const { firm: otherFirm } = await createNoticeFixture(server);
    expect(getOutcome(await member.fileNotice({ firmId: otherFirm.id }))).toBe('404 not_found');
  });

  test.each([
    ['dormancy', 'dormant', '409 firm_already_dormant'],
    ['resumption', 'active', '409 firm_already_active'],
    ['resumption', 'dormant', '201 submitted'],
  ])('%s for a firm that is %s answers %s', async (kind, firmStatus, expectedOutcome) => {
    const { member } = await createNoticeFixture(server, firmStatus);
    expect(getOutcome(await member.fileNotice({ kind }))).toBe(expectedOutcome);
  });

  test('only one of two concurrent notices for a firm is stored', async () => {
    const { member, addMember } = await createNoticeFixture(server);
    const filers = [member, await addMember({ canFile: true })];
    const responses = await Promise.all(
      filers.map((filer) => filer.fileNotice({ id: randomUUID() })),
    );
    expect(responses.map(getOutcome).sort()).toEqual(['201 submitted', '409 notice_pending']);
  });
});

describe('idempotency', () => {
  test('concurrent repeats return one notice', async () => {
    const { member } = await createNoticeFixture(server);
    const responses = await Promise.all([1, 2, 3, 4].map(() => member.fileNotice()));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 200, 201]);
    expect(new Set(responses.map((response) => response.body)).size).toBe(1);
  });

  test('a repeat after the decision returns the decided notice', async () => {
    const { member, decideNotice } = await createNoticeFixture(server);
    await member.fileNotice();
    await decideNotice({ status: 'accepted' });
    expect(getOutcome(await member.fileNotice())).toBe('200 accepted');
  });

  test('the same id with other content is a conflict', async () => {
    const { member } = await createNoticeFixture(server);
    await member.fileNotice();
    expect(getOutcome(await member.fileNotice({ reason: 'Other' }))).toBe('409 id_conflict');
  });

  test('the same id from another member is a conflict', async () => {
    const { member, addMember } = await createNoticeFixture(server);
    const colleague = await addMember({ canFile: true });
    await member.fileNotice();
    expect(getOutcome(await colleague.fileNotice())).toBe('409 id_conflict');
  });
});

describe('the date window on 1 March 2023, 00:30 in Vienna', () => {
  function fileAtFixedTime(member, effectiveDate: string) {
    vi.setSystemTime('2023-02-28T23:30:00Z');
    return member.fileNotice({ effectiveDate }).finally(vi.useRealTimers);
  }

  test.each(['2023-01-30', '2024-03-01'])('includes %s', async (effectiveDate) => {
    const { member } = await createNoticeFixture(server);
    expect(getOutcome(await fileAtFixedTime(member, effectiveDate))).toBe('201 submitted');
  });

  test.each(['2023-01-29', '2024-03-02'])('excludes %s', async (effectiveDate) => {
    const { member } = await createNoticeFixture(server);
    const { error } = (await fileAtFixedTime(member, effectiveDate)).json();
    expect(error.fields).toEqual({ effectiveDate: 'Must be from 2023-01-30 to 2024-03-01' });
  });

  test('does not apply to a later repeat', async () => {
    const { member } = await createNoticeFixture(server);
    await fileAtFixedTime(member, '2023-03-01');
    const response = await member.fileNotice({ effectiveDate: '2023-03-01' });
    expect(getOutcome(response)).toBe('200 submitted');
  });
});
