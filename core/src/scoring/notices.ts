import { sumBy, uniq } from 'es-toolkit';
import { right } from '../geometry';
import type { Line, Notice, TierComparison } from '../model/findings';
import type { UnreadableRegion } from '../reading';
import type { Bay } from './tiers';

export const UNREADABLE_WORDS: Record<UnreadableRegion['cause'], string> = {
  dark: 'dark',
  blur: 'blurred',
  glare: 'washed out',
};

const OTHER_BAY = { minFacings: 4, maxPlannedShare: 0.2 };
/** A photo with fewer positions than this share of the planogram's may be cut short. */
const PARTIAL_BAY_ROOM = 0.8;
const FRAME_EDGE = 0.02;

function checkFraming(bay: Bay, tiers: TierComparison[], lines: Line[]): Notice | undefined {
  const planned = lines.filter((line) => line.expected > 0);
  const expected = sumBy(planned, (line) => line.expected);
  const found = sumBy(planned, (line) => line.found);
  const empty = sumBy(bay.gaps, (gap) => gap.facings);
  const stocked = bay.facings.length;

  // Enough gaps would explain the absent SKUs as sold out, on the right bay.
  const fewPlanned = found < OTHER_BAY.maxPlannedShare * Math.min(expected, stocked);
  if (stocked >= OTHER_BAY.minFacings && fewPlanned && empty < Math.min(expected, stocked) / 2)
    return {
      kind: 'other_bay',
      text: 'Hardly any of these products are in the planogram. Is this the right bay?',
    };

  const unseen = tiers.filter((tier) => !tier.inPhoto).length;
  if (unseen > 0)
    return {
      kind: 'partial_bay',
      text: `The photo seems to miss ${unseen} of the planogram's tiers. Step back and retake to show the whole bay.`,
    };

  const runsOffFrame = bay.facings.some((box) => box.x < FRAME_EDGE || right(box) > 1 - FRAME_EDGE);
  if (runsOffFrame && stocked + empty < PARTIAL_BAY_ROOM * expected)
    return {
      kind: 'partial_bay',
      text: 'The photo seems to show only part of the bay. Step back and retake to show both ends.',
    };
}

export function listNotices(bay: Bay, tiers: TierComparison[], lines: Line[]): Notice[] {
  const framing = checkFraming(bay, tiers, lines);
  const faults = uniq(bay.unreadable.map((region) => UNREADABLE_WORDS[region.cause]));
  const notices = framing ? [framing] : [];
  if (faults.length > 0)
    notices.push({
      kind: 'unreadable',
      text: `Part of the photo is too ${faults.join(' or ')} to read, so products there may be missed.`,
    });
  return notices;
}
