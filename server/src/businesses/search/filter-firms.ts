import type {
  BusinessCriteria,
  BusinessResultList,
  FacetCount,
} from '@chamberline/contract/businesses';
import { compareText } from '../matching/vocabulary';
import type { Dictionary } from './dictionary';
import type { DirectoryIndex } from './directory-index';
import {
  type EntryTable,
  HAS_EMAIL,
  HAS_WEBSITE,
  IS_FIRST_OF_FIRM,
  LEGAL_FORM_SHIFT,
} from './entry-table';
import {
  ATTRIBUTES_FIELD,
  PLACE_ID_FIELD,
  POSITION_FIELD,
  POSTING_LENGTH,
  type PostingLists,
} from './posting-lists';

/** A null list accepts every id. At least one list is given. */
export interface FirmFilter extends Omit<BusinessCriteria, 'trade' | 'place' | 'near'> {
  tradeIds: number[] | null;
  placeIds: number[] | null;
}

interface FilterResult extends Pick<BusinessResultList, 'facets'> {
  /** One entry of each matching firm, unordered. Valid until the next search. */
  positions: Int32Array;
}

// Allocating this for each search would cause frequent full garbage collections.
let matchBuffer = new Int32Array(0);

function getMatchBuffer(capacity: number): Int32Array {
  if (matchBuffer.length < capacity) matchBuffer = new Int32Array(capacity);
  return matchBuffer;
}

function createMask(dictionary: Dictionary<unknown>, ids: number[] | null): Uint8Array {
  const mask = new Uint8Array(dictionary.values.length);
  if (!ids) return mask.fill(1);
  for (const id of ids) mask[id] = 1;
  return mask;
}

function createValueMask(dictionary: Dictionary<string>, value: string): Uint8Array {
  if (value === '') return createMask(dictionary, null);
  const id = dictionary.findId(value);
  return createMask(dictionary, id === undefined ? [] : [id]);
}

/** A firm with several matching trades counts once, at the first of them. */
function hasEarlierMatch(
  { columns }: EntryTable,
  position: number,
  tradeMask: Uint8Array,
): boolean {
  const { serialId, tradeId } = columns;
  for (let earlier = position - 1; earlier >= 0; earlier -= 1) {
    if (serialId[earlier] !== serialId[position]) break;
    if (tradeMask[tradeId[earlier]!]) return true;
  }
  return false;
}

export function listFacetCounts(dictionary: Dictionary<string>, counts: Int32Array): FacetCount[] {
  const facets: FacetCount[] = [];
  dictionary.values.forEach((value, id) => {
    if (counts[id]! > 0 && value !== '') facets.push({ value, count: counts[id]! });
  });
  return facets.sort(
    (left, right) => right.count - left.count || compareText(left.value, right.value),
  );
}

/** Writes the offsets of the matching postings of `id` to `matches`, and returns their count. */
function scanList(
  { offsets, postings }: PostingLists,
  id: number,
  { placeMask, requiredFlags }: { placeMask: Uint8Array; requiredFlags: number },
  matches: Int32Array,
): number {
  let matchCount = 0;
  const end = offsets[id + 1]!;
  for (let offset = offsets[id]!; offset < end; offset += POSTING_LENGTH) {
    if (placeMask[postings[offset + PLACE_ID_FIELD]!] === 0) continue;
    if ((postings[offset + ATTRIBUTES_FIELD]! & requiredFlags) !== requiredFlags) continue;
    matches[matchCount] = offset;
    matchCount += 1;
  }
  return matchCount;
}

/** Returns the offsets of the postings that pass every filter but the two facets. */
function findCandidates(
  index: DirectoryIndex,
  lists: PostingLists,
  filter: FirmFilter,
): Int32Array {
  const conditions = {
    placeMask: createMask(index.places, filter.placeIds),
    requiredFlags: (filter.hasWebsite ? HAS_WEBSITE : 0) | (filter.hasEmail ? HAS_EMAIL : 0),
  };
  const candidates = getMatchBuffer(index.entries.capacity);
  let candidateCount = 0;
  for (const id of filter.tradeIds ?? filter.placeIds ?? []) {
    candidateCount += scanList(lists, id, conditions, candidates.subarray(candidateCount));
  }
  return candidates.subarray(0, candidateCount);
}

export function filterFirms(index: DirectoryIndex, filter: FirmFilter): FilterResult {
  const { entries, districtIdsByPlace } = index;
  const { tradeIds } = filter;
  const lists = tradeIds ? index.tradePostings : index.placePostings;
  const candidates = findCandidates(index, lists, filter);

  const { postings } = lists;
  const tradeMask = tradeIds && tradeIds.length > 1 ? createMask(index.trades, tradeIds) : null;
  const districtMask = createValueMask(index.districts, filter.district);
  const legalFormMask = createValueMask(index.legalForms, filter.legalForm);
  const districtCounts = new Int32Array(districtMask.length);
  const legalFormCounts = new Int32Array(legalFormMask.length);
  let matchCount = 0;
  for (let candidateIndex = 0; candidateIndex < candidates.length; candidateIndex += 1) {
    const offset = candidates[candidateIndex]!;
    const position = postings[offset + POSITION_FIELD]!;
    const attributes = postings[offset + ATTRIBUTES_FIELD]!;
    const isFirstOfFirm = attributes & IS_FIRST_OF_FIRM;
    if (tradeMask && !isFirstOfFirm && hasEarlierMatch(entries, position, tradeMask)) continue;

    const districtId = districtIdsByPlace[postings[offset + PLACE_ID_FIELD]!]!;
    const legalFormId = attributes >> LEGAL_FORM_SHIFT;
    // Adding the masks' 0 or 1 avoids unpredictable branches. Matches overwrite read candidates.
    districtCounts[districtId]! += legalFormMask[legalFormId]!;
    legalFormCounts[legalFormId]! += districtMask[districtId]!;
    candidates[matchCount] = position;
    matchCount += legalFormMask[legalFormId]! & districtMask[districtId]!;
  }
  return {
    positions: candidates.subarray(0, matchCount),
    facets: {
      district: listFacetCounts(index.districts, districtCounts),
      legalForm: listFacetCounts(index.legalForms, legalFormCounts),
    },
  };
}
