import { assertDatabaseReachable, withDatabase } from '@chamberline/server/database/connection';
import { config as loadDotenv } from 'dotenv';
import { type QueryResult, type RawBuilder, sql } from 'kysely';

const DEFAULT_SERVER_URL = 'postgres://postgres:postgres@localhost:5432';
const MAINTENANCE_DATABASE = 'postgres';

/** Takes the server and login from DATABASE_URL, and never the database that it names. */
export function getDatabaseUrl(databaseName: string): string {
  const { parsed: dotenvValues } = loadDotenv({ quiet: true, processEnv: {} });
  const serverUrl = process.env.DATABASE_URL || dotenvValues?.DATABASE_URL || DEFAULT_SERVER_URL;
  const url = URL.parse(serverUrl);
  if (!url) throw new Error('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT');
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(query: RawBuilder<unknown>): Promise<QueryResult<unknown>> {
  const databaseUrl = getDatabaseUrl(MAINTENANCE_DATABASE);
  await assertDatabaseReachable(databaseUrl);
  return withDatabase(databaseUrl, (database) => query.execute(database));
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const query = sql`select 1 from pg_database where datname = ${databaseName}`;
  return (await runMaintenanceQuery(query)).rows.length > 0;
}

export async function createDatabase(databaseName: string, template = 'template0'): Promise<void> {
  await runMaintenanceQuery(
    sql`create database ${sql.id(databaseName)} template ${sql.id(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(sql`drop database if exists ${sql.id(databaseName)} with (force)`);
}
