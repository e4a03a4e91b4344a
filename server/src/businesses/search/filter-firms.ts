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
  OTHER_ID_FIELD,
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

interface Scan {
  isByTrade: boolean;
  lists: PostingLists;
  listIds: number[];
  /** Accepts the postings' other id: the place in a scan by trade, and vice versa. */
  otherIdMask: Uint8Array;
  requiredFlags: number;
  /** Set when a firm can match through several trades. */
  tradeMask: Uint8Array | null;
  districtMask: Uint8Array;
  legalFormMask: Uint8Array;
}

interface ScanOutput {
  positions: Int32Array;
  matchCount: number;
  districtCounts: Int32Array;
  legalFormCounts: Int32Array;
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

function countPostings(lists: PostingLists, ids: number[] | null): number {
  return ids ? ids.reduce((count, id) => count + lists.countPostings(id), 0) : Infinity;
}

/** Scans whichever field has the fewer postings. */
function planScan(index: DirectoryIndex, filter: FirmFilter): Scan {
  const { tradePostings, placePostings } = index;
  const { tradeIds, placeIds } = filter;
  const isByTrade = countPostings(tradePostings, tradeIds) < countPostings(placePostings, placeIds);
  const tradeMask = createMask(index.trades, tradeIds);
  return {
    isByTrade,
    lists: isByTrade ? tradePostings : placePostings,
    listIds: (isByTrade ? tradeIds : placeIds) ?? [],
    otherIdMask: isByTrade ? createMask(index.places, placeIds) : tradeMask,
    requiredFlags:
      (filter.hasWebsite ? HAS_WEBSITE : 0) |
      (filter.hasEmail ? HAS_EMAIL : 0) |
      (tradeIds ? 0 : IS_FIRST_OF_FIRM),
    tradeMask: tradeIds && tradeIds.length > 1 ? tradeMask : null,
    districtMask: createValueMask(index.districts, filter.district),
    legalFormMask: createValueMask(index.legalForms, filter.legalForm),
  };
}

function scanList(index: DirectoryIndex, scan: Scan, listId: number, output: ScanOutput): void {
  const { entries, districtIdsByPlace } = index;
  const { isByTrade, otherIdMask, requiredFlags, tradeMask, districtMask, legalFormMask } = scan;
  const { offsets, postings } = scan.lists;
  const { positions, districtCounts, legalFormCounts } = output;
  const end = offsets[listId + 1]!;
  for (let offset = offsets[listId]!; offset < end; offset += POSTING_LENGTH) {
    const otherId = postings[offset + OTHER_ID_FIELD]!;
    if (otherIdMask[otherId] === 0) continue;
    const attributes = postings[offset + ATTRIBUTES_FIELD]!;
    if ((attributes & requiredFlags) !== requiredFlags) continue;
    const position = postings[offset + POSITION_FIELD]!;
    const isFirstOfFirm = attributes & IS_FIRST_OF_FIRM;
    if (tradeMask && !isFirstOfFirm && hasEarlierMatch(entries, position, tradeMask)) continue;

    const districtId = districtIdsByPlace[isByTrade ? otherId : listId]!;
    const legalFormId = attributes >> LEGAL_FORM_SHIFT;
    // Adding the masks' 0 or 1 avoids unpredictable branches.
    districtCounts[districtId]! += legalFormMask[legalFormId]!;
    legalFormCounts[legalFormId]! += districtMask[districtId]!;
    positions[output.matchCount] = position;
    output.matchCount += legalFormMask[legalFormId]! & districtMask[districtId]!;
  }
}

export function filterFirms(index: DirectoryIndex, filter: FirmFilter): FilterResult {
  const scan = planScan(index, filter);
  const output: ScanOutput = {
    positions: getMatchBuffer(index.entries.capacity),
    matchCount: 0,
    districtCounts: new Int32Array(index.districts.values.length),
    legalFormCounts: new Int32Array(index.legalForms.values.length),
  };
  for (const listId of scan.listIds) scanList(index, scan, listId, output);
  return {
    positions: output.positions.subarray(0, output.matchCount),
    facets: {
      district: listFacetCounts(index.districts, output.districtCounts),
      legalForm: listFacetCounts(index.legalForms, output.legalFormCounts),
    },
  };
}
