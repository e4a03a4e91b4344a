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

type NoticeRow = Selectable<Tables['notices']>;
type NoticeFilter = Partial<Pick<NoticeRow, 'id' | 'reference' | 'memberId' | 'status'>>;
type NoticeSelection = SelectQueryBuilder<Tables, 'notices', object>;

function selectNotices(database: Database, filter: NoticeFilter): NoticeSelection {
  return database.selectFrom('notices').where((builder) => builder.and(filter));
}

async function readNotices(selection: NoticeSelection): Promise<OfficeNotice[]> {
  const rows = await selection
    .selectAll()
    .select((builder) =>
      builder
        .selectFrom('businesses')
        .select('name')
        .whereRef('businesses.id', '=', 'notices.firmId')
        .$asScalar()
        .$notNull()
        .as('firmName'),
    )
    .execute();
  return rows.map(({ memberId, submittedAt, decidedAt, ...columns }) => ({
    ...columns,
    userId: memberId ?? '',
    submittedAt: submittedAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
  }));
}

export async function findNotice(
  database: Database,
  filter: { id: string; memberId?: string } | { reference: string },
): Promise<OfficeNotice | undefined> {
  const [notice] = await readNotices(selectNotices(database, filter));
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
