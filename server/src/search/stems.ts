import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemGerman } from '@orama/stemmers/german';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
export type Stems = Record<Language, string>;

// "Gas", "bus" and "OSS" are not plurals.
const SHORT_WORD_WITH_FINAL_S = /^..?s$/;

// Stemming would equate each of these with an unrelated word: customs with customer, marketing
// with market, liquidation with liquidity.
const PROTECTED_WORDS = new Set(
  `career communication customer customs dues engineering factoring founding goods intern internal
  international liquidation marketing news organic packaging premises production publication
  publicity`.split(/\s+/),
);

const UMLAUT_DIGRAPH = /(?<=[ao]|(?<![aeq])u)e/g;
// The German stemmer leaves "gekündigt" and "verjährt" as they are.
const PAST_PARTICIPLE = /^(?:ge|(?=be|ent|er|ver|uber))(.{4,}?)(?:(?<=[dt])et|(?<=[gkr])t)$/;

/** The language of a word is unknown, so `key` (folded, with umlauts as digraphs) gets both. */
export function computeStems(key: string): Stems {
  if (SHORT_WORD_WITH_FINAL_S.test(key)) return { en: key, de: key };
  const protectedWord = [key, key.replace(/s$/, '')].find((form) => PROTECTED_WORDS.has(form));
  if (protectedWord) return { en: `=${protectedWord}`, de: `=${protectedWord}` };
  const germanForm = key.replace(UMLAUT_DIGRAPH, '').replace(PAST_PARTICIPLE, '$1');
  return { en: stemEnglish(key), de: stemGerman(germanForm) };
}
