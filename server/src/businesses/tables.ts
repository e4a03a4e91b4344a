import type { Business, FirmStatus } from '@chamberline/contract/businesses';
import type { Generated } from 'kysely';

export interface BusinessTables {
  businesses: Omit<Business, 'updatedAt'> & {
    status: Generated<FirmStatus>;
    /** Effective date of the notice that set `status`; null when staff set it. */
    statusSince: string | null;
    listed: Generated<boolean>;
    updatedAt: Generated<Date>;
  };
}
