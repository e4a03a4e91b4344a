import { Argument, type Command } from 'commander';
import type { RecordKind } from '../../records/record-store';
import type { ImportFileOptions } from '../actions/import-action';
import type { CommandContext } from '../command-context';
import { COLUMNS_BY_KIND, RECORD_KINDS } from '../layouts/columns';
import { REDIRECT_HELP } from '../output';

const COLUMN_LIST = Object.entries(COLUMNS_BY_KIND)
  .map(([kind, columns]) => `  ${kind}: ${Object.keys(columns).join(', ')}`)
  .join('\n');

const IMPORT_HELP = `
Columns, in any order and letter case; German titles work too:
${COLUMN_LIST}

Records are matched by id; a contact without one by e-mail address. A column that
the file lacks keeps its stored values, and an empty cell clears the value. A
semicolon separates topics, keywords and trades. A members file has one row for
each membership. Write times as 2027-03-04 18:00 or 04.03.2027 18:00, in the
chamber's time zone. status is active or dormant; listed and canFile are yes or no.`;

function createKindArgument(): Argument {
  return new Argument('<kind>', 'the kind of record').choices(RECORD_KINDS);
}

export function addRecordCommands(program: Command, context: CommandContext): void {
  program
    .command('import')
    .description('add or update records from a file, all or none')
    .addArgument(createKindArgument())
    .argument('<file>', 'a CSV, XLSX or JSON file')
    .option('--dry-run', 'check the file and show the result, but write nothing')
    .option('--prune', 'also remove the records that the file lacks')
    .option('--sheet <name>', 'the sheet to read, if several have a header')
    .addHelpText('after', IMPORT_HELP)
    .action(async (kind: RecordKind, file: string, options: ImportFileOptions) => {
      const { importFile } = await import('../actions/import-action');
      // When the "--" is forgotten, npm takes --dry-run for itself and still runs the script.
      const dryRun = options.dryRun || context.environment.npm_config_dry_run === 'true';
      await importFile(context, kind, file, { ...options, dryRun });
    });

  program
    .command('export')
    .description('print all records of a kind as CSV')
    .addArgument(createKindArgument())
    .option('-o, --output <file>', 'write to this file instead')
    .addHelpText('after', REDIRECT_HELP)
    .action(async (kind: RecordKind, { output }: { output?: string }) => {
      const { exportCsv } = await import('../actions/record-actions');
      await exportCsv(context, kind, output);
    });

  program
    .command('delete')
    .summary('remove one record')
    .description('Remove one record. A firm that has members or notices is only unlisted.')
    .addArgument(createKindArgument())
    .argument('<id>', "the record's id")
    .action(async (kind: RecordKind, id: string) => {
      const { deleteRecord } = await import('../actions/record-actions');
      await deleteRecord(context, kind, id);
    });
}
