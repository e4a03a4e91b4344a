import { type Token, Word } from './words';

/** The unit that matching counts: a word, or one part of a compound. */
export interface Term {
  word: Word;
  token: Token;
  tokenIndex: number;
  /** The fraction of its token that the term stands for. */
  share: number;
}

/** One way to read some adjacent terms as a single word. */
export interface Reading {
  kind: 'typed' | 'part' | 'joined' | 'corrected';
  word: Word;
  terms: Term[];
  strength: number;
}

export interface AnalysedText {
  terms: Term[];
  readings: Reading[];
}

interface AnalysisRules {
  splitToken: (token: Token) => Word[];
  canJoin: (left: Token, right: Token) => boolean;
}

// A short part is often a coincidence: "Staub" in "Staubsauger".
const PART_STRENGTH = { short: 0.85, long: 0.92 };
const MIN_LONG_PART_LENGTH = 8;
const MAX_JOINED_TOKEN_COUNT = 3;

/** "E-commerce" also reads as "ecommerce", and "van der Berg" as "vanderberg". */
function createJoinedReadings(tokens: Token[], terms: Term[], rules: AnalysisRules): Reading[] {
  const readings: Reading[] = [];
  for (const [index, first] of tokens.entries()) {
    const run = [first];
    for (const next of tokens.slice(index + 1, index + MAX_JOINED_TOKEN_COUNT)) {
      if (!rules.canJoin(run.at(-1) ?? first, next)) break;
      run.push(next);
      readings.push({
        kind: 'joined',
        word: new Word(run.map(({ word }) => word.text).join('')),
        terms: terms.filter(({ token }) => run.includes(token)),
        strength: 1,
      });
    }
  }
  return readings;
}

export function analyseTokens(tokens: Token[], rules: AnalysisRules): AnalysedText {
  const terms: Term[] = [];
  const readings: Reading[] = [];
  for (const [tokenIndex, token] of tokens.entries()) {
    const parts = rules.splitToken(token);
    const tokenTerms = parts.map((word) => ({ word, token, tokenIndex, share: 1 / parts.length }));
    terms.push(...tokenTerms);
    readings.push({ kind: 'typed', word: token.word, terms: tokenTerms, strength: 1 });
    if (parts.length === 1) continue;
    for (const term of tokenTerms) {
      const strength =
        PART_STRENGTH[term.word.key.length < MIN_LONG_PART_LENGTH ? 'short' : 'long'];
      readings.push({ kind: 'part', word: term.word, terms: [term], strength });
    }
  }
  return { terms, readings: [...readings, ...createJoinedReadings(tokens, terms, rules)] };
}

export function sumShares(terms: Term[]): number {
  return terms.reduce((sum, { share }) => sum + share, 0);
}
