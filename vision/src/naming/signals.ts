import { bottom, right } from '@shelf-audit/core';
import { sumBy } from 'es-toolkit';
import { champions, strength, type Evidence, type Match, type Peer } from './evidence';
import type { Place } from './facings';

/** What speaks for or against one SKU for one facing. */
export interface Signals {
  logOdds: number;
  likeness: number;
  /** How far the facing's shape is from the reference's. */
  misshape: number;
  /** How much better, or worse, facings of the same product match this SKU. */
  peerLogOdds: number;
  peerLikeness: number;
  peerMisshape: number;
  /** How much better this SKU is matched by a facing of another product. */
  outshone: number;
}

export interface Candidate {
  skuId: string;
  signals: Signals;
}

/** Beyond this a pack is cut off or turned, and its shape says no more. */
const WORST_MISSHAPE = 0.6;

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

const misshape = ({ stretch }: Match) => Math.min(Math.abs(stretch), WORST_MISSHAPE);

function touches(a: Place, b: Place): boolean {
  const across = Math.max(a.x, b.x) - Math.min(right(a), right(b));
  const down = Math.max(a.y, b.y) - Math.min(bottom(a), bottom(b));
  return a.tier === b.tier && across < a.w / 2 && down < a.h / 2;
}

/** The chance that two facings are one product. Shelves are filled in blocks of equal packs. */
function kinship(a: Place, b: Place, { logOdds }: Peer): number {
  const heightGap = Math.abs(Math.log(a.h / b.h));
  const sizePenalty = Math.min(3, Math.max(0, heightGap - (a.tier === b.tier ? 0.08 : 0.2)) * 15);
  return sigmoid(1.5 * (logOdds - 2 + (touches(a, b) ? 1 : 0) - sizePenalty));
}

export function candidatesOf(evidence: Evidence[]): Candidate[][] {
  const championOf = champions(evidence.map(({ matches }) => matches));

  return evidence.map(({ place, matches, peers }) => {
    const kin = peers.map((peer) => ({
      index: peer.index,
      matches: evidence[peer.index].matches,
      weight: kinship(place, evidence[peer.index].place, peer),
    }));
    const votes = 1 + sumBy(kin, ({ weight }) => weight);

    return matches.map((match) => {
      const { skuId, logOdds, likeness } = match;
      // A SKU that missed a peer's shortlist fits it no better than the last one on it.
      const theirs = (others: Match[]) =>
        others.find((other) => other.skuId === skuId) ?? others[others.length - 1];
      const pull = (measure: (one: Match) => number) =>
        sumBy(kin, (peer) => peer.weight * (measure(theirs(peer.matches)) - measure(match))) /
        votes;
      const champion = kin.find(({ index }) => index === championOf.get(skuId));
      const lead = champion ? Math.max(0, strength(champion.matches[0]) - strength(match)) : 0;
      const signals = {
        logOdds,
        likeness,
        misshape: misshape(match),
        peerLogOdds: pull((one) => one.logOdds),
        peerLikeness: pull((one) => one.likeness),
        peerMisshape: pull(misshape),
        outshone: Math.min(lead, 3) * (1 - (champion?.weight ?? 0)),
      };
      return { skuId, signals };
    });
  });
}
