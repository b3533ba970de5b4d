import { area, coveredShare, type Gap, type UnreadableRegion } from '@shelf-audit/core';
import { sumBy } from 'es-toolkit';
import { detect } from './detection/detect';
import { isSure } from './detection/merge';
import type { Detection } from './detection/network';
import { findGaps } from './layout/gaps';
import { findTiers } from './layout/tiers';
import { findUnreadable, overallFault } from './layout/unreadable';
import { PhotoError } from './photo-error';
import type { Raster } from './raster';
import type { Session } from './runtime';

/** A shelf's layout, before any facing is named. */
export interface Survey {
  tierCount: number;
  /** By tier, then from left to right. */
  facings: (Detection & { tier: number })[];
  gaps: Gap[];
  unreadable: UnreadableRegion[];
}

const NO_SHELF = {
  dark: 'No shelf found: the photo is too dark.',
  blur: 'No shelf found: the photo is too blurred.',
  glare: 'No shelf found: the photo is washed out.',
  other: 'No shelf found in the photo.',
};

/** The share of the photo that sure facings and gaps must fill. */
const MIN_SHELF_SHARE = 0.04;

/** Many pictures hold one thing that could be a pack. A shelf has several, or empty positions. */
function showsShelf(facings: Detection[], gaps: Gap[]): boolean {
  const sure = facings.filter(isSure);
  const positions = sure.length + sumBy(gaps, (gap) => gap.facings);
  return positions >= 2 && sumBy([...sure, ...gaps], area) >= MIN_SHELF_SHARE;
}

export async function surveyShelf(detector: Session, raster: Raster): Promise<Survey> {
  const sighting = await detect(detector, raster);
  const tiers = findTiers(sighting);
  const gaps = findGaps(tiers, sighting.gap);
  if (!showsShelf(sighting.facings, gaps))
    throw new PhotoError('no_shelf', NO_SHELF[(await overallFault(raster)) ?? 'other']);
  const unreadable = await findUnreadable(raster, tiers, gaps);
  return {
    tierCount: tiers.length,
    facings: tiers.flatMap(({ facings }, index) =>
      facings.map((box) => ({ ...box, tier: index + 1 })),
    ),
    gaps: gaps.filter((gap) => sumBy(unreadable, (region) => coveredShare(gap, region)) < 0.5),
    unreadable,
  };
}
