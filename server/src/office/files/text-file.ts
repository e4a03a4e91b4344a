import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { CommandError } from '../command-error';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_TEXT_MEGABYTES = 300;
const TEXT_ENCODINGS = ['UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'Windows-1252'];
const REPLACEMENT_CHARACTER = '\uFFFD';

const FILE_ERROR_REASONS: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  EACCES: 'permission denied',
};

export async function readBytes(path: string, maxMegabytes: number): Promise<Buffer> {
  try {
    const { size } = await stat(path);
    if (size > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new Error(`it exceeds the limit of ${maxMegabytes} MB for this format`);
    }
    return await readFile(path);
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    throw new CommandError(`Cannot read ${path}: ${FILE_ERROR_REASONS[code] ?? message}.`);
  }
}

/** Every line of the result ends in `\n`. */
export function decodeText(bytes: Buffer): string {
  const { encoding } = detect(bytes, { detectEncodings: TEXT_ENCODINGS });
  if (!encoding) throw new CommandError('The file holds binary data or NUL characters, not text.');
  // jschardet calls UTF-8 with a byte order mark "UTF-8-SIG"; iconv-lite strips the mark itself.
  const text = iconv.decode(bytes, encoding.replace('-SIG', '')).replace(/\r\n?/g, '\n');

  const invalidIndex = text.indexOf(REPLACEMENT_CHARACTER);
  if (invalidIndex !== -1 && !isUtf8(bytes)) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new CommandError(`Line ${lineNumber} is not valid ${encoding}. Save the file as UTF-8.`);
  }
  return text;
}

export async function readTextFile(path: string): Promise<string> {
  return decodeText(await readBytes(path, MAX_TEXT_MEGABYTES));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`The file is not valid JSON: ${(error as Error).message}`);
  }
}
