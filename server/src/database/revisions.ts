import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { DatabaseTransaction } from './connection';

export type RevisionName = 'contacts' | 'businesses';

export interface RevisionTables {
  revisions: { name: RevisionName; revision: string };
}

/**
 * Invalidates the caches of `name` on every instance when the transaction commits. A revision is
 * random, so a restored backup cannot reuse one that a running instance has cached.
 */
export async function updateRevision(
  transaction: DatabaseTransaction,
  name: RevisionName,
): Promise<void> {
  await transaction
    .updateTable('revisions')
    .set({ revision: sql`gen_random_uuid()` })
    .where('name', '=', name)
    .execute();
}

/** Returns a getter whose value includes every write that committed before the call. */
export function createRevisionCache<Value>(
  { pool }: Pick<ServerContext, 'pool'>,
  name: RevisionName,
  loadValue: () => Promise<Value>,
): () => Promise<Value> {
  let entry: { revision: string | undefined; value: Promise<Value> } | undefined;

  return async () => {
    const { rows } = await pool.query<{ revision: string }>({
      name: 'read-revision',
      text: 'select revision from revisions where name = $1',
      values: [name],
    });
    const revision = rows[0]?.revision;
    if (!entry || entry.revision !== revision) {
      const value = loadValue();
      entry = { revision, value };
      value.catch(() => {
        if (entry?.value === value) entry = undefined;
      });
    }
    return entry.value;
  };
}
