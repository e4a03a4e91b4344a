import { randomUUID } from 'node:crypto';
import { getLocalTime } from '@chamberline/contract/local-time';
import type { InjectOptions } from 'fastify';
import { addSignedInMember } from './members';
import type { TestServer } from './test-server';

/** Creates a new firm with a signed-in representative, and a valid dormancy notice for it. */
export async function createNoticeFixture(server: TestServer, status = 'active') {
  const firm = { id: randomUUID(), name: 'Ćosić & Söhne', town: 'Riverton' };
  await server.putRecords('businesses', [{ ...firm, status }]);
  const notice = {
    id: randomUUID(),
    firmId: firm.id,
    kind: 'dormancy',
    effectiveDate: getLocalTime(new Date(), server.context.settings.CHAMBER_TIME_ZONE).date,
    reason: 'Parental leave',
  };

  async function addMember({ canFile }: { canFile: boolean }) {
    const memberships = [{ firmId: firm.id, membershipNo: 'M-1', canFile }];
    const { id, headers } = await addSignedInMember(server, { memberships });
    const sendRequest = (method: InjectOptions['method'], url: string, payload?: object) =>
      server.app.inject({ method, url, payload, headers });
    return {
      id,
      sendRequest,
      fileNotice: (overrides = {}) => sendRequest('POST', '/notices', { ...notice, ...overrides }),
      getFirmStatus: async () => (await sendRequest('GET', '/me')).json().memberships[0].firmStatus,
    };
  }

  return {
    firm,
    notice,
    member: await addMember({ canFile: true }),
    addMember,
    decideNotice: (decision: { status: string; note?: string }) =>
      server.requestAsOffice('POST', `/office/notices/${notice.id}/decision`, decision),
  };
}
