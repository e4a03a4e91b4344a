import { setImmediate } from 'node:timers/promises';
import type { Business } from '@chamberline/contract/businesses';
import type { Pool } from 'pg';

const PUBLIC_COLUMNS = `
  id, name, trades, street, postcode, town, district, legal_form as "legalForm",
  phone, dial, email, website, lat, lng,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
`;

export interface BusinessBatch {
  revision: string;
  jsonBySerialId: Map<number, string>;
}

export async function findListedBusiness(pool: Pool, id: string): Promise<Business | undefined> {
  const { rows } = await pool.query<Business>({
    name: 'find-listed-business',
    text: `select ${PUBLIC_COLUMNS} from businesses where id = $1 and listed`,
    values: [id],
  });
  return rows[0];
}

/** Reads the firms and the revision in one round trip. */
async function readBatch(pool: Pool, serialIds: number[]): Promise<BusinessBatch> {
  // The subquery around $1 hides the array's length, so that PostgreSQL reuses one plan.
  const { rows } = await pool.query<{
    revision: string;
    ids: number[] | null;
    lines: string | null;
  }>({
    name: 'read-business-batch',
    text: `
      select (select revision from revisions where name = 'businesses'),
        json_agg(serial_id) as ids,
        string_agg(row_to_json(firm)::text, E'\\n') as lines
      from businesses, lateral (select ${PUBLIC_COLUMNS}) firm
      where serial_id = any((select $1::integer[])::integer[])
    `,
    values: [serialIds],
  });
  const { revision, ids, lines } = rows[0]!;
  const jsonBySerialId = new Map(lines?.split('\n').map((json, index) => [ids![index]!, json]));
  return { revision, jsonBySerialId };
}

/** The reads of one event-loop turn share a statement, which starts after all of them. */
export function createBatchReader(pool: Pool): (serialIds: number[]) => Promise<BusinessBatch> {
  let queuedIds: number[] = [];
  let queuedBatch: Promise<BusinessBatch> | null = null;
  return (serialIds) => {
    queuedIds.push(...serialIds);
    queuedBatch ??= setImmediate(queuedIds).then((batchIds) => {
      queuedIds = [];
      queuedBatch = null;
      return readBatch(pool, batchIds);
    });
    return queuedBatch;
  };
}
