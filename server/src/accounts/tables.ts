import type { Generated } from 'kysely';

export interface AccountTables {
  members: {
    id: string;
    email: string;
    displayName: string;
    pushEnabled: Generated<boolean>;
    createdAt: Generated<Date>;
  };
  memberships: { memberId: string; firmId: string; membershipNo: string; canFile: boolean };
}
