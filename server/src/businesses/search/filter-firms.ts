import type {
  BusinessCriteria,
  BusinessResultList,
  FacetCount,
} from '@chamberline/contract/businesses';
import { compareText } from '../matching/vocabulary';
import type { Dictionary } from './dictionary';
import type { DirectoryIndex } from './directory-index';
import { HAS_EMAIL, HAS_WEBSITE } from './entry-table';

/** A null list accepts every id. At least one list is given. */
export interface FirmFilter extends Omit<BusinessCriteria, 'trade' | 'place' | 'near'> {
  tradeIds: number[] | null;
  placeIds: number[] | null;
}

interface FilterResult extends Pick<BusinessResultList, 'facets'> {
  /** One entry of each matching firm, in name order. */
  positions: Int32Array;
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

function readShorterPostings(index: DirectoryIndex, filter: FirmFilter): Int32Array {
  const { tradePostings, placePostings } = index;
  const { tradeIds, placeIds } = filter;
  const tradeCount = tradeIds ? tradePostings.countPositions(tradeIds) : Infinity;
  return placeIds && placePostings.countPositions(placeIds) < tradeCount
    ? placePostings.mergePositions(placeIds)
    : tradePostings.mergePositions(tradeIds ?? []);
}

export function listFacetCounts(dictionary: Dictionary<string>, counts: Int32Array): FacetCount[] {
  return dictionary.values
    .map((value, id) => ({ value, count: counts[id]! }))
    .filter(({ value, count }) => count > 0 && value !== '')
    .sort((left, right) => right.count - left.count || compareText(left.value, right.value));
}

export function filterFirms(index: DirectoryIndex, filter: FirmFilter): FilterResult {
  const { districtIdsByPlace } = index;
  const { serialId, tradeId, placeId, legalFormId, flags } = index.entries.columns;
  const tradeMask = createMask(index.trades, filter.tradeIds);
  const placeMask = createMask(index.places, filter.placeIds);
  const districtMask = createValueMask(index.districts, filter.district);
  const legalFormMask = createValueMask(index.legalForms, filter.legalForm);
  const requiredFlags = (filter.hasWebsite ? HAS_WEBSITE : 0) | (filter.hasEmail ? HAS_EMAIL : 0);
  const districtCounts = new Int32Array(districtMask.length);
  const legalFormCounts = new Int32Array(legalFormMask.length);

  // Matches overwrite the candidates that have been read.
  const positions = readShorterPostings(index, filter);
  let matchCount = 0;
  let previousSerialId = 0;
  for (let candidateIndex = 0; candidateIndex < positions.length; candidateIndex += 1) {
    const position = positions[candidateIndex]!;
    if (!tradeMask[tradeId[position]!] || !placeMask[placeId[position]!]) continue;
    if ((flags[position]! & requiredFlags) !== requiredFlags) continue;
    if (serialId[position] === previousSerialId) continue;
    previousSerialId = serialId[position]!;

    const district = districtIdsByPlace[placeId[position]!]!;
    const legalForm = legalFormId[position]!;
    districtCounts[district]! += legalFormMask[legalForm]!;
    legalFormCounts[legalForm]! += districtMask[district]!;
    if (districtMask[district] && legalFormMask[legalForm]) {
      positions[matchCount] = position;
      matchCount += 1;
    }
  }
  return {
    positions: positions.subarray(0, matchCount),
    facets: {
      district: listFacetCounts(index.districts, districtCounts),
      legalForm: listFacetCounts(index.legalForms, legalFormCounts),
    },
  };
}
