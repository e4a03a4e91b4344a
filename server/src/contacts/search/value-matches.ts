import { appendValue } from '../../search/multimap';
import { sumShares, type Term } from '../../search/readings';
import { LANGUAGES } from '../../search/stems';
import { compareWords } from '../../search/words';
import type { FieldValue } from './contact-index';
import { comparePrefix, type Hit } from './hits';
import type { Query } from './query';
import { STRENGTH } from './weights';

/** All that the query found in one field value. */
export interface ValueMatch {
  value: FieldValue;
  hits: Hit[];
  /** The fraction of the value's main terms that the hits cover. */
  coverage: number;
}

// A longer prefix is looked up in the index.
const MAX_UNFINISHED_LENGTH = 3;

/** Fillers, titles and an unfinished last word count in a value that is found anyway. */
function findSecondaryHits(query: Query, value: FieldValue, queryTerms: Term[]): Hit[] {
  const isName = value.field === 'name';
  const hits: Hit[] = [];
  for (const queryTerm of queryTerms) {
    const mayBePrefix = isName || queryTerm === query.terms.at(-1);
    for (const valueTerm of value.analysis.terms) {
      const similarity = compareWords(queryTerm.word, valueTerm.word, isName ? [] : LANGUAGES);
      const prefixFactor = mayBePrefix ? comparePrefix(queryTerm.word, valueTerm.word) : 0;
      const strength = similarity || STRENGTH.namePrefix * prefixFactor;
      if (strength === 0) continue;
      const kind = similarity > 0 ? 'word' : 'fragment';
      hits.push({ kind, strength, queryTerms: [queryTerm], value, valueTerms: [valueTerm] });
    }
  }
  return hits;
}

function isUnfinishedTerm({ terms }: Query, term: Term): boolean {
  return (
    terms.length > 1 && term === terms.at(-1) && term.token.word.key.length <= MAX_UNFINISHED_LENGTH
  );
}

function compareHits(left: Hit, right: Hit): number {
  const looseOrder = Number(left.kind === 'loose') - Number(right.kind === 'loose');
  const getWeight = (hit: Hit): number => hit.strength * sumShares(hit.queryTerms);
  return looseOrder || getWeight(right) - getWeight(left);
}

function shareTerm(left: Term[], right: Term[]): boolean {
  return left.some((term) => right.includes(term));
}

/** Pairs each word of a name with one word of the query: the "M" of "M Müller" is not Müller's. */
function selectDisjointHits(hits: Hit[]): Hit[] {
  const selected: Hit[] = [];
  for (const hit of hits.toSorted(compareHits)) {
    const isTaken = selected.some(
      ({ queryTerms, valueTerms }) =>
        shareTerm(queryTerms, hit.queryTerms) || shareTerm(valueTerms, hit.valueTerms),
    );
    if (!isTaken) selected.push(hit);
  }
  return selected;
}

function computeCoverage({ analysis: { mainTerms } }: FieldValue, hits: Hit[]): number {
  const coveredTerms = mainTerms.filter((term) =>
    hits.some((hit) => hit.valueTerms.includes(term)),
  );
  return sumShares(coveredTerms) / sumShares(mainTerms);
}

export function groupHitsByValue(query: Query, allHits: Hit[]): ValueMatch[] {
  const secondaryTerms = query.terms.filter(
    (term) => !query.searchTerms.includes(term) || isUnfinishedTerm(query, term),
  );
  const hitsByValue = new Map<FieldValue, Hit[]>();
  for (const hit of allHits) appendValue(hitsByValue, hit.value, hit);
  return [...hitsByValue].map(([value, searchHits]) => {
    const valueHits = searchHits.concat(findSecondaryHits(query, value, secondaryTerms));
    const hits = value.field === 'name' ? selectDisjointHits(valueHits) : valueHits;
    return { value, hits, coverage: computeCoverage(value, hits) };
  });
}

function isQuotedInFull({ value, hits }: ValueMatch): boolean {
  return value.analysis.terms.every((term) =>
    hits.some(({ kind, valueTerms }) => kind === 'word' && valueTerms.includes(term)),
  );
}

/** Fillers become required when they complete a value, such as the department "Money Matters". */
export function requireQuotedTerms(query: Query, matches: ValueMatch[]): Query {
  const quotedTerms = matches
    .filter((match) => match.value.field !== 'name' && isQuotedInFull(match))
    .flatMap(({ hits }) => hits.flatMap(({ queryTerms }) => queryTerms));
  return { ...query, requiredTerms: [...new Set([...query.requiredTerms, ...quotedTerms])] };
}
