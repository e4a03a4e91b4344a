import type { Term } from '../../search/readings';
import type { Query } from './query';
import { getValueTier } from './tiers';
import type { ValueMatch } from './value-matches';
import { FIELD_WEIGHT } from './weights';

export interface ScoredMatch extends ValueMatch {
  tier: number;
  /** One score for each term of the query. */
  termScores: number[];
  score: number;
}

const FILLER_WEIGHT = 0.2;
const FREQUENCY_PENALTY = 0.1;
// A chamber subject means the same within a longer text. Another word depends on its context.
const COVERAGE_WEIGHT = { subject: 0.3, otherWord: 0.6 };
const REPETITION_BONUS = 0.08;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** A term that finds many contacts says less about each. */
function computeTermWeight(query: Query, term: Term, matches: ValueMatch[]): number {
  if (!query.requiredTerms.includes(term)) return FILLER_WEIGHT * term.share;
  let contactCount = 1;
  for (const { value, hits } of matches) {
    if (hits.some((hit) => hit.queryTerms.includes(term)))
      contactCount += value.contactIndexes.length;
  }
  return term.share / (1 + FREQUENCY_PENALTY * Math.log(contactCount));
}

export function scoreMatches(query: Query, matches: ValueMatch[]): ScoredMatch[] {
  const weightedTerms = query.terms.map((term) => ({
    term,
    weight: computeTermWeight(query, term, matches),
    isSubject: query.mentions.some(({ terms }) => terms.includes(term)),
  }));
  return matches.map((match) => {
    const { value, hits, coverage } = match;
    const termScores = weightedTerms.map(({ term, weight, isSubject }) => {
      const coverageWeight =
        COVERAGE_WEIGHT[isSubject || value.field === 'name' ? 'subject' : 'otherWord'];
      const valueWeight = FIELD_WEIGHT[value.field] * (1 - coverageWeight * (1 - coverage));
      let bestStrength = 0;
      for (const { queryTerms, strength } of hits) {
        if (strength > bestStrength && queryTerms.includes(term)) bestStrength = strength;
      }
      return weight * valueWeight * bestStrength;
    });
    const tier = getValueTier(query, match);
    return { value, hits, coverage, tier, termScores, score: sumValues(termScores) };
  });
}

/** Each term counts once, at its best. Further values that match add a small, bounded bonus. */
export function combineScores(query: Query, matches: ScoredMatch[]): number {
  let bestSum = 0;
  for (const termIndex of query.terms.keys()) {
    let bestScore = 0;
    for (const { termScores } of matches) {
      bestScore = Math.max(bestScore, termScores[termIndex] ?? 0);
    }
    bestSum += bestScore;
  }
  const totalSum = matches.reduce((sum, { score }) => sum + score, 0);
  return bestSum * (1 + REPETITION_BONUS * (1 - bestSum / totalSum));
}
