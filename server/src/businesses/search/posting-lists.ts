import { type EntryTable, IS_FIRST_OF_FIRM } from './entry-table';

type IdColumnName = 'tradeId' | 'placeId';

// A posting repeats the fields that filters test, so that a scan reads memory in sequence.
export const POSITION_FIELD = 0;
export const OTHER_ID_FIELD = 1;
export const ATTRIBUTES_FIELD = 2;
export const POSTING_LENGTH = 3;

function countOccurrences(ids: Int32Array, idCount: number): Int32Array {
  const counts = new Int32Array(idCount);
  for (let position = 0; position < ids.length; position += 1) counts[ids[position]!]! += 1;
  return counts;
}

/** An inverted index of one id column. Each posting holds the id of the other column. */
export class PostingLists {
  /** The list of an id is `postings` from `offsets[id]` up to `offsets[id + 1]`. */
  offsets = new Int32Array(1);
  postings = new Int32Array(0);

  constructor(
    private readonly columnName: IdColumnName,
    private readonly otherColumnName: IdColumnName,
  ) {}

  countPostings(id: number): number {
    return (this.offsets[id + 1]! - this.offsets[id]!) / POSTING_LENGTH;
  }

  /** Counts each firm once, provided that all of a firm's entries are in the same list. */
  countFirstEntries(id: number): number {
    const { offsets, postings } = this;
    let count = 0;
    for (let offset = offsets[id]!; offset < offsets[id + 1]!; offset += POSTING_LENGTH) {
      count += postings[offset + ATTRIBUTES_FIELD]! & IS_FIRST_OF_FIRM;
    }
    return count / IS_FIRST_OF_FIRM;
  }

  /** A counting sort of the entries by the column, whose ids are below `idCount`. */
  rebuildLists(entries: EntryTable, idCount: number): void {
    const ids = entries.columns[this.columnName].subarray(0, entries.length);
    const capacity = entries.capacity * POSTING_LENGTH;
    if (this.postings.length < capacity) this.postings = new Int32Array(capacity);

    const offsets = new Int32Array(idCount + 1);
    countOccurrences(ids, idCount).forEach((count, id) => {
      offsets[id + 1] = offsets[id]! + count * POSTING_LENGTH;
    });
    this.offsets = offsets;
    this.writePostings(ids, entries.columns[this.otherColumnName], entries.columns.attributes);
  }

  private writePostings(ids: Int32Array, otherIds: Int32Array, attributes: Int32Array): void {
    const { postings } = this;
    const nextOffsets = this.offsets.slice();
    for (let position = 0; position < ids.length; position += 1) {
      const id = ids[position]!;
      const offset = nextOffsets[id]!;
      nextOffsets[id] = offset + POSTING_LENGTH;
      postings[offset + POSITION_FIELD] = position;
      postings[offset + OTHER_ID_FIELD] = otherIds[position]!;
      postings[offset + ATTRIBUTES_FIELD] = attributes[position]!;
    }
  }
}
