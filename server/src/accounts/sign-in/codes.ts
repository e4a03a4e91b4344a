import { createHmac, randomInt } from 'node:crypto';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job-queue';
import { findMemberIdByEmail } from '../account-store';
import type { Language } from '../language';
import { SIGN_IN_TEXTS } from './texts';

export const CODE_TTL_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const DAY_MINUTES = 24 * 60;

/** Unredeemed codes for each address. Together they allow 100 guesses a day, of a million. */
const REQUEST_LIMITS = [
  { windowMinutes: 15, maxCodeCount: 5 },
  { windowMinutes: DAY_MINUTES, maxCodeCount: 20 },
];

export interface SignInCodeJob {
  codeId: string;
  language: Language;
}

export type RedemptionResult =
  { member: { id: string; recordId: string } } | { error: 'wrongCode' | 'expiredCode' };

function createAgeFilter(maxAgeMinutes: number): RawBuilder<boolean> {
  return sql`created_at > now() - make_interval(mins => ${maxAgeMinutes})`;
}

const IS_USABLE = sql<boolean>`
  attempt_count < ${MAX_ATTEMPT_COUNT} and ${createAgeFilter(CODE_TTL_MINUTES)}
`;

/** Keyed, because a plain hash of six digits is reversed in a second. */
function hashCode(secret: string, codeId: string, code: string): string {
  return createHmac('sha256', secret).update(`${codeId}:${code}`).digest('base64url');
}

async function isRequestLimitReached(database: Database, email: string): Promise<boolean> {
  for (const { windowMinutes, maxCodeCount } of REQUEST_LIMITS) {
    const { codeCount } = await database
      .selectFrom('signInCodes')
      .select(sql<number>`count(*)`.as('codeCount'))
      .where('email', '=', email)
      .where(createAgeFilter(windowMinutes))
      .executeTakeFirstOrThrow();
    if (codeCount >= maxCodeCount) return true;
  }
  return false;
}

/** Replaces the interaction's code. An unknown address takes the same steps and the same time. */
export async function requestCode(
  { database, jobs }: ServerContext,
  interactionId: string,
  email: string,
  language: Language,
): Promise<'requested' | 'tooManyCodes'> {
  const outcome = await database.transaction().execute(async (transaction) => {
    const lockName = `sign-in-code:${email}`;
    await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(transaction);
    if (await isRequestLimitReached(transaction, email)) return 'tooManyCodes';

    await transaction
      .updateTable('signInCodes')
      .set({ attemptCount: MAX_ATTEMPT_COUNT })
      .where('interactionId', '=', interactionId)
      .execute();
    const { id } = await transaction
      .insertInto('signInCodes')
      .values({ interactionId, email, memberId: await findMemberIdByEmail(transaction, email) })
      .returning('id')
      .executeTakeFirstOrThrow();
    const job: SignInCodeJob = { codeId: id, language };
    await enqueueJob(jobs, transaction, 'send-sign-in-code', job);
    return 'requested';
  });
  jobs.wakeLoop('send-sign-in-code');
  return outcome;
}

/** The code is generated here, in the worker, so that the queued job never holds it. */
export async function sendCode(
  { database, services, settings }: ServerContext,
  { codeId, language }: SignInCodeJob,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const recipient = await database
    .updateTable('signInCodes')
    .set({ codeHash: hashCode(settings.AUTH_SECRET, codeId, code) })
    .where('id', '=', codeId)
    .where('memberId', 'is not', null)
    .where(IS_USABLE)
    .returning('email')
    .executeTakeFirst();
  if (!recipient) return;

  const texts = SIGN_IN_TEXTS[language];
  await services.mailer.sendMail({
    to: recipient.email,
    subject: texts.mailSubject(settings.CHAMBER_NAME),
    text: texts.mailText(code, CODE_TTL_MINUTES),
  });
}

export function findLatestCodeRequest(
  database: Database,
  interactionId: string,
): Promise<{ id: string; email: string } | undefined> {
  return database
    .selectFrom('signInCodes')
    .select(['id', 'email'])
    .where('interactionId', '=', interactionId)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function redeemCode(
  { database, settings }: ServerContext,
  codeId: string,
  code: string,
): Promise<RedemptionResult> {
  return database.transaction().execute(async (transaction): Promise<RedemptionResult> => {
    // The update locks the row, so concurrent guesses are counted one by one.
    const storedCode = await transaction
      .updateTable('signInCodes')
      .set({ attemptCount: sql`attempt_count + 1` })
      .where('id', '=', codeId)
      .where(IS_USABLE)
      .returningAll()
      .executeTakeFirst();
    if (!storedCode) return { error: 'expiredCode' };
    if (storedCode.codeHash !== hashCode(settings.AUTH_SECRET, codeId, code)) {
      return { error: storedCode.attemptCount < MAX_ATTEMPT_COUNT ? 'wrongCode' : 'expiredCode' };
    }

    const member = await transaction
      .selectFrom('members')
      .select(['id', 'recordId'])
      .where('id', '=', storedCode.memberId)
      .where('email', '=', storedCode.email)
      .where('removedAt', 'is', null)
      .executeTakeFirst();
    if (!member) return { error: 'expiredCode' };
    await transaction.deleteFrom('signInCodes').where('id', '=', codeId).execute();
    return { member };
  });
}

/** An expired code loses its hash. Its row stays while it counts towards the request limits. */
export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database
    .deleteFrom('signInCodes')
    .where(({ not }) => not(createAgeFilter(DAY_MINUTES)))
    .execute();
  await database
    .updateTable('signInCodes')
    .set({ codeHash: null })
    .where('codeHash', 'is not', null)
    .where(({ not }) => not(createAgeFilter(CODE_TTL_MINUTES)))
    .execute();
}
