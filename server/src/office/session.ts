import { z } from 'zod';
import { type ChamberProfile, findChamberProfile } from '../chamber/chamber-profile';
import { assertDatabaseReachable, type Database, withDatabase } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import { type JobQueue, startJobQueue } from '../jobs/job-queue';
import { SettingsError, settingsShape } from '../settings';
import type { CommandContext } from './command-context';

const settingsSchema = z.object(settingsShape);
const connectionSchema = settingsSchema.pick({ DATABASE_URL: true });
const profileSchema = settingsSchema.pick({
  CHAMBER_COUNTRY: true,
  CHAMBER_TIME_ZONE: true,
  MAILBOX_TOPICS: true,
});

export interface Session {
  databaseUrl: string;
  database: Database;
  profile: ChamberProfile;
}

type Environment = CommandContext['environment'];

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
  defaults: Environment = {},
): z.output<Schema> {
  const givenEntries = Object.entries(environment).filter(([, text]) => text?.trim());
  const values = { ...defaults, ...Object.fromEntries(givenEntries) };
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  throw new SettingsError(
    result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name}: ${name in values ? message : 'Required. Set it in the environment or in .env'}`;
    }),
  );
}

async function resolveProfile(
  database: Database,
  environment: Environment,
): Promise<ChamberProfile> {
  const stored = await findChamberProfile(database);
  const defaults = stored && { ...stored, MAILBOX_TOPICS: stored.MAILBOX_TOPICS.join(',') };
  return parseEnvironment(profileSchema, environment, defaults);
}

/** Connects to the database, migrates it, and disconnects after `runAction`. */
export async function withSession<Result>(
  { environment }: CommandContext,
  runAction: (session: Session) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL: databaseUrl } = parseEnvironment(connectionSchema, environment);
  await assertDatabaseReachable(databaseUrl);
  await migrateDatabase(databaseUrl);
  return withDatabase(databaseUrl, async (database) =>
    runAction({ databaseUrl, database, profile: await resolveProfile(database, environment) }),
  );
}

/** For an action that enqueues a push. A running server sends it. */
export function withJobSession<Result>(
  context: CommandContext,
  runAction: (session: Session & { jobs: JobQueue }) => Promise<Result>,
): Promise<Result> {
  return withSession(context, async (session) => {
    const jobs = await startJobQueue(session.databaseUrl, 'producer');
    try {
      return await runAction({ ...session, jobs });
    } finally {
      await jobs.stop();
    }
  });
}
