import { compareSounds, getHeardPronunciation } from '../../search/phonetics';
import type { Reading } from '../../search/readings';
import { findCorrections } from '../../search/typos';
import { compareWords } from '../../search/words';
import type { ContactIndex } from './contact-index';
import { comparePrefix, createHits, type Hit, omitUnreachedJoins } from './hits';
import type { Query } from './query';
import { STRENGTH, TYPO_STRENGTH } from './weights';

const MAX_NAME_WORD_COUNT = 5;
const MIN_SOUND_LENGTH = 2;
const MIN_SOUND_SIMILARITY = 0.8;
const MIN_SUPPORTING_SOUND_SIMILARITY = 0.5;
const OTHER_NAME_PART_FACTOR = 0.96;

function findLiteralHits({ names }: ContactIndex, reading: Reading, allowsPrefix: boolean): Hit[] {
  const { word: typed } = reading;
  const entries = allowsPrefix ? names.findByPrefix(typed) : names.findBySpellings(typed.spellings);
  return entries.flatMap(({ word, postings }) => {
    // Names do not inflect, so no stems are compared.
    const similarity = compareWords(typed, word, []);
    if (similarity > 0) return createHits(reading, postings, 'word', similarity);
    if (!allowsPrefix) return [];
    const strength = STRENGTH.namePrefix * comparePrefix(typed, word);
    return createHits(reading, omitUnreachedJoins(postings, typed), 'fragment', strength);
  });
}

function findTypoHits({ names }: ContactIndex, reading: Reading): Hit[] {
  return findCorrections(names, reading.word).flatMap(({ kind, postings }) =>
    createHits(reading, postings, 'loose', TYPO_STRENGTH[kind]),
  );
}

function findSoundHits({ namesByPhoneticCode }: ContactIndex, reading: Reading): Hit[] {
  if (reading.word.key.length < MIN_SOUND_LENGTH) return [];
  const heard = getHeardPronunciation(reading.word.text);
  const names = new Set(heard.codes.flatMap((code) => namesByPhoneticCode.get(code) ?? []));
  return [...names].flatMap(({ pronunciation, postings }) => {
    const similarity = compareSounds(heard, pronunciation);
    if (similarity < MIN_SUPPORTING_SOUND_SIMILARITY) return [];
    const isClose = similarity >= MIN_SOUND_SIMILARITY;
    const strength = isClose ? STRENGTH.sameSound * similarity : STRENGTH.supporting;
    return createHits(reading, postings, 'loose', strength);
  });
}

function reduceToSupporting(hit: Hit): Hit {
  return { ...hit, strength: Math.min(hit.strength, STRENGTH.supporting) };
}

/** "Martin, Thomas" prefers the family name Martin, and "Martin Thomas" the family name Thomas. */
function weighNamePart(query: Query, hit: Hit): Hit {
  const isTypedAsFamily = hit.queryTerms.some((term) => query.familyNameTerms.includes(term));
  const { familyNameTerms } = hit.value.analysis;
  const isFamily = hit.valueTerms.some((term) => familyNameTerms.includes(term));
  if (isTypedAsFamily === isFamily) return hit;
  return { ...hit, strength: hit.strength * OTHER_NAME_PART_FACTOR };
}

/** With `isAboutSubject`, a name that only resembles a word of the query finds nobody. */
export function findNameHits(index: ContactIndex, query: Query, isAboutSubject: boolean): Hit[] {
  const mayBeName = query.searchTerms.length <= MAX_NAME_WORD_COUNT;
  const mayBeMisspeltName = mayBeName && (!isAboutSubject || query.searchTerms.length > 1);

  function findReadingHits(reading: Reading): Hit[] {
    if (reading.kind === 'part' || reading.kind === 'corrected') return [];
    const literalHits = findLiteralHits(index, reading, mayBeName && reading.kind === 'typed');
    if (!mayBeMisspeltName || reading.kind === 'joined') return literalHits;

    const isExistingName = literalHits.some(({ kind }) => kind === 'word');
    const typoHits = findTypoHits(index, reading);
    const looseHits = [
      ...(isExistingName ? typoHits.map(reduceToSupporting) : typoHits),
      ...findSoundHits(index, reading),
    ];
    return [...literalHits, ...(isAboutSubject ? looseHits.map(reduceToSupporting) : looseHits)];
  }

  return query.readings.flatMap(findReadingHits).map((hit) => weighNamePart(query, hit));
}
