import type { PushToken } from '@chamberline/contract/push';
import { sql } from 'kysely';
import type { Language } from '../accounts/language';
import type { Database } from '../database/connection';

/** A device's token changes now and then. The limit bounds the jobs that one message causes. */
export const MAX_PUSH_TOKENS_PER_GRANT = 10;

export interface PushRecipient extends PushToken {
  id: string;
  language: Language;
}

/** A token that is already known moves to `grantId`, and so to that grant's member. */
export async function savePushToken(
  database: Database,
  grantId: string,
  { token, platform }: PushToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const grant = await transaction
      .selectFrom('grants')
      .select('id')
      .where('id', '=', grantId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    // Revoked since the request was authenticated, which would have deleted the token too.
    if (!grant) return;

    await transaction
      .insertInto('pushTokens')
      .values({ token, platform, grantId })
      .onConflict((conflict) =>
        conflict.column('token').doUpdateSet({ platform, grantId, updatedAt: sql`now()` }),
      )
      .execute();
    const surplusIds = transaction
      .selectFrom('pushTokens')
      .select('id')
      .where('grantId', '=', grantId)
      .orderBy('updatedAt', 'desc')
      .offset(MAX_PUSH_TOKENS_PER_GRANT);
    await transaction.deleteFrom('pushTokens').where('id', 'in', surplusIds).execute();
  });
}

/** Returns whether the member had this token. */
export async function deletePushToken(
  database: Database,
  memberId: string,
  token: string,
): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('pushTokens')
    .using('grants')
    .whereRef('grants.id', '=', 'grantId')
    .where('memberId', '=', memberId)
    .where('token', '=', token)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Returns the member's signed-in devices, or none while push is switched off. */
export function listPushRecipients(database: Database, memberId: string): Promise<PushRecipient[]> {
  return database
    .selectFrom('pushTokens')
    .innerJoin('grants', 'grants.id', 'grantId')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['pushTokens.id', 'token', 'platform', 'language'])
    .where('memberId', '=', memberId)
    .where('pushEnabled', '=', true)
    .where('removedAt', 'is', null)
    .where('expiresAt', '>', sql<Date>`now()`)
    .execute();
}
