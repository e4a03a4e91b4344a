import type { Reading } from '../../search/readings';
import { type Concept, listRelatedConcepts } from '../../search/thesaurus/concepts';
import type { ConceptMention } from '../../search/thesaurus/thesaurus';
import type { ContactIndex } from './contact-index';
import { comparePrefix, createHits, type Hit, omitUnreachedJoins } from './hits';
import type { Query } from './query';
import { STRENGTH } from './weights';

const MIN_UNFINISHED_PREFIX_LENGTH = 1;
const MIN_PREFIX_LENGTH = 3;
const MIN_INFIX_LENGTH = 6;
const MAX_SHORT_QUERY_TERM_COUNT = 3;

/** In a short query the last word may be unfinished. In a sentence short words are complete. */
function getMinPrefixLength({ terms }: Query, reading: Reading): number {
  if (reading.kind !== 'typed') return MIN_INFIX_LENGTH;
  if (terms.length > MAX_SHORT_QUERY_TERM_COUNT) return MIN_PREFIX_LENGTH + 1;
  return reading.terms.at(-1) === terms.at(-1) ? MIN_UNFINISHED_PREFIX_LENGTH : MIN_PREFIX_LENGTH;
}

function findWordHits(
  { subjects, thesaurus }: ContactIndex,
  query: Query,
  reading: Reading,
): Hit[] {
  const { word: typed } = reading;
  const isPrefix = typed.key.length >= getMinPrefixLength(query, reading);
  const isInfix = typed.key.length >= MIN_INFIX_LENGTH && reading.kind !== 'joined';
  return [
    ...subjects
      .findForms(typed)
      .map(({ word, postings }) =>
        createHits(reading, postings, 'word', thesaurus.compareForms(typed, word)),
      ),
    ...(isPrefix ? subjects.findByPrefix(typed) : []).map(({ word, postings }) => {
      const strength = STRENGTH.subjectPrefix * comparePrefix(typed, word);
      return createHits(reading, omitUnreachedJoins(postings, typed), 'fragment', strength);
    }),
    ...(isInfix ? subjects.findByInfix(typed) : []).map(({ postings }) => {
      const wholeWords = postings.filter((posting) => posting.reading.kind === 'typed');
      return createHits(reading, wholeWords, 'fragment', STRENGTH.infix);
    }),
  ].flat();
}

function createConceptHits(
  index: ContactIndex,
  queryMention: ConceptMention,
  concepts: Concept[],
  strength: number,
): Hit[] {
  return concepts
    .flatMap((concept) => index.mentionsByConcept.get(concept) ?? [])
    .map(({ value, mention }) => {
      const isTranslation = mention.language !== queryMention.language;
      const languageFactor = isTranslation ? STRENGTH.translation / STRENGTH.synonym : 1;
      return {
        kind: 'loose',
        strength: strength * languageFactor * queryMention.strength * mention.strength,
        queryTerms: queryMention.terms,
        value,
        valueTerms: mention.terms,
      };
    });
}

/** Widens from the concept to its neighbours until somebody has one as a topic or keyword. */
function findConceptHits(index: ContactIndex, mention: ConceptMention): Hit[] {
  const [nearConcepts, farConcepts] = listRelatedConcepts(mention.concept);
  const steps: [Concept[], number][] = [
    [[mention.concept], STRENGTH.synonym],
    [nearConcepts, STRENGTH.nearConcept],
    [farConcepts, STRENGTH.farConcept],
  ];
  let hits: Hit[] = [];
  for (const [concepts, strength] of steps) {
    hits = hits.concat(createConceptHits(index, mention, concepts, strength));
    if (hits.some(({ value }) => value.field === 'topic' || value.field === 'keyword')) break;
  }
  return hits;
}

/** Finds the query's words and concepts in topics, keywords, departments and roles. */
export function findSubjectHits(index: ContactIndex, query: Query): Hit[] {
  return [
    ...query.readings.map((reading) => findWordHits(index, query, reading)),
    ...query.mentions.map((mention) => findConceptHits(index, mention)),
  ].flat();
}
