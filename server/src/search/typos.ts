import type { Lexicon, LexiconEntry } from './lexicon';
import type { Word } from './words';

/** `slip` is two letters swapped or one doubled. `doubtful` may as well be another word. */
export type TypoKind = 'slip' | 'oneEdit' | 'twoEdits' | 'doubtful';

export interface Correction<Posting> extends LexiconEntry<Posting> {
  kind: TypoKind;
}

const MIN_LENGTH = { doubtful: 3, slip: 4, oneEdit: 5, firstLetter: 7, twoEdits: 8 };
const MAX_LENGTH = 40;

function listTranspositions(text: string): string[] {
  return [...text.slice(1)].map(
    (letter, index) => text.slice(0, index) + letter + text.charAt(index) + text.slice(index + 2),
  );
}

export function collapseDoubleLetters(text: string): string {
  return text.replaceAll(/(.)\1+/g, '$1');
}

function classifySingleEdit(typed: string, intended: string): TypoKind {
  const length = Math.max(typed.length, intended.length);
  if (length < MIN_LENGTH.slip) return 'doubtful';
  if (collapseDoubleLetters(typed) === collapseDoubleLetters(intended)) return 'slip';
  if (typed[0] === intended[0]) return length >= MIN_LENGTH.oneEdit ? 'oneEdit' : 'doubtful';
  // Another first letter usually makes another word: "weather", "leather".
  const minLength = typed.length === intended.length ? MIN_LENGTH.twoEdits : MIN_LENGTH.firstLetter;
  return length >= minLength ? 'oneEdit' : 'doubtful';
}

function classifyDoubleEdit(typed: string, intended: string): TypoKind {
  const isLong = Math.max(typed.length, intended.length) >= MIN_LENGTH.twoEdits;
  return isLong && typed.slice(0, 2) === intended.slice(0, 2) ? 'twoEdits' : 'doubtful';
}

/** Returns the nearest words of `lexicon` that `word` may be a mistyping of. */
export function findCorrections<Posting>(
  lexicon: Lexicon<Posting>,
  word: Word,
): Correction<Posting>[] {
  const { key } = word;
  if (key.length < MIN_LENGTH.doubtful || key.length > MAX_LENGTH || /\d\d/.test(key)) return [];

  const swapKind: TypoKind = key.length >= MIN_LENGTH.slip ? 'slip' : 'doubtful';
  const nearest = [
    ...word.spellings
      .flatMap(listTranspositions)
      .flatMap((spelling) => lexicon.findBySpelling(spelling))
      .map((entry) => ({ ...entry, kind: swapKind })),
    ...lexicon
      .findByDistance(word, 1)
      .map((entry) => ({ ...entry, kind: classifySingleEdit(key, entry.word.key) })),
  ];
  if (nearest.length > 0 || key.length < MIN_LENGTH.twoEdits - 1) return nearest;
  return lexicon
    .findByDistance(word, 2)
    .map((entry) => ({ ...entry, kind: classifyDoubleEdit(key, entry.word.key) }));
}
