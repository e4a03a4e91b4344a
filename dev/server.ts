import { buildApp } from '@chamberline/server/app';
import type { App } from '@chamberline/server/context';
import { migrateDatabase } from '@chamberline/server/database/migrate';
import { parseSettings, type Settings } from '@chamberline/server/settings';
import { createDatabase, getDatabaseUrl, hasDatabase } from './database-server';
import { SAMPLE_CHAMBER_ENVIRONMENT } from './sample/chamber';
import { loadSampleChamber } from './sample/load-sample-chamber';
import { registerStaffDesk } from './staff-desk/routes';
import { createStandInServices } from './stand-ins/services';

const DEV_DATABASE_NAME = 'chamberline_dev';
const API_PORT = 4000;

export function createDevSettings(host: string, appUrl: string): Settings {
  const settings = parseSettings({
    ...SAMPLE_CHAMBER_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(DEV_DATABASE_NAME),
    PUBLIC_URL: 'http://localhost',
    HOST: host,
    PORT: String(API_PORT),
    OFFICE_TOKEN: 'office-token-for-local-development',
    AUTH_SECRET: 'auth-secret-for-local-development',
    // Required but unused: the memory mailer is injected.
    SMTP_URL: 'smtp://localhost',
    LOG_LEVEL: 'warn',
  });
  // Set after parsing, because production accepts plain http on loopback only.
  return { ...settings, PUBLIC_URL: `http://${host}:${API_PORT}`, WEB_APP_URL: appUrl };
}

/** The dev entry of the server: production's builder, with stand-ins and the sample chamber. */
export async function startDevServer(settings: Settings): Promise<App> {
  if (!(await hasDatabase(DEV_DATABASE_NAME))) await createDatabase(DEV_DATABASE_NAME);
  await migrateDatabase(settings.DATABASE_URL);
  const standIns = createStandInServices();
  const { app, context } = await buildApp(settings, standIns);
  await registerStaffDesk(app, context, standIns);
  await loadSampleChamber(context);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  return app;
}
