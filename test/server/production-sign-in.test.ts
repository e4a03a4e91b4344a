import { NATIVE_REDIRECT_URI, OIDC_CLIENT_ID, OIDC_SCOPES } from '@chamberline/contract/accounts';
import { getDatabaseUrl } from '@chamberline/dev/database-server';
import { withDatabase } from '@chamberline/server/database/connection';
import { sql } from 'kysely';
import * as openid from 'openid-client';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createMigratedDatabase } from '../database/test-databases';
import { createMessageForm } from './mailbox';
import { createMemberRecord } from './members';
import { startProductionServer } from './production-server';
import { startPushGateway } from './push-gateway';
import { createSignInClient } from './sign-in';
import { startSmtpServer } from './smtp-server';
import { OFFICE_HEADERS } from './test-environment';
import { waitUntil } from './wait-until';

let database, smtp, gateway, server;
beforeAll(async () => {
  database = await createMigratedDatabase();
  smtp = await startSmtpServer();
  gateway = await startPushGateway();
  server = await startProductionServer({
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
    PUSH_GATEWAY_URL: gateway.url,
    LOG_LEVEL: 'trace',
  });
});
afterAll(async () => {
  await server.stop();
  await Promise.all([smtp.stop(), gateway.stop(), database.drop()]);
});

function sendJson(method, path, headers, body) {
  return fetch(`${server.url}${path}`, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function addMember() {
  const member = createMemberRecord();
  await sendJson('PUT', '/office/members', OFFICE_HEADERS, [member]);
  return member;
}

function setDatabaseAvailable(isAvailable) {
  return withDatabase(getDatabaseUrl('postgres'), async (admin) => {
    const name = sql.id(database.name);
    await sql`alter database ${name} allow_connections ${sql.lit(isAvailable)}`.execute(admin);
    if (isAvailable) return;
    await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = ${database.name}
    `.execute(admin);
  });
}

test('openid-client signs in, refreshes and revokes', async () => {
  const member = await addMember();
  const config = await openid.discovery(new URL(server.url), OIDC_CLIENT_ID, {}, openid.None(), {
    execute: [openid.allowInsecureRequests, openid.enableNonRepudiationChecks],
  });
  const pkceCodeVerifier = openid.randomPKCECodeVerifier();
  const authorizationUrl = openid.buildAuthorizationUrl(config, {
    redirect_uri: NATIVE_REDIRECT_URI,
    scope: OIDC_SCOPES.join(' '),
    code_challenge: await openid.calculatePKCECodeChallenge(pkceCodeVerifier),
    code_challenge_method: 'S256',
  });
  const browser = createSignInClient(server.url, smtp);
  const emailPage = await browser.openPage(authorizationUrl);
  const { codePage, code } = await browser.requestCode(emailPage, member.email);
  const callback = await browser.submitForm(codePage, { code });

  const tokens = await openid.authorizationCodeGrant(config, callback.url, { pkceCodeVerifier });
  expect(tokens.claims()).toMatchObject({ sub: member.id, email: member.email });

  const refreshed = await openid.refreshTokenGrant(config, tokens.refresh_token);
  const userInfo = await openid.fetchUserInfo(config, refreshed.access_token, member.id);
  expect(userInfo.email).toBe(member.email);

  await openid.tokenRevocation(config, refreshed.refresh_token);
  await expect(openid.refreshTokenGrant(config, refreshed.refresh_token)).rejects.toMatchObject({
    status: 400,
    error: 'invalid_grant',
  });
});

test('the log holds no token, code, address or message text, even after failures', async () => {
  const { email } = await addMember();
  const client = createSignInClient(server.url, smtp);
  smtp.setMode('refuse');
  const pendingSignIn = client.signIn(email);
  await waitUntil(() => server.getOutput().includes('SMTP delivery failed'));
  smtp.setMode('accept');
  const { headers, refreshToken } = await pendingSignIn;
  const code = smtp.sentMails.at(-1).text.match(/\d{6}/)[0];

  gateway.errorsByToken.set('secret-device', 'Post "/3/device/secret-device": EOF');
  await sendJson('PUT', '/push-tokens', headers, { token: 'secret-device', platform: 'ios' });
  const body = createMessageForm({ body: 'secret-question' });
  const { id } = await (
    await fetch(`${server.url}/threads`, { method: 'POST', headers, body })
  ).json();
  await sendJson('POST', `/office/threads/${id}/messages`, OFFICE_HEADERS, {
    body: 'secret-answer',
  });
  await waitUntil(() => server.getOutput().includes('Push delivery failed'));

  const accessToken = headers.authorization.replace('Bearer ', '');
  const secrets = new RegExp(
    [email, accessToken, refreshToken, 'secret-', `\\b${code}\\b`].join('|'),
  );
  expect(
    server
      .getOutput()
      .split('\n')
      .filter((line) => secrets.test(line)),
  ).toEqual([]);
});

test('a database outage answers 503 and signs nobody out', async () => {
  const client = createSignInClient(server.url, smtp);
  const { headers, refreshToken } = await client.signIn((await addMember()).email);

  onTestFinished(() => setDatabaseAvailable(true));
  await setDatabaseAvailable(false);
  const responses = [
    await client.refreshTokens(refreshToken),
    await client.revokeToken(refreshToken),
    await client.openEmailPage(),
    await fetch(`${server.url}/me`, { headers }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503, 503]);

  await setDatabaseAvailable(true);
  expect((await client.refreshTokens(refreshToken)).status).toBe(200);
});
