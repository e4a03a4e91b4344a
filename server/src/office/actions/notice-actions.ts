import { uuidSchema } from '@chamberline/contract/fields';
import {
  noticeDecisionSchema,
  type OfficeNotice,
  officeNoticeQuerySchema,
} from '@chamberline/contract/office/notices';
import type { Database } from '../../database/connection';
import { decideNotice } from '../../notices/decide-notice';
import { findNotice, listNotices } from '../../notices/notice-queries';
import type { CommandContext } from '../command-context';
import { CommandError } from '../command-error';
import { withJobSession, withSession } from '../session';
import { formatListPage, formatLocalTime, printLines, quoteLines } from '../terminal';
import { parseInput } from '../validation';

async function getNotice(database: Database, referenceOrId: string): Promise<OfficeNotice> {
  const { data: id } = uuidSchema.safeParse(referenceOrId);
  const notice = await findNotice(
    database,
    id ? { id } : { reference: referenceOrId.toUpperCase() },
  );
  if (!notice) throw new CommandError(`No notice has the reference or id "${referenceOrId}".`);
  return notice;
}

export async function printNotices(
  context: CommandContext,
  options: { status?: string; page: string },
): Promise<void> {
  const query = parseInput(officeNoticeQuerySchema, options);
  const notices = await withSession(context, ({ database }) => listNotices(database, query));
  const lines = formatListPage(notices, {
    REFERENCE: ({ reference }) => reference,
    KIND: ({ kind }) => kind,
    EFFECTIVE: ({ effectiveDate }) => effectiveDate,
    STATUS: ({ status }) => status,
    FIRM: ({ firmName }) => firmName,
    MEMBER: ({ memberName }) => memberName,
  });
  printLines(context.stdout, lines);
}

export function printNotice(context: CommandContext, referenceOrId: string): Promise<void> {
  return withSession(context, async ({ database, profile }) => {
    const notice = await getNotice(database, referenceOrId);
    printLines(context.stdout, [
      `Reference: ${notice.reference} (id ${notice.id})`,
      `Kind:      ${notice.kind}, effective ${notice.effectiveDate}`,
      `Firm:      ${notice.firmName} (id ${notice.firmId})`,
      `Member:    ${notice.memberName} <${notice.memberEmail}>`,
      `Submitted: ${formatLocalTime(notice.submittedAt, profile.CHAMBER_TIME_ZONE)}`,
      `Status:    ${notice.status}`,
      ...(notice.reason ? ['Reason:', ...quoteLines(notice.reason)] : []),
      ...(notice.note ? ['Note:', ...quoteLines(notice.note)] : []),
    ]);
  });
}

export async function recordDecision(
  context: CommandContext,
  referenceOrId: string,
  input: { status: string; note?: string },
): Promise<void> {
  const decision = parseInput(noticeDecisionSchema, input);
  const { kind, reference, firmName, status } = await withJobSession(context, async (session) => {
    const { id } = await getNotice(session.database, referenceOrId);
    return decideNotice(session, id, decision);
  });
  printLines(context.stdout, [`The ${kind} notice ${reference} for ${firmName} is ${status}.`]);
}
