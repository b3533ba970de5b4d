import { sortBy, uniqBy } from 'es-toolkit';
import type { Reference } from './catalogue';
import type { Place, SeenFacing } from './facings';
import type { Comparison, Look, Networks } from './networks';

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
  /** The same for the whole box against the whole pack, whatever part of it the box shows. */
  boxStretch: number;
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
const PICTURES_PER_SKU = 2;
/** A reference this much less alike than the nearest is not worth comparing. */
const OUT_OF_THE_RUNNING = 0.12;
const SKUS_KEPT = 4;
/** A match this far behind the best in log-odds cannot win, so it gets no second look. */
const HOPELESS = 4;
const PEERS_COMPARED = 3;
const LEAST_PEER_LIKENESS = 0.5;

const strength = ({ logOdds, detail }: Comparison) => logOdds + 12 * detail;

interface Near<Other> {
  other: Other;
  index: number;
  likeness: number;
}

/** The `count` others of greatest likeness, nearest first, of those that `thin` lets through. */
function nearest<Other>(
  likenesses: Float32Array,
  others: Other[],
  count: number,
  thin = (found: Near<Other>[]) => found,
) {
  let found: Near<Other>[] = [];
  likenesses.forEach((likeness, index) => {
    if (found.length === count && likeness <= found[count - 1].likeness) return;
    found.push({ other: others[index], index, likeness });
    found = thin(found.sort((a, b) => b.likeness - a.likeness)).slice(0, count);
  });
  return found;
}

/** A SKU with many pictures must not crowd out a sibling that has only one. */
const fewPerSku = (found: Near<Reference>[]) =>
  found.filter(
    ({ other }, rank) =>
      found.slice(0, rank).filter((one) => one.other.skuId === other.skuId).length <
      PICTURES_PER_SKU,
  );

export function shortlist(likenesses: Float32Array, references: Reference[]): Reference[] {
  const found = nearest(likenesses, references, REFERENCES_COMPARED, fewPerSku);
  const always = uniqBy(found, ({ other }) => other.skuId).slice(0, SKUS_KEPT);
  return found
    .filter((one) => always.includes(one) || one.likeness > found[0].likeness - OUT_OF_THE_RUNNING)
    .map(({ other }) => other);
}

/** Compares the pairs of all facings in one go, as threads pay off only on full batches. */
async function compareEach(networks: Networks, pairs: [Look, Look][][]): Promise<Comparison[][]> {
  const comparisons = await networks.compare(pairs.flat());
  return pairs.map(({ length }) => comparisons.splice(0, length));
}

async function findMatches(
  networks: Networks,
  facings: SeenFacing[],
  references: Reference[],
): Promise<Match[][]> {
  const likenesses = await networks.liken(facings, references);
  const shortlists = likenesses.map((row) => shortlist(row, references));
  const forward = await compareEach(
    networks,
    shortlists.map((listed, i) => listed.map((reference) => [facings[i], reference])),
  );
  const finalists = forward.map((comparisons, i) => {
    const compared = comparisons.map((one, rank) => ({ ...one, reference: shortlists[i][rank] }));
    const ranked = sortBy(compared, [(one) => -strength(one)]);
    return uniqBy(ranked, ({ reference }) => reference.skuId).slice(0, SKUS_KEPT);
  });
  const reverse = await compareEach(
    networks,
    finalists.map((kept, i) =>
      kept
        .filter((one) => strength(one) > strength(kept[0]) - HOPELESS)
        .map(({ reference }) => [reference, facings[i]]),
    ),
  );
  return finalists.map((kept, i) =>
    kept.map(({ reference, logOdds, detail, span }, rank) => ({
      skuId: reference.skuId,
      logOdds,
      reverseLogOdds: reverse[i][rank]?.logOdds ?? logOdds,
      detail,
      stretch: Math.log(facings[i].aspect / reference.aspect) - span,
      boxStretch: Math.log(facings[i].aspect / reference.aspect),
    })),
  );
}

async function findPeers(networks: Networks, facings: SeenFacing[]): Promise<Peer[][]> {
  const alike = (await networks.liken(facings, facings)).map((row, own) =>
    nearest(row, facings, PEERS_COMPARED, (found) =>
      found.filter(({ index, likeness }) => index !== own && likeness > LEAST_PEER_LIKENESS),
    ),
  );
  const comparisons = await compareEach(
    networks,
    alike.map((others, i) => others.map(({ other }) => [facings[i], other])),
  );
  return alike.map((others, i) =>
    others.map(({ index }, rank) => ({ index, logOdds: comparisons[i][rank].logOdds })),
  );
}

/** Compares each facing with its nearest references, and with the facings most like it. */
export async function gatherEvidence(
  networks: Networks,
  facings: SeenFacing[],
  references: Reference[],
): Promise<Evidence[]> {
  const matches = await findMatches(networks, facings, references);
  const peers = await findPeers(networks, facings);
  return facings.map(({ place }, i) => ({ place, matches: matches[i], peers: peers[i] }));
}
