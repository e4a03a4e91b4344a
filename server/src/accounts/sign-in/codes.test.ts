import { addMember, createMemberRecord } from '@chamberline/test/server/members';
import { createTestSignInClient } from '@chamberline/test/server/sign-in';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil, waitUntilJobsFinished } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteExpiredCodes } from './codes';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function startSignIn() {
  const member = await addMember(server);
  const client = createTestSignInClient(server);
  const emailPage = await client.openEmailPage();
  const { codePage, code } = await client.requestCode(emailPage, member.email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  const submitCode = (text) => client.submitForm(codePage, { code: text });
  return { member, client, emailPage, code, wrongCode, submitCode };
}

async function submitEmail(email, instance = server, parameters = {}) {
  const client = createTestSignInClient(instance);
  return client.submitForm(await client.openEmailPage(parameters), { email });
}

function ageCodes(email, interval) {
  return server.context.pool.query(
    'update sign_in_codes set created_at = created_at - $2::interval where email = $1',
    [email, interval],
  );
}

const isSignedIn = (page) => page.url.searchParams.has('code');
const listMails = (email) => server.standIns.mailer.sentMails.filter(({ to }) => to === email);
const runConcurrently = (length, run) => Promise.all(Array.from({ length }, run));

describe('the address', () => {
  test('letter case and spaces do not matter', async () => {
    const { email } = await addMember(server);
    await submitEmail(` ${email.toUpperCase().replace('@', ' @')} `);
    await waitUntilJobsFinished(server.context.pool);
    expect(listMails(email)).toHaveLength(1);
  });

  test('an unknown address gets no mail', async () => {
    await submitEmail('nobody@member.example');
    await waitUntilJobsFinished(server.context.pool);
    expect(listMails('nobody@member.example')).toEqual([]);
  });

  test('an unknown address sees the same page as a known one', async () => {
    const getAnonymisedPage = async (email) => {
      const { html, url } = await submitEmail(email);
      return html.replaceAll(email, '').replaceAll(url.pathname.replace('/code', ''), '');
    };
    const { email } = await addMember(server);
    expect(await getAnonymisedPage('nobody@member.example')).toBe(await getAnonymisedPage(email));
  });

  test.each(['', 'kim', 'a@b.example,c@d.example', 'a\0@b.example'])(
    '%j is refused beside the field',
    async (email) => {
      expect((await submitEmail(email)).html).toContain('Enter an e-mail address');
    },
  );

  test('markup in the address stays text', async () => {
    expect((await submitEmail('"><b>')).html).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test('ui_locales sets the language of the page and the mail', async () => {
    const { email } = await addMember(server);
    const page = await submitEmail(email, server, { ui_locales: 'de-AT' });
    expect(page.html).toContain('<html lang="de">');
    expect((await waitUntil(() => listMails(email)[0])).text).toContain('Ihr Anmeldecode');
  });

  test('the form does not work without its cookie', async () => {
    const emailPage = await createTestSignInClient(server).openEmailPage();
    const page = await createTestSignInClient(server).submitForm(emailPage, {
      email: 'a@b.example',
    });
    expect(page.html).toContain('This sign-in is no longer valid');
  });
});

describe('the code', () => {
  test('may contain spaces', async () => {
    const { code, submitCode } = await startSignIn();
    expect(isSignedIn(await submitCode(`${code.slice(0, 3)} ${code.slice(3)} `))).toBe(true);
  });

  test('works after four wrong tries', async () => {
    const { code, wrongCode, submitCode } = await startSignIn();
    await runConcurrently(4, () => submitCode(wrongCode));
    expect(isSignedIn(await submitCode(code))).toBe(true);
  });

  test('is invalid after five wrong tries', async () => {
    const { code, wrongCode, submitCode } = await startSignIn();
    await runConcurrently(5, () => submitCode(wrongCode));
    expect((await submitCode(code)).html).toContain('That code is no longer valid');
  });

  test('is invalid after ten minutes', async () => {
    const { member, code, submitCode } = await startSignIn();
    await ageCodes(member.email, '10 minutes');
    expect((await submitCode(code)).html).toContain('That code is no longer valid');
  });

  test('signs in once when it is submitted four times at once', async () => {
    const { code, submitCode } = await startSignIn();
    const pages = await runConcurrently(4, () => submitCode(code));
    expect(pages.filter(isSignedIn)).toHaveLength(1);
  });

  test('is replaced by a new one', async () => {
    const { member, client, emailPage, code, submitCode } = await startSignIn();
    const replacement = await client.requestCode(emailPage, member.email);
    expect(isSignedIn(await submitCode(code))).toBe(false);
    expect(isSignedIn(await submitCode(replacement.code))).toBe(true);
  });

  test('is invalid once the address has changed', async () => {
    const { member, code, submitCode } = await startSignIn();
    await server.putRecords('members', [{ ...member, email: `new.${member.email}` }]);
    expect((await submitCode(code)).html).toContain('That code is no longer valid');
  });

  test('is not in the database in plain text while its mail is being sent', async () => {
    let storedText = '';
    const { mailer } = server.standIns;
    await waitUntilJobsFinished(server.context.pool);
    vi.spyOn(mailer, 'sendMail').mockImplementationOnce(async (mail) => {
      const { rows } = await server.context.pool.query(
        'select data, sign_in_codes.* from pgboss.job, sign_in_codes',
      );
      storedText = JSON.stringify(rows);
      mailer.sentMails.push(mail);
    });
    const { code } = await startSignIn();
    expect(storedText).toContain('code_hash');
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('is deleted by the clean-up after a day', async () => {
    const { member } = await startSignIn();
    await ageCodes(member.email, '24 hours');
    await deleteExpiredCodes(server.context.database);
    const { rows } = await server.context.pool.query('select email from sign_in_codes');
    expect(rows).not.toContainEqual({ email: member.email });
  });
});

describe('request limits', () => {
  test('two instances together send five codes to one address', async () => {
    const { DATABASE_URL } = server.context.settings;
    const secondServer = await startTestServer({ environment: { DATABASE_URL } });
    onTestFinished(secondServer.stop);
    const { email } = createMemberRecord();
    const pages = await runConcurrently(7, (_, index) =>
      submitEmail(email, index % 2 ? server : secondServer),
    );
    expect(pages.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });

  test('an address gets twenty codes a day', async () => {
    const { email } = createMemberRecord();
    const statuses = [];
    for (let requestCount = 0; requestCount < 21; requestCount += 1) {
      statuses.push((await submitEmail(email)).status);
      await ageCodes(email, '15 minutes');
    }
    expect(statuses).toEqual([...Array(20).fill(200), 429]);
  });

  test('redeemed codes do not count', async () => {
    const { email } = await addMember(server);
    for (let signInCount = 0; signInCount < 5; signInCount += 1) {
      await createTestSignInClient(server).signIn(email);
    }
    expect((await submitEmail(email)).status).toBe(200);
  });

  test("the form gets a twentieth of a client's rate limit", async () => {
    const limitedServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: '20' } });
    onTestFinished(limitedServer.stop);
    await submitEmail('first@member.example', limitedServer);
    const page = await submitEmail('second@member.example', limitedServer);
    expect(page).toMatchObject({ status: 429, html: expect.stringContaining('Too many attempts') });
  });
});
