import { colognePhonetic } from 'cologne-phonetic';
import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { foldText } from './fold-text';
import { memoiseByText } from './memoise';
import { collapseDoubleLetters } from './typos';

export interface Pronunciation {
  /** German and English phonetic codes. Names that sound alike share one. */
  codes: string[];
  /** The name with one spelling for each sound. */
  respelling: string;
}

const MAX_RESPELLING_DIFFERENCE = 1 / 3;

const RESPELLINGS: [pattern: RegExp, replacement: string][] = [
  [/^k(?=n)|^w(?=r)|(?<=[aeiou])g?h(?![aeiou])|(?<=..[^aeiou])e$/g, ''],
  [/[ae][iy]|[ie]e|ea|[yj]/g, 'i'],
  [/ae/g, 'e'],
  [/oo|ou|ue/g, 'u'],
  [/t?sch|t?ch|sh|c[sz]/g, 'c'],
  [/c?k|q/g, 'c'],
  [/p[hf]|[vw]/g, 'f'],
  [/[st]?z/g, 's'],
  [/th|dt/g, 't'],
];

// Folding drops the mark that gives these letters their sound.
const SOUNDS_OF_LETTERS: [pattern: RegExp, replacement: string][] = [
  [/[čćç]/g, 'tsch'],
  [/[šşșśžż]/g, 'sch'],
  [/ř/g, 'rsch'],
  [/ğ/g, ''],
  [/ä/g, 'e'],
];

function applyReplacements(text: string, replacements: [RegExp, string][]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function computeCodes(spelling: string): string[] {
  return [colognePhonetic(spelling), ...doubleMetaphone(spelling)];
}

/** `name` is one lower-case word with its accents. */
export const getPronunciations = memoiseByText((name): Pronunciation[] => {
  const spellings = new Set([name, applyReplacements(name, SOUNDS_OF_LETTERS)].map(foldText));
  return [...spellings].map((spelling) => {
    const respelling = collapseDoubleLetters(applyReplacements(spelling, RESPELLINGS));
    return { codes: [...new Set([...computeCodes(spelling), respelling])], respelling };
  });
});

/**
 * Returns 0 for names that sound different, and up to 1 for names that sound the same. Phonetic
 * codes alone are too coarse for this: they equate "pizza" with "Busch".
 */
export function compareSounds(left: Pronunciation, right: Pronunciation): number {
  const length = Math.max(left.respelling.length, right.respelling.length);
  const difference = distance(left.respelling, right.respelling) / length;
  return difference < MAX_RESPELLING_DIFFERENCE ? 1 - difference : 0;
}
