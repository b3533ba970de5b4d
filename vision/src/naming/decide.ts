import type { Facing } from '@shelf-audit/core';
import type { Evidence } from './evidence';

export type Naming = Pick<Facing, 'skuId' | 'guesses' | 'doubtful'>;

const sigmoid = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

export function decide(evidence: Evidence[]): Naming[] {
  return evidence.map(({ matches }) => {
    const guesses = matches
      .slice(0, 3)
      .map(({ skuId, logOdds }) => ({ skuId, score: sigmoid(logOdds + 1) }));
    const score = guesses[0]?.score ?? 0;
    return {
      skuId: score >= 0.5 ? guesses[0].skuId : null,
      guesses,
      doubtful: score > 0.15 && score < 0.7,
    };
  });
}
