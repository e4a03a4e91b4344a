import type { Suggestion } from '@chamberline/contract/businesses';
import { type ListPage, paginateItems } from '@chamberline/contract/lists';
import { appendValue } from '../../search/multimap';
import { listPostcodeQueries, normalisePostcode, type PostcodeQuery } from './postcodes';
import { getDisplayName, type PlaceFilter, TownIndex } from './town-index';
import { splitQualifier } from './town-names';
import { compareSuggestions, hasFirms, type Match, type Place, sumFirmCounts } from './vocabulary';

interface PostcodeMatch extends PostcodeQuery {
  places: Place[];
}

/** Resolves the place field: a town, a postcode or both. */
export class PlaceMatcher {
  private readonly towns = new TownIndex();
  private readonly placesByPostcode = new Map<string, Place[]>();

  addPlace(place: Place): void {
    this.towns.addPlace(place);
    appendValue(this.placesByPostcode, normalisePostcode(place.postcode), place);
  }

  matchPlaces(text: string): Match<Place> {
    const postcodeMatch = this.matchPostcode(text);
    if (!postcodeMatch) return this.matchTown(text, hasFirms);

    const { postcode, town, places } = postcodeMatch;
    if (town === '') return { items: places, correction: null };
    const postcodePlaces = new Set(places);
    const { items, correction } = this.matchTown(town, (place) => postcodePlaces.has(place));
    return { items, correction: correction && `${postcode} ${correction}` };
  }

  suggestPlaces(text: string, page: number): ListPage<Suggestion> {
    if (this.matchPostcode(text)) {
      const getName = (place: Place): string =>
        `${place.postcode} ${splitQualifier(place.town).base}`;
      return paginateItems(this.groupMatches(text, getName), page);
    }
    const townNames = text === '' ? this.towns.listNames() : this.towns.findPartialNames(text);
    const ranked = townNames
      .map((townName) => ({
        townName,
        name: townName.spellings[0]!,
        count: sumFirmCounts(townName.places),
      }))
      .filter(({ count }) => count > 0)
      .sort(compareSuggestions);
    if (ranked.length === 0) {
      return paginateItems(
        this.groupMatches(text, (place) => place.town),
        page,
      );
    }
    const { items, ...pageInfo } = paginateItems(ranked, page);
    return {
      items: items.map(({ townName, count }) => ({ name: getDisplayName(townName), count })),
      ...pageInfo,
    };
  }

  private groupMatches(text: string, getName: (place: Place) => string): Suggestion[] {
    const placesByName = new Map<string, Place[]>();
    for (const place of this.matchPlaces(text).items) {
      appendValue(placesByName, getName(place), place);
    }
    return [...placesByName]
      .map(([name, places]) => ({ name, count: sumFirmCounts(places) }))
      .sort(compareSuggestions);
  }

  private matchPostcode(text: string): PostcodeMatch | null {
    const queries = listPostcodeQueries(text);
    // The digits may belong to the town, as in "Wien 22".
    if (queries.length === 0 || this.towns.findExactPlaces(text, hasFirms).length > 0) return null;
    for (const query of queries) {
      const places = this.findPostcodePlaces(normalisePostcode(query.postcode));
      if (places.length > 0) return { ...query, places };
    }
    return null;
  }

  private findPostcodePlaces(typedPostcode: string): Place[] {
    const exactPlaces = this.placesByPostcode.get(typedPostcode)?.filter(hasFirms) ?? [];
    if (exactPlaces.length > 0) return exactPlaces;
    return [...this.placesByPostcode.keys()]
      .filter((postcode) => postcode.startsWith(typedPostcode))
      .flatMap((postcode) => this.placesByPostcode.get(postcode)!.filter(hasFirms));
  }

  private matchTown(text: string, isEligible: PlaceFilter): Match<Place> {
    const exactPlaces = this.towns.findExactPlaces(text, isEligible);
    if (exactPlaces.length > 0) return { items: exactPlaces, correction: null };

    const partialPlaces = this.towns.findPartialPlaces(text, isEligible);
    // A town outside the typed postcode is no typo.
    if (partialPlaces.length > 0 || this.towns.findExactPlaces(text, hasFirms).length > 0) {
      return { items: partialPlaces, correction: null };
    }

    const correction = this.towns.findCorrection(text, isEligible);
    if (correction)
      return { items: this.towns.findExactPlaces(correction, isEligible), correction };

    // The directory may lack the typed qualifier: "Linz an der Donau" is stored as "Linz".
    const { base } = splitQualifier(text);
    const basePlaces = this.towns.findUnlocatedPlaces(base, isEligible);
    return { items: basePlaces, correction: basePlaces.length > 0 ? base : null };
  }
}
