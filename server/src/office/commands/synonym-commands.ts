import { Argument, type Command } from 'commander';
import type * as SynonymActions from '../actions/synonym-actions';
import type { CommandContext } from '../command-context';
import { REDIRECT_HELP } from '../output';

const REPLACE_HELP = `
The file has the form that "synonyms show" prints. [] removes all groups.
  [
    ["dismissal", "fire", "Kündigung"],
    ["VAT", "sales tax"]
  ]`;

function loadActions(): Promise<typeof SynonymActions> {
  return import('../actions/synonym-actions');
}

function createKindArgument(): Argument {
  const description = 'topics for contact search, trades for business search';
  return new Argument('<kind>', description).choices(['topics', 'trades']);
}

export function addSynonymCommands(program: Command, context: CommandContext): void {
  const synonyms = program
    .command('synonyms')
    .description("show and replace the chamber's own search synonyms");

  synonyms
    .command('show')
    .description('print the groups of synonyms as JSON')
    .addArgument(createKindArgument())
    .option('-o, --output <file>', 'write to this file instead')
    .addHelpText('after', REDIRECT_HELP)
    .action(async (kind, { output }) => (await loadActions()).showSynonyms(context, kind, output));

  synonyms
    .command('replace')
    .description('replace all groups with those of a file')
    .addArgument(createKindArgument())
    .argument('<file>', 'a JSON file')
    .addHelpText('after', REPLACE_HELP)
    .action(async (kind, file) => (await loadActions()).replaceSynonyms(context, kind, file));
}
