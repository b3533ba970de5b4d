import type { Worklist } from '@shelf-audit/core';
import * as fc from 'fast-check';
import { anAuditSummary, aTask, aVisit } from '@/testing/fixtures';
import { Refusal } from './engine/ports';
import { FakePhone, failWith, LABELS, uuid, VISIT } from './engine/testing/fakePhone';
import { withoutSettled, withQueuedCaptures, withQueuedWork } from './queuedWork';

const [BAY, OTHER_BAY, WORKLIST, SKU] = [701, 702, 703, 704].map(uuid);
const visit = aVisit({
  id: VISIT,
  tasks: [
    aTask({ planogramId: BAY }),
    aTask({ planogramId: OTHER_BAY }),
    aTask({ type: 'dataset', planogramId: null, worklistId: WORKLIST }),
  ],
});

let phone: FakePhone;
beforeEach(() => {
  phone = new FakePhone();
  phone.online = false;
});

it('marks a task done by its latest queued capture, and the visit by its queued completion', async () => {
  await phone.capture({ planogramId: BAY });
  const retake = await phone.capture({ planogramId: BAY });
  await phone.capture({ planogramId: OTHER_BAY, visitId: uuid(705) });
  await phone.capture({ worklistId: WORKLIST, skuId: SKU });
  expect(withQueuedWork(visit, phone.items)).toMatchObject({
    status: 'in_progress',
    tasks: [{ done: true, auditId: retake }, { done: false }, { done: true, auditId: null }],
  });

  await phone.outbox.addCompletion(VISIT, LABELS);
  expect(withQueuedWork(visit, phone.items).status).toBe('completed');
});

it('does not count what the server refused', async () => {
  phone.online = true;
  phone.faults.announce = failWith(new Refusal('No.'));
  await phone.capture({ planogramId: BAY });
  expect(phone.items).toHaveLength(1);
  expect(withQueuedWork(visit, phone.items)).toEqual(visit);
});

it('settles an audit by its queued retake, or by a completion that will submit it', async () => {
  const failed = anAuditSummary({ visitId: VISIT, planogramId: BAY, status: 'failed' });
  const done = anAuditSummary({ id: uuid(707), visitId: VISIT, planogramId: OTHER_BAY });
  await phone.outbox.addCompletion(VISIT, LABELS);
  expect(withoutSettled([failed, done], phone.items)).toEqual([failed]);
  await phone.capture({ planogramId: BAY });
  expect(withoutSettled([failed, done], phone.items)).toEqual([]);
});

it('counts each dataset capture once, whichever of them the server has already', async () => {
  const ids: string[] = [];
  while (ids.length < 5) ids.push(await phone.capture({ worklistId: WORKLIST, skuId: SKU }));
  await phone.capture({ worklistId: WORKLIST, skuId: uuid(706) });

  fc.assert(
    fc.property(fc.subarray(ids), fc.nat(10), (ownCaptureIds, colleagues) => {
      const capturedCount = colleagues + ownCaptureIds.length;
      const target = {
        skuId: SKU,
        sku: visit.skus[0],
        targetCount: 3,
        capturedCount,
        ownCaptureIds,
      };
      const worklist: Worklist = { id: WORKLIST, name: 'New packs', items: [target] };
      const merged = withQueuedCaptures(worklist, phone.items);
      expect(merged.items[0].capturedCount).toBe(colleagues + ids.length);
      expect(withQueuedCaptures(merged, phone.items)).toEqual(merged);
    }),
    { seed: 1 },
  );
});
