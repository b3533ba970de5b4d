import { distanceM, isOffSite, type Capture, type NewCapture, type User } from '@shelf-audit/core';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, captures, planograms, skus, stores, visits, worklists } from '../../db/schema';
import { conflict, forbidden, found, invalid } from '../../errors';
import { relinkTask } from '../audits/task';
import { dayIn } from '../dashboard/days';
import { lockOwnVisit, type VisitRow } from '../visits';
import { describeCapture, isShelfPhoto, refuseDeleted, type CaptureRow } from './records';

// A capture may have waited on a phone for days. So what it names must belong to the organisation,
// but may since have been archived, or taken off the visit or the worklist.

async function addDatasetCapture(tx: Db, user: User, capture: NewCapture) {
  if (!user.datasetEnabled) throw forbidden('Dataset collection is not enabled for you.');
  const ours = (table: typeof worklists | typeof skus, id: string) =>
    tx
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.id, id), eq(table.orgId, user.orgId)));
  found(await ours(worklists, capture.worklistId!), 'worklist');
  found(await ours(skus, capture.skuId!), 'SKU');
  await insertCapture(tx, user, { ...capture, planogramId: null, retakeOf: null });
}

async function findPlanogram(tx: Db, visit: VisitRow, planogramId: string | null) {
  const planned = visit.tasks.filter((task) => task.type === 'audit');
  const id = planogramId ?? (planned.length === 1 ? planned[0].planogramId : null);
  if (!id) throw invalid('Say which planogram this photo is for.');
  const ours = and(eq(planograms.id, id), eq(planograms.orgId, visit.orgId));
  return found(await tx.select().from(planograms).where(ours), 'planogram');
}

async function addShelfPhoto(tx: Db, user: User, capture: NewCapture, visit: VisitRow) {
  const planogram = await findPlanogram(tx, visit, capture.planogramId);
  const [store] = await tx.select().from(stores).where(eq(stores.id, visit.storeId));
  const [retaken] = capture.retakeOf
    ? await tx
        .select({ id: audits.id })
        .from(audits)
        .where(
          and(
            eq(audits.id, capture.retakeOf),
            eq(audits.userId, user.id),
            eq(audits.storeId, store.id),
            eq(audits.planogramId, planogram.id),
          ),
        )
    : [];
  const task = { visitId: visit.id, planogramId: planogram.id };
  const added = await insertCapture(tx, user, {
    ...capture,
    ...task,
    retakeOf: retaken?.id ?? null,
  });
  if (!added) return;

  const { id, lat, lng, capturedAt } = added;
  const position = lat === null || lng === null ? null : { lat, lng };
  await tx.insert(audits).values({
    ...task,
    id,
    orgId: user.orgId,
    userId: user.id,
    storeId: store.id,
    distributorId: store.distributorId,
    territoryId: store.territoryId,
    planogramName: planogram.name,
    passThreshold: planogram.passThreshold,
    capturedAt,
    day: dayIn(store.timeZone, capturedAt),
    distanceM: position && distanceM(position, store),
    offSite: position !== null && isOffSite(position, store),
  });
  if (retaken)
    await tx
      .update(audits)
      .set({ replacedBy: id })
      .where(and(eq(audits.id, retaken.id), isNull(audits.replacedBy)));
  await relinkTask(tx, task);

  // The visit's completion overtook this photo, and would have submitted it.
  if (visit.completedAt && capturedAt < visit.completedAt)
    await tx
      .update(audits)
      .set({ submitWhenDone: true })
      .where(and(eq(audits.id, id), isNull(audits.replacedBy)));
}

/** Gives nothing if a simultaneous request added it first. */
async function insertCapture(
  tx: Db,
  user: User,
  capture: NewCapture,
): Promise<CaptureRow | undefined> {
  const [added] = await tx
    .insert(captures)
    .values({
      ...capture,
      orgId: user.orgId,
      userId: user.id,
      capturedAt: new Date(capture.capturedAt),
    })
    .onConflictDoNothing()
    .returning();
  return added;
}

async function addCapture(tx: Db, user: User, capture: NewCapture) {
  const visit = capture.visitId ? await lockOwnVisit(tx, user, capture.visitId) : undefined;
  if (visit && isShelfPhoto(capture)) await addShelfPhoto(tx, user, capture, visit);
  else await addDatasetCapture(tx, user, capture);
  if (visit?.status === 'planned')
    await tx.update(visits).set({ status: 'in_progress' }).where(eq(visits.id, visit.id));
}

/** Records a capture, and for a shelf photo its audit. A repeat changes nothing. */
export function announceCapture(db: Db, user: User, capture: NewCapture): Promise<Capture> {
  return db.transaction(async (tx) => {
    const look = () => tx.select().from(captures).where(eq(captures.id, capture.id));
    if ((await look()).length === 0) await addCapture(tx, user, capture);
    const [stored] = await look();
    if (stored.userId !== user.id) throw conflict('id_taken', 'Another capture has this id.');
    refuseDeleted(stored);
    return describeCapture(stored);
  });
}
