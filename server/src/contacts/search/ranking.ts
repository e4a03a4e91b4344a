import type { Contact } from '@chamberline/contract/contacts';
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

type Rank = Pick<RankedContact, 'tier' | 'score'>;

const MIN_FRACTION_OF_BEST_SCORE = 0.7;

function compareRanks(left: Rank, right: Rank): number {
  return left.tier - right.tier || right.score - left.score;
}

function rankContact(query: Query, contact: Contact, matches: ScoredMatch[]): RankedContact {
  const valueTier = matches[0]?.tier ?? Tier.loose;
  const tier = valueTier === Tier.loose ? getCombinedTier(query, matches) : valueTier;
  return { contact, tier, score: combineScores(query, matches), matches };
}

function listCandidates(
  contacts: Contact[],
  query: Query,
  matches: ScoredMatch[],
): RankedContact[] {
  const matchesByContactIndex = new Array<ScoredMatch[] | undefined>(contacts.length);
  for (const match of matches.toSorted(compareRanks)) {
    for (const contactIndex of match.value.contactIndexes) {
      (matchesByContactIndex[contactIndex] ??= []).push(match);
    }
  }
  const candidates: RankedContact[] = [];
  contacts.forEach((contact, contactIndex) => {
    const contactMatches = matchesByContactIndex[contactIndex];
    if (contactMatches) candidates.push(rankContact(query, contact, contactMatches));
  });
  return candidates;
}

/** Below a literal match, a loose one must cover the whole query. Otherwise it must score close. */
function isCloseToBest(query: Query, candidate: RankedContact, best: RankedContact): boolean {
  if (best.tier === Tier.loose) return candidate.score >= MIN_FRACTION_OF_BEST_SCORE * best.score;
  return coversTerms(candidate.matches, query.requiredTerms);
}

/** Orders by tier, then score, then as in `contacts`. Drops loose matches that are not credible. */
export function rankContacts(
  contacts: Contact[],
  query: Query,
  matches: ScoredMatch[],
  minEvidence: number,
): RankedContact[] {
  const candidates = listCandidates(contacts, query, matches).filter(
    (candidate) =>
      candidate.tier !== Tier.loose || computeEvidence(query, candidate.matches) > minEvidence,
  );
  if (candidates.length === 0) return [];

  const best = candidates.reduce((left, right) => (compareRanks(left, right) <= 0 ? left : right));
  return candidates
    .filter((candidate) => candidate.tier !== Tier.loose || isCloseToBest(query, candidate, best))
    .sort(compareRanks);
}
