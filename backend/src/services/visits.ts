import { requiredTasksDone, type Task, type User, type Visit } from '@shelf-audit/core';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import type { Db } from '../db/connection';
import { audits, captures, planograms, stores, visits, worklists } from '../db/schema';
import { conflict, forbidden, found } from '../errors';
import { auditsOfTask } from './audits/task';
import { requestSubmission } from './audits/workflow';
import type { Context } from './context';
import { visibleVisits } from './permissions';
import { loadSkus } from './skus';
import { visitStatus } from './visit-status';

export type VisitRow = typeof visits.$inferSelect;

/** Gives each visit's tasks. A task is done once it has a capture. */
async function loadProgress(db: Db, visitIds: string[]) {
  const taken = await db
    .select({
      id: captures.id,
      visitId: captures.visitId,
      planogramId: captures.planogramId,
      worklistId: captures.worklistId,
    })
    .from(captures)
    .where(and(inArray(captures.visitId, visitIds), isNull(captures.deletedAt)))
    .orderBy(captures.capturedAt, captures.createdAt, captures.id);
  return (visit: VisitRow): Task[] =>
    visit.tasks.map((task) => {
      const key = task.type === 'audit' ? 'planogramId' : 'worklistId';
      const latest = taken.findLast((each) => each.visitId === visit.id && each[key] === task[key]);
      return { ...task, done: !!latest, auditId: latest?.planogramId ? latest.id : null };
    });
}

async function loadVisits(db: Db, user: User, filter: SQL | undefined): Promise<Visit[]> {
  const rows = await db
    .select({
      visit: visits,
      store: stores,
      status: visitStatus(),
      visible: sql<boolean>`${visibleVisits(user)}`,
    })
    .from(visits)
    .innerJoin(stores, eq(stores.id, visits.storeId))
    .where(and(eq(visits.orgId, user.orgId), filter))
    .orderBy(visits.order, stores.name, visits.id);
  if (rows.some((row) => !row.visible)) throw forbidden('You do not have access to this visit.');

  const planned = rows.flatMap(({ visit }) => visit.tasks);
  const idsOf = (key: 'planogramId' | 'worklistId') =>
    uniq(compact(planned.map((task) => task[key])));
  const plans = await db
    .select()
    .from(planograms)
    .where(inArray(planograms.id, idsOf('planogramId')));
  const lists = await db
    .select({ id: worklists.id, name: worklists.name })
    .from(worklists)
    .where(inArray(worklists.id, idsOf('worklistId')));
  const skuIdsOf = (among: typeof plans) =>
    new Set(among.flatMap((plan) => plan.items.map((item) => item.skuId)));
  const skus = await loadSkus(db, user.orgId, [...skuIdsOf(plans)]);
  const tasksOf = await loadProgress(
    db,
    rows.map(({ visit }) => visit.id),
  );

  return rows.map(({ visit, store, status }) => {
    const ownPlans = plans.filter(({ id }) => visit.tasks.some((task) => task.planogramId === id));
    const ownSkuIds = skuIdsOf(ownPlans);
    return {
      ...visit,
      status,
      store,
      tasks: tasksOf(visit),
      planograms: ownPlans,
      worklists: lists.filter(({ id }) => visit.tasks.some((task) => task.worklistId === id)),
      skus: skus.filter((sku) => ownSkuIds.has(sku.id)),
    };
  });
}

export function listVisits(db: Db, user: User, date: string): Promise<Visit[]> {
  const filter = and(eq(visits.userId, user.id), eq(visits.date, date), isNull(visits.archivedAt));
  return loadVisits(db, user, filter);
}

export async function getVisit(db: Db, user: User, id: string): Promise<Visit> {
  return found(await loadVisits(db, user, eq(visits.id, id)), 'visit');
}

/** Takes the same lock as `lockVisit`, on a visit that must be the user's own. */
export async function lockOwnVisit(tx: Db, user: User, id: string): Promise<VisitRow> {
  const ours = and(eq(visits.id, id), eq(visits.orgId, user.orgId));
  const visit = found(await tx.select().from(visits).where(ours).for('no key update'), 'visit');
  if (visit.userId !== user.id) throw forbidden('This visit is assigned to someone else.');
  return visit;
}

/** Works on any day, as a completion may have waited offline. A repeat changes nothing. */
export function completeVisit(ctx: Context, user: User, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const visit = await lockOwnVisit(tx, user, id);
    if (visit.status === 'completed') return;
    const tasks = (await loadProgress(tx, [id]))(visit);
    if (!requiredTasksDone(tasks))
      throw conflict('tasks_open', 'Finish every required task before completing the visit.');

    await tx
      .update(visits)
      .set({ status: 'completed', completedAt: new Date() })
      .where(eq(visits.id, id));
    // By what was photographed, as a planogram may have been taken off the visit since.
    const photographed = await tx
      .selectDistinct({ visitId: audits.visitId, planogramId: audits.planogramId })
      .from(audits)
      .where(eq(audits.visitId, id));
    for (const task of photographed)
      await requestSubmission(tx, (await auditsOfTask(tx, task)).at(-1)!);
  });
}
