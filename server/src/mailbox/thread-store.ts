import {
  createListPage,
  getPageOffset,
  type ListPage,
  PAGE_SIZE,
} from '@chamberline/contract/lists';
import type { Thread, ThreadList } from '@chamberline/contract/mailbox';
import type { OfficeThread, OfficeThreadQuery } from '@chamberline/contract/office/mailbox';
import { type Expression, sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection';
import { NotFoundError } from '../http/api-error';

/** The office may access every thread; a member only their own. */
export type Principal = 'office' | { memberId: string };

const IS_UNANSWERED = sql<boolean>`(state = 'open' and not is_answered)`;

export function createAccessFilter(principal: Principal): Expression<boolean> {
  return principal === 'office' ? sql`true` : sql`threads.member_id = ${principal.memberId}`;
}

async function selectThreads(
  database: Database,
  filter: Expression<boolean>,
  page = 1,
): Promise<OfficeThread[]> {
  const pageOfThreads = database
    .selectFrom('threads')
    .selectAll()
    .where(filter)
    .orderBy('lastMessageAt', 'desc')
    .orderBy('id')
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page));
  const rows = await database
    .selectFrom(pageOfThreads.as('threads'))
    .innerJoin('members', 'members.id', 'memberId')
    .select(['threads.id', 'subject', 'topic', 'state', 'lastMessageAt', 'snippet', 'unreadCount'])
    .select(['recordId as userId', 'email', 'displayName', 'removedAt'])
    .select(IS_UNANSWERED.as('unanswered'))
    .orderBy('lastMessageAt', 'desc')
    .orderBy('threads.id')
    .execute();
  return rows.map(({ lastMessageAt, removedAt, ...thread }) => ({
    ...thread,
    lastMessageAt: lastMessageAt.toISOString(),
    memberRemoved: removedAt !== null,
  }));
}

export async function getThread(
  database: Database,
  principal: Principal,
  threadId: string,
): Promise<OfficeThread> {
  const filter = sql<boolean>`id = ${threadId} and ${createAccessFilter(principal)}`;
  const [thread] = await selectThreads(database, filter);
  if (!thread) throw new NotFoundError('Thread');
  return thread;
}

export async function listMemberThreads(
  database: Database,
  memberId: string,
  page: number,
): Promise<ThreadList> {
  const filter = createAccessFilter({ memberId });
  const threads = await selectThreads(database, filter, page);
  const { total, unreadTotal } = await database
    .selectFrom('threads')
    .select(sql<number>`count(*)`.as('total'))
    .select(sql<number>`coalesce(sum(unread_count), 0)`.as('unreadTotal'))
    .where(filter)
    .executeTakeFirstOrThrow();
  return { ...createListPage(threads, page, total), unreadTotal };
}

export async function listOfficeThreads(
  database: Database,
  { page, unanswered }: OfficeThreadQuery,
): Promise<ListPage<OfficeThread>> {
  const filter = unanswered ? IS_UNANSWERED : createAccessFilter('office');
  const threads = await selectThreads(database, filter, page);
  const { total } = await database
    .selectFrom('threads')
    .select(sql<number>`count(*)`.as('total'))
    .where(filter)
    .executeTakeFirstOrThrow();
  return createListPage(threads, page, total);
}

/** Serialises the writers of one thread until the transaction ends. */
export async function lockThread(
  transaction: DatabaseTransaction,
  principal: Principal,
  threadId: string,
): Promise<{ memberId: string; state: Thread['state']; memberRemovedAt: Date | null }> {
  const thread = await transaction
    .selectFrom('threads')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'state', 'removedAt as memberRemovedAt'])
    .where('threads.id', '=', threadId)
    .where(createAccessFilter(principal))
    .forNoKeyUpdate('threads')
    .executeTakeFirst();
  if (!thread) throw new NotFoundError('Thread');
  return thread;
}

export async function markThreadRead(
  database: Database,
  memberId: string,
  threadId: string,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockThread(transaction, { memberId }, threadId);
    await transaction
      .updateTable('messages')
      .set({ readAt: sql`clock_timestamp()` })
      .where('threadId', '=', threadId)
      .where('sender', '!=', 'member')
      .where('readAt', 'is', null)
      .execute();
    await transaction
      .updateTable('threads')
      .set({ unreadCount: 0 })
      .where('id', '=', threadId)
      .execute();
  });
}

export async function setThreadState(
  database: Database,
  threadId: string,
  state: Thread['state'],
): Promise<OfficeThread> {
  await database.updateTable('threads').set({ state }).where('id', '=', threadId).execute();
  return getThread(database, 'office', threadId);
}
