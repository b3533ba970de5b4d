import { uniqBy } from 'es-toolkit';
import type { Catalogue, Pack, Reference } from './catalogue';
import { likeness, type Look, type Networks } from './networks';

/** How one facing compares with the best-fitting reference of one SKU. */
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
  /** Best first, one per SKU. */
  matches: Match[];
  peers: Peer[];
}

const SKUS_COMPARED = 6;

function shortlist(facing: Look, references: Reference[]): Reference[] {
  const likenesses = Float32Array.from(references, (reference) => likeness(facing, reference));
  const cut = likenesses.toSorted().at(-SKUS_COMPARED) ?? -1;
  return references.filter((_, index) => likenesses[index] >= cut);
}

export async function gatherEvidence(
  networks: Networks,
  facings: Pack[],
  { references }: Catalogue,
): Promise<Evidence[]> {
  const evidence: Evidence[] = [];
  for (const facing of facings) {
    const candidates = shortlist(facing, references);
    const logOdds = await networks.compare(candidates.map((reference) => [facing, reference]));
    const matches = candidates.map((reference, index) => ({
      skuId: reference.skuId,
      logOdds: logOdds[index],
      likeness: likeness(facing, reference),
      stretch: Math.log(facing.aspect / reference.aspect),
    }));
    matches.sort((a, b) => b.logOdds - a.logOdds);
    evidence.push({ matches: uniqBy(matches, (match) => match.skuId), peers: [] });
  }
  return evidence;
}
