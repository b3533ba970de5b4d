import type { VisitInput, VisitRecord } from '@shelf-audit/core';
import { and, count, eq, getTableColumns, isNull, max } from 'drizzle-orm';
import type { Db } from '../../../db/connection';
import { captures, planograms, stores, users, visits, worklists } from '../../../db/schema';
import { conflict } from '../../../errors';
import { visitStatus } from '../../visit-status';
import { among, checkChoices, invalidField, loadRow, saveRow } from '../editing';
import {
  byText,
  equalIfGiven,
  flagArchived,
  inScope,
  matching,
  onePage,
  withinDays,
} from '../listing';
import { assignPlanograms, planTask, targetOf, whyNotAssignable } from '../planning';
import type { Keeper } from './keeper';

type VisitRow = typeof visits.$inferSelect;

/** Tells whether a visit's task has a capture. */
async function loadProgress(db: Db, visitIds: string[]) {
  const rows = await db
    .selectDistinct({
      visitId: captures.visitId,
      planogramId: captures.planogramId,
      worklistId: captures.worklistId,
    })
    .from(captures)
    .where(and(among(captures.visitId, visitIds), isNull(captures.deletedAt)));
  const done = new Set(rows.map((row) => `${row.visitId}/${targetOf(row)}`));
  return (visitId: string, targetId: string) => done.has(`${visitId}/${targetId}`);
}

async function loadTaskNames(db: Db, ids: string[]) {
  const named = (table: typeof planograms | typeof worklists) =>
    db.select({ id: table.id, name: table.name }).from(table).where(among(table.id, ids));
  const rows = await named(planograms).unionAll(named(worklists));
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** What `stored` had already is not questioned again. */
async function checkVisit(
  tx: Db,
  orgId: string,
  visit: Pick<VisitRow, 'userId' | 'storeId' | 'tasks'>,
  stored?: VisitRow,
) {
  await checkChoices(tx, orgId, {
    table: users,
    ids: [visit.userId],
    field: 'userId',
    kept: stored && [stored.userId],
  });
  await checkChoices(tx, orgId, {
    table: stores,
    ids: [visit.storeId],
    field: 'storeId',
    kept: stored && [stored.storeId],
  });
  const kept = stored?.tasks.map(targetOf);
  for (const [index, task] of visit.tasks.entries())
    await checkChoices(tx, orgId, {
      table: task.type === 'audit' ? planograms : worklists,
      ids: [targetOf(task)],
      field: `tasks.${index}.targetId`,
      kept,
    });

  const given =
    visit.userId === stored?.userId
      ? visit.tasks.filter((task) => !kept?.includes(targetOf(task)))
      : visit.tasks;
  const obstacle =
    given.length > 0 && whyNotAssignable(await loadRow(tx, users, orgId, visit.userId), given);
  if (obstacle) throw invalidField('userId', obstacle);
}

async function checkKeepsProgress(tx: Db, stored: VisitRow, input: VisitInput) {
  const isDone = await loadProgress(tx, [stored.id]);
  const lost = stored.tasks
    .map(targetOf)
    .find((id) => isDone(stored.id, id) && !input.tasks.some((task) => task.targetId === id));
  if (lost) {
    const names = await loadTaskNames(tx, [lost]);
    throw conflict(
      'visit_started',
      `${names.get(lost)} is already done on this visit, so that task stays.`,
    );
  }
}

function checkNotStarted({ status }: VisitRow) {
  if (status !== 'planned')
    throw conflict(
      'visit_started',
      'Work is recorded on this visit, so it cannot be moved or cancelled.',
    );
}

async function lastPlace(tx: Db, { userId, date }: VisitInput) {
  const [{ last }] = await tx
    .select({ last: max(visits.order) })
    .from(visits)
    .where(and(eq(visits.userId, userId), eq(visits.date, date), isNull(visits.archivedAt)));
  return last ?? 0;
}

export const visitKeeper: Keeper<VisitRecord, VisitInput, typeof visits> = {
  table: visits,
  async list(db, orgId, query) {
    const where = and(
      inScope(visits, orgId, query),
      matching(query.q, [users.name, stores.name, stores.chain, stores.code]),
      equalIfGiven(visits.userId, query.userId),
      equalIfGiven(visits.storeId, query.storeId),
      withinDays(visits.date, query),
    );
    const [ofUser, atStore] = [eq(users.id, visits.userId), eq(stores.id, visits.storeId)];
    const select = db
      .select({ ...getTableColumns(visits), status: visitStatus() })
      .from(visits)
      .innerJoin(users, ofUser)
      .innerJoin(stores, atStore)
      .where(where);
    const rows = await onePage(select.$dynamic(), query, { date: visits.date }, [
      byText(users.name),
      visits.order,
      visits.id,
    ]);
    // PostgreSQL skips a left join that no filter needs.
    const [{ total }] = await db
      .select({ total: count() })
      .from(visits)
      .leftJoin(users, ofUser)
      .leftJoin(stores, atStore)
      .where(where);

    const isDone = await loadProgress(
      db,
      rows.map(({ id }) => id),
    );
    const names = await loadTaskNames(
      db,
      rows.flatMap(({ tasks }) => tasks.map(targetOf)),
    );
    const items = rows.map((row) => ({
      ...flagArchived(row),
      tasks: row.tasks.map((task) => {
        const targetId = targetOf(task);
        return {
          type: task.type,
          required: task.required,
          targetId,
          name: names.get(targetId)!,
          done: isDone(row.id, targetId),
        };
      }),
    }));
    return { items, total };
  },

  /** A phone may hold unsent captures for a visit, so moving one cancels it and plans another. */
  async save(tx, { orgId }, input, stored) {
    const { userId, storeId, date } = input;
    const tasks = input.tasks.map(planTask);
    await checkVisit(tx, orgId, { userId, storeId, tasks }, stored);

    const [there] = await tx
      .select()
      .from(visits)
      .where(and(eq(visits.userId, userId), eq(visits.storeId, storeId), eq(visits.date, date)))
      .for('update');
    const staysPut = stored !== undefined && there?.id === stored.id;
    if (there && !staysPut && !there.archivedAt)
      throw invalidField(
        'storeId',
        'This user already visits this store on that day. Add the tasks there.',
      );
    if (there) await checkKeepsProgress(tx, there, input);
    if (stored && !staysPut) {
      checkNotStarted(stored);
      await tx.update(visits).set({ archivedAt: new Date() }).where(eq(visits.id, stored.id));
    }

    await assignPlanograms(tx, [{ storeId, tasks }]);
    const order = input.order ?? (await lastPlace(tx, input)) + 1;
    return saveRow(
      tx,
      visits,
      {
        orgId,
        userId,
        storeId,
        date,
        order,
        tasks,
        archivedAt: staysPut ? stored.archivedAt : null,
      },
      there?.id,
    );
  },

  beforeArchive: async (_tx, _admin, stored) => checkNotStarted(stored),
  beforeRestore: (tx, { orgId }, stored) => checkVisit(tx, orgId, stored),
};
