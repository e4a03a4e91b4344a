import { expect, onTestFinished, test } from 'vitest';
import { startDeployment } from './deployment';
import { createCertificateRequest, createMessageForm, createNotice } from './fixtures';

const WRITES_PER_KIND = 334;
const WRITES_BETWEEN_KILLS = 160;
const CLIENT_COUNT = 12;
const TEST_TIMEOUT_MS = 180_000;

function createWrites() {
  return Array.from({ length: WRITES_PER_KIND }, (_, index) => [
    { path: '/threads', body: createMessageForm() },
    { path: '/notices', body: createNotice(index) },
    { path: '/certificates', body: createCertificateRequest() },
  ]).flat();
}

test(
  'every acknowledged write is stored once while the server is killed repeatedly',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const deployment = await startDeployment({ firmCount: WRITES_PER_KIND });
    onTestFinished(deployment.stop);
    const { member } = deployment;
    const acknowledgements: { path: string; id: string }[] = [];
    let currentInstance = Promise.resolve(deployment.instance);
    let retryCount = 0;

    async function sendWithRetries(path: string, body: object) {
      for (;;) {
        const instance = await currentInstance;
        try {
          return await member.requestJson('POST', path, body);
        } catch (error) {
          const wasKilled = instance !== (await currentInstance);
          if (!wasKilled) throw error;
          retryCount += 1;
        }
      }
    }

    function killAndRestartInstance() {
      currentInstance = currentInstance.then(async (instance) => {
        await instance.stop('SIGKILL');
        return deployment.startInstance();
      });
    }

    const remainingWrites = createWrites().values();
    async function runClient() {
      for (const { path, body } of remainingWrites) {
        const { id } = await sendWithRetries(path, body);
        acknowledgements.push({ path, id });
        if (acknowledgements.length % WRITES_BETWEEN_KILLS === 0) killAndRestartInstance();
      }
    }
    await Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
    expect(retryCount).toBeGreaterThan(0);

    const listIds = (records) => records.map(({ id }) => id).toSorted();
    const listAcknowledgedIds = (path: string) =>
      listIds(acknowledgements.filter((entry) => entry.path === path));
    const listStoredIds = async (table: string) =>
      listIds(await deployment.queryDatabase(`select id from ${table}`));
    expect(await listStoredIds('messages')).toEqual(listAcknowledgedIds('/threads'));
    expect(await listStoredIds('notices')).toEqual(listAcknowledgedIds('/notices'));
    expect(await listStoredIds('certificates')).toEqual(listAcknowledgedIds('/certificates'));

    const transactionHashes = new Set();
    for (const id of listAcknowledgedIds('/certificates')) {
      transactionHashes.add((await deployment.waitForConfirmation(id)).txRef);
    }
    expect(await deployment.anvil.getTransactionCount()).toBe(transactionHashes.size);

    // The jobs of a killed instance stay queued until they time out, which the test does not await.
    const queuedJobs = await deployment.queryDatabase('select data from pgboss.job');
    const alertsText = JSON.stringify([queuedJobs, deployment.smtp.sentMails]);
    const alertedIds = [...listAcknowledgedIds('/threads'), ...listAcknowledgedIds('/notices')];
    expect(alertedIds.filter((id) => !alertsText.includes(id))).toEqual([]);
  },
);
