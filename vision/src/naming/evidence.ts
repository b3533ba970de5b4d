import { sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Catalogue, Pack } from './catalogue';
import type { Place, SeenFacing } from './facings';
import { likeness, type Look, type Networks } from './networks';

/** How a facing compares with the reference of one SKU that fits it best. */
export interface Match {
  skuId: string;
  logOdds: number;
  likeness: number;
  /** The logarithm of the facing's aspect over the reference's. */
  stretch: number;
}

/** Another facing of the photo, and the log-odds that it is the same product. */
export interface Peer {
  index: number;
  logOdds: number;
}

export interface Evidence {
  place: Place;
  /** Strongest first, one per SKU. */
  matches: Match[];
  peers: Peer[];
}

const REFERENCES_COMPARED = 8;
const PEERS_COMPARED = 3;
/** A reference this much less alike than the nearest is not worth comparing. */
const OUT_OF_THE_RUNNING = 0.35;
const LEAST_PEER_LIKENESS = 0.5;

export const strength = (match: Match): number => match.logOdds + 5 * match.likeness;

/** The `count` looks most like this one, nearest first. */
function nearest(look: Look, others: Look[], count: number) {
  const found: { index: number; likeness: number }[] = [];
  others.forEach((other, index) => {
    const alike = likeness(look, other);
    if (other === look || alike <= (found[count - 1]?.likeness ?? -Infinity)) return;
    found[Math.min(found.length, count - 1)] = { index, likeness: alike };
    found.sort((a, b) => b.likeness - a.likeness);
  });
  return found;
}

async function matchesOf(networks: Networks, facing: Pack, { references }: Catalogue) {
  const shortlist = nearest(facing, references, REFERENCES_COMPARED).filter(
    (one, rank, [first]) => rank < 3 || one.likeness > first.likeness - OUT_OF_THE_RUNNING,
  );
  const logOdds = await networks.compare(shortlist.map(({ index }) => [facing, references[index]]));
  const matches = shortlist.map(({ index, likeness }, rank) => ({
    skuId: references[index].skuId,
    logOdds: logOdds[rank],
    likeness,
    stretch: Math.log(facing.aspect / references[index].aspect),
  }));
  return uniqBy(sortBy(matches, [(match) => -strength(match)]), (match) => match.skuId);
}

/** For each SKU that some facing takes for its own, the facing that matches it best. */
export function champions(matches: Match[][]): Map<string, number> {
  const claims = matches.flatMap(([first], index) => (first ? [{ first, index }] : []));
  const weakestFirst = sortBy(claims, [({ first }) => strength(first)]);
  return new Map(weakestFirst.map(({ first, index }) => [first.skuId, index]));
}

/** Compares each facing with its nearest references, and with the facings that can speak for it. */
export async function gatherEvidence(
  networks: Networks,
  facings: SeenFacing[],
  catalogue: Catalogue,
): Promise<Evidence[]> {
  const matches: Match[][] = [];
  for (const facing of facings) matches.push(await matchesOf(networks, facing, catalogue));
  const championOf = champions(matches);

  const evidence: Evidence[] = [];
  for (const [own, facing] of facings.entries()) {
    const alike = nearest(facing, facings, PEERS_COMPARED)
      .filter((other) => other.likeness > LEAST_PEER_LIKENESS)
      .map((other) => other.index);
    const leaders = matches[own].slice(0, 2).map(({ skuId }) => championOf.get(skuId) ?? own);
    const others = uniq([...alike, ...leaders]).filter((index) => index !== own);
    const logOdds = await networks.compare(others.map((index) => [facing, facings[index]]));
    const peers = others.map((index, rank) => ({ index, logOdds: logOdds[rank] }));
    evidence.push({ place: facing.place, matches: matches[own], peers });
  }
  return evidence;
}
