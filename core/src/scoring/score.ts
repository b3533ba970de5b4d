import { sortBy, sumBy } from 'es-toolkit';
import type { Plan, Sku } from '../model/catalogue';
import type { Line, Score, Verdict } from '../model/findings';
import type { Facing } from '../reading';
import { countOf, formatPct } from '../wording';

type Sighting = Pick<Facing, 'skuId' | 'confidence'>;
export type SkuIndex = ReadonlyMap<string, Sku>;

export const MIN_CONFIDENCE = 0.5;

export const isCounted = (box: Sighting): boolean => box.confidence >= MIN_CONFIDENCE;

export const indexSkus = (skus: Sku[]): SkuIndex => new Map(skus.map((sku) => [sku.id, sku]));

export const skuName = (skus: SkuIndex, skuId: string | null): string =>
  (skuId !== null && skus.get(skuId)?.name) || 'Unknown product';

/** Multiplies first, so that a whole percentage such as 57 of 100 is exact. */
export const percent = (part: number, whole: number): number => (whole ? (100 * part) / whole : 0);

export const shortfall = (line: Line): number => Math.max(0, line.expected - line.found);

const WORST_FIRST: Line['status'][] = ['missing', 'short', 'ok', 'extra'];

function lineStatus(expected: number, found: number): Line['status'] {
  if (expected === 0) return 'extra';
  if (found === 0) return 'missing';
  return found < expected ? 'short' : 'ok';
}

function countLines(boxes: Sighting[], plan: Plan): Line[] {
  const counts = new Map<string, { expected: number; found: number }>();
  const countsOf = (skuId: string) =>
    counts.get(skuId) ?? counts.set(skuId, { expected: 0, found: 0 }).get(skuId)!;
  for (const item of plan.items) countsOf(item.skuId).expected += item.expectedFacings;
  for (const box of boxes) if (isCounted(box) && box.skuId !== null) countsOf(box.skuId).found += 1;

  const lines = [...counts].map(([skuId, { expected, found }]) => ({
    skuId,
    expected,
    found,
    status: lineStatus(expected, found),
  }));
  return sortBy(lines, [(line) => WORST_FIRST.indexOf(line.status), (line) => -shortfall(line)]);
}

/** The part of the score that depends on the planogram alone. */
export function checkCompliance(
  boxes: Sighting[],
  plan: Plan,
): Omit<Score, 'sosPct' | 'failReasons'> {
  const lines = countLines(boxes, plan);
  const planned = lines.filter((line) => line.status !== 'extra');
  const stocked = planned.filter((line) => line.found > 0);
  const compliancePct = percent(
    sumBy(planned, (line) => Math.min(line.found, line.expected)),
    sumBy(planned, (line) => line.expected),
  );
  const verdict: Verdict =
    compliancePct >= plan.passThreshold && stocked.length === planned.length ? 'pass' : 'fail';
  return { verdict, compliancePct, osaPct: percent(stocked.length, planned.length), lines };
}

export function shareOfShelfPct(boxes: Sighting[], skus: SkuIndex): number {
  const facings = boxes.filter(isCounted);
  const own = facings.filter((box) => box.skuId !== null && skus.get(box.skuId)?.isOwnBrand);
  return percent(own.length, facings.length);
}

function explainFailure(
  lines: Line[],
  compliancePct: number,
  plan: Plan,
  skus: SkuIndex,
): string[] {
  const reasonsFor = (status: Line['status']) =>
    lines
      .filter((line) => line.status === status)
      .map(
        (line) =>
          `${skuName(skus, line.skuId)} is ${status}: ${line.found} of ${countOf(line.expected, 'facing')}.`,
      );
  if (compliancePct >= plan.passThreshold) return reasonsFor('missing');
  return [
    `Compliance is ${formatPct(compliancePct, plan.passThreshold)}, below the ${plan.passThreshold}% needed.`,
    ...reasonsFor('missing'),
    ...reasonsFor('short'),
  ];
}

export function scoreShelf(boxes: Sighting[], plan: Plan, skus: SkuIndex): Score {
  const compliance = checkCompliance(boxes, plan);
  return {
    ...compliance,
    sosPct: shareOfShelfPct(boxes, skus),
    failReasons:
      compliance.verdict === 'fail'
        ? explainFailure(compliance.lines, compliance.compliancePct, plan, skus)
        : [],
  };
}
