import Papa from 'papaparse';
import type { GridRow } from './grid';

const CHUNK_LENGTH = 1024 * 1024;
const QUOTE_ERROR = 'Has an unbalanced double quote. Inside a quoted value, write it twice ("")';

interface PausedChunk {
  result: Papa.ParseResult<string[]>;
  parser: Papa.Parser;
}

/** Parses one chunk at a time, so that the rows of a large file are never all in memory. */
export function* parseCsvRows(
  text: string,
  delimiter: string,
  chunkLength = CHUNK_LENGTH,
): Generator<GridRow> {
  const pausedChunks: PausedChunk[] = [];
  const options = {
    delimiter,
    newline: '\n' as const,
    chunkSize: chunkLength,
    chunk(result: PausedChunk['result'], parser: Papa.Parser): void {
      parser.pause();
      pausedChunks.push({ result, parser });
    },
  };
  Papa.parse(text, options);

  // Parsing a string is synchronous: `resume` has delivered the next chunk when it returns.
  for (let chunk = pausedChunks.pop(); chunk; chunk = pausedChunks.pop()) {
    const malformedIndexes = new Set(chunk.result.errors.map(({ row }) => row));
    for (const [index, cells] of chunk.result.data.entries()) {
      yield { cells, syntaxError: malformedIndexes.has(index) ? QUOTE_ERROR : undefined };
    }
    chunk.parser.resume();
  }
}
