import { MAX_PUSH_TOKEN_LENGTH } from '@chamberline/contract/push';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireMember } from './accounts/member-authentication';
import { accountsModule } from './accounts/module';
import { businessesModule } from './businesses/module';
import { certificatesModule } from './certificates/module';
import { saveChamberProfile } from './chamber/chamber-profile';
import { chamberModule } from './chamber/module';
import { contactsModule } from './contacts/module';
import { contentModule } from './content/module';
import type { App, RouteRegistrar, ServerContext, ServerModule, ServerServices } from './context';
import { connectDatabase } from './database/connection';
import { handleError, handleUnknownRoute } from './http/error-handler';
import { requireOfficeToken } from './http/office-authentication';
import { registerHttpPlugins } from './http/plugins';
import { createLoggerOptions, RequestLogController } from './http/request-log';
import { startJobQueue } from './jobs/job-queue';
import { mailModule } from './mail/module';
import { mailboxModule } from './mailbox/module';
import { noticesModule } from './notices/module';
import { pushModule } from './push/module';
import { recordSheetsModule } from './record-sheets/module';
import { synonymsModule } from './search/synonym-routes';
import type { Settings } from './settings';

const DATABASE_SOCKET_TIMEOUT_MS = 120_000;

const MODULES: ServerModule[] = [
  chamberModule,
  contactsModule,
  businessesModule,
  synonymsModule,
  contentModule,
  accountsModule,
  mailboxModule,
  mailModule,
  pushModule,
  certificatesModule,
  recordSheetsModule,
  noticesModule,
];

const ROUTE_SCOPES: (RouteRegistrar | undefined)[][] = [
  MODULES.map((module) => module.registerOpenRoutes),
  [requireMember, ...MODULES.map((module) => module.registerMemberRoutes)],
  [requireOfficeToken, ...MODULES.map((module) => module.registerOfficeRoutes)],
];

/** Builds the server on a migrated database and starts its workers. The caller listens. */
export async function buildApp(
  settings: Settings,
  services: ServerServices,
): Promise<{ app: App; context: ServerContext }> {
  const app: App = Fastify({
    logger: createLoggerOptions(settings),
    logController: new RequestLogController(),
    trustProxy: settings.TRUST_PROXY ?? false,
    frameworkErrors: handleError,
    routerOptions: { maxParamLength: MAX_PUSH_TOKEN_LENGTH },
  }).withTypeProvider<ZodTypeProvider>();

  const logger = app.log;
  const logBackgroundError = (error: Error): void => logger.error({ err: error }, 'Database error');
  const { database, pool } = connectDatabase(settings.DATABASE_URL, {
    onConnectionError: logBackgroundError,
    socketTimeoutMs: DATABASE_SOCKET_TIMEOUT_MS,
  });
  const jobs = await startJobQueue(settings.DATABASE_URL, 'worker', logBackgroundError);
  const context: ServerContext = { settings, services, database, pool, jobs, logger };
  app.addHook('onClose', async () => {
    await jobs.stop();
    await pool.end();
  });

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  await registerHttpPlugins(app, settings);
  for (const registrars of ROUTE_SCOPES) {
    await app.register(async (scope: App) => {
      for (const registerRoutes of registrars) await registerRoutes?.(scope, context);
    });
  }
  await saveChamberProfile(database, settings);
  for (const module of MODULES) await module.startWorkers?.(context);
  return { app, context };
}
