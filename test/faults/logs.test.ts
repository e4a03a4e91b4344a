import { expect, onTestFinished, test } from 'vitest';
import { createSignInClient } from '../server/sign-in';
import { TEST_ENVIRONMENT } from '../server/test-environment';
import { waitUntil } from '../server/wait-until';
import { type ApiClient, createApiClient } from './api-client';
import { createDeployment, type Deployment } from './deployment';
import {
  createCertificateRequest,
  createMessageForm,
  createNotice,
  MEMBER_EMAIL,
  PDF_FILE,
  PUSH_TOKEN,
  TOPIC,
} from './fixtures';

const PRIVATE_TEXT = 'insolvency';
const LATITUDE = '48.208493';
const FAILURE_MARKERS = ['"send-mail"', '"send-push"', 'Anchoring failed'];

async function signInAndCollectSecrets({ url, smtp }: Deployment) {
  const client = createSignInClient(url, smtp);
  const { codePage, code } = await client.requestCode(await client.openEmailPage(), MEMBER_EMAIL);
  const callbackUrl = (await client.submitForm(codePage, { code })).url;
  const tokens = await (await client.exchangeCode(callbackUrl)).json();
  await client.refreshTokens(`${tokens.refresh_token}-invalid`);
  return {
    code,
    tokens: [callbackUrl.searchParams.get('code'), tokens.access_token, tokens.refresh_token],
    member: createApiClient(url, { authorization: `Bearer ${tokens.access_token}` }),
  };
}

async function sendPrivateRequests({ url, guest, office }: Deployment, member: ApiClient) {
  await guest.sendRequest('GET', `/contacts?q=${PRIVATE_TEXT}`);
  await guest.sendRequest('GET', `/businesses?trade=joiner&near=${LATITUDE},16.37`);
  await guest.sendRequest('GET', `/businesses?trade=joiner&near=${LATITUDE},invalid`);
  await guest.sendRequest('GET', `/unknown/${PUSH_TOKEN.token}?near=${LATITUDE}`);
  await guest.sendRequest('POST', '/certificates', {
    ...createCertificateRequest(),
    label: PRIVATE_TEXT,
  });
  await member.sendRequest('DELETE', `/push-tokens/${PUSH_TOKEN.token}%`);
  await member.sendRequest('DELETE', `/push-tokens/${PUSH_TOKEN.token}`);
  await member.sendRequest('PUT', '/push-tokens', PUSH_TOKEN);
  await member.sendRequest('POST', '/threads', createMessageForm(PRIVATE_TEXT, PDF_FILE));
  await member.sendRequest('POST', '/threads', createMessageForm(`${PRIVATE_TEXT}\0`));
  await member.sendRequest('POST', '/notices', { ...createNotice(), reason: PRIVATE_TEXT });
  await office.sendRequest('POST', '/office/threads', {
    email: MEMBER_EMAIL,
    sender: 'chamber',
    topic: TOPIC,
    subject: PRIVATE_TEXT,
    body: PRIVATE_TEXT,
  });
  await fetch(`${url}/notices`, {
    method: 'POST',
    headers: { ...member.headers, 'content-type': 'application/json' },
    body: `{"reason": ${PRIVATE_TEXT}`,
  });
}

test('no log line holds a secret, private text or a location, also when services fail', async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.stop);
  const { proxies, anvil } = deployment;
  const instance = await deployment.startInstance({ LOG_LEVEL: 'trace' });
  await deployment.loadRecords();
  const { code, tokens, member } = await signInAndCollectSecrets(deployment);

  await sendPrivateRequests(deployment, member);
  for (const proxy of [proxies.smtp, proxies.gateway, proxies.ledger]) proxy.setMode('refuse');
  await sendPrivateRequests(deployment, member);
  await waitUntil(() => FAILURE_MARKERS.every((marker) => instance.getOutput().includes(marker)));
  proxies.database.setMode('refuse');
  await sendPrivateRequests(deployment, member);
  await instance.stop();

  const log = instance.getOutput();
  const { OFFICE_TOKEN, AUTH_SECRET } = TEST_ENVIRONMENT;
  const secrets = [
    ...tokens,
    PUSH_TOKEN.token,
    OFFICE_TOKEN,
    AUTH_SECRET,
    anvil.environment.LEDGER_PRIVATE_KEY,
  ];
  const personalData = [PRIVATE_TEXT, LATITUDE, MEMBER_EMAIL, PDF_FILE.name];
  expect(log).toContain('"route":"/push-tokens/:token"');
  expect([...secrets, ...personalData].filter((value) => log.includes(value))).toEqual([]);
  // Word boundaries, because six digits can occur inside a timestamp.
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});
