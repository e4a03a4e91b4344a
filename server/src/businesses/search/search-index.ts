import type { BusinessQuery, BusinessResultList } from '@chamberline/contract/businesses';
import { PAGE_SIZE } from '@chamberline/contract/lists';
import type { Place } from '../matching/vocabulary';
import type { DirectoryIndex } from './directory-index';
import { type RankedEntry, selectNearestPage } from './distance';
import { filterFirms, listFacetCounts } from './filter-firms';
import { selectPage } from './select-page';

export interface IndexResult extends Omit<BusinessResultList, 'items'> {
  hits: { serialId: number; distanceKm: number | null }[];
}

function selectPageByName(positions: Int32Array, page: number): RankedEntry[] {
  const pagePositions = selectPage(positions, page, (left, right) => left - right);
  return pagePositions.map((position) => ({ position, distanceKm: null }));
}

function listDistricts(index: DirectoryIndex, places: Place[]): string[] {
  const firmCounts = new Int32Array(index.districts.values.length);
  for (const { id, firmCount } of places) firmCounts[index.districtIdsByPlace[id]!]! += firmCount;
  return listFacetCounts(index.districts, firmCounts).map(({ value }) => value);
}

export function searchIndex(index: DirectoryIndex, query: BusinessQuery): IndexResult {
  const { trade, place, district, legalForm, hasWebsite, hasEmail, near, page } = query;
  const tradeMatch = trade ? index.tradeMatcher.matchTrades(trade) : null;
  const placeMatch = place ? index.placeMatcher.matchPlaces(place) : null;
  const { positions, facets } = filterFirms(index, {
    tradeIds: tradeMatch && tradeMatch.items.map(({ id }) => id),
    placeIds: placeMatch && placeMatch.items.map(({ id }) => id),
    district,
    legalForm,
    hasWebsite,
    hasEmail,
  });
  const rankedEntries = near
    ? selectNearestPage(index.entries, positions, near, page)
    : selectPageByName(positions, page);
  return {
    hits: rankedEntries.map(({ position, distanceKm }) => ({
      serialId: index.entries.columns.serialId[position]!,
      distanceKm,
    })),
    page,
    pageSize: PAGE_SIZE,
    total: positions.length,
    facets,
    corrections: { trade: tradeMatch?.correction ?? null, place: placeMatch?.correction ?? null },
    placeDistricts: listDistricts(index, placeMatch?.items ?? []),
  };
}
