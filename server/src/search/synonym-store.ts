import type { SynonymGroups, SynonymKind } from '@chamberline/contract/search';
import type { JSONColumnType } from 'kysely';
import type { Database } from '../database/connection';
import { type RevisionName, updateRevision } from '../database/revisions';

export interface SynonymTables {
  synonyms: { kind: SynonymKind; groups: JSONColumnType<SynonymGroups> };
}

const REVISION_NAMES: Record<SynonymKind, RevisionName> = {
  topics: 'contacts',
  trades: 'businesses',
};

export async function readSynonymGroups(
  database: Database,
  kind: SynonymKind,
): Promise<SynonymGroups> {
  const { groups } = await database
    .selectFrom('synonyms')
    .select('groups')
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return groups;
}

export async function replaceSynonymGroups(
  database: Database,
  kind: SynonymKind,
  groups: SynonymGroups,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await updateRevision(transaction, REVISION_NAMES[kind]);
    await transaction
      .updateTable('synonyms')
      .set({ groups: JSON.stringify(groups) })
      .where('kind', '=', kind)
      .execute();
  });
}
