import { hash, randomBytes } from 'node:crypto';
import { NATIVE_REDIRECT_URI, OIDC_CLIENT_ID, OIDC_SCOPES } from '@chamberline/contract/accounts';
import type { Mail } from '@chamberline/server/mail/mailer';
import type { InjectOptions } from 'fastify';
import { createFormBrowser, type Fetch, type Page } from './form-browser';
import type { TestServer } from './test-server';
import { waitUntil } from './wait-until';

/** The memory mailer or the local SMTP server. */
interface MailLog {
  sentMails: Mail[];
}

export type SignInClient = ReturnType<typeof createSignInClient>;

/** Plays the app and its browser, step by step. */
export function createSignInClient(serverUrl: string, mailLog: MailLog, fetchUrl: Fetch = fetch) {
  const browser = createFormBrowser(fetchUrl);
  const codeVerifier = randomBytes(32).toString('base64url');

  function openEmailPage(parameters: Record<string, string> = {}) {
    const query = new URLSearchParams({
      client_id: OIDC_CLIENT_ID,
      response_type: 'code',
      scope: OIDC_SCOPES.join(' '),
      redirect_uri: NATIVE_REDIRECT_URI,
      code_challenge: hash('sha256', codeVerifier, 'base64url'),
      code_challenge_method: 'S256',
      ...parameters,
    });
    return browser.openPage(new URL(`${serverUrl}/oauth/authorize?${query}`));
  }

  async function requestCode(emailPage: Page, email: string) {
    const previousMailCount = mailLog.sentMails.length;
    const codePage = await browser.submitForm(emailPage, { email });
    if (codePage.status !== 200) throw new Error(`The code request answered ${codePage.status}`);
    const code = await waitUntil(() => {
      const mail = mailLog.sentMails.slice(previousMailCount).find(({ to }) => to === email);
      return mail?.text.match(/\d{6}/)?.[0];
    });
    return { codePage, code };
  }

  function postForm(path: string, fields: Record<string, string>) {
    const body = new URLSearchParams({ client_id: OIDC_CLIENT_ID, ...fields });
    return fetchUrl(`${serverUrl}${path}`, { method: 'POST', body });
  }

  async function authorize(email: string, parameters?: Record<string, string>) {
    const { codePage, code } = await requestCode(await openEmailPage(parameters), email);
    return (await browser.submitForm(codePage, { code })).url;
  }

  function exchangeCode(callbackUrl: URL, verifier = codeVerifier) {
    return postForm('/oauth/token', {
      grant_type: 'authorization_code',
      code: callbackUrl.searchParams.get('code') ?? '',
      code_verifier: verifier,
      redirect_uri: NATIVE_REDIRECT_URI,
    });
  }

  async function signIn(email: string, parameters?: Record<string, string>) {
    const response = await exchangeCode(await authorize(email, parameters));
    if (!response.ok) throw new Error(`The code exchange failed: ${await response.text()}`);
    const tokens = await response.json();
    return {
      headers: { authorization: `Bearer ${tokens.access_token}` },
      refreshToken: tokens.refresh_token as string,
    };
  }

  return {
    ...browser,
    openEmailPage,
    requestCode,
    authorize,
    exchangeCode,
    signIn,
    refreshTokens: (refreshToken: string, fields?: Record<string, string>) =>
      postForm('/oauth/token', {
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
        ...fields,
      }),
    revokeToken: (token: string) => postForm('/oauth/revoke', { token }),
  };
}

export function createInjectFetch({ app }: Pick<TestServer, 'app'>): Fetch {
  return async (url, init) => {
    const request = new Request(url, init);
    const response = await app.inject({
      url,
      method: request.method as InjectOptions['method'],
      headers: Object.fromEntries(request.headers),
      payload: await request.text(),
    });
    const headers = Object.entries(response.headers).flatMap(([name, values]) =>
      [values].flat().map((value): [string, string] => [name, String(value)]),
    );
    return new Response(response.body || null, { status: response.statusCode, headers });
  };
}

export function createTestSignInClient(server: TestServer) {
  const { PUBLIC_URL } = server.context.settings;
  return createSignInClient(PUBLIC_URL, server.standIns.mailer, createInjectFetch(server));
}

/** Signs an existing member in through the real pages, and returns their request headers. */
export async function signInMember(server: TestServer, email: string) {
  return (await createTestSignInClient(server).signIn(email)).headers;
}

export async function signInMemberOverHttp(serverUrl: string, mailLog: MailLog, email: string) {
  return (await createSignInClient(serverUrl, mailLog).signIn(email)).headers;
}
