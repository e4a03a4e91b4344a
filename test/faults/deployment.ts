import { withDatabase } from '@chamberline/server/database/connection';
import { sql } from 'kysely';
import { createEmptyDatabase } from '../database/test-databases';
import { startAnvil } from '../server/anvil';
import { type ProductionServer, startProductionServer } from '../server/production-server';
import { startPushGateway } from '../server/push-gateway';
import { createSignInClient } from '../server/sign-in';
import { startSmtpServer } from '../server/smtp-server';
import { findFreePort, OFFICE_HEADERS } from '../server/test-environment';
import { waitUntil } from '../server/wait-until';
import { createApiClient } from './api-client';
import { CONTACT, createFirm, MEMBER_EMAIL, PUSH_TOKEN } from './fixtures';
import { startTcpProxy } from './tcp-proxy';

const POSTGRES_DEFAULT_PORT = 5432;

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** An empty database and the three external services, each behind a proxy that can fail. */
export async function createDeployment() {
  const [database, smtp, gateway, anvil] = await Promise.all([
    createEmptyDatabase(),
    startSmtpServer(),
    startPushGateway(),
    startAnvil(),
  ]);
  const proxies = {
    database: await startTcpProxy(database.url, POSTGRES_DEFAULT_PORT),
    smtp: await startTcpProxy(smtp.url),
    gateway: await startTcpProxy(gateway.url),
    ledger: await startTcpProxy(anvil.url),
  };
  const port = String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const guest = createApiClient(url);
  const office = createApiClient(url, OFFICE_HEADERS);
  const instances: ProductionServer[] = [];

  async function startInstance(environment: Record<string, string> = {}) {
    const instance = await startProductionServer({
      ...anvil.environment,
      PORT: port,
      PUBLIC_URL: url,
      DATABASE_URL: proxies.database.url,
      SMTP_URL: proxies.smtp.url,
      PUSH_GATEWAY_URL: proxies.gateway.url,
      LEDGER_RPC_URL: proxies.ledger.url,
      LOG_LEVEL: 'warn',
      ...environment,
    });
    instances.push(instance);
    return instance;
  }

  /** Publishes one contact, `firmCount` firms, and a member who may file for all of them. */
  async function loadRecords(firmCount = 1) {
    const firms = Array.from({ length: firmCount }, (_, index) => createFirm(index));
    const memberships = firms.map(({ id }) => ({ firmId: id, membershipNo: id, canFile: true }));
    const member = { id: 'member-0', email: MEMBER_EMAIL, displayName: 'Kim Berger', memberships };
    await office.requestJson('PUT', '/office/contacts', [CONTACT]);
    await office.requestJson('PUT', '/office/businesses', firms);
    await office.requestJson('PUT', '/office/members', [member]);
  }

  async function signInMember() {
    const signInClient = createSignInClient(url, smtp);
    const { headers, refreshToken } = await signInClient.signIn(MEMBER_EMAIL);
    const client = createApiClient(url, headers);
    await client.requestJson('PUT', '/push-tokens', PUSH_TOKEN);
    return { ...client, refreshTokens: () => signInClient.refreshTokens(refreshToken) };
  }

  function queryDatabase(text: string) {
    return withDatabase(
      database.url,
      async (connection) => (await sql.raw(text).execute(connection)).rows,
    );
  }

  function waitForEmptyJobQueue() {
    return waitUntil(async () => (await queryDatabase('select id from pgboss.job')).length === 0);
  }

  function waitForConfirmation(certificateId: string) {
    return waitUntil(async () => {
      const certificate = await guest.requestJson('GET', `/certificates/${certificateId}`);
      return certificate.status === 'confirmed' && certificate;
    });
  }

  async function stop() {
    await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
    const services = [...Object.values(proxies), smtp, gateway, anvil];
    await Promise.all([...services.map((service) => service.stop()), database.drop()]);
  }

  return {
    url,
    database,
    smtp,
    gateway,
    anvil,
    proxies,
    guest,
    office,
    startInstance,
    loadRecords,
    signInMember,
    queryDatabase,
    waitForEmptyJobQueue,
    waitForConfirmation,
    stop,
  };
}

export type RunningDeployment = Awaited<ReturnType<typeof startDeployment>>;

/** A deployment with one instance, its records and a signed-in member. */
export async function startDeployment({ firmCount = 1 } = {}) {
  const deployment = await createDeployment();
  try {
    const instance = await deployment.startInstance();
    await deployment.loadRecords(firmCount);
    return { ...deployment, instance, member: await deployment.signInMember() };
  } catch (error) {
    await deployment.stop();
    throw error;
  }
}
