export const MAX_SNIPPET_LENGTH = 140;

const graphemeSegmenter = new Intl.Segmenter();

/** Returns the start of `body` on one line, cut between graphemes. */
export function createSnippet(body: string): string {
  const line = body.replace(/\s+/g, ' ');
  if (line.length <= MAX_SNIPPET_LENGTH) return line;
  const endIndex = graphemeSegmenter.segment(line).containing(MAX_SNIPPET_LENGTH - 1)?.index;
  return `${line.slice(0, endIndex).trimEnd()}…`;
}
