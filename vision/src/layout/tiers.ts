import { bottom, right, type Rect } from '@shelf-audit/core';
import { dropRightWhile, dropWhile, meanBy, median, medianBy, range, sumBy } from 'es-toolkit';
import type { Sighting } from '../detection/detect';
import { heatAt } from '../detection/heatmap';
import { isSure } from '../detection/merge';
import type { Detection } from '../detection/network';
import { heightAt, ridgePoints, traceLines, type Line, type Point, type TracedLine } from './lines';

/** One shelf, with the facings that stand on it or are stacked above them. */
export interface Tier {
  line: Line;
  facings: Detection[];
}

/** Packs on top of other packs are a new tier only if the shelf between them is this clear. */
const CLEAR_SHELF = 0.4;
const EMPTY_SPACE = 0.4;
const MAX_STRAYS = 4;
/** A line with less than this share of the best line's support may be a stray. */
const MINOR_SUPPORT = 0.35;

export const middleX = (box: Rect): number => box.x + box.w / 2;

/** How far the line passes below the box's foot, in heights of the box. */
const clearance = (box: Rect, line: Line) => (heightAt(line, middleX(box)) - bottom(box)) / box.h;
const standsOn = (box: Rect, line: Line) => Math.abs(clearance(box, line)) < 0.3;
const isCutBy = (box: Rect, line: Line) => Math.abs(clearance(box, line) + 0.55) <= 0.25;

function restsOn(upper: Rect, lower: Rect): boolean {
  const shared = Math.min(right(upper), right(lower)) - Math.max(upper.x, lower.x);
  const space = (lower.y - bottom(upper)) / Math.min(upper.h, lower.h);
  return shared > 0.3 * Math.min(upper.w, lower.w) && space > -0.5 && space < 0.2;
}

function closestPitch(lines: Line[]): number {
  const heights = lines.map(({ y }) => y).sort((a, b) => a - b);
  return lines.length < 2 ? 0 : Math.min(...heights.slice(1).map((y, at) => y - heights[at]));
}

/** The lines that packs stand on. Others are seams in stacks, or belong to the next bay. */
function stockedLines(
  lines: TracedLine[],
  { facings, line: map }: Sighting,
  stacked: Set<Rect>,
): Line[] {
  const accepted: Line[] = [];
  const placed = new Set<Rect>();
  for (const line of lines) {
    const standing = facings.filter((box) => !placed.has(box) && standsOn(box, line));
    if (standing.length === 0) continue;
    const cut = [...placed].filter((box) => isCutBy(box, line));
    if (sumBy(cut, (box) => box.w) > 0.5 * sumBy(standing, (box) => box.w)) continue;

    const clarity = meanBy(standing, (box) =>
      heatAt(map, middleX(box), heightAt(line, middleX(box))),
    );
    const free = standing.filter((box) => !stacked.has(box));
    if (clarity < CLEAR_SHELF && free.length < Math.max(2, 0.6 * standing.length)) continue;

    const [x, height] = [meanBy(standing, middleX), medianBy(standing, (box) => box.h)];
    // A short stretch of shelf is a tier only where the bay has room for one more.
    const isMinor = line.support < MINOR_SUPPORT * lines[0].support;
    const room = Math.max(0.7 * height, isMinor ? 0.7 * closestPitch(accepted) : 0);
    const isBeside = (other: Line) => {
      const drop = (at: number) => heightAt(other, at) - heightAt(line, at);
      return Math.abs(drop(x)) < room || drop(0.2) * drop(0.8) < 0;
    };
    if (accepted.some(isBeside)) continue;
    accepted.push(line);
    for (const box of standing) placed.add(box);
  }
  return accepted;
}

/** Adds the shelves that hold nothing, so that the tiers below them keep their numbers. */
function withEmptyLines(stocked: Line[], traced: TracedLine[], sighting: Sighting): Line[] {
  const { facings, gap, line: map } = sighting;
  const packHeight = facings.length ? medianBy(facings, (box) => box.h) : 6 / map.rows;
  const longest = Math.max(0.5, ...traced.map(({ support }) => support));
  const lines = [...stocked];
  for (const line of traced) {
    if (line.support < MINOR_SUPPORT * longest) continue;
    const nearest = (x: number) =>
      Math.min(...lines.map((other) => Math.abs(heightAt(other, x) - heightAt(line, x))));
    if (Math.min(nearest(0.25), nearest(0.5), nearest(0.75)) < 0.9 * packHeight) continue;
    if (facings.filter((box) => isCutBy(box, line) || standsOn(box, line)).length > 1) continue;

    const seenAt = range(map.columns)
      .map((column) => (column + 0.5) / map.columns)
      .filter((x) => heatAt(map, x, heightAt(line, x)) > 0.25);
    const emptiness = meanBy(seenAt, (x) => heatAt(gap, x, heightAt(line, x) - 2.5 / map.rows));
    const isBetween = stocked.some(({ y }) => y < line.y) && stocked.some(({ y }) => y > line.y);
    if (emptiness > EMPTY_SPACE || (isBetween && line.support > 0.6 * longest)) lines.push(line);
  }
  return lines;
}

/** A few faint boxes above or below the bay are a header sign or things on the floor. */
const isStray = ({ facings }: Tier) =>
  facings.length > 0 && facings.length <= MAX_STRAYS && !facings.some(isSure);

/** Sorts facings into tiers, top first. Tiers may tilt, converge or be empty. */
export function findTiers(sighting: Sighting): Tier[] {
  const { facings, line: map } = sighting;
  const stacked = new Set(facings.filter((box) => facings.some((other) => restsOn(box, other))));
  // Feet with nothing under them mark a row even where no shelf shows, as with packs on pegs.
  const feet = facings
    .filter((box) => !stacked.has(box) && bottom(box) < 0.99)
    .map((box): Point => ({ x: middleX(box), y: bottom(box), weight: 0.4 * box.w }));
  const traced = traceLines([...ridgePoints(map), ...feet], map);
  const lines = withEmptyLines(stockedLines(traced, sighting, stacked), traced, sighting);
  const tiers = lines.sort((a, b) => a.y - b.y).map((line): Tier => ({ line, facings: [] }));

  const belowAll: Detection[] = [];
  for (const box of facings)
    (tiers.find(({ line }) => clearance(box, line) > -0.5)?.facings ?? belowAll).push(box);
  if (belowAll.length > 0) {
    // The lowest shelf's edge is out of the picture.
    const slope = lines.at(-1)?.slope ?? 0;
    const lowest = belowAll.filter((box) => !stacked.has(box));
    const y = median(lowest.map((box) => bottom(box) - slope * (middleX(box) - 0.5)));
    tiers.push({ line: { y, slope }, facings: belowAll });
  }
  for (const tier of tiers) tier.facings.sort((a, b) => a.x - b.x);
  return dropRightWhile(dropWhile(tiers, isStray), isStray);
}
