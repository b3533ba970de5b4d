import { right, type Gap, type Rect } from '@shelf-audit/core';
import { clamp, mean, meanBy, medianBy, range } from 'es-toolkit';
import { heatAt, type Heatmap } from '../detection/heatmap';
import { heightAt, type Line } from './lines';
import { middleX, type Tier } from './tiers';

interface Span {
  from: number;
  to: number;
}

/** A stretch of a tier without facings, and the facings on either side, if any. */
interface Opening extends Span {
  neighbours: Rect[];
}

/** Between two facings there surely is shelf, so less evidence is needed than at a tier's end. */
const EMPTY_BETWEEN = 0.2;
const EMPTY_ELSEWHERE = 0.5;
/** Where an empty stretch starts and ends. */
const EMPTY_EDGE = 0.3;
/** The narrowest gap, in widths of the packs beside it. */
const MIN_WIDTH = 0.65;
const PACK_SPACING = 1.08;
/** Grid cells that a pack is taken to span when the photo shows none. */
const UNSEEN_PACK = { columns: 6, rows: 8 };

function openings(facings: Rect[]): Opening[] {
  const found: Opening[] = [];
  let last: Rect | undefined;
  for (const next of [...facings, undefined]) {
    const [from, to] = [last ? right(last) : 0, next?.x ?? 1];
    if (to > from) found.push({ from, to, neighbours: [last, next].filter((box) => !!box) });
    if (next && right(next) > from) last = next;
  }
  return found;
}

/** The parts of an opening that look empty, as opposed to a poster, a wall or a missed pack. */
function emptySpans(opening: Opening, line: Line, height: number, map: Heatmap): Span[] {
  const { from, to, neighbours } = opening;
  const steps = Math.ceil((to - from) * map.columns);
  const xAt = (step: number) => from + ((to - from) * step) / steps;
  const emptiness = range(steps).map((step) => {
    const x = xAt(step + 0.5);
    return meanBy([0.2, 0.4, 0.6], (up) => heatAt(map, x, heightAt(line, x) - up * height));
  });
  const isShort = neighbours.length === 2 && to - from < 2.5 * meanBy(neighbours, (box) => box.w);
  if (isShort) return mean(emptiness) > EMPTY_BETWEEN ? [opening] : [];

  const spans: Span[] = [];
  for (let start = 0, end = 0; start < steps; start = ++end) {
    while (emptiness[end] > EMPTY_EDGE) end++;
    if (end > start && mean(emptiness.slice(start, end)) > EMPTY_ELSEWHERE)
      spans.push({ from: start <= 1 ? from : xAt(start), to: end >= steps - 1 ? to : xAt(end) });
  }
  return spans;
}

/** The height from the shelf to the top of the stack that a facing is in. */
function stackHeight(box: Rect, { facings, line }: Tier): number {
  const column = facings.filter((other) => Math.abs(middleX(other) - middleX(box)) < box.w / 2);
  return heightAt(line, middleX(box)) - Math.min(...column.map(({ y }) => y));
}

/** Finds the empty positions of each tier, at its ends too. */
export function findGaps(tiers: Tier[], map: Heatmap): Gap[] {
  const everyFacing = tiers.flatMap(({ facings }) => facings);
  const usual = (facings: Rect[], side: 'w' | 'h', otherwise: number) =>
    facings.length ? medianBy(facings, (box) => box[side]) : otherwise;
  const usualWidth = usual(everyFacing, 'w', UNSEEN_PACK.columns / map.columns);
  const usualHeight = usual(everyFacing, 'h', UNSEEN_PACK.rows / map.rows);

  return tiers.flatMap((tier, index) =>
    openings(tier.facings).flatMap((opening) => {
      const { neighbours } = opening;
      const tierWidth = usual(tier.facings, 'w', usualWidth);
      const packWidth = usual(neighbours, 'w', tierWidth);
      const headroom = index > 0 ? 0.85 * (tier.line.y - tiers[index - 1].line.y) : 1;
      const packHeight = neighbours.length
        ? meanBy(neighbours, (box) => stackHeight(box, tier))
        : usualHeight;
      const height = Math.min(packHeight, headroom);
      return emptySpans(opening, tier.line, height, map)
        .filter(({ from, to }) => to - from >= MIN_WIDTH * Math.min(packWidth, tierWidth))
        .map(({ from, to }): Gap => {
          const base = heightAt(tier.line, (from + to) / 2);
          const y = clamp(base - height, 0, 1);
          const facings = Math.max(1, Math.round((to - from) / (PACK_SPACING * packWidth)));
          return { x: from, y, w: to - from, h: clamp(base, 0, 1) - y, tier: index + 1, facings };
        })
        .filter(({ h }) => h > height / 2);
    }),
  );
}
