import type { SynonymGroups } from '@chamberline/contract/search';
import { isPrefixOf, parseTradeWords, type TradeWord } from './trade-words';

/** The words of one entry of a group. */
type Term = TradeWord[];

function hasSameStem(typed: TradeWord, stored: TradeWord): boolean {
  return typed.stems.some((stem) => stored.stems.includes(stem));
}

export class TradeSynonyms {
  readonly words: TradeWord[];
  private readonly groups: Term[][];

  constructor(groups: SynonymGroups) {
    this.groups = groups.map((group) => group.map(parseTradeWords));
    this.words = this.groups.flat(2);
  }

  /** Returns the terms of each group that holds an inflection of `words`. */
  findSynonyms(words: TradeWord[]): Term[] {
    return this.findGroupTerms(
      (term) =>
        term.length === words.length &&
        words.every((word, index) => hasSameStem(word, term[index]!)),
    );
  }

  /** Returns the terms of each group that holds a term starting with `words`. */
  findSynonymsByPrefix(words: TradeWord[]): Term[] {
    return this.findGroupTerms(
      (term) =>
        term.length >= words.length && words.every((word, index) => isPrefixOf(word, term[index]!)),
    );
  }

  private findGroupTerms(isMatch: (term: Term) => boolean): Term[] {
    return this.groups.filter((group) => group.some(isMatch)).flat();
  }
}
