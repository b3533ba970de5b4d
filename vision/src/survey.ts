import type { Gap, UnreadableRegion } from '@shelf-audit/core';
import { detect } from './detection/detect';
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

export async function surveyShelf(detector: Session, raster: Raster): Promise<Survey> {
  const sighting = await detect(detector, raster);
  const tiers = findTiers(sighting);
  const gaps = findGaps(tiers, sighting.gap);
  if (sighting.facings.length === 0 && gaps.length === 0)
    throw new PhotoError('no_shelf', NO_SHELF[(await overallFault(raster)) ?? 'other']);
  return {
    tierCount: tiers.length,
    facings: tiers.flatMap(({ facings }, index) =>
      facings.map((box) => ({ ...box, tier: index + 1 })),
    ),
    gaps,
    unreadable: await findUnreadable(raster, tiers, gaps),
  };
}
