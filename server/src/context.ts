import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Ledger } from './certificates/ledger';
import type { Database } from './database/connection';
import type { JobQueue } from './jobs/job-queue';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import type { Settings } from './settings';

/** External systems, injected by the entry point. Null means not configured. */
export interface ServerServices {
  mailer: Mailer;
  pushSender: PushSender | null;
  ledger: Ledger | null;
}

export interface ServerContext {
  settings: Settings;
  services: ServerServices;
  database: Database;
  /** The pool behind `database`, for named prepared statements. */
  pool: Pool;
  jobs: JobQueue;
  logger: FastifyBaseLogger;
}

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type RouteRegistrar = (app: App, context: ServerContext) => void | Promise<void>;

/** One area of the server. Authentication belongs to the scope, so a route cannot omit it. */
export interface ServerModule {
  registerOpenRoutes?: RouteRegistrar;
  registerMemberRoutes?: RouteRegistrar;
  registerOfficeRoutes?: RouteRegistrar;
  startWorkers?: (context: ServerContext) => Promise<void>;
}
