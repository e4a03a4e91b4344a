import { foldSpellings } from './fold-text';
import { memoiseByText } from './memoise';
import { computeStems, type Language, LANGUAGES, type Stems } from './stems';

export class Word {
  /** Lower case, with its accents. */
  readonly text: string;
  /** Every folded spelling: "muller" and "mueller". */
  readonly spellings: string[];
  /** The spelling with umlauts as digraphs: "mueller". */
  readonly key: string;
  private cachedStems: Stems | undefined;

  constructor(text: string) {
    this.text = text.normalize('NFC').toLowerCase();
    this.spellings = foldSpellings(text).map((spelling) => spelling.replaceAll(/[^a-z\d]/g, ''));
    this.key = this.spellings.at(-1) ?? '';
  }

  get stems(): Stems {
    this.cachedStems ??= computeStems(this.key);
    return this.cachedStems;
  }
}

export interface Token {
  word: Word;
  /** UTF-16 offsets in the source text; `end` is exclusive. */
  start: number;
  end: number;
  isAcronym: boolean;
}

const SIMILARITY = { identical: 1, transliterated: 0.98, inflected: 0.92, umlautDropped: 0.9 };

// "R&D" and "L/C" are single words. A contraction or possessive goes with its word.
const TOKEN =
  /(?<word>\p{L} ?[&+/] ?\p{L}s?(?!\p{L})|[\p{L}\p{N}][\p{L}\p{M}\p{N}]*)(?:['’](?<clitic>s|t|m|d|ll|re|ve)(?!\p{L}))?/giu;

export const getWord = memoiseByText((text) => new Word(text));

export function tokeniseText(text: string): Token[] {
  const tokens = [...text.matchAll(TOKEN)].map(({ index, groups: { word = '', clitic } = {} }) => ({
    word: getWord(clitic?.toLowerCase() === 't' ? 'not' : word),
    start: index,
    end: index + word.length,
    isAcronym: /^[A-Z]{2,3}$/.test(word) && (word === text || /\p{Ll}/u.test(text)),
  }));
  return tokens.filter(({ word }) => word.key !== '');
}

function hasUmlaut({ key }: Word): boolean {
  return /[aou]e/.test(key);
}

/** Returns 0 for different words, and up to 1 for forms of one word. */
export function compareWords(
  left: Word,
  right: Word,
  languages: readonly Language[] = LANGUAGES,
): number {
  if (left.text === right.text) return SIMILARITY.identical;
  if (left.key === right.key) return SIMILARITY.transliterated;
  if (left.spellings[0] === right.spellings[0]) return SIMILARITY.umlautDropped;
  if (!languages.some((language) => left.stems[language] === right.stems[language])) return 0;
  // An umlaut marks a plural ("Zölle") or another word ("Förderung", "Forderung").
  const umlautFactor = hasUmlaut(left) === hasUmlaut(right) ? 1 : SIMILARITY.umlautDropped;
  return SIMILARITY.inflected * umlautFactor;
}
