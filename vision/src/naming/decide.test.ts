import fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { decide, guessesOf, isClearCut, pool } from './decide';
import type { Evidence, Match, Peer } from './evidence';
import { candidatesOf } from './signals';
import weights from './weights.json';

const match = (skuId: string, logOdds: number, stretch = 0): Match => ({
  skuId,
  logOdds,
  reverseLogOdds: logOdds,
  detail: 0.8,
  stretch,
  boxStretch: stretch,
});

const facing = (slot: number, matches: Match[], peers: Peer[] = []): Evidence => ({
  place: { x: slot / 10, y: 0, w: 0.1, h: 0.2, tier: 1 },
  matches,
  peers,
});

const decideAll = (...evidence: Evidence[]) =>
  candidatesOf(evidence).map((candidates) => decide(guessesOf(candidates, weights.first)));

it('is sure of a clear match, and of a clear stranger', () => {
  expect(
    decideAll(facing(0, [match('a', 5), match('b', -4)]), facing(5, [match('b', -6)])),
  ).toMatchObject([
    { skuId: 'a', doubtful: false },
    { skuId: null, doubtful: false, guesses: [{ skuId: 'b' }] },
  ]);
});

it('doubts a toss-up between two siblings', () => {
  expect(decideAll(facing(0, [match('a', 4), match('b', 3.9)]))).toMatchObject([
    { doubtful: true },
  ]);
});

it('tells two sizes of one design apart by shape', () => {
  const [naming] = decideAll(facing(0, [match('family', 4.1, 0.45), match('single', 4)]));
  expect(naming.skuId).toBe('single');
});

it('lets an identical neighbour speak for a facing that is hard to read', () => {
  const clear = facing(0, [match('a', 5), match('b', -2)]);
  const murky = (logOdds: number) =>
    facing(1, [match('b', 0.3), match('a', 0)], [{ index: 0, logOdds }]);
  expect(decideAll(clear, murky(5))[1].skuId).toBe('a');
  expect(decideAll(clear, murky(-5))[1].skuId).not.toBe('a');
});

it('lets a sure judge outvote an unsure one', () => {
  const unsure = [
    { skuId: 'a', score: 0.4 },
    { skuId: 'b', score: 0.3 },
  ];
  const sure = [{ skuId: 'b', score: 0.9 }];
  expect([unsure, sure].map(isClearCut)).toEqual([false, true]);
  expect(decide(pool([unsure, sure]))).toEqual({
    skuId: 'b',
    guesses: [
      { skuId: 'b', score: 0.6 },
      { skuId: 'a', score: 0.2 },
    ],
    doubtful: true,
  });
});

it('gives at most three guesses, best first, whose chances fit in one', () => {
  const number = (min: number, max: number) => fc.double({ min, max, noNaN: true });
  const matches = fc.uniqueArray(
    fc.record({
      skuId: fc.constantFrom(...'abcdef'),
      logOdds: number(-30, 30),
      reverseLogOdds: number(-30, 30),
      detail: number(-1, 1),
      stretch: number(-5, 5),
      boxStretch: number(-5, 5),
    }),
    { minLength: 1, selector: ({ skuId }) => skuId },
  );
  fc.assert(
    fc.property(matches, matches, number(-30, 30), (first, second, logOdds) => {
      const [{ skuId, guesses }] = decideAll(
        facing(0, first, [{ index: 1, logOdds }]),
        facing(1, second),
      );
      const scores = guesses.map(({ score }) => score);
      expect(scores).toHaveLength(Math.min(3, first.length));
      expect(scores).toEqual(scores.toSorted((a, b) => b - a));
      expect(sumBy(guesses, ({ score }) => score)).toBeLessThanOrEqual(1 + 1e-9);
      expect([null, guesses[0].skuId]).toContain(skuId);
    }),
    { seed: 1 },
  );
});
