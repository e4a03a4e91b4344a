import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSignInClient } from '../server/sign-in';
import { findFreePort, OFFICE_HEADERS, TEST_ENVIRONMENT } from '../server/test-environment';
import { createApiClient } from './api-client';
import { createDeployment, type Deployment } from './deployment';
import {
  CONTACT,
  createCertificateRequest,
  createFirm,
  createNotice,
  MEMBER_EMAIL,
} from './fixtures';

const FIRM_INDEXES = [...Array(40).keys()];

let deployment: Deployment;
let instanceUrls: string[];

beforeAll(async () => {
  deployment = await createDeployment();
  const secondPort = String(await findFreePort());
  // Both start at once on the empty database, so both try to migrate it.
  const instances = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance({ PORT: secondPort }),
  ]);
  instanceUrls = instances.map((instance) => instance.url);
  await deployment.loadRecords(FIRM_INDEXES.length);
});
afterAll(() => deployment.stop());

const selectInstanceUrl = (requestIndex: number) => instanceUrls[requestIndex % 2];

test('both instances publish the same signing key', async () => {
  const [firstKeySet, secondKeySet] = await Promise.all(
    instanceUrls.map((url) => createApiClient(url).requestJson('GET', '/oauth/jwks')),
  );
  expect(firstKeySet.keys).toHaveLength(1);
  expect(secondKeySet).toEqual(firstKeySet);
});

test('a sign-in succeeds when its requests alternate between the instances', async () => {
  let requestIndex = 0;
  const fetchRoundRobin = (url: string, init?: RequestInit) =>
    fetch(url.replace(deployment.url, selectInstanceUrl(requestIndex++)), init);
  const signInClient = createSignInClient(deployment.url, deployment.smtp, fetchRoundRobin);
  const { headers } = await signInClient.signIn(MEMBER_EMAIL);
  for (const url of instanceUrls) {
    const { user } = await createApiClient(url, headers).requestJson('GET', '/me');
    expect(user.email).toBe(MEMBER_EMAIL);
  }
});

test.each([
  ['contacts', 'q=zimmermann', { ...CONTACT, id: 'new', name: 'Eva Zimmermann' }],
  [
    'businesses',
    'trade=cooper&place=Oakham',
    { ...createFirm(99), trades: ['Cooper'], town: 'Oakham' },
  ],
])(
  '%s written on one instance show in the next search on the other',
  async (kind, query, record) => {
    const search = () => createApiClient(instanceUrls[1]).requestJson('GET', `/${kind}?${query}`);
    expect((await search()).items).toEqual([]);
    await deployment.office.requestJson('PUT', `/office/${kind}`, [record]);
    expect((await search()).items).toMatchObject([{ id: record.id }]);
  },
);

test('each mail and each push is sent once', async () => {
  const { headers } = await deployment.signInMember();
  const noticeIds = await Promise.all(
    FIRM_INDEXES.map(async (index) => {
      const member = createApiClient(selectInstanceUrl(index), headers);
      const office = createApiClient(selectInstanceUrl(index + 1), OFFICE_HEADERS);
      const { id } = await member.requestJson('POST', '/notices', createNotice(index));
      await office.requestJson('POST', `/office/notices/${id}/decision`, { status: 'accepted' });
      return id;
    }),
  );
  await deployment.waitForEmptyJobQueue();

  const alerts = deployment.smtp.sentMails.filter(
    ({ to }) => to === TEST_ENVIRONMENT.CHAMBER_EMAIL,
  );
  const mailedIds = alerts.map(({ text }) => noticeIds.find((id) => text.includes(id)));
  const pushedIds = deployment.gateway.notifications.map(({ data }) => data.body.id);
  expect(mailedIds.toSorted()).toEqual(noticeIds.toSorted());
  expect(pushedIds.toSorted()).toEqual(noticeIds.toSorted());
});

test('each batch of certificates is anchored once', async () => {
  const transactionHashes = await Promise.all(
    FIRM_INDEXES.map(async (index) => {
      const guest = createApiClient(selectInstanceUrl(index));
      const { id } = await guest.requestJson('POST', '/certificates', createCertificateRequest());
      return (await deployment.waitForConfirmation(id)).txRef;
    }),
  );
  expect(await deployment.anvil.getTransactionCount()).toBe(new Set(transactionHashes).size);
});
