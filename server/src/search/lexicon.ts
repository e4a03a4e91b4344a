import SearchableMap from 'minisearch/SearchableMap';
import { appendValue } from './multimap';
import { LANGUAGES } from './stems';
import type { Word } from './words';

export interface LexiconEntry<Posting> {
  word: Word;
  postings: Posting[];
}

// Fewer letters are not the first part of a compound: "Teller" is not part of "Hotellerie".
const MIN_INFIX_OFFSET = 3;

/** An inverted index whose words are found by spelling, stem, prefix, infix or edit distance. */
export class Lexicon<Posting> {
  readonly entries: LexiconEntry<Posting>[] = [];
  private readonly entryByText = new Map<string, LexiconEntry<Posting>>();
  private readonly entriesByStem = new Map<string, LexiconEntry<Posting>[]>();
  private readonly entriesBySpelling = new SearchableMap<LexiconEntry<Posting>[]>();

  addWord(word: Word): LexiconEntry<Posting> {
    const existingEntry = this.entryByText.get(word.text);
    if (existingEntry) return existingEntry;
    const entry = { word, postings: [] };
    this.entries.push(entry);
    this.entryByText.set(word.text, entry);
    for (const spelling of word.spellings) appendValue(this.entriesBySpelling, spelling, entry);
    for (const stemKey of getStemKeys(word)) appendValue(this.entriesByStem, stemKey, entry);
    return entry;
  }

  findBySpelling(spelling: string): LexiconEntry<Posting>[] {
    return this.entriesBySpelling.get(spelling) ?? [];
  }

  /** Returns `word` in any spelling or inflection. */
  findForms(word: Word): LexiconEntry<Posting>[] {
    return mergeLists([
      ...word.spellings.map((spelling) => this.findBySpelling(spelling)),
      ...getStemKeys(word).map((stemKey) => this.entriesByStem.get(stemKey) ?? []),
    ]);
  }

  hasPrefix({ spellings }: Word): boolean {
    return spellings.some(
      (spelling) => !this.entriesBySpelling.atPrefix(spelling).values().next().done,
    );
  }

  /** Returns `word` itself too. */
  findByPrefix({ spellings }: Word): LexiconEntry<Posting>[] {
    return mergeLists(
      spellings.flatMap((spelling) => [...this.entriesBySpelling.atPrefix(spelling).values()]),
    );
  }

  findByInfix({ key }: Word): LexiconEntry<Posting>[] {
    return this.entries.filter(
      ({ word }) =>
        word.key.length > key.length &&
        word.spellings.some((spelling) => spelling.includes(key, MIN_INFIX_OFFSET)),
    );
  }

  findByDistance({ spellings }: Word, maxDistance: number): LexiconEntry<Posting>[] {
    const results = spellings.flatMap((spelling) => [
      ...this.entriesBySpelling.fuzzyGet(spelling, maxDistance).values(),
    ]);
    return mergeLists(results.map(([entries]) => entries));
  }
}

function getStemKeys({ stems }: Word): string[] {
  return LANGUAGES.map((language) => `${language}:${stems[language]}`);
}

function mergeLists<Item>(lists: Item[][]): Item[] {
  return [...new Set(lists.flat())];
}
