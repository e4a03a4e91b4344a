import type { Lexicon, LexiconEntry } from './lexicon';
import type { Word } from './words';

/** `slip` is two letters swapped or wrongly doubled. `doubtful` may as well be another word. */
export type TypoKind = 'slip' | 'oneEdit' | 'twoEdits' | 'doubtful';

export interface Correction<Posting> extends LexiconEntry<Posting> {
  kind: TypoKind;
}

const MIN_LENGTH = {
  doubtful: 3,
  slip: 4,
  oneEdit: 5,
  unlikelyEdit: 6,
  twoEdits: 8,
  anyTwoEdits: 11,
};
const MAX_LENGTH = 40;

// Adjacent letters are neighbours on an English or German keyboard, or sound alike.
const CONFUSABLE_LETTERS = [
  'qwertyuiop tzu asdfghjkl zxcvbnm yx',
  'qawsedrftgyhujikolp gzh azsxdcfvgbhnjmk ays',
  'aeiaoeuaou iyji bp dt gkcsz cz kq fvw',
].join(' ');

function listTranspositions(text: string): string[] {
  return [...text.slice(1)].map(
    (letter, index) => text.slice(0, index) + letter + text.charAt(index) + text.slice(index + 2),
  );
}

export function collapseDoubleLetters(text: string): string {
  return text.replaceAll(/(.)\1+/g, '$1');
}

/** The less likely an edit is as a typo, the longer the word must be: "horse" is not "house". */
function getMinLengthForEdit(typed: string, intended: string): number {
  const index = [...typed].findIndex((letter, letterIndex) => letter !== intended[letterIndex]);
  const [wrong, right] = [typed.charAt(index), intended.charAt(index)];
  const isConfusable = [wrong + right, right + wrong].some((pair) =>
    CONFUSABLE_LETTERS.includes(pair),
  );
  const isUnlikelyLetter = typed.length === intended.length && !isConfusable;
  if (isUnlikelyLetter && index === 0) return MIN_LENGTH.twoEdits;
  return isUnlikelyLetter || index === 0 ? MIN_LENGTH.unlikelyEdit : MIN_LENGTH.oneEdit;
}

function classifySingleEdit(typed: string, intended: string): TypoKind {
  const length = Math.max(typed.length, intended.length);
  if (length < MIN_LENGTH.slip) return 'doubtful';
  if (collapseDoubleLetters(typed) === collapseDoubleLetters(intended)) return 'slip';
  return length >= getMinLengthForEdit(typed, intended) ? 'oneEdit' : 'doubtful';
}

/** Two edits turn most words into others, so the word must be long or keep its consonants. */
function classifyDoubleEdit(typed: string, intended: string): TypoKind {
  if (collapseDoubleLetters(typed) === collapseDoubleLetters(intended)) return 'slip';
  const [typedConsonants, intendedConsonants] = [typed, intended].map((text) =>
    collapseDoubleLetters(text).replaceAll(/[aeiouy]/g, ''),
  );
  const minLength =
    typedConsonants === intendedConsonants ? MIN_LENGTH.twoEdits : MIN_LENGTH.anyTwoEdits;
  return typed.length >= minLength ? 'twoEdits' : 'doubtful';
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
    ...lexicon
      .findBySpellings(word.spellings.flatMap(listTranspositions))
      .map((entry) => ({ ...entry, kind: swapKind })),
    ...lexicon
      .findByDistance(word, 1)
      .map((entry) => ({ ...entry, kind: classifySingleEdit(key, entry.word.key) })),
  ];
  if (nearest.length > 0 || key.length < MIN_LENGTH.unlikelyEdit) return nearest;
  return lexicon
    .findByDistanceAfterInitial(word, 2)
    .map((entry) => ({ ...entry, kind: classifyDoubleEdit(key, entry.word.key) }))
    .filter(({ kind }) => kind === 'slip' || key.length >= MIN_LENGTH.twoEdits);
}
