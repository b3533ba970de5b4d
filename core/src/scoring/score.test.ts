import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatPct } from '../wording';
import { scoreShelf } from './score';
import { anyFoundTiers, anyPlannedTiers, planOf, shelfOf, skus } from './test-shelves';

const score = (found: string[], planned: string[]) =>
  scoreShelf(shelfOf(...found).boxes, planOf(...planned), skus);

test('check 4: A:4 and B:0 against A:4 and B:2 is 66.7%, FAIL, with B missing', () => {
  const result = score(['AAAA__'], ['AAAABB']);
  expect(formatPct(result.compliancePct, 80)).toBe('66.7%');
  expect(result.verdict).toBe('fail');
  expect(result.osaPct).toBe(50);
  expect(result.lines).toEqual([
    { skuId: 'B', expected: 2, found: 0, status: 'missing' },
    { skuId: 'A', expected: 4, found: 4, status: 'ok' },
  ]);
  expect(result.failReasons).toEqual([
    'Compliance is 66.7%, below the 80% needed.',
    'B is missing: 0 of 2 facings.',
  ]);
});

test('a short line passes at exactly the threshold', () => {
  expect(score(['AAA_B'], ['AAAAB'])).toMatchObject({
    verdict: 'pass',
    compliancePct: 80,
    failReasons: [],
  });
});

test('a missing SKU fails whatever the compliance', () => {
  expect(score(['AAAAAAAAA_'], ['AAAAAAAAAB'])).toMatchObject({
    verdict: 'fail',
    compliancePct: 90,
  });
});

test('surplus is ok and earns nothing; an unplanned SKU is extra; unknowns dilute the share', () => {
  const result = score(['AAAABC??'], ['AABB']);
  expect(result.lines.map((line) => line.status)).toEqual(['short', 'ok', 'extra']);
  expect(result).toMatchObject({ compliancePct: 75, sosPct: 62.5, osaPct: 100 });
});

test("a SKU's tiers are summed", () => {
  expect(score(['AAAA', '__'], ['AA', 'AA']).lines).toEqual([
    { skuId: 'A', expected: 4, found: 4, status: 'ok' },
  ]);
});

test('a box counts from a confidence of 0.5', () => {
  const boxes = [0.5, 0.499].map((confidence) => ({ skuId: 'A', confidence }));
  expect(scoreShelf(boxes, planOf('AA'), skus).lines[0].found).toBe(1);
});

describe('for any shelf', () => {
  const holds = (check: (found: string[], planned: string[]) => void) =>
    fc.assert(fc.property(anyFoundTiers, anyPlannedTiers, check), { seed: 4 });

  test("the figures are the spec's", () =>
    holds((found, planned) => {
      const count = (tiers: string[], letters: string) =>
        [...tiers.join('')].filter((each) => letters.includes(each)).length;
      const codes = [...new Set(planned.join(''))];
      const met = codes.reduce(
        (sum, code) => sum + Math.min(count(found, code), count(planned, code)),
        0,
      );
      const stocked = codes.filter((code) => count(found, code) > 0).length;
      const result = score(found, planned);
      expect(result.compliancePct).toBeCloseTo((met / planned.join('').length) * 100);
      expect(result.osaPct).toBeCloseTo((stocked / codes.length) * 100);
      expect(result.sosPct).toBeCloseTo((count(found, 'AB') / (count(found, 'ABCDE?') || 1)) * 100);
      expect(result.verdict === 'pass').toBe(
        met * 5 >= planned.join('').length * 4 && stocked === codes.length,
      );
      expect(result.failReasons.length > 0).toBe(result.verdict === 'fail');
    }));

  test('more stock never lowers compliance', () =>
    holds((found, planned) => {
      expect(score([...found, 'AC'], planned).compliancePct).toBeGreaterThanOrEqual(
        score(found, planned).compliancePct,
      );
    }));
});

describe('formatPct', () => {
  test.each([
    [79.96, '79.9%'],
    [80, '80.0%'],
    [99.99, '99.9%'],
    [12.35001, '12.4%'],
  ])('%d reads %s at a threshold of 80', (value, text) => expect(formatPct(value, 80)).toBe(text));

  test('a failing figure never reads as passing', () => {
    const under = fc.double({ min: 1e-9, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100 }),
        under,
        (threshold, by) => parseFloat(formatPct(threshold - by, threshold)) < threshold,
      ),
      { seed: 4 },
    );
  });
});
