import { Socket } from 'node:net';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

export const CONNECTION_TIMEOUT_MS = 5000;

// pg would parse a date as local midnight, which shifts it by a day in other time zones.
pg.types.setTypeParser(pg.types.builtins.DATE, (date) => date);
// Counts and revisions are bigint and stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

interface ConnectionOptions {
  onConnectionError?: (error: Error) => void;
  /** Closes a connection that is silent for this long, as after packet loss. 0 means never. */
  socketTimeoutMs?: number;
}

function createSocket(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => socket.destroy());
}

/** Close the connection with `pool.end()`. */
export function connectDatabase(
  databaseUrl: string,
  { onConnectionError = () => {}, socketTimeoutMs = 0 }: ConnectionOptions = {},
): { database: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    stream: () => createSocket(socketTimeoutMs),
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only;
  // a checked-out client reports the same error through its pending or next query.
  pool.on('error', onConnectionError);
  pool.on('connect', (client) => client.on('error', () => {}));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { database, pool };
}

export async function withDatabase<Result>(
  databaseUrl: string,
  runQueries: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { database, pool } = connectDatabase(databaseUrl);
  try {
    return await runQueries(database);
  } finally {
    await pool.end();
  }
}

export async function assertDatabaseReachable(databaseUrl: string): Promise<void> {
  try {
    await withDatabase(databaseUrl, (database) => database.connection().execute(async () => {}));
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL (${message || code}). Start the server, or set DATABASE_URL ` +
        'in the environment or in .env to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}
