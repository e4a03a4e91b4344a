import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { CommandError } from '../command-error';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_TEXT_MEGABYTES = 300;
const CHUNK_SIZE = 32 * 1024;
const TEXT_ENCODINGS = ['UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'Windows-1252'];
const REPLACEMENT_CHARACTER = '\uFFFD';

const FILE_ERROR_REASONS: Record<string, string> = {
  ENOENT: 'the file does not exist',
  EISDIR: 'it is a directory',
  EACCES: 'permission denied',
};

export async function readBytes(path: string, maxMegabytes = MAX_TEXT_MEGABYTES): Promise<Buffer> {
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

function assertDecodable(text: string, encoding: string): void {
  const index = text.indexOf(REPLACEMENT_CHARACTER);
  if (index === -1) return;
  const excerpt = JSON.stringify(text.substring(index - 20, index + 20));
  throw new CommandError(`The text ${excerpt} is not valid ${encoding}. Save the file as UTF-8.`);
}

/** Yields the text in chunks, with every line end as `\n`. */
export function* decodeChunks(bytes: Buffer, chunkSize = CHUNK_SIZE): Generator<string> {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: TEXT_ENCODINGS,
    maxBytes: MAX_TEXT_MEGABYTES * BYTES_PER_MEGABYTE,
  });
  if (!encoding) throw new CommandError('The file holds binary data or NUL characters, not text.');
  // jschardet calls UTF-8 with a byte order mark "UTF-8-SIG"; iconv-lite strips the mark itself.
  const decoder = iconv.getDecoder(encoding.replace('-SIG', ''));
  const isValidUtf8 = isUtf8(bytes);

  let previousText = '';
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    let text = decoder.write(bytes.subarray(offset, offset + chunkSize));
    if (offset + chunkSize >= bytes.length) text += decoder.end() ?? '';
    if (!isValidUtf8) assertDecodable(text, encoding);
    const continuesCrlf = previousText.endsWith('\r') && text.startsWith('\n');
    yield text.slice(continuesCrlf ? 1 : 0).replace(/\r\n?/g, '\n');
    previousText = text;
  }
}

export function decodeText(bytes: Buffer): string {
  return [...decodeChunks(bytes, bytes.length)].join('');
}

export function parseJson(text: string): unknown {
  if (text.trim() === '') throw new CommandError('The file is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new CommandError(`The file is not valid JSON: ${(error as Error).message}`);
  }
}
