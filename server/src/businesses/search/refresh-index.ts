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

const LOAD_BATCH_SIZE = 2000;

const INDEXED_COLUMNS = sql`
  serial_id,
  array_to_string(trades, ${sql.lit(FIELD_SEPARATOR)}) as trades,
  concat_ws(${sql.lit(FIELD_SEPARATOR)}, postcode, town, district) as place,
  legal_form,
  website is not null as has_website,
  email is not null as has_email,
  lat,
  lng
`;

async function* streamListedFirms(snapshot: DatabaseTransaction): AsyncIterable<IndexedFirm[]> {
  await sql`
    declare listed_firms no scroll cursor for
    select ${INDEXED_COLUMNS} from businesses where listed order by sort_key, id
  `.execute(snapshot);
  const fetchBatch = sql<IndexedFirm>`fetch ${sql.lit(LOAD_BATCH_SIZE)} from listed_firms`;
  while (true) {
    const { rows } = await fetchBatch.execute(snapshot);
    if (rows.length === 0) return;
    yield rows;
  }
}

async function loadIndex(snapshot: DatabaseTransaction): Promise<DirectoryIndex> {
  const { entryCount } = await snapshot
    .selectFrom('businesses')
    .select(sql<number>`coalesce(sum(greatest(cardinality(trades), 1)), 0)`.as('entryCount'))
    .where('listed', '=', true)
    .executeTakeFirstOrThrow();
  const index = new DirectoryIndex();
  index.entries.reserveCapacity(entryCount);
  await index.loadFirms(streamListedFirms(snapshot));
  return index;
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

/** Returns an index of the current revision: `staleIndex` updated in place, or a new one. */
export function refreshIndex(
  database: Database,
  staleIndex: DirectoryIndex,
): Promise<DirectoryIndex> {
  const transaction = database.transaction().setIsolationLevel('repeatable read');
  return transaction.execute(async (snapshot) => {
    const { revision } = await snapshot
      .selectFrom('revisions')
      .select('revision')
      .where('name', '=', 'businesses')
      .executeTakeFirstOrThrow();
    if (revision === staleIndex.revision) return staleIndex;

    const synonymGroups = await readSynonymGroups(snapshot, 'trades');
    const lastChangeId = await readLastChangeId(snapshot);
    const serialIds = await readChangedSerialIds(snapshot, staleIndex.lastChangeId);
    const index = serialIds ? staleIndex : await loadIndex(snapshot);
    const changedFirms = serialIds ? await readChangedFirms(snapshot, serialIds) : [];

    // Nothing is awaited from here on, so no search sees a partial update.
    if (serialIds) index.replaceFirms(serialIds, changedFirms);
    index.tradeMatcher.setChamberSynonyms(synonymGroups);
    index.lastChangeId = lastChangeId;
    index.revision = revision;
    return index;
  });
}
