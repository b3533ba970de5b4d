import { anyFoundTiers, anyPlannedTiers } from '@shelf-audit/core/src/scoring/test-shelves';
import * as fc from 'fast-check';
import { extentOf, trace } from './spotlight';
import { aFailingShelf, aScoredAudit, shelfOf } from './testing/audits';

test('the boxes behind each figure add up to that figure', () => {
  fc.assert(
    fc.property(anyFoundTiers, anyPlannedTiers, (found, planned) => {
      const audit = aScoredAudit(shelfOf(...found), planned);
      const boxesBehind = (of: 'compliance' | 'share' | 'availability') =>
        trace(audit, { of })!.boxes;
      const stocked = new Set(boxesBehind('availability').map((box) => box.skuId));
      expect((100 * boxesBehind('compliance').length) / planned.join('').length).toBeCloseTo(
        audit.compliancePct,
      );
      expect((100 * boxesBehind('share').length) / (audit.boxes.length || 1)).toBeCloseTo(
        audit.sosPct,
      );
      expect((100 * stocked.size) / new Set(planned.join('')).size).toBeCloseTo(audit.osaPct);
      for (const { skuId, found: count } of audit.lines)
        expect(trace(audit, { of: 'sku', skuId })!.boxes).toHaveLength(count);
    }),
    { seed: 11, numRuns: 100 },
  );
});

test('a missing SKU has no boxes, and points at its gap', () => {
  const audit = aFailingShelf();
  const spotlight = trace(audit, { of: 'sku', skuId: 'B' });
  expect(spotlight).toMatchObject({ caption: '0 of 2 · B', boxes: [] });
  expect(extentOf(spotlight)!.x).toBe(audit.gaps[0].x);
});

test('a box too unsure to count is behind no figure', () => {
  const shelf = shelfOf('AA');
  shelf.boxes[1].confidence = 0.4;
  expect(trace(aScoredAudit(shelf, ['AA']), { of: 'sku', skuId: 'A' })!.boxes).toEqual([
    shelf.boxes[0],
  ]);
});

test('gaps are found by the planogram tier when the photo starts lower down', () => {
  const audit = aScoredAudit(shelfOf('BB_'), ['AAA', 'BBB']);
  expect(trace(audit, { of: 'gaps', tier: 2 })!.slots).toEqual(audit.gaps);
  expect(trace(audit, { of: 'gaps', tier: 1 })).toBeNull();
});

test('a fix that a correction has settled is no longer spotlit', () => {
  expect(trace(aScoredAudit(shelfOf('AB'), ['AB']), { of: 'fix', skuId: 'B', tier: 1 })).toBeNull();
});

test('a removed box is shown where the machine had it', () => {
  const machine = aScoredAudit(shelfOf('AB'), ['AB']);
  const audit = aScoredAudit(shelfOf('A_'), ['AB'], { machine });
  expect(trace(audit, { of: 'box', boxId: 2 })).toMatchObject({
    boxes: [],
    slots: [machine.boxes[1]],
  });
});
