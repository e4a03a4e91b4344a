import { recordSheetParamsSchema } from '@chamberline/contract/office/record-sheets';
import { getRecordSheet } from '../../record-sheets/record-sheet-store';
import type { CommandContext } from '../command-context';
import { withSession } from '../session';
import { formatLocalTime, printLines } from '../terminal';
import { parseInput } from '../validation';

export async function printRecordSheet(
  context: CommandContext,
  referenceText: string,
): Promise<void> {
  const { reference } = parseInput(recordSheetParamsSchema, { reference: referenceText });
  await withSession(context, async ({ database, profile }) => {
    const sheet = await getRecordSheet(database, reference);
    printLines(context.stdout, [
      `Issued:     ${formatLocalTime(sheet.issuedAt, profile.CHAMBER_TIME_ZONE)}`,
      `Member:     ${sheet.memberName}, membership ${sheet.membershipNo}`,
      `Firm:       ${sheet.firmName} (id ${sheet.firmId})`,
      `Legal form: ${sheet.legalForm}`,
      `Address:    ${[sheet.street, sheet.postcode, sheet.town].filter(Boolean).join(', ')}`,
      `Trades:     ${sheet.trades.join('; ')}`,
      `Status:     ${sheet.status}${sheet.statusSince ? ` from ${sheet.statusSince}` : ''}`,
    ]);
  });
}
