import { distance as getLevenshteinDistance } from 'fastest-levenshtein';
import { compareText } from './vocabulary';

export const MAX_TYPO_COUNT = 2;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

export interface Correction {
  text: string;
  typoCount: number;
  firmCount: number;
}

function getMaxTypoCount(typed: string): number {
  if (typed.length >= MIN_LENGTH_FOR_TWO_TYPOS) return MAX_TYPO_COUNT;
  return typed.length >= MIN_LENGTH_FOR_ONE_TYPO ? 1 : 0;
}

function countTypos(typed: string, known: string): number {
  const maxTypoCount = getMaxTypoCount(typed);
  if (Math.abs(typed.length - known.length) > maxTypoCount) return Infinity;
  let typoCount = getLevenshteinDistance(typed, known);
  // Levenshtein counts a swap as two edits.
  if (typoCount > maxTypoCount + 1) return Infinity;
  for (let index = 1; index < typed.length; index += 1) {
    const swapped =
      typed.slice(0, index - 1) + typed[index] + typed[index - 1] + typed.slice(index + 1);
    typoCount = Math.min(typoCount, 1 + getLevenshteinDistance(swapped, known));
  }
  return typoCount <= maxTypoCount ? typoCount : Infinity;
}

/** Counts added, missing, wrong and swapped letters. Returns Infinity when there are too many. */
export function countFewestTypos(typedSpellings: string[], knownSpellings: string[]): number {
  let typoCount = Infinity;
  for (const typed of typedSpellings) {
    for (const known of knownSpellings) typoCount = Math.min(typoCount, countTypos(typed, known));
  }
  return typoCount;
}

/** Prefers the fewest typos, then the most firms. */
export function chooseCorrection(candidates: Correction[]): string | null {
  const [best] = candidates
    .filter((candidate) => candidate.firmCount > 0)
    .sort(
      (left, right) =>
        left.typoCount - right.typoCount ||
        right.firmCount - left.firmCount ||
        compareText(left.text, right.text),
    );
  return best?.text ?? null;
}
