import { resolve } from 'node:path';
import {
  type SynonymGroups,
  synonymGroupsSchema,
  type SynonymKind,
} from '@chamberline/contract/search';
import { readSynonymGroups, replaceSynonymGroups } from '../../search/synonym-store';
import type { CommandContext } from '../command-context';
import { CommandError } from '../command-error';
import { decodeText, parseJson, readBytes } from '../files/text-file';
import { withOutput } from '../output';
import { withSession } from '../session';
import { printLines } from '../terminal';
import { describeIssue } from '../validation';

function formatLocation([groupIndex, wordIndex]: PropertyKey[]): string {
  if (groupIndex === undefined) return 'File';
  const group = `Group ${Number(groupIndex) + 1}`;
  return wordIndex === undefined ? group : `${group}, word ${Number(wordIndex) + 1}`;
}

function parseGroups(text: string): SynonymGroups {
  const result = synonymGroupsSchema.safeParse(parseJson(text), { error: describeIssue });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `${formatLocation(path)}: ${message}`,
  );
  throw new CommandError(['Nothing was replaced.', ...lines].join('\n  '));
}

/** Writes JSON with one group on each line. */
export async function showSynonyms(
  context: CommandContext,
  kind: SynonymKind,
  outputFile?: string,
): Promise<void> {
  const groups = await withSession(context, ({ database }) => readSynonymGroups(database, kind));
  const groupLines = groups.map(
    (group, index) => `  ${JSON.stringify(group)}${index < groups.length - 1 ? ',' : ''}`,
  );
  await withOutput(context, outputFile, async (output) =>
    printLines(output, ['[', ...groupLines, ']']),
  );
}

export async function replaceSynonyms(
  context: CommandContext,
  kind: SynonymKind,
  file: string,
): Promise<void> {
  const groups = parseGroups(decodeText(await readBytes(resolve(context.workingDirectory, file))));
  await withSession(context, ({ database }) => replaceSynonymGroups(database, kind, groups));
  printLines(context.stdout, [`Replaced the synonyms of ${kind}. Groups: ${groups.length}.`]);
}
