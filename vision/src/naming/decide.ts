import type { Facing } from '@shelf-audit/core';
import { clamp, sortBy, sumBy, uniq } from 'es-toolkit';
import { sigmoid, type Candidate, type Signals } from './signals';

export type Naming = Pick<Facing, 'skuId' | 'guesses' | 'doubtful'>;

export type Guess = Naming['guesses'][number];

export type LeaderSignals = Signals & { margin: number; bias: number };

export interface Weights {
  /** Which of the candidates it is, if it is any. */
  choice: Omit<Signals, 'closerToPeer' | 'photoLevel'>;
  /** Whether it is in the catalogue at all, going by the leading candidate. */
  known: LeaderSignals;
}

const GUESSES = 3;
const WIDEST_MARGIN = 6;
const STRANGER_LOG_ODDS = -3;
/** Low, since a stocked SKU left unknown fails an audit, while a weak name is put to the rep. */
const NAMED_FROM = 0.2;
const LEAST_CHOICE = 0.34;
const WORTH_ASKING_FROM = 0.1;
const SURE_FROM = 0.7;
/** Outside these scores, a second opinion could hardly change the name. */
const CLEAR_MATCH = 0.8;
const CLEAR_STRANGER = 0.01;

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
  // A catalogue of one SKU has no runner-up, and must not win by default.
  const [best, next] = ranked;
  const lead = next ? best.merit - next.merit : best.signals.logOdds - STRANGER_LOG_ODDS;
  const margin = clamp(lead, 0, WIDEST_MARGIN);
  const leader: LeaderSignals = { ...ranked[0].signals, margin, bias: 1 };
  return { leader, ranked: ranked.map((one) => ({ ...one, share: odds(one.merit) / total })) };
}

/** One judge's chance for each candidate, best first. What is left of 1 is for none of them. */
export function guessesOf(candidates: Candidate[], weights: Weights): Guess[] {
  const { ranked, leader } = rank(candidates, weights.choice);
  const known = sigmoid(weigh(leader, weights.known));
  return ranked.map(({ skuId, share }) => ({ skuId, score: known * share }));
}

export const isClearCut = ([{ score }]: Guess[]): boolean =>
  score >= CLEAR_MATCH || score < CLEAR_STRANGER;

/** The mean of several judges' chances, best first. */
export function pool(opinions: Guess[][]): Guess[] {
  const all = opinions.flat();
  const pooled = uniq(all.map(({ skuId }) => skuId)).map((skuId) => ({
    skuId,
    score: sumBy(all, (guess) => (guess.skuId === skuId ? guess.score : 0)) / opinions.length,
  }));
  return sortBy(pooled, [({ score }) => -score]);
}

export function decide(guesses: Guess[]): Naming {
  if (guesses.length === 0) return { skuId: null, guesses, doubtful: false };
  const [{ skuId, score }] = guesses;
  const known = sumBy(guesses, (guess) => guess.score);
  const named = known >= NAMED_FROM && score >= LEAST_CHOICE * known;
  return {
    skuId: named ? skuId : null,
    guesses: guesses.slice(0, GUESSES),
    doubtful: score < SURE_FROM && (named || score >= WORTH_ASKING_FROM),
  };
}
