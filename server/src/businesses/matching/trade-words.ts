import { foldSpellings } from '../../search/fold-text';

export interface TradeWord {
  /** As written. */
  text: string;
  spellings: string[];
  /** Shared by the person, the business and the activity: joiner and joinery, baker and baking. */
  stems: string[];
  /** The forms in which the word starts a compound: Malerbetrieb, Steuerberatungskanzlei. */
  modifiers: string[];
}

type SuffixRule = [pattern: RegExp, replacement: string];

const STOP_WORDS = new Set(['and', 'for', 'of', 'the', 'fur', 'fuer', 'in', 'innen', 'und']);

const GENERIC_WORDS = new Set(
  'business company firm office service shop store betrieb buro firma geschaft laden'.split(' '),
);

// The look-behinds keep short words whole: "gas", "wein", "ring".
const SINGULAR_RULES: SuffixRule[] = [
  [/(?<=.{4})(innen|in)$/, ''],
  [/(?<=.{3})ies$/, 'y'],
  [/(?<=ss|sh|ch|x)es$/, ''],
  [/(?<=.{2}[^s])s$/, ''],
  [/(?<=.{4})en$/, ''],
  [/(?<=.{3}er)n$/, ''],
];

// A general stemmer keeps "joinery" apart from "joiner", yet joins "marketing" with "market".
const STEM_RULES: SuffixRule[] = [
  [/(?<=.{3})(ation|ator|ating|ateure?)$/, 'ator'],
  [/(?<=.{3})(graph|graf)(er|y|ie|ic)?$/, 'graph'],
  [/therap(ist|y|ie|eut)$/, 'therapy'],
  [/(?<=.{3})(er)?(erei|erer|ery|ing|ung|ancy|ant)$/, 'er'],
  [/(?<=.{3})(ician|ical|iker|ik)$/, 'ic'],
  [/(?<=.{3}ist)(ry|ic)$|(?<=.{3}or)ei$|(?<=te[ck]t)ure?$|(?<=.{4})e$/, ''],
];

const MIN_MODIFIER_LENGTH = 5;
export const MIN_HEAD_LENGTH = 6;
const MIN_LENGTH_BEFORE_HEAD = 3;

function convertToSingular(spelling: string): string {
  const rule = SINGULAR_RULES.find(([pattern]) => pattern.test(spelling));
  return rule ? spelling.replace(...rule) : spelling;
}

function convertToStem(singular: string): string {
  return STEM_RULES.reduce((word, rule) => word.replace(...rule), singular);
}

export function parseTradeWord(text: string): TradeWord {
  const spellings = foldSpellings(text).map((spelling) => spelling.replace(/[^a-z\d]/g, ''));
  const singulars = spellings.map(convertToSingular);
  const stems = singulars.map(convertToStem);
  const forms = new Set([
    ...singulars,
    ...stems,
    ...stems.map((stem) => stem.replace(/er$/, 'ung')),
  ]);
  const modifiers = [...forms].filter((form) => form.length >= MIN_MODIFIER_LENGTH);
  return { text, spellings, stems, modifiers };
}

export function parseAllTradeWords(text: string): TradeWord[] {
  const wordTexts = text.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return wordTexts.map(parseTradeWord).filter((word) => word.spellings[0] !== '');
}

/** Drops stop words, unless `text` has no other word. */
export function parseTradeWords(text: string): TradeWord[] {
  const words = parseAllTradeWords(text);
  const contentWords = words.filter((word) => !STOP_WORDS.has(word.spellings[0]!));
  return contentWords.length > 0 ? contentWords : words;
}

export function isGenericWord({ spellings: [spelling = ''] }: TradeWord): boolean {
  return GENERIC_WORDS.has(spelling) || GENERIC_WORDS.has(convertToSingular(spelling));
}

function isCompoundHead(stem: string, compoundStem: string): boolean {
  return (
    stem.length >= MIN_HEAD_LENGTH &&
    compoundStem.length >= stem.length + MIN_LENGTH_BEFORE_HEAD &&
    compoundStem.endsWith(stem)
  );
}

function hasAnyPrefix({ spellings }: TradeWord, prefixes: string[]): boolean {
  return prefixes.some((prefix) => spellings.some((spelling) => spelling.startsWith(prefix)));
}

/** True for an inflection of `typed`, also within a compound: Bautischlerei, Tischlermeister. */
export function isFormOf(typed: TradeWord, stored: TradeWord): boolean {
  const isStemOrHead = (stem: string): boolean =>
    stored.stems.some((storedStem) => storedStem === stem || isCompoundHead(stem, storedStem));
  return typed.stems.some(isStemOrHead) || hasAnyPrefix(stored, typed.modifiers);
}

export function isPrefixOf(typed: TradeWord, stored: TradeWord): boolean {
  return hasAnyPrefix(stored, typed.spellings);
}

export function isFormOrPrefixOf(typed: TradeWord, stored: TradeWord): boolean {
  return isPrefixOf(typed, stored) || isFormOf(typed, stored);
}
