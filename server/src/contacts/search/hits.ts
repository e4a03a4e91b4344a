import type { Reading, Term } from '../../search/readings';
import type { Word } from '../../search/words';
import type { FieldValue, Posting } from './contact-index';

/** Some terms of the query, found as some terms of one field value. */
export interface Hit {
  /** `word` and `fragment` are literal: the value holds what was typed. */
  kind: 'word' | 'fragment' | 'loose';
  strength: number;
  queryTerms: Term[];
  value: FieldValue;
  valueTerms: Term[];
}

const SHORTEST_PREFIX_FACTOR = 0.75;

export function createHits(
  queryReading: Reading,
  postings: Posting[],
  kind: Hit['kind'],
  strength: number,
): Hit[] {
  if (strength === 0) return [];
  const isAsTyped = queryReading.kind === 'typed' || queryReading.kind === 'joined';
  return postings.map(({ value, reading }) => ({
    kind: isAsTyped ? kind : 'loose',
    strength: strength * queryReading.strength * reading.strength,
    queryTerms: queryReading.terms,
    value,
    valueTerms: reading.terms,
  }));
}

/** Returns 0 unless `prefix` starts `word`, and more the more of `word` it covers. */
export function comparePrefix(prefix: Word, word: Word): number {
  const isPrefix = word.spellings.some((spelling) =>
    prefix.spellings.some((prefixSpelling) => spelling.startsWith(prefixSpelling)),
  );
  if (!isPrefix) return 0;
  // Only an identical spelling earns the bonus: "Förder" starts "Forderung" by dropping its umlaut.
  const coverage = word.key.startsWith(prefix.key) ? prefix.key.length / word.key.length : 0;
  return SHORTEST_PREFIX_FACTOR + (1 - SHORTEST_PREFIX_FACTOR) * coverage;
}

/** "Hub" starts "Huber", and says nothing about the rest of "Huber-Lang". */
export function omitUnreachedJoins(postings: Posting[], prefix: Word): Posting[] {
  return postings.filter(({ reading: { kind, terms } }) => {
    const firstWord = terms[0]?.token.word;
    return kind !== 'joined' || !firstWord || comparePrefix(prefix, firstWord) === 0;
  });
}
