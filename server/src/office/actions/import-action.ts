import { resolve } from 'node:path';
import { SingleBar } from 'cli-progress';
import type { RecordKind } from '../../records/record-store';
import type { CommandContext } from '../command-context';
import { readTable } from '../files/read-table';
import { type ImportCounts, type ImportOptions, importTable } from '../import/import-table';
import { COLUMNS_BY_KIND } from '../layouts/columns';
import { loadLayout } from '../layouts/load-layout';
import { withSession } from '../session';
import { printLines } from '../terminal';

export type ImportFileOptions = Pick<ImportOptions, 'dryRun' | 'prune'> & { sheet?: string };

/** The bar draws itself only when standard error is a terminal. */
async function withProgressBar<Result>(
  { stderr }: CommandContext,
  rowCount: number,
  runImport: (onProgress: ImportOptions['onProgress']) => Promise<Result>,
): Promise<Result> {
  const progressBar = new SingleBar({
    stream: stderr,
    format: '[{bar}] {percentage}%  row {value}  {duration_formatted}',
    clearOnComplete: true,
    // Otherwise Ctrl+C would leave the terminal with line wrapping switched off.
    linewrap: true,
  });
  progressBar.start(rowCount, 0);
  try {
    return await runImport((rowNumber) => progressBar.update(rowNumber));
  } finally {
    progressBar.stop();
  }
}

function formatSummary(
  kind: RecordKind,
  { added, changed, unchanged, removed }: ImportCounts,
  { dryRun, prune }: ImportFileOptions,
): string {
  const counts = [`${added} added`, `${changed} changed`, `${unchanged} unchanged`];
  if (prune) counts.push(`${removed} removed`);
  return dryRun
    ? `Dry run for ${kind}: ${counts.join(', ')}. Nothing was written.`
    : `Imported ${kind}: ${counts.join(', ')}.`;
}

export function importFile(
  context: CommandContext,
  kind: RecordKind,
  file: string,
  options: ImportFileOptions,
): Promise<void> {
  return withSession(context, async (session) => {
    const layout = await loadLayout(kind);
    const format = { columns: COLUMNS_BY_KIND[kind], flattenJsonRecord: layout.flattenJsonRecord };
    const table = await readTable(resolve(context.workingDirectory, file), format, options.sheet);
    if (table.ignoredTitles.length > 0) {
      printLines(context.stderr, [`Ignored columns: ${table.ignoredTitles.join(', ')}`]);
    }

    const { counts, warnings } = await withProgressBar(
      context,
      table.estimatedRowCount,
      (onProgress) => importTable(session, layout, table, { ...options, onProgress }),
    );
    const warningLines = warnings.formatLines().map((line) => `Warning: ${line}`);
    printLines(context.stderr, warningLines);
    printLines(context.stdout, [formatSummary(kind, counts, options)]);
    if (!options.dryRun) await layout.store.finishImport?.(session.database);
  });
}
