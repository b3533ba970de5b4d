import { sortBy, uniqBy } from 'es-toolkit';
import type { Catalogue } from './catalogue';
import type { Place, SeenFacing } from './facings';
import { likeness, type Comparison, type Look, type Networks } from './networks';

/** How a facing compares with the reference of one SKU that fits it best. */
export interface Match {
  skuId: string;
  /** The facing laid over the reference. */
  logOdds: number;
  /** The reference laid over the facing, which shows what the facing lacks. */
  reverseLogOdds: number;
  detail: number;
  /** The logarithm of how much wider the artwork would have to be drawn to fit. */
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

const REFERENCES_COMPARED = 10;
const LEAST_COMPARED = 4;
/** A reference this much less alike than the nearest is not worth comparing. */
const OUT_OF_THE_RUNNING = 0.35;
const SKUS_KEPT = 4;
/** A match this far behind the best in log-odds cannot win, so it gets no second look. */
const HOPELESS = 4;
const PEERS_COMPARED = 3;
const LEAST_PEER_LIKENESS = 0.5;

const strength = ({ logOdds, detail }: Comparison) => logOdds + 12 * detail;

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

async function matchesOf(
  networks: Networks,
  facing: SeenFacing,
  { references }: Catalogue,
): Promise<Match[]> {
  const shortlist = nearest(facing, references, REFERENCES_COMPARED)
    .filter(
      (one, rank, [first]) =>
        rank < LEAST_COMPARED || one.likeness > first.likeness - OUT_OF_THE_RUNNING,
    )
    .map(({ index }) => references[index]);
  const comparisons = await networks.compare(shortlist.map((reference) => [facing, reference]));
  const compared = comparisons.map((comparison, i) => ({ ...comparison, reference: shortlist[i] }));
  const ranked = sortBy(compared, [(one) => -strength(one)]);
  const kept = uniqBy(ranked, ({ reference }) => reference.skuId).slice(0, SKUS_KEPT);

  const contenders = kept.filter((one) => strength(one) > strength(kept[0]) - HOPELESS);
  const reverse = await networks.compare(contenders.map(({ reference }) => [reference, facing]));
  return kept.map(({ reference, span, ...comparison }, rank) => ({
    ...comparison,
    skuId: reference.skuId,
    reverseLogOdds: (reverse[rank] ?? comparison).logOdds,
    stretch: Math.log(facing.aspect / reference.aspect) - span,
  }));
}

async function peersOf(
  networks: Networks,
  facing: SeenFacing,
  facings: SeenFacing[],
): Promise<Peer[]> {
  const alike = nearest(facing, facings, PEERS_COMPARED).filter(
    (other) => other.likeness > LEAST_PEER_LIKENESS,
  );
  const comparisons = await networks.compare(alike.map(({ index }) => [facing, facings[index]]));
  return alike.map(({ index }, rank) => ({ index, logOdds: comparisons[rank].logOdds }));
}

/** Compares each facing with its nearest references, and with the facings most like it. */
export async function gatherEvidence(
  networks: Networks,
  facings: SeenFacing[],
  catalogue: Catalogue,
): Promise<Evidence[]> {
  const evidence: Evidence[] = [];
  for (const facing of facings) {
    const matches = await matchesOf(networks, facing, catalogue);
    const peers = matches.length > 0 ? await peersOf(networks, facing, facings) : [];
    evidence.push({ place: facing.place, matches, peers });
  }
  return evidence;
}
