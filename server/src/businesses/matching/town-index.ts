import { appendValue } from '../../search/multimap';
import { LetterFilter } from './letter-filter';
import { getPostcodeArea } from './postcodes';
import {
  hasLocator,
  isPartOfQualifier,
  isSameQualifier,
  joinWords,
  listPrefixSpellings,
  listSpellings,
  listWordSpellings,
  splitQualifier,
} from './town-names';
import { chooseCorrection, countFewestTypos, MAX_TYPO_COUNT } from './typos';
import { compareText, type Place, sumFirmCounts } from './vocabulary';

/** Transliteration can turn 200 characters into 800 words, and each split costs a lookup. */
const MAX_BASE_WORD_COUNT = 20;

export type PlaceFilter = (place: Place) => boolean;

/** A town's name, with or without its qualifier, and every place that has it. */
export interface TownName {
  /** The first one identifies the name. */
  spellings: string[];
  places: Place[];
}

/** The places whose base starts the typed text, and the typed words after that base. */
interface BaseMatch {
  places: Place[];
  qualifierWords: string[];
}

function isInAreaOf(place: Place, others: Place[]): boolean {
  const area = getPostcodeArea(place.postcode);
  return others.some(
    ({ postcode, district }) =>
      (district === place.district || district === '' || place.district === '') &&
      getPostcodeArea(postcode) === area,
  );
}

function getQualifier(place: Place): string {
  return splitQualifier(place.town).qualifier;
}

/** "Frankfurt am Main" also selects the places of its area that are stored as "Frankfurt". */
function selectByQualifier({ places, qualifierWords }: BaseMatch): Place[] {
  if (qualifierWords.length === 0) return places;
  const matches = places.filter((place) => isSameQualifier(qualifierWords, getQualifier(place)));
  const located = places.filter((place) => hasLocator(place.town));
  const locatedMatches = located.filter((place) => matches.includes(place));
  const namesakes = located.filter((place) => !matches.includes(place));
  const isSameTown = (place: Place): boolean =>
    !getQualifier(place) && isInAreaOf(place, locatedMatches) && !isInAreaOf(place, namesakes);
  return matches.concat(places.filter(isSameTown));
}

/** Spells `name` as the place with the most firms does. */
export function getDisplayName({ spellings, places }: TownName): string {
  const [largest] = places.toSorted(
    (left, right) => right.firmCount - left.firmCount || compareText(left.town, right.town),
  );
  const { base } = splitQualifier(largest!.town);
  return listSpellings(base)[0] === spellings[0] ? base : largest!.town;
}

export class TownIndex {
  private readonly placesByBase = new Map<string, Place[]>();
  private readonly namesByKey = new Map<string, TownName>();
  private readonly nameFilter = new LetterFilter<TownName>();

  addPlace(place: Place): void {
    const { base } = splitQualifier(place.town);
    for (const words of listWordSpellings(base)) {
      appendValue(this.placesByBase, joinWords(words, ''), place);
    }
    for (const text of new Set([base, place.town])) this.addName(listSpellings(text), place);
  }

  listNames(): TownName[] {
    return [...this.namesByKey.values()];
  }

  /** Finds the towns that `text` names in full, or by their base alone. */
  findExactPlaces(text: string, isEligible: PlaceFilter): Place[] {
    return [...new Set(this.findBases(text, isEligible).flatMap(selectByQualifier))];
  }

  findPartialPlaces(text: string, isEligible: PlaceFilter): Place[] {
    const namePlaces = this.findPartialNames(text).flatMap((name) =>
      name.places.filter(isEligible),
    );
    const qualifierPlaces = this.findBases(text, isEligible).flatMap(({ places, qualifierWords }) =>
      places.filter((place) => isPartOfQualifier(qualifierWords, getQualifier(place))),
    );
    return [...new Set(namePlaces.concat(qualifierPlaces))];
  }

  /** Finds the places of `base` that are not known to be in a town with a locator. */
  findUnlocatedPlaces(base: string, isEligible: PlaceFilter): Place[] {
    const places = this.findExactPlaces(base, isEligible);
    const located = places.filter((place) => hasLocator(place.town));
    return places.filter((place) => !isInAreaOf(place, located));
  }

  /** Finds the names that start with `text` or contain its whole words. */
  findPartialNames(text: string): TownName[] {
    const typedSpellings = listPrefixSpellings(text);
    const isMatch = (spelling: string): boolean =>
      typedSpellings.some(
        (typed) =>
          spelling.startsWith(typed) ||
          (spelling.includes(' ') && `${spelling} `.includes(` ${typed} `)),
      );
    return this.nameFilter
      .findCandidates(typedSpellings, 0)
      .filter((name) => name.spellings.some(isMatch));
  }

  findCorrection(text: string, isEligible: PlaceFilter): string | null {
    const typedSpellings = listSpellings(text);
    // One typo is the usual case, and leaves far fewer candidates.
    for (let typoCount = 1; typoCount <= MAX_TYPO_COUNT; typoCount += 1) {
      const candidates = this.nameFilter
        .findCandidates(typedSpellings, typoCount)
        .filter((name) => countFewestTypos(typedSpellings, name.spellings) <= typoCount)
        .map((name) => ({
          text: getDisplayName(name),
          typoCount,
          firmCount: sumFirmCounts(name.places.filter(isEligible)),
        }));
      const correction = chooseCorrection(candidates);
      if (correction) return correction;
    }
    return null;
  }

  private findBases(text: string, isEligible: PlaceFilter): BaseMatch[] {
    return listWordSpellings(text).flatMap((words) =>
      words.slice(0, MAX_BASE_WORD_COUNT).map((_word, index) => {
        const places = this.placesByBase.get(joinWords(words.slice(0, index + 1), '')) ?? [];
        return { places: places.filter(isEligible), qualifierWords: words.slice(index + 1) };
      }),
    );
  }

  private addName(spellings: string[], place: Place): void {
    const [key] = spellings;
    if (key === undefined) return;
    const name: TownName = this.namesByKey.get(key) ?? { spellings: [], places: [place] };
    this.namesByKey.set(key, name);
    if (name.places.at(-1) !== place) name.places.push(place);

    const newSpellings = spellings.filter((spelling) => !name.spellings.includes(spelling));
    if (newSpellings.length === 0) return;
    name.spellings = name.spellings.concat(newSpellings);
    this.nameFilter.addItem(name, newSpellings);
  }
}
