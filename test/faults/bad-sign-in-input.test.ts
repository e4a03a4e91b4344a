import { NATIVE_REDIRECT_URI, OIDC_CLIENT_ID } from '@chamberline/contract/accounts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSignInClient } from '../server/sign-in';
import { appendFields } from './api-operations';
import { BAD_VALUES, BROKEN_BODIES } from './bad-values';
import { type RunningDeployment, startDeployment } from './deployment';
import { MEMBER_EMAIL } from './fixtures';

// These routes are not in /openapi.json, so their parameters are listed here.
const AUTHORIZATION_PARAMETERS = [
  'client_id',
  'redirect_uri',
  'scope',
  'state',
  'nonce',
  'code_challenge',
  'ui_locales',
  'login_hint',
  'prompt',
];
const TOKEN_REQUESTS = [
  [
    '/oauth/token',
    { grant_type: 'authorization_code', code: 'a', redirect_uri: NATIVE_REDIRECT_URI },
  ],
  ['/oauth/token', { grant_type: 'refresh_token', refresh_token: 'a' }],
  ['/oauth/revoke', { token: 'a' }],
] as const;

let deployment: RunningDeployment;
beforeAll(async () => {
  deployment = await startDeployment();
});
afterAll(() => deployment.stop());

const createClient = () => createSignInClient(deployment.url, deployment.smtp);

async function findValuesCausing5xx(sendValue: (value: unknown) => Promise<{ status: number }>) {
  const responses = await Promise.all(BAD_VALUES.map(sendValue));
  return BAD_VALUES.filter((_value, index) => responses[index].status >= 500);
}

test.each(AUTHORIZATION_PARAMETERS)(
  'a bad %s in the authorization request gives no 5xx',
  async (name) => {
    const sendValue = (value) => createClient().openEmailPage({ [name]: value });
    expect(await findValuesCausing5xx(sendValue)).toEqual([]);
  },
);

test('a bad e-mail address gives no 5xx', async () => {
  const client = createClient();
  const emailPage = await client.openEmailPage();
  expect(await findValuesCausing5xx((email) => client.submitForm(emailPage, { email }))).toEqual(
    [],
  );
});

test('a bad sign-in code gives no 5xx', async () => {
  const client = createClient();
  const { codePage } = await client.requestCode(await client.openEmailPage(), MEMBER_EMAIL);
  expect(await findValuesCausing5xx((code) => client.submitForm(codePage, { code }))).toEqual([]);
});

test.each(TOKEN_REQUESTS)('a bad field in POST %s %o gives no 5xx', async (path, requestFields) => {
  const fields = { ...requestFields, client_id: OIDC_CLIENT_ID };
  for (const name of Object.keys(fields)) {
    const sendValue = (value) => {
      const body = appendFields(new URLSearchParams(), { ...fields, [name]: value });
      return fetch(deployment.url + path, { method: 'POST', body });
    };
    expect(await findValuesCausing5xx(sendValue), name).toEqual([]);
  }
});

test.each([
  '/oauth/token',
  '/oauth/revoke',
  '/oauth/sign-in/unknown',
  '/oauth/sign-in/unknown/code',
])('a broken body in POST %s gives a 4xx', async (path) => {
  for (const [contentType, body] of BROKEN_BODIES) {
    const headers = { 'content-type': contentType };
    const response = await fetch(deployment.url + path, { method: 'POST', headers, body });
    expect(String(response.status), contentType).toMatch(/^4/);
  }
});
