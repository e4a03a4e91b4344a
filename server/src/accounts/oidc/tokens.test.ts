import { OIDC_SCOPES } from '@chamberline/contract/accounts';
import { addMember, addSignedInMember } from '@chamberline/test/server/members';
import { createTestSignInClient, type SignInClient } from '@chamberline/test/server/sign-in';
import { startTestServer, type TestServer } from '@chamberline/test/server/test-server';
import { waitUntil } from '@chamberline/test/server/wait-until';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

let server: TestServer;
let client: SignInClient;
beforeAll(async () => {
  server = await startTestServer();
  client = createTestSignInClient(server);
});
afterAll(() => server.stop());

async function getAccountStatus(headers) {
  return (await server.app.inject({ url: '/me', headers })).statusCode;
}

async function refreshTokens(refreshToken) {
  const response = await client.refreshTokens(refreshToken);
  const body = await response.json();
  return { status: response.status, error: body.error, refreshToken: body.refresh_token };
}

const REFUSAL = { status: 400, error: 'invalid_grant' };

describe('authorization', () => {
  test('a request without PKCE returns to the app with an error', async () => {
    const page = await client.openEmailPage({ code_challenge: '', code_challenge_method: '' });
    expect(page.url.searchParams.get('error')).toBe('invalid_request');
  });

  test('the web app is a valid redirect target', async () => {
    const { email } = await addMember(server);
    const redirectUri = 'http://localhost:8081/sign-in/callback';
    const callbackUrl = await client.authorize(email, { redirect_uri: redirectUri });
    expect(callbackUrl.href).toContain(`${redirectUri}?code=`);
  });

  test.each([
    'https://other.example/sign-in/callback',
    'http://localhost:9999/sign-in/callback',
    'chamberline://other',
  ])('%s is not a valid redirect target', async (redirectUri) => {
    const page = await client.openEmailPage({ redirect_uri: redirectUri });
    expect([page.status, page.url.pathname]).toEqual([400, '/oauth/authorize']);
  });

  test('a NUL in a parameter is returned unchanged', async () => {
    const { email } = await addMember(server);
    const callbackUrl = await client.authorize(email, { state: 'a\0b', nonce: '\0' });
    expect(callbackUrl.searchParams.get('state')).toBe('a\0b');
  });

  test('an authorization code needs its PKCE verifier', async () => {
    const callbackUrl = await client.authorize((await addMember(server)).email);
    expect((await client.exchangeCode(callbackUrl, 'x'.repeat(43))).status).toBe(400);
  });

  test('an authorization code redeemed four times at once succeeds once', async () => {
    const callbackUrl = await client.authorize((await addMember(server)).email);
    const responses = await Promise.all([1, 2, 3, 4].map(() => client.exchangeCode(callbackUrl)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('a browser that signed one member in can sign another in', async () => {
    await client.signIn((await addMember(server)).email);
    const nextMember = await addMember(server);
    const { headers } = await client.signIn(nextMember.email);
    expect((await server.app.inject({ url: '/me', headers })).json().user.id).toBe(nextMember.id);
  });
});

describe('refresh', () => {
  test('a refresh token still works after its reply was lost', async () => {
    const { refreshToken } = await addSignedInMember(server);
    await refreshTokens(refreshToken);
    const retry = await refreshTokens(refreshToken);
    expect((await refreshTokens(retry.refreshToken)).status).toBe(200);
  });

  test('concurrent refreshes with one token all succeed', async () => {
    const { refreshToken } = await addSignedInMember(server);
    const results = await Promise.all([1, 2, 3].map(() => refreshTokens(refreshToken)));
    expect(results.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('replaying a token after its successor was used revokes the grant', async () => {
    const first = await addSignedInMember(server);
    const second = await refreshTokens(first.refreshToken);
    const third = await refreshTokens(second.refreshToken);
    expect(await refreshTokens(first.refreshToken)).toMatchObject(REFUSAL);
    expect(await refreshTokens(third.refreshToken)).toMatchObject(REFUSAL);
  });

  test('of two successors of one token, only the first to be used works', async () => {
    const { refreshToken } = await addSignedInMember(server);
    const stolen = await refreshTokens(refreshToken);
    const own = await refreshTokens(refreshToken);
    await refreshTokens(own.refreshToken);
    expect(await refreshTokens(stolen.refreshToken)).toMatchObject(REFUSAL);
  });

  test('a refresh may repeat the scope of the sign-in', async () => {
    const { refreshToken } = await addSignedInMember(server);
    const response = await client.refreshTokens(refreshToken, { scope: OIDC_SCOPES.join(' ') });
    expect(response.status).toBe(200);
  });

  test('a refresh token is not an access token', async () => {
    const { refreshToken } = await addSignedInMember(server);
    expect(await getAccountStatus({ authorization: `Bearer ${refreshToken}` })).toBe(401);
  });
});

describe('revocation', () => {
  test('revoking the refresh token ends both tokens', async () => {
    const { headers, refreshToken } = await addSignedInMember(server);
    await client.revokeToken(refreshToken);
    expect(await getAccountStatus(headers)).toBe(401);
    expect(await refreshTokens(refreshToken)).toMatchObject(REFUSAL);
  });

  test('a repeated revocation answers 200', async () => {
    const { refreshToken } = await addSignedInMember(server);
    await client.revokeToken(refreshToken);
    expect((await client.revokeToken(refreshToken)).status).toBe(200);
  });

  test("the member's other device stays signed in", async () => {
    const phone = await addSignedInMember(server);
    const tablet = await client.signIn(phone.email);
    await client.revokeToken(phone.refreshToken);
    expect(await getAccountStatus(tablet.headers)).toBe(200);
  });

  test("a removed member's tokens stay invalid when the id is used again", async () => {
    const { id, email, headers, refreshToken } = await addSignedInMember(server);
    await server.requestAsOffice('DELETE', `/office/members/${id}`);
    await addMember(server, { id, email });
    expect(await getAccountStatus(headers)).toBe(401);
    expect(await refreshTokens(refreshToken)).toMatchObject(REFUSAL);
  });
});

describe('storage', () => {
  const queryRows = async (text) => (await server.context.pool.query(text)).rows;
  const expireAccessTokens = () =>
    queryRows(`update oidc_records set expires_at = now() where model = 'AccessToken'`);

  test('the database holds no token in plain text', async () => {
    const { headers, refreshToken } = await addSignedInMember(server);
    const storedText = JSON.stringify(await queryRows('select * from oidc_records'));
    expect(storedText).not.toContain(refreshToken);
    expect(storedText).not.toContain(headers.authorization.replace('Bearer ', ''));
  });

  test('an expired access token answers 401', async () => {
    const { headers } = await addSignedInMember(server);
    await expireAccessTokens();
    expect(await getAccountStatus(headers)).toBe(401);
  });

  test('the clean-up deletes expired tokens and keeps the others', async () => {
    const { refreshToken } = await addSignedInMember(server);
    await expireAccessTokens();
    server.context.jobs.wakeLoop('delete-expired-records');
    const accessTokenQuery = `select 1 from oidc_records where model = 'AccessToken'`;
    await waitUntil(async () => (await queryRows(accessTokenQuery)).length === 0);
    expect((await refreshTokens(refreshToken)).status).toBe(200);
  });
});

describe('endpoints', () => {
  async function getAllowedOrigin(method, url, origin) {
    const response = await server.app.inject({
      method,
      url,
      headers: { origin, 'content-type': 'application/x-www-form-urlencoded' },
      payload: 'client_id=chamberline-app&grant_type=refresh_token&refresh_token=x&token=x',
    });
    return response.headers['access-control-allow-origin'];
  }

  test.each([
    ['GET', '/.well-known/openid-configuration'],
    ['POST', '/oauth/token'],
    ['POST', '/oauth/revoke'],
  ])('%s %s allows the web app origin', async (method, url) => {
    const origin = 'http://localhost:8081';
    expect(await getAllowedOrigin(method, url, origin)).toBe(origin);
  });

  test('the token endpoint allows no other origin', async () => {
    expect(await getAllowedOrigin('POST', '/oauth/token', 'https://other.example')).toBeUndefined();
  });

  test('discovery follows PUBLIC_URL, whatever the request headers say', async () => {
    const environment = { PUBLIC_URL: 'https://chamber.example/api', TRUST_PROXY: 'loopback' };
    const proxiedServer = await startTestServer({ environment });
    onTestFinished(proxiedServer.stop);
    const response = await proxiedServer.app.inject({
      url: '/.well-known/openid-configuration',
      headers: { host: 'other.example', 'x-forwarded-host': 'other.example' },
    });
    expect(response.json()).toMatchObject({
      issuer: 'https://chamber.example/api',
      token_endpoint: 'https://chamber.example/api/oauth/token',
    });
  });
});
