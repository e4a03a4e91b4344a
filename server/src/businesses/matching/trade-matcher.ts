import { isDeepStrictEqual } from 'node:util';
import type { Suggestion } from '@chamberline/contract/businesses';
import { type ListPage, paginateItems } from '@chamberline/contract/lists';
import type { SynonymGroups } from '@chamberline/contract/search';
import { LRUCache } from 'lru-cache';
import { foldText } from '../../search/fold-text';
import { STARTER_SYNONYMS } from './starter-synonyms';
import { TradeIndex } from './trade-index';
import { TradeSynonyms } from './trade-synonyms';
import {
  isFormOf,
  isFormOrPrefixOf,
  isGenericWord,
  parseTradeWord,
  parseTradeWords,
  type TradeWord,
} from './trade-words';
import { chooseCorrection, type Correction, countFewestTypos } from './typos';
import { compareSuggestions, hasFirms, type Match, sumFirmCounts, type Trade } from './vocabulary';

const MAX_CACHED_TEXT_COUNT = 5000;
const MAX_CACHED_TRADE_COUNT = 200_000;
/** Each corrected word costs a scan of the vocabulary. */
const MAX_CORRECTED_WORD_COUNT = 8;
const MIN_CORRECTED_STEM_LENGTH = 5;
/** Ranks the inflection that was typed above the others. */
const INFLECTION_PENALTY = 0.5;

/** Resolves the trade field. */
export class TradeMatcher {
  private readonly index = new TradeIndex();
  private chamberSynonyms: SynonymGroups = [];
  private synonyms = new TradeSynonyms(STARTER_SYNONYMS);
  /** Includes trades without firms, so only a new trade or synonym invalidates it. */
  private readonly tradesByTypedText = new LRUCache<string, Trade[]>({
    max: MAX_CACHED_TEXT_COUNT,
    maxSize: MAX_CACHED_TRADE_COUNT,
    sizeCalculation: (trades) => trades.length + 1,
    memoMethod: (text) => this.findTradesAsTyped(text),
  });

  addTrade(trade: Trade): void {
    if (trade.name === '') return;
    this.index.addTrade(trade);
    if (this.tradesByTypedText.size > 0) this.tradesByTypedText.clear();
  }

  setChamberSynonyms(groups: SynonymGroups): void {
    if (isDeepStrictEqual(groups, this.chamberSynonyms)) return;
    this.chamberSynonyms = groups;
    this.synonyms = new TradeSynonyms([...STARTER_SYNONYMS, ...groups]);
    this.tradesByTypedText.clear();
  }

  matchTrades(text: string): Match<Trade> {
    const trades = this.findTrades(text);
    if (trades.length > 0) return { items: trades, correction: null };

    for (const correction of this.listCorrections(parseTradeWords(text))) {
      const items = this.findTrades(correction);
      const namedTrade = items.find(({ name }) => foldText(name) === foldText(correction));
      if (items.length > 0) return { items, correction: namedTrade?.name ?? correction };
    }
    return { items: [], correction: null };
  }

  suggestTrades(text: string, page: number): ListPage<Suggestion> {
    const trades = text === '' ? this.index.trades.filter(hasFirms) : this.matchTrades(text).items;
    const suggestions = trades.map(({ name, firmCount }) => ({ name, count: firmCount }));
    return paginateItems(suggestions.sort(compareSuggestions), page);
  }

  private findTrades(text: string): Trade[] {
    const trades = this.tradesByTypedText.memo(text).filter(hasFirms);
    if (trades.length > 0) return trades;
    const words = parseTradeWords(text);
    if (words.length === 0) return [];
    return this.findTradesByTerms(this.synonyms.findSynonymsByPrefix(words)).filter(hasFirms);
  }

  private findTradesAsTyped(text: string): Trade[] {
    const words = parseTradeWords(text);
    if (words.length === 0) return [];
    // "hair dresser" is also stored as one word.
    const readings = words.length > 1 ? [words, [parseTradeWord(text)]] : [words];
    const trades = readings.flatMap((reading) => [
      ...this.index.findTrades(reading, isFormOrPrefixOf),
      ...this.findTradesByTerms(this.synonyms.findSynonyms(reading)),
    ]);
    return [...new Set(trades)];
  }

  private findTradesByTerms(terms: TradeWord[][]): Trade[] {
    return [...new Set(terms.flatMap((term) => this.index.findTrades(term, isFormOf)))];
  }

  /** Returns the words without typos, then also without generic words such as "shop". */
  private listCorrections(words: TradeWord[]): string[] {
    if (words.length > MAX_CORRECTED_WORD_COUNT) return [];
    const correctedWords = words.map((word) => this.correctWord(word));
    const specificWords = correctedWords.filter((word) => !isGenericWord(word));
    return [correctedWords, specificWords].map((reading) =>
      reading.map((word) => word.text).join(' '),
    );
  }

  private correctWord(typed: TradeWord): TradeWord {
    // A trade that no firm has is no typo: "taxi" never becomes "tax".
    const isKnownWord =
      isGenericWord(typed) ||
      this.synonyms.findSynonyms([typed]).length > 0 ||
      this.findTrades(typed.text).length > 0;
    if (isKnownWord) return typed;

    const typedStems = typed.stems.filter((stem) => stem.length >= MIN_CORRECTED_STEM_LENGTH);
    const candidates: Correction[] = [];
    for (const { text, spellings, stems } of this.index.listWords().concat(this.synonyms.words)) {
      const typoCount = Math.min(
        countFewestTypos(typed.spellings, spellings),
        countFewestTypos(typedStems, stems) + INFLECTION_PENALTY,
      );
      if (typoCount === Infinity) continue;
      candidates.push({ text, typoCount, firmCount: sumFirmCounts(this.findTrades(text)) });
    }
    return parseTradeWord(chooseCorrection(candidates) ?? typed.text);
  }
}
