import { distance } from 'fastest-levenshtein';
import SearchableMap from 'minisearch/SearchableMap';
import { appendValue } from './multimap';
import type { Language } from './stems';
import type { Word } from './words';

export interface LexiconEntry<Posting> {
  word: Word;
  postings: Posting[];
}

// Fewer letters are not the first part of a compound: "Teller" is not part of "Hotellerie".
const MIN_INFIX_OFFSET = 3;

function mergeLists<Item>(lists: Iterable<Item[] | undefined>): Item[] {
  const items = new Set<Item>();
  for (const list of lists) list?.forEach((item) => items.add(item));
  return [...items];
}

/** An inverted index whose words are found by spelling, prefix or edit distance. */
export class Lexicon<Posting> {
  readonly entryByText = new Map<string, LexiconEntry<Posting>>();
  private readonly entriesByInitial = new Map<string, LexiconEntry<Posting>[]>();
  protected readonly entriesBySpelling = new SearchableMap<LexiconEntry<Posting>[]>();

  addWord(word: Word): LexiconEntry<Posting> {
    return this.entryByText.get(word.text) ?? this.addEntry({ word, postings: [] });
  }

  hasSpelling(spelling: string): boolean {
    return this.entriesBySpelling.has(spelling);
  }

  hasPrefix({ spellings }: Word): boolean {
    return spellings.some(
      (spelling) => !this.entriesBySpelling.atPrefix(spelling).values().next().done,
    );
  }

  findBySpellings(spellings: string[]): LexiconEntry<Posting>[] {
    return mergeLists(spellings.map((spelling) => this.entriesBySpelling.get(spelling)));
  }

  /** Returns `word` itself too. */
  findByPrefix({ spellings }: Word): LexiconEntry<Posting>[] {
    return mergeLists(
      spellings.flatMap((spelling) => [...this.entriesBySpelling.atPrefix(spelling).values()]),
    );
  }

  findByDistance({ spellings }: Word, maxDistance: number): LexiconEntry<Posting>[] {
    const results = spellings.flatMap((spelling) => [
      ...this.entriesBySpelling.fuzzyGet(spelling, maxDistance).values(),
    ]);
    return mergeLists(results.map(([entries]) => entries));
  }

  /** Far quicker than `findByDistance` for more than one edit, as it keeps the first letter. */
  findByDistanceAfterInitial({ key }: Word, maxDistance: number): LexiconEntry<Posting>[] {
    return (this.entriesByInitial.get(key.charAt(0)) ?? []).filter(
      ({ word }) =>
        Math.abs(word.key.length - key.length) <= maxDistance &&
        distance(word.key, key) <= maxDistance,
    );
  }

  protected addEntry(entry: LexiconEntry<Posting>): LexiconEntry<Posting> {
    const { text, key, spellings } = entry.word;
    appendValue(this.entriesByInitial, key.charAt(0), entry);
    this.entryByText.set(text, entry);
    for (const spelling of spellings) {
      this.entriesBySpelling.update(spelling, (entries) => entries?.concat(entry) ?? [entry]);
    }
    return entry;
  }
}

/** A lexicon of words that inflect and form compounds, as names do not. */
export class InflectedLexicon<Posting> extends Lexicon<Posting> {
  private readonly entriesByStem: Record<Language, Map<string, LexiconEntry<Posting>[]>> = {
    en: new Map(),
    de: new Map(),
  };
  /** Every spelling between spaces. One scan of this is far quicker than one for each spelling. */
  private spellingText: string | undefined;

  /** Returns `word` in any spelling or inflection. */
  findForms({ spellings, stems }: Word): LexiconEntry<Posting>[] {
    return mergeLists([
      this.findBySpellings(spellings),
      this.entriesByStem.en.get(stems.en),
      this.entriesByStem.de.get(stems.de),
    ]);
  }

  findByInfix({ key }: Word): LexiconEntry<Posting>[] {
    this.spellingText ??= ` ${[...this.entriesBySpelling.keys()].join(' ')} `;
    const text = this.spellingText;
    const spellings: string[] = [];
    for (let index = text.indexOf(key); index !== -1; index = text.indexOf(key, index + 1)) {
      const start = text.lastIndexOf(' ', index) + 1;
      const end = text.indexOf(' ', index);
      if (index - start >= MIN_INFIX_OFFSET) spellings.push(text.slice(start, end));
    }
    return this.findBySpellings(spellings);
  }

  protected override addEntry(entry: LexiconEntry<Posting>): LexiconEntry<Posting> {
    appendValue(this.entriesByStem.en, entry.word.stems.en, entry);
    appendValue(this.entriesByStem.de, entry.word.stems.de, entry);
    this.spellingText = undefined;
    return super.addEntry(entry);
  }
}
