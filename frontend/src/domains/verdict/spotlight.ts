import {
  boundingRect,
  countOf,
  indexSkus,
  isCounted,
  skuName,
  type Audit,
  type Box,
  type Fix,
  type Insights,
  type Rect,
  type Slice,
} from '@shelf-audit/core';
import { groupBy, sumBy } from 'es-toolkit';

/** An audit whose analysis is done. */
export type ScoredAudit = Audit & {
  [Key in 'verdict' | 'compliancePct' | 'sosPct' | 'osaPct' | 'insights' | 'photo']: NonNullable<
    Audit[Key]
  >;
};

export const isScored = (audit: Audit): audit is ScoredAudit =>
  audit.verdict !== null && audit.insights !== null && audit.photo !== null;

export type Grouping = 'kind' | 'brand' | { tier: number };

/** What a person asked to see on the photo. It names no boxes, so it outlives a correction. */
export type Subject =
  | { of: 'compliance' | 'share' | 'availability' | 'machine' }
  | { of: 'sku'; skuId: string }
  | { of: 'fix'; skuId: string; tier: number }
  | { of: 'placed'; skuId: string | null; tier: number }
  | { of: 'gaps'; tier: number }
  | { of: 'slice'; grouping: Grouping; kind: Slice['kind']; label: string }
  | { of: 'box'; boxId: number };

export interface Spotlight {
  caption: string;
  boxes: Box[];
  /** Places that hold no box: where absent facings belong, or where a removed box was. */
  slots: Rect[];
}

export function slicesOf({ share }: Insights, grouping: Grouping): Slice[] {
  if (grouping === 'kind') return share.byKind;
  if (grouping === 'brand') return share.byBrand;
  return share.byTier.find(({ tier }) => tier === grouping.tier)?.slices ?? [];
}

const slotsOf = (fixes: Fix[]) => fixes.flatMap((fix) => fix.area ?? []);

/** Traces a subject to the photo. Null when a correction has made it go away. */
export function trace(audit: ScoredAudit, subject: Subject): Spotlight | null {
  const { insights, lines } = audit;
  const skus = indexSkus(audit.skus);
  const facings = audit.boxes.filter(isCounted);
  const planned = lines.filter((line) => line.expected > 0);
  const withIds = (ids: number[] = []) => audit.boxes.filter((box) => ids.includes(box.id));
  const lit = (caption: string, boxes: Box[], slots: Rect[] = []) => ({ caption, boxes, slots });

  switch (subject.of) {
    case 'compliance': {
      const bySku = groupBy(facings, (box) => box.skuId ?? '');
      const scoring = planned.flatMap((line) => (bySku[line.skuId] ?? []).slice(0, line.expected));
      const expected = sumBy(planned, (line) => line.expected);
      return lit(`${scoring.length} of ${countOf(expected, 'planned facing')} found`, scoring);
    }
    case 'share': {
      const own = withIds(insights.share.byKind.find(({ kind }) => kind === 'own')?.boxIds);
      return lit(`Own brands: ${own.length} of ${countOf(facings.length, 'facing')}`, own);
    }
    case 'availability': {
      const stocked = new Set(planned.filter((line) => line.found > 0).map((line) => line.skuId));
      return lit(
        `${stocked.size} of ${countOf(planned.length, 'planned SKU')} on the shelf`,
        facings.filter((box) => box.skuId !== null && stocked.has(box.skuId)),
        slotsOf(insights.fixes.filter((fix) => !stocked.has(fix.skuId))),
      );
    }
    case 'machine':
      return audit.machine && lit('As recognised, before corrections', []);
    case 'sku': {
      const line = lines.find(({ skuId }) => skuId === subject.skuId);
      if (!line) return null;
      const count = line.expected
        ? `${line.found} of ${line.expected}`
        : countOf(line.found, 'facing');
      return lit(
        `${count} · ${skuName(skus, line.skuId)}`,
        facings.filter((box) => box.skuId === line.skuId),
        slotsOf(insights.fixes.filter((fix) => fix.skuId === line.skuId && fix.action === 'add')),
      );
    }
    case 'fix': {
      const fixes = insights.fixes.filter(
        ({ skuId, tier }) => skuId === subject.skuId && tier === subject.tier,
      );
      if (fixes.length === 0) return null;
      const own = facings.filter((box) => box.skuId === subject.skuId);
      return lit(`Tier ${subject.tier} · ${fixes[0].detail}`, own, slotsOf(fixes));
    }
    case 'placed': {
      const entry = insights.tiers
        .find(({ tier }) => tier === subject.tier)
        ?.entries.find(({ skuId }) => skuId === subject.skuId);
      if (!entry) return null;
      return lit(
        `${entry.found} on tier ${subject.tier} · ${skuName(skus, entry.skuId)}`,
        withIds(entry.boxIds),
        slotsOf(
          insights.fixes.filter((fix) => fix.skuId === entry.skuId && fix.tier === subject.tier),
        ),
      );
    }
    case 'gaps': {
      const gaps = audit.gaps.filter((gap) => gap.tier + insights.tierOffset === subject.tier);
      const room = sumBy(gaps, (gap) => gap.facings);
      if (room === 0) return null;
      return lit(`Room for about ${countOf(room, 'facing')} on tier ${subject.tier}`, [], gaps);
    }
    case 'slice': {
      const slice = slicesOf(insights, subject.grouping).find(
        ({ kind, label }) => kind === subject.kind && label === subject.label,
      );
      if (!slice) return null;
      return lit(`${countOf(slice.facings, 'facing')} · ${slice.label}`, withIds(slice.boxIds));
    }
    case 'box': {
      const [box] = withIds([subject.boxId]);
      if (box) return lit(skuName(skus, box.skuId), [box]);
      const removed = audit.machine?.boxes.find(({ id }) => id === subject.boxId);
      return removed ? lit('This box was removed', [], [removed]) : null;
    }
  }
}

/** The part of the photo that holds all of a spotlight. */
export function extentOf(spotlight: Spotlight | null): Rect | null {
  const rects = spotlight ? [...spotlight.boxes, ...spotlight.slots] : [];
  return rects.length > 0 ? boundingRect(rects) : null;
}
