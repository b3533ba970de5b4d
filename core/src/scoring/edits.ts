import { minBy, sortBy } from 'es-toolkit';
import { bottom, coveredShare, right } from '../geometry';
import type { Correction } from '../model/audit';
import type { Box, BoxEdit, Shelf } from '../model/findings';
import type { Gap, Rect, ShelfReading } from '../reading';

/** Gives the boxes their ids, in reading order. */
export const toShelf = (reading: ShelfReading): Shelf => ({
  ...reading,
  boxes: sortBy(reading.boxes, ['tier', 'x']).map((box, index) => ({
    ...box,
    id: index + 1,
    corrected: false,
  })),
});

export interface EditedShelf {
  shelf: Shelf;
  change: Omit<Correction, 'by' | 'at'>;
}

const VOUCHED_FOR = { confidence: 1, doubtful: false, corrected: true };

/** Packs on one tier stand on one line, so height counts far more than distance along it. */
const nearestTier = (shelf: Shelf, rect: Rect) =>
  minBy(
    [...shelf.boxes, ...shelf.gaps],
    (other) => Math.abs(bottom(other) - bottom(rect)) + 0.1 * Math.abs(other.x - rect.x),
  )?.tier ?? 1;

/** What is left of a gap on either side of a pack that stands in it. */
function fillGap(gap: Gap, box: Box): Gap[] {
  if (coveredShare(box, gap) < 0.5) return [gap];
  return [
    { x: gap.x, w: box.x - gap.x },
    { x: right(box), w: right(gap) - right(box) },
  ]
    .map((side) => ({ ...gap, ...side, facings: Math.round(side.w / box.w) }))
    .filter((side) => side.facings >= 1);
}

/**
 * Returns null when the edit names a box that is not there. An added box gets an id above
 * `usedIds` too, so that it is never mistaken for one that was removed.
 */
export function applyBoxEdit(shelf: Shelf, edit: BoxEdit, usedIds: number[]): EditedShelf | null {
  if (edit.action === 'add') {
    const id = 1 + Math.max(0, ...usedIds, ...shelf.boxes.map((box) => box.id));
    const tier = nearestTier(shelf, edit.rect);
    const added: Box = { ...edit.rect, ...VOUCHED_FOR, id, tier, skuId: edit.skuId, guesses: [] };
    return {
      shelf: {
        ...shelf,
        tierCount: Math.max(shelf.tierCount, tier),
        boxes: [...shelf.boxes, added],
        gaps: shelf.gaps.flatMap((gap) => fillGap(gap, added)),
      },
      change: { action: 'add', boxId: id, fromSkuId: null, toSkuId: edit.skuId },
    };
  }

  const target = shelf.boxes.find((box) => box.id === edit.boxId);
  if (!target) return null;
  const renamed =
    edit.action === 'rename' ? [{ ...target, ...VOUCHED_FOR, skuId: edit.skuId }] : [];
  return {
    shelf: { ...shelf, boxes: shelf.boxes.flatMap((box) => (box === target ? renamed : [box])) },
    change: {
      action: edit.action,
      boxId: target.id,
      fromSkuId: target.skuId,
      toSkuId: renamed[0]?.skuId ?? null,
    },
  };
}
