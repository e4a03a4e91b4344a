import { isFillerWord } from '../../search/filler-words';
import { sumShares, type Term } from '../../search/readings';
import type { Thesaurus } from '../../search/thesaurus/thesaurus';
import type { Hit } from './hits';
import type { Query } from './query';
import { coversTerms } from './tiers';
import type { ValueMatch } from './value-matches';
import { STRENGTH, TYPO_STRENGTH } from './weights';

const EVIDENCE_PER_UNKNOWN_SHARE = 1.4;

function canFindContact({ strength }: Hit): boolean {
  return strength > STRENGTH.supporting;
}

/** The more of a query is unknown to the directory and the thesaurus, the more a match must show. */
export function computeMinEvidence(query: Query, hits: Hit[], thesaurus: Thesaurus): number {
  const hasOnlyFillers = query.terms.every(({ token }) => isFillerWord(token));
  if (hasOnlyFillers && query.mentions.length === 0) return Infinity;
  const isKnown = (term: Term): boolean =>
    (term.share === 1 && thesaurus.hasWord(term.word)) ||
    query.mentions.some(({ terms }) => terms.includes(term)) ||
    hits.some((hit) => canFindContact(hit) && hit.queryTerms.includes(term));
  const unknownTerms = query.searchTerms.filter((term) => !isKnown(term));
  return (EVIDENCE_PER_UNKNOWN_SHARE * sumShares(unknownTerms)) / sumShares(query.terms);
}

/** A chamber subject or a family name stands alone. "Delivery" is only half of "delivery terms". */
function computeSpecificity(query: Query, { value, coverage }: ValueMatch, hit: Hit): number {
  const isSubject = query.mentions.some(({ terms }) =>
    terms.every((term) => hit.queryTerms.includes(term)),
  );
  const isFamilyName =
    hit.strength >= TYPO_STRENGTH.oneEdit &&
    hit.valueTerms.some((term) => value.analysis.familyNameTerms.includes(term));
  return isSubject || isFamilyName ? 1 : coverage;
}

/** Resemblances within one value confirm each other: "Jon Smit", "minimum aage". */
function resemblesWholeQuery(query: Query, match: ValueMatch): boolean {
  return (
    (match.value.field === 'name' || match.coverage === 1) &&
    match.hits.length > 1 &&
    sumShares(query.searchTerms) > 1 &&
    coversTerms([match], query.searchTerms)
  );
}

export function computeEvidence(query: Query, matches: ValueMatch[]): number {
  if (matches.some((match) => resemblesWholeQuery(query, match))) return Infinity;
  let evidence = 0;
  for (const term of query.requiredTerms) {
    let best = 0;
    for (const match of matches) {
      for (const hit of match.hits) {
        if (!canFindContact(hit) || !hit.queryTerms.includes(term)) continue;
        best = Math.max(best, hit.strength * computeSpecificity(query, match, hit));
      }
    }
    evidence += best;
  }
  return evidence;
}
