import type { Business } from '@chamberline/contract/businesses';
import type { Pool } from 'pg';

const PUBLIC_COLUMNS = `
  id, name, trades, street, postcode, town, district, legal_form as "legalForm",
  phone, dial, email, website, lat, lng,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
`;

export interface BusinessPage {
  revision: string;
  businesses: Business[];
}

export async function findListedBusiness(pool: Pool, id: string): Promise<Business | undefined> {
  const { rows } = await pool.query<Business>({
    name: 'find-listed-business',
    text: `select ${PUBLIC_COLUMNS} from businesses where id = $1 and listed`,
    values: [id],
  });
  return rows[0];
}

/** Reads the firms, in the order of `serialIds`, and the revision in one round trip. */
export async function readBusinessPage(pool: Pool, serialIds: number[]): Promise<BusinessPage> {
  const { rows } = await pool.query<BusinessPage>({
    name: 'read-business-page',
    text: `
      select revision, array_to_json(array(
        select firm from (
          select ${PUBLIC_COLUMNS} from businesses
          where serial_id = any($1::integer[])
          order by array_position($1::integer[], serial_id)
        ) firm
      )) as businesses
      from revisions where name = 'businesses'
    `,
    values: [serialIds],
  });
  return rows[0]!;
}
