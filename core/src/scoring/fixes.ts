import { sortBy, sumBy } from 'es-toolkit';
import type { Fix, Line, TierComparison } from '../model/findings';
import { countOf } from '../wording';
import { UNREADABLE_WORDS } from './notices';
import { percent, skuName, type SkuIndex } from './score';
import { locateSlots, type Need, type Slot } from './slots';
import type { Bay } from './tiers';

interface Step extends Need {
  line: Line;
  fromTier?: number;
}

/** Fills the SKU's short tiers from its overfull ones first; what is left must be added. */
function stepsFor(line: Line, tiers: TierComparison[]): Step[] {
  const balances = tiers.flatMap(({ tier, entries }) =>
    entries
      .filter((entry) => entry.skuId === line.skuId)
      .map((entry) => ({ tier, spare: entry.found - entry.planned })),
  );
  const steps: Step[] = [];
  for (const { tier, spare } of balances.filter((balance) => balance.spare < 0)) {
    let lacking = -spare;
    for (const source of balances) {
      const facings = Math.min(lacking, source.spare);
      if (facings <= 0) continue;
      steps.push({ line, skuId: line.skuId, tier, facings, fromTier: source.tier });
      source.spare -= facings;
      lacking -= facings;
    }
    if (lacking > 0) steps.push({ line, skuId: line.skuId, tier, facings: lacking });
  }
  return steps;
}

function describeSlot({ kind, takenBy = null, cause = 'blur' }: Slot, skus: SkuIndex): string {
  return {
    empty: 'Its slot is empty.',
    taken: `Its slot is taken by ${takenBy === null ? 'an unknown product' : skuName(skus, takenBy)}.`,
    unreadable: `That part of the photo is too ${UNREADABLE_WORDS[cause]} to read. Check the shelf, or retake.`,
    not_in_photo: 'That tier is not in the photo.',
    no_room: 'No free slot is in view on that tier. Check the count on the photo.',
  }[kind];
}

/** By effect: a missing SKU fails the audit alone, then points gained, then placement. */
export function listFixes(bay: Bay, tiers: TierComparison[], lines: Line[], skus: SkuIndex): Fix[] {
  const expected = sumBy(lines, (line) => line.expected);
  const gainOf = (step: Step) =>
    step.fromTier === undefined ? percent(step.facings, expected) : 0;
  const steps = sortBy(
    lines.flatMap((line) => stepsFor(line, tiers)),
    [(step) => Number(step.line.status !== 'missing'), (step) => -gainOf(step)],
  );
  const slots = locateSlots(bay, tiers, steps);

  return steps.map((step) => {
    const { skuId, tier, facings, fromTier } = step;
    const slot = slots.get(step)!;
    const what = `${countOf(facings, 'facing')} of ${skuName(skus, skuId)}`;
    const move = fromTier !== undefined;
    return {
      action: move ? 'move' : 'add',
      skuId,
      facings,
      tier,
      gainPct: gainOf(step),
      slot: slot.kind,
      area: slot.area,
      text: move
        ? `Move ${what} from tier ${fromTier} to tier ${tier}`
        : `Add ${what} on tier ${tier}`,
      detail: describeSlot(slot, skus),
    };
  });
}
