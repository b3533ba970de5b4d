import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Shelf } from '../model/findings';
import { explainShelf } from './insights';
import { checkCompliance } from './score';
import { anyFoundTiers, anyPlannedTiers, planOf, shelfOf, skus } from './test-shelves';

const explain = (shelf: Shelf, ...planned: string[]) =>
  explainShelf(shelf, planOf(...planned), skus);

describe('share of shelf', () => {
  test('is sliced by brand and tier, with unknown products apart', () => {
    const { share } = explain(shelfOf('AABC', 'D???'), 'A');
    expect(share.byBrand.map(({ label, facings }) => [label, facings])).toEqual([
      ['Ours', 3],
      ['Brand C', 1],
      ['Brand D', 1],
      ['Unknown products', 3],
    ]);
    expect(share.byTier[0].slices[0]).toMatchObject({
      kind: 'own',
      facingsPct: 75,
      boxIds: [1, 2, 3],
    });
  });

  test('by width, a stack takes its room once', () => {
    const shelf = shelfOf('A_', 'AC');
    const stacked = {
      ...shelf,
      tierCount: 1,
      gaps: [],
      boxes: shelf.boxes.map((box) => ({ ...box, tier: 1 })),
    };
    expect(explain(stacked, 'AAC').share.widthPct).toBeCloseTo(50);
  });
});

describe('fixes', () => {
  test('each absent SKU is tied to the gap between its planned neighbours', () => {
    const { fixes } = explain(shelfOf('AA__CC_'), 'AABBCCD');
    expect(fixes.map((fix) => [fix.text, fix.slot, Math.round(fix.area!.x * 7)])).toEqual([
      ['Add 2 facings of B on tier 1', 'empty', 2],
      ['Add 1 facing of D on tier 1', 'empty', 6],
    ]);
  });

  test('a missing SKU comes before a larger shortfall', () => {
    expect(explain(shelfOf('A____'), 'AAAAB').fixes.map((fix) => fix.skuId)).toEqual(['B', 'A']);
  });

  test('a slot filled by another product is told from a distant gap', () => {
    const [fix] = explain(shelfOf('AEECCCCCC_'), 'ABBCCCCCC').fixes;
    expect(fix).toMatchObject({ slot: 'taken', detail: 'Its slot is taken by E.' });
    expect(fix.area!.w).toBeCloseTo(0.2);
  });

  test('a slot under glare is unreadable, not empty', () => {
    const shelf: Shelf = {
      ...shelfOf('A__C'),
      unreadable: [{ x: 0.25, y: 0, w: 0.5, h: 1, cause: 'glare' }],
    };
    const { fixes, notices } = explain(shelf, 'ABBC');
    expect(fixes[0].slot).toBe('unreadable');
    expect(notices).toEqual([{ kind: 'unreadable', text: expect.stringContaining('washed out') }]);
  });

  test('facings on the wrong tier are moved, and lower the placement alone', () => {
    const { fixes, placementPct } = explain(shelfOf('AAB_', 'C_CC'), 'AA', 'CBCC');
    expect(fixes).toMatchObject([{ text: 'Move 1 facing of B from tier 1 to tier 2', gainPct: 0 }]);
    expect(placementPct).toBeCloseTo(500 / 6);
  });

  test('together they always reach full compliance', () => {
    fc.assert(
      fc.property(anyFoundTiers, anyPlannedTiers, (found, planned) => {
        const shelf = shelfOf(...found);
        const { compliancePct } = checkCompliance(shelf.boxes, planOf(...planned));
        const { fixes, placementPct } = explain(shelf, ...planned);
        expect(compliancePct + sumBy(fixes, (fix) => fix.gainPct)).toBeCloseTo(100);
        expect(placementPct).toBeLessThanOrEqual(compliancePct);
      }),
      { seed: 4 },
    );
  });
});

describe('framing', () => {
  const kinds = (shelf: Shelf, ...planned: string[]) =>
    explain(shelf, ...planned).notices.map((notice) => notice.kind);

  test('a photo of the lower tiers is aligned to them and called partial', () => {
    const insights = explain(shelfOf('BB', 'CC'), 'AA', 'BB', 'CC');
    expect(insights.tierOffset).toBe(1);
    expect(insights.fixes).toMatchObject([{ skuId: 'A', slot: 'not_in_photo' }]);
    expect(insights.notices[0].kind).toBe('partial_bay');
  });

  test('half of the width is partial', () =>
    expect(kinds(shelfOf('AAAA'), 'AAAABBBB')).toEqual(['partial_bay']));

  test('other products are another bay', () =>
    expect(kinds(shelfOf('EE????'), 'AAABBB')).toEqual(['other_bay']));

  test('a sold-out shelf is neither', () =>
    expect(kinds(shelfOf('????______'), 'AAABBB')).toEqual([]));
});

describe('questions', () => {
  const doubt = (shelf: Shelf, guessesById: Record<number, string>): Shelf => ({
    ...shelf,
    boxes: shelf.boxes.map((box) =>
      guessesById[box.id]
        ? { ...box, doubtful: true, guesses: [{ skuId: guessesById[box.id], score: 0.5 }] }
        : box,
    ),
  });

  test('an unknown box that may be the missing SKU is decisive; one that may be a rival is not asked', () => {
    const { questions } = explain(doubt(shelfOf('AAAA??'), { 5: 'E', 6: 'B' }), 'AAAAB');
    expect(questions).toMatchObject([{ boxId: 6, decisive: true }]);
  });

  test('a pass that rests on a doubtful name is questioned', () => {
    expect(explain(doubt(shelfOf('AAAAB'), { 5: 'B' }), 'AAAAB').questions).toMatchObject([
      { boxId: 5, decisive: true },
    ]);
  });

  test('no answer is decisive while another SKU is surely missing', () => {
    expect(explain(doubt(shelfOf('AAAA?_'), { 5: 'B' }), 'AAAABC').questions).toMatchObject([
      { decisive: false },
    ]);
  });
});
