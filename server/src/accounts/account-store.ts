import type { Account } from '@chamberline/contract/accounts';
import type { Database } from '../database/connection';

export async function findMemberIdByEmail(
  database: Database,
  email: string,
): Promise<string | undefined> {
  const member = await database
    .selectFrom('members')
    .select('id')
    .where('email', '=', email)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
  return member?.id;
}

export async function getAccount(database: Database, memberId: string): Promise<Account> {
  const user = await database
    .selectFrom('members')
    .select(['recordId as id', 'email', 'displayName', 'pushEnabled', 'createdAt'])
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();
  const memberships = await database
    .selectFrom('memberships')
    .innerJoin('businesses', 'businesses.id', 'firmId')
    .select(['firmId', 'name as firmName', 'membershipNo', 'canFile', 'status as firmStatus'])
    .where('memberId', '=', memberId)
    .orderBy('name')
    .orderBy('firmId')
    .execute();
  return {
    user: { ...user, createdAt: user.createdAt.toISOString() },
    memberships: memberships.map((membership) => ({ ...membership, userId: user.id })),
  };
}

export async function setPushEnabled(
  database: Database,
  memberId: string,
  pushEnabled: boolean,
): Promise<void> {
  await database.updateTable('members').set({ pushEnabled }).where('id', '=', memberId).execute();
}
