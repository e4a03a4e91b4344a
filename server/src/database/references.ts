import { getLocalTime } from '@chamberline/contract/local-time';
import { sql } from 'kysely';
import type { Database } from './connection';

const REFERENCE_SERIES = {
  notice: { prefix: 'N', sequenceName: 'notice_numbers' },
  recordSheet: { prefix: 'RS', sequenceName: 'record_sheet_numbers' },
};

/** Returns a unique reference that can be read out on the phone, such as `N-2027-000042`. */
export async function createReference(
  database: Database,
  series: keyof typeof REFERENCE_SERIES,
  timeZone: string,
): Promise<string> {
  const { prefix, sequenceName } = REFERENCE_SERIES[series];
  const { serialNumber } = await database
    .selectNoFrom(sql<number>`nextval(${sequenceName})`.as('serialNumber'))
    .executeTakeFirstOrThrow();
  const [year] = getLocalTime(new Date(), timeZone).date.split('-');
  return `${prefix}-${year}-${String(serialNumber).padStart(6, '0')}`;
}
