import { countOf, skuName, type Correction, type Line, type SkuIndex } from '@shelf-audit/core';
import type { ScoredAudit } from './spotlight';

export const LINE_LABELS: Record<Line['status'], string> = {
  missing: 'Missing',
  short: 'Short',
  ok: 'OK',
  extra: 'Extra',
};

/** Why the verdict is what it is, in one line. */
export function headline(audit: Pick<ScoredAudit, 'verdict' | 'lines' | 'passThreshold'>): string {
  const count = (status: Line['status']) =>
    audit.lines.filter((line) => line.status === status).length;
  const [missing, short] = [count('missing'), count('short')];
  if (missing > 0) return `${countOf(missing, 'SKU')} missing${short ? `, ${short} short` : ''}`;
  if (short === 0) return 'Every planned facing is there';
  return audit.verdict === 'pass'
    ? `Nothing missing, ${countOf(short, 'SKU')} short`
    : `${countOf(short, 'SKU')} short, under the ${audit.passThreshold}% needed`;
}

export function describeCorrection(
  { action, fromSkuId, toSkuId }: Correction,
  skus: SkuIndex,
): string {
  const name = (skuId: string | null) =>
    skuId === null ? 'an unknown product' : skuName(skus, skuId);
  if (action === 'add') return `Added a box of ${name(toSkuId)}`;
  if (action === 'remove') return `Removed a box of ${name(fromSkuId)}`;
  if (fromSkuId === toSkuId) return `Confirmed ${name(toSkuId)}`;
  return `Changed ${name(fromSkuId)} to ${name(toSkuId)}`;
}

export const formatDistance = (metres: number): string =>
  Math.round(metres) < 1000 ? `${Math.round(metres)} m` : `${(metres / 1000).toFixed(1)} km`;
