import { area, iou, overlapArea, type Rect } from '@shelf-audit/core';
import { mean, sumBy } from 'es-toolkit';
import type { Detection } from './network';

const SAME_FACING_IOU = 0.5;
/** A box with this share of its area already taken by better boxes is a part or a duplicate. */
const TAKEN_SHARE = 0.65;
/** The network's score at which F1 peaks on the validation photos. It becomes confidence 0.5. */
const BEST_SCORE = 0.31;

export const isSure = ({ confidence }: Detection): boolean => confidence >= 0.68;

interface Cluster {
  members: Detection[];
  /** The best score that each look gave it. */
  scores: number[];
}

function cluster(looks: Detection[][]): Cluster[] {
  const proposals = looks
    .flatMap((boxes, look) => boxes.map((box) => ({ box, look })))
    .sort((a, b) => b.box.confidence - a.box.confidence);
  const clusters: Cluster[] = [];
  for (const { box, look } of proposals) {
    let home = clusters.find(({ members }) => iou(members[0], box) > SAME_FACING_IOU);
    if (!home) clusters.push((home = { members: [], scores: looks.map(() => 0) }));
    home.members.push(box);
    home.scores[look] = Math.max(home.scores[look], box.confidence);
  }
  return clusters;
}

const calibrate = (score: number) =>
  score < BEST_SCORE
    ? (0.5 * score) / BEST_SCORE
    : 0.5 + (0.5 * (score - BEST_SCORE)) / (1 - BEST_SCORE);

function vote({ members, scores }: Cluster): Detection {
  const weight = (box: Detection) => box.confidence ** 3;
  const total = sumBy(members, weight);
  const voted = (key: keyof Rect) => sumBy(members, (box) => box[key] * weight(box)) / total;
  const confidence = calibrate(mean(scores));
  return { x: voted('x'), y: voted('y'), w: voted('w'), h: voted('h'), confidence };
}

/** Merges the proposals of one or more looks into one box per facing, best first. */
export function mergeProposals(looks: Detection[][], minConfidence = 0.5): Detection[] {
  const candidates = cluster(looks)
    .map(vote)
    .filter(({ confidence }) => confidence >= minConfidence)
    .sort((a, b) => b.confidence - a.confidence);
  const kept: Detection[] = [];
  for (const box of candidates) {
    const taken = sumBy(kept, (better) => overlapArea(box, better)) / area(box);
    const wrapsBetter = kept.some((better) => overlapArea(box, better) > 0.8 * area(better));
    if (taken < (wrapsBetter ? TAKEN_SHARE - 0.2 : TAKEN_SHARE)) kept.push(box);
  }
  return kept;
}
