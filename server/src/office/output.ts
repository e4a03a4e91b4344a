import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { CommandContext } from './command-context';
import { CommandError } from './command-error';

export const REDIRECT_HELP = `
To redirect or pipe the output, run "npm run -s office": without -s, npm prints
its own banner first.`;

/** Writes to standard output, or to `outputFile`, which is replaced only by a complete result. */
export async function withOutput(
  { stdout, workingDirectory }: CommandContext,
  outputFile: string | undefined,
  writeContent: (output: Writable) => Promise<void>,
): Promise<void> {
  if (outputFile === undefined) return writeContent(stdout);

  const path = resolve(workingDirectory, outputFile);
  if ((await stat(path).catch(() => null))?.isFile() === false) {
    throw new CommandError(`Cannot write ${path}: it is not a regular file.`);
  }
  const temporaryPath = `${path}.${process.pid}.tmp`;
  const output = createWriteStream(temporaryPath, { flags: 'wx' });
  await once(output, 'open').catch(({ code }: NodeJS.ErrnoException) => {
    throw new CommandError(
      `Cannot write ${path}: its directory is missing or read-only (${code}).`,
    );
  });
  try {
    await writeContent(output);
    await finished(output.end());
    await rename(temporaryPath, path);
  } finally {
    output.destroy();
    await rm(temporaryPath, { force: true });
  }
}
