import { createStandInServices } from '@chamberline/dev/stand-ins/services';
import { buildApp } from '@chamberline/server/app';
import type { ServerServices } from '@chamberline/server/context';
import type { RecordKind } from '@chamberline/server/records/record-store';
import { parseSettings } from '@chamberline/server/settings';
import type { InjectOptions } from 'fastify';
import { createMigratedDatabase } from '../database/test-databases';
import { OFFICE_HEADERS, TEST_ENVIRONMENT } from './test-environment';

interface TestServerOptions {
  /** With DATABASE_URL, the server is a second instance on that database. */
  environment?: Record<string, string>;
  services?: Partial<ServerServices>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Builds the real server in this process, on a database of its own. */
export async function startTestServer({ environment, services }: TestServerOptions = {}) {
  const ownDatabase = environment?.DATABASE_URL ? null : await createMigratedDatabase();
  const settings = parseSettings({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: ownDatabase?.url,
    ...environment,
  });
  const standIns = createStandInServices();
  const { app, context } = await buildApp(settings, { ...standIns, ...services });

  function requestAsOffice(method: InjectOptions['method'], url: string, payload?: object) {
    return app.inject({ method, url, payload, headers: OFFICE_HEADERS });
  }

  async function putRecords(kind: RecordKind, records: object[]) {
    const response = await requestAsOffice('PUT', `/office/${kind}`, records);
    if (response.statusCode !== 200) throw new Error(`PUT /office/${kind}: ${response.body}`);
  }

  async function stop() {
    await app.close();
    await ownDatabase?.drop();
  }

  return { app, context, standIns, requestAsOffice, putRecords, stop };
}
