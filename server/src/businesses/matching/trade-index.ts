import { appendValue } from '../../search/multimap';
import { MIN_HEAD_LENGTH, parseAllTradeWords, parseTradeWord, type TradeWord } from './trade-words';
import { type Trade } from './vocabulary';

type WordComparison = (typed: TradeWord, stored: TradeWord) => boolean;

interface WordPosting {
  word: TradeWord;
  trades: Trade[];
}

/** Two words that match share their initial or the end of their stem. */
function listBucketKeys({ stems }: TradeWord): string[] {
  return [...new Set(stems.flatMap((stem) => [stem.slice(0, 1), stem.slice(-MIN_HEAD_LENGTH)]))];
}

/** An inverted index of the words in trade names. */
export class TradeIndex {
  readonly trades: Trade[] = [];
  private readonly postingsByText = new Map<string, WordPosting>();
  private readonly buckets = new Map<string, WordPosting[]>();

  addTrade(trade: Trade): void {
    this.trades.push(trade);
    // "E-Commerce" is also typed as one word.
    const hyphenatedWords = (trade.name.match(/\p{L}+(-\p{L}+)+/gu) ?? []).map(parseTradeWord);
    for (const word of [...parseAllTradeWords(trade.name), ...hyphenatedWords]) {
      const posting = this.postingsByText.get(word.text) ?? this.addWord(word);
      posting.trades.push(trade);
    }
  }

  listWords(): TradeWord[] {
    return [...this.postingsByText.values()].map(({ word }) => word);
  }

  /** Finds the trades whose name has a match for every one of `words`, in any order. */
  findTrades(words: TradeWord[], isMatch: WordComparison): Trade[] {
    const [firstWord, ...otherWords] = words;
    if (!firstWord) return [];
    const trades = listBucketKeys(firstWord)
      .flatMap((key) => this.buckets.get(key)?.filter(({ word }) => isMatch(firstWord, word)) ?? [])
      .flatMap((posting) => posting.trades);
    if (trades.length === 0 || otherWords.length === 0) return trades;
    const otherTrades = new Set(this.findTrades(otherWords, isMatch));
    return trades.filter((trade) => otherTrades.has(trade));
  }

  private addWord(word: TradeWord): WordPosting {
    const posting = { word, trades: [] };
    this.postingsByText.set(word.text, posting);
    for (const key of listBucketKeys(word)) appendValue(this.buckets, key, posting);
    return posting;
  }
}
