import { recordIdParamsSchema } from '@chamberline/contract/fields';
import type { RecordKind } from '../../records/record-store';
import type { CommandContext } from '../command-context';
import { CommandError } from '../command-error';
import { exportRecords } from '../export-records';
import { loadLayout } from '../layouts/load-layout';
import { withOutput } from '../output';
import { withSession } from '../session';
import { printLines } from '../terminal';
import { parseInput } from '../validation';

export async function exportCsv(
  context: CommandContext,
  kind: RecordKind,
  outputFile?: string,
): Promise<void> {
  const layout = await loadLayout(kind);
  await withSession(context, ({ database, profile }) =>
    withOutput(context, outputFile, (output) =>
      exportRecords(database, layout, profile.CHAMBER_TIME_ZONE, output),
    ),
  );
}

export async function deleteRecord(
  context: CommandContext,
  kind: RecordKind,
  idText: string,
): Promise<void> {
  const { id } = parseInput(recordIdParamsSchema, { id: idText });
  const { store } = await loadLayout(kind);
  const remainingRecords = await withSession(context, ({ database }) =>
    database.transaction().execute(async (transaction) => {
      const deletedCount = await store.deleteRecords(transaction, [id]);
      if (deletedCount === 0) throw new CommandError(`None of the ${kind} has the id "${id}".`);
      return store.readRecords(transaction, [id]);
    }),
  );
  printLines(context.stdout, [
    remainingRecords.length === 0
      ? `Removed "${id}" from ${kind}.`
      : `Unlisted "${id}". It stays stored, because it has members or notices.`,
  ]);
}
