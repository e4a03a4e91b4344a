import type { Contact } from '@chamberline/contract/contacts';
import { appendValue } from '../../search/multimap';
import type { Query } from './query';
import { computeEvidence } from './restraint';
import { combineScores, type ScoredMatch } from './scores';
import { coversTerms, getCombinedTier, Tier } from './tiers';

export interface RankedContact {
  contact: Contact;
  tier: number;
  score: number;
  /** Best first. */
  matches: ScoredMatch[];
}

type Ranked = Pick<RankedContact, 'tier' | 'score'>;

const MIN_FRACTION_OF_BEST_SCORE = 0.75;

function compareRanks(left: Ranked, right: Ranked): number {
  return left.tier - right.tier || right.score - left.score;
}

function compareContacts(left: RankedContact, right: RankedContact): number {
  return compareRanks(left, right) || (left.contact.id < right.contact.id ? -1 : 1);
}

function rankContact(query: Query, contact: Contact, matches: ScoredMatch[]): RankedContact {
  const valueTier = matches[0]?.tier ?? Tier.loose;
  const tier = valueTier === Tier.loose ? getCombinedTier(query, matches) : valueTier;
  return { contact, tier, score: combineScores(query, matches), matches };
}

/** Below a literal match, a loose one must cover the whole query. Otherwise it must score close. */
function isCloseToBest(query: Query, candidate: RankedContact, best: RankedContact): boolean {
  if (best.tier === Tier.loose) return candidate.score >= MIN_FRACTION_OF_BEST_SCORE * best.score;
  return coversTerms(candidate.matches, query.requiredTerms);
}

/** Orders contacts by tier, then score, then id, and drops loose matches that are not credible. */
export function rankContacts(
  query: Query,
  matches: ScoredMatch[],
  minEvidence: number,
): RankedContact[] {
  const matchesByContact = new Map<Contact, ScoredMatch[]>();
  for (const match of matches.toSorted(compareRanks)) {
    for (const contact of match.value.contacts) appendValue(matchesByContact, contact, match);
  }
  const candidates = [...matchesByContact]
    .map(([contact, contactMatches]) => rankContact(query, contact, contactMatches))
    .filter(
      (candidate) =>
        candidate.tier !== Tier.loose || computeEvidence(query, candidate.matches) > minEvidence,
    );
  if (candidates.length === 0) return [];

  const best = candidates.reduce((left, right) => (compareRanks(left, right) <= 0 ? left : right));
  return candidates
    .filter((candidate) => candidate.tier !== Tier.loose || isCloseToBest(query, candidate, best))
    .sort(compareContacts);
}
