import { setImmediate } from 'node:timers/promises';
import type { SynonymGroups } from '@chamberline/contract/search';
import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../../database/connection';
import { readSynonymGroups } from '../../search/synonym-store';
import { readChangedSerialIds, readLastChangeId } from '../change-log';
import {
  type ChangedFirm,
  DirectoryIndex,
  FIELD_SEPARATOR,
  type IndexedFirm,
} from './directory-index';

const LOAD_BATCH_SIZE = 1000;

const INDEXED_COLUMNS = sql`
  serial_id as "serialId",
  array_to_string(trades, ${sql.lit(FIELD_SEPARATOR)}) as trades,
  concat_ws(${sql.lit(FIELD_SEPARATOR)}, postcode, town, district) as place,
  legal_form as "legalForm",
  website is not null as "hasWebsite",
  email is not null as "hasEmail",
  lat,
  lng
`;

interface IndexState {
  revision: string;
  lastChangeId: string | null;
  synonymGroups: SynonymGroups;
}

function withSnapshot<Result>(
  database: Database,
  runQueries: (snapshot: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction().setIsolationLevel('repeatable read').execute(runQueries);
}

async function readState(snapshot: DatabaseTransaction): Promise<IndexState> {
  const { revision } = await snapshot
    .selectFrom('revisions')
    .select('revision')
    .where('name', '=', 'businesses')
    .executeTakeFirstOrThrow();
  return {
    revision,
    lastChangeId: await readLastChangeId(snapshot),
    synonymGroups: await readSynonymGroups(snapshot, 'trades'),
  };
}

function applyState(index: DirectoryIndex, state: IndexState): void {
  index.tradeMatcher.setChamberSynonyms(state.synonymGroups);
  index.lastChangeId = state.lastChangeId;
  index.revision = state.revision;
}

async function appendListedFirms(
  snapshot: DatabaseTransaction,
  index: DirectoryIndex,
): Promise<void> {
  const { entryCount } = await snapshot
    .selectFrom('businesses')
    .select(sql<number>`coalesce(sum(greatest(cardinality(trades), 1)), 0)`.as('entryCount'))
    .where('listed', '=', true)
    .executeTakeFirstOrThrow();
  index.entries.reserveCapacity(entryCount);

  await sql`
    declare listed_firms no scroll cursor for
    select ${INDEXED_COLUMNS} from businesses where listed order by sort_key, id
  `.execute(snapshot);
  const fetchBatch = sql<IndexedFirm>`fetch ${sql.lit(LOAD_BATCH_SIZE)} from listed_firms`;
  // CamelCasePlugin would copy every row.
  const connection = snapshot.withoutPlugins();
  let batch = await fetchBatch.execute(connection);
  while (batch.rows.length > 0) {
    // PostgreSQL reads the next batch while this one is indexed.
    [batch] = await Promise.all([
      fetchBatch.execute(connection),
      setImmediate(batch.rows).then((firms) => index.appendFirms(firms)),
    ]);
  }
}

async function readChangedFirms(
  snapshot: DatabaseTransaction,
  serialIds: number[],
): Promise<ChangedFirm[]> {
  const { rows } = await sql<ChangedFirm>`
    select ${INDEXED_COLUMNS}, (
      select serial_id from businesses earlier
      where listed and (earlier.sort_key, earlier.id) < (firm.sort_key, firm.id)
      order by sort_key desc, id desc
      limit 1
    ) as predecessor_id
    from businesses firm
    where listed and serial_id = any(${serialIds})
    order by sort_key, id
  `.execute(snapshot);
  return rows;
}

export function loadIndex(database: Database): Promise<DirectoryIndex> {
  return withSnapshot(database, async (snapshot) => {
    const index = new DirectoryIndex();
    await appendListedFirms(snapshot, index);
    index.rebuildPostings();
    applyState(index, await readState(snapshot));
    return index;
  });
}

/** Brings `index` to the current revision. Returns false when the change log cannot do that. */
export function updateIndex(database: Database, index: DirectoryIndex): Promise<boolean> {
  return withSnapshot(database, async (snapshot) => {
    const state = await readState(snapshot);
    if (state.revision === index.revision) return true;
    const serialIds = await readChangedSerialIds(snapshot, index.lastChangeId);
    if (!serialIds) return false;
    const changedFirms = await readChangedFirms(snapshot, serialIds);

    // Nothing is awaited from here on, so no search sees a partial update.
    index.replaceFirms(serialIds, changedFirms);
    applyState(index, state);
    return true;
  });
}
