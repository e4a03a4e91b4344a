import {
  createListPage,
  getPageOffset,
  type ListPage,
  PAGE_SIZE,
} from '@chamberline/contract/lists';
import type { OfficeNotice, OfficeNoticeQuery } from '@chamberline/contract/office/notices';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { NotFoundError } from '../http/api-error';

type NoticeRow = Selectable<Tables['notices']>;
type NoticeFilter = Partial<Pick<NoticeRow, 'id' | 'reference' | 'memberId' | 'status'>>;
type NoticeKey = { id: string; memberId?: string } | { reference: string };
type NoticeSelection = SelectQueryBuilder<Tables, 'notices', object>;

function selectNotices(database: Database, filter: NoticeFilter): NoticeSelection {
  return database.selectFrom('notices').where((builder) =>
    builder.and({
      'notices.id': filter.id,
      'notices.reference': filter.reference,
      'notices.memberId': filter.memberId,
      'notices.status': filter.status,
    }),
  );
}

async function readNotices(selection: NoticeSelection): Promise<OfficeNotice[]> {
  const rows = await selection
    .innerJoin('businesses', 'businesses.id', 'notices.firmId')
    .innerJoin('members', 'members.id', 'notices.memberId')
    .selectAll('notices')
    .select([
      'businesses.name as firmName',
      'members.recordId as userId',
      'members.displayName as memberName',
      'members.email as memberEmail',
    ])
    .execute();
  return rows.map(({ memberId, submittedAt, decidedAt, ...columns }) => ({
    ...columns,
    submittedAt: submittedAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
  }));
}

export async function findNotice(
  database: Database,
  key: NoticeKey,
): Promise<OfficeNotice | undefined> {
  const [notice] = await readNotices(selectNotices(database, key));
  return notice;
}

export async function getNotice(database: Database, key: NoticeKey): Promise<OfficeNotice> {
  const notice = await findNotice(database, key);
  if (!notice) throw new NotFoundError('Notice');
  return notice;
}

/** Newest first. */
export async function listNotices(
  database: Database,
  { page, ...filter }: OfficeNoticeQuery & { memberId?: string },
): Promise<ListPage<OfficeNotice>> {
  const selection = selectNotices(database, filter);
  const [notices, { total }] = await Promise.all([
    readNotices(
      selection
        .orderBy('submittedAt', 'desc')
        .orderBy('id')
        .limit(PAGE_SIZE)
        .offset(getPageOffset(page)),
    ),
    selection.select(database.fn.countAll<number>().as('total')).executeTakeFirstOrThrow(),
  ]);
  return createListPage(notices, page, total);
}
