import type { Facing } from '@shelf-audit/core';
import { sortBy, sumBy } from 'es-toolkit';
import { sigmoid, type Candidate, type Signals } from './signals';
import fitted from './weights.json';

export type Naming = Pick<Facing, 'skuId' | 'guesses' | 'doubtful'>;

export type LeaderSignals = Signals & { margin: number; bias: number };

export interface Weights {
  /** Which of the candidates it is, if it is any. */
  choice: Omit<Signals, 'closerToPeer' | 'photoLevel'>;
  /** Whether it is in the catalogue at all, going by the leading candidate. */
  known: LeaderSignals;
}

const GUESSES = 3;
const WIDEST_MARGIN = 6;
/** Low, since a stocked SKU left unknown fails an audit, while a weak name is put to the rep. */
const NAMED_FROM = 0.2;
const LEAST_CHOICE = 0.34;
const WORTH_ASKING_FROM = 0.1;
const SURE_FROM = 0.7;

export const weigh = <Name extends string>(
  signals: Record<NoInfer<Name>, number>,
  weights: Record<Name, number>,
) => sumBy(Object.keys(weights) as Name[], (name) => signals[name] * weights[name]);

/** Orders a facing's candidates, of which there is at least one, and shares the odds among them. */
export function rank(candidates: Candidate[], choice: Weights['choice']) {
  const weighed = candidates.map((one) => ({ ...one, merit: weigh(one.signals, choice) }));
  const ranked = sortBy(weighed, [({ merit }) => -merit]);
  const odds = (merit: number) => Math.exp(merit - ranked[0].merit);
  const total = sumBy(ranked, ({ merit }) => odds(merit));
  const margin = Math.min(ranked[0].merit - (ranked[1]?.merit ?? -Infinity), WIDEST_MARGIN);
  const leader: LeaderSignals = { ...ranked[0].signals, margin, bias: 1 };
  return { leader, ranked: ranked.map((one) => ({ ...one, share: odds(one.merit) / total })) };
}

export function decide(candidates: Candidate[], weights: Weights = fitted): Naming {
  if (candidates.length === 0) return { skuId: null, guesses: [], doubtful: false };
  const { ranked, leader } = rank(candidates, weights.choice);
  const known = sigmoid(weigh(leader, weights.known));
  const guesses = ranked
    .slice(0, GUESSES)
    .map(({ skuId, share }) => ({ skuId, score: known * share }));
  const [{ skuId, score }] = guesses;
  const named = known >= NAMED_FROM && ranked[0].share >= LEAST_CHOICE;
  return {
    skuId: named ? skuId : null,
    guesses,
    doubtful: score < SURE_FROM && (named || score >= WORTH_ASKING_FROM),
  };
}
