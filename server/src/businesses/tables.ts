import type { Business, FirmStatus } from '@chamberline/contract/businesses';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BusinessTables {
  businesses: Omit<Business, 'updatedAt'> & {
    /** Identifies the firm in the search index, which holds only integers. */
    serialId: GeneratedAlways<number>;
    sortKey: Generated<string>;
    status: Generated<FirmStatus>;
    /** Effective date of the notice that set `status`; null when staff set it. */
    statusSince: string | null;
    listed: Generated<boolean>;
    updatedAt: Generated<Date>;
  };
  businessChanges: {
    sequenceNumber: GeneratedAlways<number>;
    /** Random, because a restored backup reuses sequence numbers. */
    id: Generated<string>;
    serialIds: number[];
  };
}
