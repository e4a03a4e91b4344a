import type { Business } from '@chamberline/contract/businesses';
import type { Pool } from 'pg';

const PUBLIC_COLUMNS = `
  id, name, trades, street, postcode, town, district, legal_form as "legalForm",
  phone, dial, email, website, lat, lng,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
`;

export interface BusinessPage {
  revision: string;
  /** A JSON object for each firm. */
  businessesJson: string[];
}

export async function findListedBusiness(pool: Pool, id: string): Promise<Business | undefined> {
  const { rows } = await pool.query<Business>({
    name: 'find-listed-business',
    text: `select ${PUBLIC_COLUMNS} from businesses where id = $1 and listed`,
    values: [id],
  });
  return rows[0];
}

export async function readDirectoryRevision(pool: Pool): Promise<string> {
  const { rows } = await pool.query<{ revision: string }>({
    name: 'read-directory-revision',
    text: "select revision from revisions where name = 'businesses'",
  });
  return rows[0]!.revision;
}

/** Reads the firms, in the order of `serialIds`, and the revision in one round trip. */
export async function readBusinessPage(pool: Pool, serialIds: number[]): Promise<BusinessPage> {
  // The subquery around $1 hides the array's length, so that PostgreSQL reuses one plan.
  const { rows } = await pool.query<{ revision: string; lines: string }>({
    name: 'read-business-page',
    text: `
      select revision, array_to_string(array(
        select row_to_json(firm) from (
          select ${PUBLIC_COLUMNS} from businesses
          where serial_id = any((select $1::integer[])::integer[])
          order by array_position($1::integer[], serial_id)
        ) firm
      ), E'\\n') as lines
      from revisions where name = 'businesses'
    `,
    values: [serialIds],
  });
  const { revision, lines } = rows[0]!;
  return { revision, businessesJson: lines.split('\n') };
}
