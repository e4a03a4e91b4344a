import { colognePhonetic } from 'cologne-phonetic';
import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { foldText } from './fold-text';
import { memoiseByText } from './memoise';
import { respellHeardName, respellWrittenName } from './respellings';

export interface Pronunciation {
  /** Names that sound alike share a code. */
  codes: string[];
  /** The name with one letter for each sound, in each language that it may come from. */
  respellings: { exact: string; merged: string }[];
}

const VOWELS = /[aeiouWY]/g;
const SIMILAR_SOUNDS: Record<string, string> = { b: 'p', d: 't', g: 'k', u: 'o', W: 'o', Y: 'i' };

function mergeSimilarSounds(respelling: string): string {
  return respelling.replaceAll(/[bdguWY]/g, (sound) => SIMILAR_SOUNDS[sound] ?? sound);
}

function createPronunciation(name: string, respellings: string[]): Pronunciation {
  const spelling = foldText(name);
  const consonants = respellings.map((respelling) => `=${respelling.replace(VOWELS, '')}`);
  const codes = new Set([colognePhonetic(spelling), ...doubleMetaphone(spelling), ...consonants]);
  return {
    codes: [...codes],
    respellings: respellings.map((exact) => ({ exact, merged: mergeSimilarSounds(exact) })),
  };
}

export function getHeardPronunciation(name: string): Pronunciation {
  return createPronunciation(name, respellHeardName(name));
}

export const getWrittenPronunciation = memoiseByText((name) =>
  createPronunciation(name, respellWrittenName(name)),
);

/**
 * Grades two names that share a code, from 0 to 1 for the same sound. The codes alone are too
 * coarse: they equate "pizza" with "Busch".
 */
export function compareSounds(heard: Pronunciation, written: Pronunciation): number {
  let similarity = 0;
  for (const left of heard.respellings) {
    for (const right of written.respellings) {
      // A similar sound (Pichler, Bichler) counts as half an edit.
      const editCount =
        (distance(left.exact, right.exact) + distance(left.merged, right.merged)) / 2;
      const difference = editCount / Math.max(left.exact.length, right.exact.length, 1);
      similarity = Math.max(similarity, 1 - difference);
    }
  }
  return similarity;
}
