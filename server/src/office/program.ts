import { Command, CommanderError } from 'commander';
import { isDatabaseUnavailable } from '../database/errors';
import type { CommandContext } from './command-context';
import { addNoticeCommands } from './commands/notice-commands';
import { addRecordCommands } from './commands/record-commands';
import { addRecordSheetCommand } from './commands/record-sheet-command';
import { addSynonymCommands } from './commands/synonym-commands';
import { addThreadCommands } from './commands/thread-commands';
import { printLines } from './terminal';

const EXIT_CODES = { success: 0, failure: 1, usage: 2 };

const HELP_FOOTER = `
Settings, from the environment or .env:
  DATABASE_URL is required. CHAMBER_COUNTRY, CHAMBER_TIME_ZONE and MAILBOX_TOPICS
  default to the values with which the server last started on that database.

Exit codes: 0 done, 1 failed, 2 wrong usage.

Examples:
  npm run office -- import contacts staff.xlsx --dry-run
  npm run office -- export businesses --output businesses.csv
  npm run office -- threads list --unanswered
  npm run office -- threads reply --help`;

function createProgram(context: CommandContext): Command {
  const program = new Command('npm run office --')
    .description("The Chamberline staff's command line")
    .addHelpText('after', HELP_FOOTER)
    .showHelpAfterError('(add --help for usage)')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });
  // Each command imports its action when it runs, so that it loads only the code it needs.
  addRecordCommands(program, context);
  addThreadCommands(program, context);
  addNoticeCommands(program, context);
  addRecordSheetCommand(program, context);
  addSynonymCommands(program, context);
  return program;
}

function describeError(error: Error): string {
  return isDatabaseUnavailable(error)
    ? `The database is unavailable: ${error.message}`
    : error.message;
}

/** Runs one command and returns its exit code. */
export async function runProgram(
  commandArguments: string[],
  context: CommandContext,
): Promise<number> {
  try {
    await createProgram(context).parseAsync(commandArguments, { from: 'user' });
    return EXIT_CODES.success;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    printLines(context.stderr, describeError(error as Error).split('\n'));
    return EXIT_CODES.failure;
  }
}
