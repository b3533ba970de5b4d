import type { TaskInput } from '@shelf-audit/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { groupBy, union } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { planograms, stores, visits, type PlannedTask } from '../../db/schema';
import { visitStatus } from '../visit-status';
import { among, inUse } from './editing';

export const targetOf = (task: Pick<PlannedTask, 'planogramId' | 'worklistId'>): string =>
  (task.planogramId ?? task.worklistId)!;

export const planTask = ({ type, targetId, required }: TaskInput): PlannedTask => ({
  type,
  planogramId: type === 'audit' ? targetId : null,
  worklistId: type === 'dataset' ? targetId : null,
  required,
});

/** Visits that are neither started, missed nor cancelled. */
export const isUpcoming = (db: Db, orgId: string): SQL =>
  inArray(
    visits.id,
    db
      .select({ id: visits.id })
      .from(visits)
      .innerJoin(stores, eq(stores.id, visits.storeId))
      .where(
        and(
          inUse(visits, orgId),
          sql`${visits.date} >= current_date - 2`,
          eq(visitStatus(), 'planned'),
        ),
      ),
  );

export async function cancelUpcomingVisits(tx: Db, orgId: string, which: SQL): Promise<void> {
  await tx
    .update(visits)
    .set({ archivedAt: new Date() })
    .where(and(isUpcoming(tx, orgId), which));
}

/** A visit that had no other task is cancelled. */
export async function dropFromUpcomingVisits(
  tx: Db,
  orgId: string,
  target: { planogramId: string } | { worklistId: string },
): Promise<void> {
  const task = sql`${JSON.stringify(target)}::text::jsonb`;
  const holdsIt = sql`${visits.tasks} @> jsonb_build_array(${task})`;
  await cancelUpcomingVisits(
    tx,
    orgId,
    sql`${holdsIt} and jsonb_array_length(${visits.tasks}) = 1`,
  );
  await tx
    .update(visits)
    .set({
      tasks: sql`(select jsonb_agg(task order by place)
        from jsonb_array_elements(${visits.tasks}) with ordinality as listed(task, place)
        where not task @> ${task})`,
    })
    .where(and(isUpcoming(tx, orgId), holdsIt));
}

/** A planogram's program covers every store where it is audited. */
export async function assignPlanograms(
  tx: Db,
  planned: { storeId: string; tasks: PlannedTask[] }[],
): Promise<void> {
  const audits = planned.flatMap(({ storeId, tasks }) =>
    tasks.flatMap(({ planogramId }) => (planogramId ? [{ planogramId, storeId }] : [])),
  );
  const auditsOf = groupBy(audits, (audit) => audit.planogramId);
  const rows = await tx
    .select({ id: planograms.id, storeIds: planograms.storeIds })
    .from(planograms)
    .where(among(planograms.id, Object.keys(auditsOf)));
  for (const row of rows) {
    const storeIds = union(
      row.storeIds,
      auditsOf[row.id].map((audit) => audit.storeId),
    );
    if (storeIds.length > row.storeIds.length)
      await tx.update(planograms).set({ storeIds }).where(eq(planograms.id, row.id));
  }
}

/** Why this user cannot be given a visit with such tasks, if so. */
export function whyNotAssignable(
  user: { name: string; role: string; datasetEnabled: boolean },
  tasks: Pick<PlannedTask, 'type'>[],
): string | undefined {
  if (user.role === 'admin') return `${user.name} is an administrator, and cannot use the app.`;
  if (!user.datasetEnabled && tasks.some((task) => task.type === 'dataset'))
    return `${user.name} is not a dataset collector, so cannot be given a worklist.`;
}
