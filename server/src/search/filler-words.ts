import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as germanStopWords } from '@orama/stopwords/german';
import fillerWords from './filler-words.json' with { type: 'json' };
import { foldSpellings } from './fold-text';
import type { Term } from './readings';
import type { Word } from './words';

interface TypedWord {
  word: Word;
  isAcronym?: boolean;
}

const ENGLISH_ENDING = /(s|ed|ing)$/;

const STOP_WORDS = new Set([...englishStopWords, ...germanStopWords].flatMap(foldSpellings));
const ENGLISH_FILLER_WORDS = new Set(fillerWords.en.split(' '));
export const GERMAN_FILLER_WORDS = new Set(fillerWords.de.split(' ').flatMap(foldSpellings));

/** A function word. In capitals, "IT" and "US" are not. */
export function isStopWord({ word, isAcronym }: TypedWord): boolean {
  return !isAcronym && STOP_WORDS.has(word.key);
}

/** A word that frames a question and does not name its subject. */
export function isFillerWord(token: TypedWord): boolean {
  const { key } = token.word;
  const base = key.replace(ENGLISH_ENDING, '');
  const englishForms = base === key ? [key] : [key, base, `${base}e`];
  return (
    isStopWord(token) ||
    GERMAN_FILLER_WORDS.has(key) ||
    englishForms.some((form) => ENGLISH_FILLER_WORDS.has(form))
  );
}

/** A part of a compound can be a filler too: "Zoll-beratung". */
export function isFillerTerm({ token, word }: Term): boolean {
  return isFillerWord({ word, isAcronym: token.isAcronym });
}
