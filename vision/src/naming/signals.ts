import { bottom, right } from '@shelf-audit/core';
import { clamp, memoize, sumBy } from 'es-toolkit';
import type { Evidence, Match, Peer } from './evidence';
import type { Place } from './facings';

/** What speaks for or against one SKU for one facing. */
export interface Signals {
  logOdds: number;
  reverseLogOdds: number;
  detail: number;
  /** How far the facing's proportions are from the reference's. */
  misshape: number;
  /** How much wider the box is than the pack. Hiding or turning a pack seldom widens it. */
  tooWide: number;
  /** How much better, or worse, facings of the same product match this SKU. */
  peerPull: number;
  /** How much more the facing resembles another facing than this SKU's picture. */
  closerToPeer: number;
  /** How well other SKUs are matched in this photo: the better, the less excuse for a poor match. */
  photoLevel: number;
}

export interface Candidate {
  skuId: string;
  signals: Signals;
}

/** Beyond this a pack is cut off or turned, and its shape says no more. */
const WORST_MISSHAPE = 0.6;
const NO_PEER = -3;
const USUAL_LOG_ODDS = 2;

export const sigmoid = (logOdds: number): number => 1 / (1 + Math.exp(-logOdds));

const bothWays = ({ logOdds, reverseLogOdds }: Match) => (logOdds + reverseLogOdds) / 2;

function touches(a: Place, b: Place): boolean {
  const across = Math.max(a.x, b.x) - Math.min(right(a), right(b));
  const down = Math.max(a.y, b.y) - Math.min(bottom(a), bottom(b));
  return a.tier === b.tier && across < a.w / 2 && down < a.h / 2;
}

/** The chance that two facings are one product. Shelves are filled in blocks of equal packs. */
function kinship(a: Place, b: Place, { logOdds }: Peer): number {
  // A hidden pack's box is short one way. Another size of the same design differs both ways.
  const [taller, wider] = [Math.log(a.h / b.h), Math.log(a.w / b.w)];
  const sizeGap = taller * wider > 0 ? Math.min(Math.abs(taller), Math.abs(wider)) : 0;
  const sizePenalty = 40 * Math.max(0, sizeGap - (a.tier === b.tier ? 0.06 : 0.12));
  return sigmoid(1.5 * (logOdds - 2 + (touches(a, b) ? 1 : 0) - sizePenalty));
}

/** The mean log-odds of likely matches above the usual, drawn towards zero when they are few. */
function levelOf(leaders: Match[]): number {
  const trust = (leader: Match) => sigmoid(bothWays(leader) + 1);
  const excess = sumBy(leaders, (leader) => trust(leader) * (bothWays(leader) - USUAL_LOG_ODDS));
  return excess / (sumBy(leaders, trust) + 3);
}

export function candidatesOf(evidence: Evidence[]): Candidate[][] {
  const leaders = evidence.flatMap(({ matches }) => matches.slice(0, 1));
  const levelWithout = memoize((skuId: string) =>
    levelOf(leaders.filter((leader) => leader.skuId !== skuId)),
  );

  return evidence.map(({ place, matches, peers }) => {
    const kin = peers.map((peer) => ({
      matches: evidence[peer.index].matches,
      weight: kinship(place, evidence[peer.index].place, peer),
    }));
    const votes = 1 + sumBy(kin, ({ weight }) => weight);
    const closestPeer = Math.max(NO_PEER, ...peers.map(({ logOdds }) => logOdds));

    return matches.map((match) => {
      const { skuId, stretch, boxStretch, ...own } = match;
      // A SKU that missed a peer's shortlist fits it no better than the last one on it.
      const theirs = (others: Match[]) =>
        others.find((other) => other.skuId === skuId) ?? others[others.length - 1];
      const pull = sumBy(
        kin,
        (peer) => peer.weight * (bothWays(theirs(peer.matches)) - bothWays(match)),
      );
      const signals = {
        ...own,
        misshape: Math.min(Math.abs(stretch), WORST_MISSHAPE),
        tooWide: clamp(boxStretch, 0, WORST_MISSHAPE),
        peerPull: pull / votes,
        closerToPeer: clamp(closestPeer - match.logOdds, NO_PEER, 6),
        photoLevel: levelWithout(skuId),
      };
      return { skuId, signals };
    });
  });
}
