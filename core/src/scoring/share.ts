import { groupBy, sortBy, sumBy, uniq } from 'es-toolkit';
import { bottom, right } from '../geometry';
import type { Box, Share, Slice } from '../model/findings';
import { percent, type SkuIndex } from './score';

type Owner = Pick<Slice, 'kind' | 'label'>;

const KINDS: Slice['kind'][] = ['own', 'rival', 'unknown'];
const KIND_LABELS = { own: 'Own brands', rival: 'Other brands', unknown: 'Unknown products' };

const isStackedWith = (box: Box, other: Box) => {
  const [centreX, centreY] = [box.x + box.w / 2, box.y + box.h / 2];
  const sameColumn = other.tier === box.tier && centreX > other.x && centreX < right(other);
  return sameColumn && (centreY < other.y || centreY > bottom(other));
};

/** The packs of a stack divide its width among them. */
const shelfWidths = (facings: Box[]) =>
  new Map(
    facings.map((box) => [
      box,
      box.w / (1 + facings.filter((other) => isStackedWith(box, other)).length),
    ]),
  );

export function measureShare(facings: Box[], skus: SkuIndex): Share {
  const widths = shelfWidths(facings);
  const widthOf = (boxes: Box[]) => sumBy(boxes, (box) => widths.get(box)!);
  const skuOf = (box: Box) => (box.skuId === null ? undefined : skus.get(box.skuId));

  const kindOf = (box: Box): Owner => {
    const sku = skuOf(box);
    const kind = !sku ? 'unknown' : sku.isOwnBrand ? 'own' : 'rival';
    return { kind, label: KIND_LABELS[kind] };
  };
  const brandOf = (box: Box): Owner => {
    const { kind, label } = kindOf(box);
    return { kind, label: skuOf(box)?.brand || label };
  };

  const slice = (boxes: Box[], ownerOf: (box: Box) => Owner): Slice[] => {
    const groups = groupBy(boxes, (box) => Object.values(ownerOf(box)).join(':'));
    const slices = Object.values(groups).map((group) => ({
      ...ownerOf(group[0]),
      facings: group.length,
      facingsPct: percent(group.length, boxes.length),
      widthPct: percent(widthOf(group), widthOf(boxes)),
      boxIds: group.map((box) => box.id),
    }));
    return sortBy(slices, [({ kind }) => KINDS.indexOf(kind), (each) => -each.facings]);
  };

  const byKind = slice(facings, kindOf);
  return {
    widthPct: byKind.find(({ kind }) => kind === 'own')?.widthPct ?? 0,
    byKind,
    byBrand: slice(facings, brandOf),
    byTier: uniq(facings.map((box) => box.tier))
      .sort((a, b) => a - b)
      .map((tier) => ({
        tier,
        slices: slice(
          facings.filter((box) => box.tier === tier),
          kindOf,
        ),
      })),
  };
}
