import type { Command } from 'commander';
import type { CommandContext } from '../command-context';

export function addRecordSheetCommand(program: Command, context: CommandContext): void {
  program
    .command('record-sheet')
    .description('print what a record sheet stated, to check a copy')
    .argument('<reference>', 'the reference printed on the sheet')
    .action(async (reference: string) => {
      const { printRecordSheet } = await import('../actions/record-sheet-action');
      await printRecordSheet(context, reference);
    });
}
