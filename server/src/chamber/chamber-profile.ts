import type { Generated, JSONColumnType } from 'kysely';
import type { Database } from '../database/connection';
import type { Settings } from '../settings';

/** The settings that the office command line must share with the server. */
export type ChamberProfile = Pick<
  Settings,
  'CHAMBER_COUNTRY' | 'CHAMBER_TIME_ZONE' | 'MAILBOX_TOPICS'
>;

export interface ChamberTables {
  chamberProfile: { isSingleton: Generated<boolean>; profile: JSONColumnType<ChamberProfile> };
}

/** Called at each server start, so that the command line needs only DATABASE_URL. */
export async function saveChamberProfile(database: Database, settings: Settings): Promise<void> {
  const { CHAMBER_COUNTRY, CHAMBER_TIME_ZONE, MAILBOX_TOPICS } = settings;
  const profile = JSON.stringify({ CHAMBER_COUNTRY, CHAMBER_TIME_ZONE, MAILBOX_TOPICS });
  await database
    .insertInto('chamberProfile')
    .values({ profile })
    .onConflict((conflict) => conflict.column('isSingleton').doUpdateSet({ profile }))
    .execute();
}

export async function findChamberProfile(database: Database): Promise<ChamberProfile | undefined> {
  const row = await database.selectFrom('chamberProfile').select('profile').executeTakeFirst();
  return row?.profile;
}
