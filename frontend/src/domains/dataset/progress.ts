import type { Worklist } from '@shelf-audit/core';
import { sumBy } from 'es-toolkit';

export type Target = Worklist['items'][number];

export const isComplete = (target: Target): boolean => target.capturedCount >= target.targetCount;

export const tally = (target: Target): string => `${target.capturedCount}/${target.targetCount}`;

/** Captures beyond one SKU's target do not make up for another's. */
export const progressOf = ({ items }: Worklist) => ({
  captured: sumBy(items, (target) => Math.min(target.capturedCount, target.targetCount)),
  wanted: sumBy(items, (target) => target.targetCount),
  complete: items.filter(isComplete).length,
});
