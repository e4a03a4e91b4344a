import { expect, onTestFinished, test } from 'vitest';
import { waitUntil } from '../server/wait-until';
import { startDeployment } from './deployment';
import { createCertificateRequest, createNotice } from './fixtures';

const SEARCH_PATHS = ['/contacts?q=export', '/businesses?trade=joiner&place=Riverton'];
// More than the database pool has connections, so that jobs which held one would block search.
const NOTICE_COUNT = 15;

test.each(['refuse', 'hang'] as const)(
  'while SMTP, the push gateway and the ledger %s, search answers and their work is done later',
  async (mode) => {
    const deployment = await startDeployment({ firmCount: NOTICE_COUNT });
    onTestFinished(deployment.stop);
    const { guest, member, office, smtp, gateway, proxies } = deployment;
    const serviceProxies = [proxies.smtp, proxies.gateway, proxies.ledger];

    for (const proxy of serviceProxies) proxy.setMode(mode);
    const certificate = await guest.requestJson(
      'POST',
      '/certificates',
      createCertificateRequest(),
    );
    for (let index = 0; index < NOTICE_COUNT; index += 1) {
      const { id } = await member.requestJson('POST', '/notices', createNotice(index));
      await office.requestJson('POST', `/office/notices/${id}/decision`, { status: 'rejected' });
    }
    await waitUntil(() => serviceProxies.every((proxy) => proxy.getBlockedConnectionCount() > 0));

    for (const path of SEARCH_PATHS) {
      expect((await guest.requestJson('GET', path)).total).toBeGreaterThan(0);
    }
    const { status } = await guest.requestJson('GET', `/certificates/${certificate.id}`);
    expect(status).toBe('pending');

    for (const proxy of serviceProxies) proxy.setMode('accept');
    await deployment.waitForConfirmation(certificate.id);
    const countAlerts = () =>
      smtp.sentMails.filter(({ subject }) => subject.includes('notice')).length;
    await waitUntil(() => Math.min(countAlerts(), gateway.notifications.length) >= NOTICE_COUNT);
    await deployment.waitForEmptyJobQueue();
    expect(countAlerts()).toBe(NOTICE_COUNT);
    expect(gateway.notifications).toHaveLength(NOTICE_COUNT);
    expect(await deployment.anvil.getTransactionCount()).toBe(1);
  },
);
