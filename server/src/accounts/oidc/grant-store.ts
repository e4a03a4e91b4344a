import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/connection';
import type { Language } from '../language';

export const GRANT_TTL_SECONDS = 365 * 24 * 60 * 60;

export interface MemberGrant {
  grantId: string;
  memberId: string;
}

/** Tokens are stored as hashes, so a backup holds none that works. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function createGrant(
  database: Database,
  memberId: string,
  language: Language,
): Promise<string> {
  const expiresAt = sql<Date>`now() + make_interval(secs => ${GRANT_TTL_SECONDS})`;
  const { id } = await database
    .insertInto('grants')
    .values({ memberId, language, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function findGrantByAccessToken(
  pool: Pool,
  accessToken: string,
): Promise<MemberGrant | undefined> {
  const { rows } = await pool.query<MemberGrant>({
    name: 'find-grant-by-access-token',
    text: `
      select grants.id as "grantId", members.id as "memberId"
      from oidc_records
      join grants on grants.id = grant_id
      join members on members.id = member_id
      where id_hash = $1 and model = 'AccessToken'
        and oidc_records.expires_at > now() and removed_at is null`,
    values: [hashToken(accessToken)],
  });
  return rows[0];
}

export async function deleteExpiredTokens(database: Database): Promise<void> {
  const isExpired = sql<boolean>`expires_at < now()`;
  await database.deleteFrom('grants').where(isExpired).execute();
  await database.deleteFrom('oidcRecords').where(isExpired).execute();
}
