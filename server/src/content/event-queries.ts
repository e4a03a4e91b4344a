import type { ChamberEvent } from '@chamberline/contract/content';
import {
  createListPage,
  getPageOffset,
  type ListPage,
  PAGE_SIZE,
} from '@chamberline/contract/lists';
import type { Database } from '../database/connection';
import { NotFoundError } from '../http/api-error';
import type { EventRow } from './tables';

export function convertRowToEvent(row: EventRow): ChamberEvent {
  return { ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() };
}

/** Includes events that are under way. */
export async function listUpcomingEvents(
  database: Database,
  page: number,
): Promise<ListPage<ChamberEvent>> {
  const upcomingEvents = database.selectFrom('events').where('endsAt', '>=', new Date());
  const [rows, { total }] = await Promise.all([
    upcomingEvents
      .selectAll()
      .orderBy('startsAt')
      .orderBy('id')
      .limit(PAGE_SIZE)
      .offset(getPageOffset(page))
      .execute(),
    upcomingEvents.select(database.fn.countAll<number>().as('total')).executeTakeFirstOrThrow(),
  ]);
  return createListPage(rows.map(convertRowToEvent), page, total);
}

export async function getEvent(database: Database, id: string): Promise<ChamberEvent> {
  const row = await database
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('Event'));
  return convertRowToEvent(row);
}
