import { randomUUID } from 'node:crypto';
import {
  emailSchema,
  nameSchema,
  VISIT_MAX_TASKS,
  visitOrderSchema,
  type ImportOptions,
} from '@shelf-audit/core';
import { and, eq, sql } from 'drizzle-orm';
import { memoize, uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Db } from '../../../db/connection';
import { planograms, stores, users, visits, worklists, type PlannedTask } from '../../../db/schema';
import { flatMapInTurns } from '../../../in-turns';
import {
  codeCell,
  dayCell,
  planogramColumns,
  wholeNumberCell,
  yesNoCell,
  type Columns,
} from '../../../tables';
import { assignPlanograms, planTask, targetOf, whyNotAssignable } from '../planning';
import { groupRows, indexBy, keyOf, referTo } from './lookup';
import type { Importer, Review } from './review';
import { CHAIN_HEADERS, STORE_CODE_HEADERS, storeFinder } from './stores';
import { upsertRows } from './upsert';

const columns = {
  date: { headers: ['date', 'visit date', 'planned date', 'day'], cell: z.string() },
  email: {
    headers: ['email', 'user email', 'rep email', 'email address', 'user', 'rep'],
    cell: emailSchema,
  },
  store: { headers: ['store', ...STORE_CODE_HEADERS, 'store name', 'outlet'], cell: codeCell },
  chain: { headers: CHAIN_HEADERS, cell: nameSchema, optional: true },
  planogram: planogramColumns.planogram,
  worklist: { headers: ['worklist', 'worklist name'], cell: nameSchema, optional: true },
  order: {
    headers: ['order', 'visit order', 'sequence', 'stop'],
    cell: wholeNumberCell.pipe(visitOrderSchema),
    optional: true,
  },
  required: { headers: ['required', 'mandatory'], cell: yesNoCell, optional: true },
} as const satisfies Columns;

type VisitReview = Review<typeof columns>;

/** A row, with what it names looked up. */
interface Entry {
  row: number;
  user: typeof users.$inferSelect;
  store: typeof stores.$inferSelect;
  date: string;
  order?: number;
  required?: boolean;
  targets: { type: PlannedTask['type']; targetId: string }[];
}

function dateReader(review: VisitReview, order: ImportOptions['dateOrder']) {
  const [asGiven, dayFirst] = [dayCell(order), dayCell('day-first')];
  const read = memoize((text: string) => ({
    ...asGiven.safeParse(text),
    needsOrder: !order && dayFirst.safeParse(text).success,
  }));
  return (row: number, text: string) => {
    const { data, error, needsOrder } = read(text);
    if (error && needsOrder)
      review.ask(
        'dateOrder',
        'Some dates can be read two ways. Say whether the day or the month comes first.',
      );
    return error ? review.refuse(row, 'date', error.issues[0].message) : data;
  };
}

async function readEntries(
  tx: Db,
  orgId: string,
  review: VisitReview,
  { dateOrder }: ImportOptions,
) {
  const team = indexBy(
    await tx.select().from(users).where(eq(users.orgId, orgId)),
    (user) => user.email,
  );
  const findStore = storeFinder(await tx.select().from(stores).where(eq(stores.orgId, orgId)));
  const plans = await tx
    .select({
      id: planograms.id,
      name: planograms.name,
      storeIds: planograms.storeIds,
      archivedAt: planograms.archivedAt,
    })
    .from(planograms)
    .where(eq(planograms.orgId, orgId))
    .orderBy(planograms.name);
  const lists = await tx.select().from(worklists).where(eq(worklists.orgId, orgId));
  const kinds = [
    { type: 'audit', column: 'planogram', known: indexBy(plans, (each) => each.name) },
    { type: 'dataset', column: 'worklist', known: indexBy(lists, (each) => each.name) },
  ] as const;
  const readDate = dateReader(review, dateOrder);

  const entries = await flatMapInTurns(review.table.rows, ({ row, values }): Entry[] => {
    const date = readDate(row, values.date);
    const user = referTo(
      review,
      { row, column: 'email', text: values.email, noun: 'user' },
      team.get(values.email),
    );
    const match =
      findStore({ code: values.store }) ?? findStore({ name: values.store, chain: values.chain });
    const store =
      typeof match === 'string'
        ? review.refuse(row, 'store', match)
        : referTo(review, { row, column: 'store', text: values.store, noun: 'store' }, match);
    const named = kinds.flatMap(({ type, column, known }) => {
      const text = values[column];
      return text
        ? [
            {
              type,
              targetId: referTo(review, { row, column, text, noun: column }, known.get(keyOf(text)))
                ?.id,
            },
          ]
        : [];
    });
    const targets = named.filter(
      (target): target is Entry['targets'][number] => target.targetId !== undefined,
    );
    const obstacle = user && whyNotAssignable(user, targets);
    if (obstacle) review.refuse(row, 'email', obstacle);
    return date && user && store && targets.length === named.length
      ? [{ row, user, store, date, targets, order: values.order, required: values.required }]
      : [];
  });

  const assigned = plans.flatMap(({ id, storeIds, archivedAt }) =>
    archivedAt
      ? []
      : storeIds.map((storeId) => ({ storeId, type: 'audit' as const, targetId: id })),
  );
  return {
    entries,
    auditsAt: groupRows(assigned, ({ storeId }) => storeId),
    taskNames: new Map([...plans, ...lists].map(({ id, name }) => [id, name])),
  };
}

/** A file adds tasks and never removes one, so nothing that is recorded can be lost. */
function mergeTasks(
  stored: PlannedTask[],
  entries: Pick<Entry, 'targets' | 'required'>[],
): PlannedTask[] {
  const tasks = new Map(stored.map((task) => [targetOf(task), task]));
  for (const { targets, required } of entries)
    for (const target of targets)
      tasks.set(
        target.targetId,
        planTask({ ...target, required: required ?? tasks.get(target.targetId)?.required ?? true }),
      );
  return [...tasks.values()];
}

export const visitImporter: Importer<typeof columns> = {
  columns,
  examples: [
    {
      date: '2027-01-25',
      email: 'rep@example.com',
      store: '0042',
      planogram: 'Cereal bay',
      order: '1',
      required: 'yes',
    },
  ],

  async compare(tx, orgId, review, options) {
    const { entries, auditsAt, taskNames } = await readEntries(tx, orgId, review, options);
    const dates = uniq(entries.map((entry) => entry.date));
    const onThoseDays = await tx
      .select()
      .from(visits)
      .where(
        and(
          eq(visits.orgId, orgId),
          sql`${visits.date} = any(${sql.param(dates)}::text[]::date[])`,
        ),
      );
    const known = new Map(
      onThoseDays.map((visit) => [`${visit.userId}/${visit.date}/${visit.storeId}`, visit]),
    );

    const lastPlaces = new Map<string, number>();
    const takePlace = (day: string, order = (lastPlaces.get(day) ?? 0) + 1) => {
      lastPlaces.set(day, Math.max(order, lastPlaces.get(day) ?? 0));
      return order;
    };
    for (const { userId, date, order, archivedAt } of onThoseDays)
      if (!archivedAt) takePlace(`${userId}/${date}`, order);
    for (const { user, date, order } of entries) if (order) takePlace(`${user.id}/${date}`, order);

    const inWords = ({ order, tasks }: { order: number; tasks: PlannedTask[] }) => ({
      place: order,
      tasks: tasks
        .map((task) => taskNames.get(targetOf(task)) + (task.required ? '' : ' (optional)'))
        .join(', '),
    });

    const byVisit = groupRows(entries, ({ user, date, store }) => `${user.id}/${date}/${store.id}`);
    const changed = await flatMapInTurns(byVisit, ([key, own]) => {
      const [{ row, user, store, date, required }] = own;
      const label = `${date}, ${user.name} at ${store.name}`;
      const stored = known.get(key);
      if (stored && (stored.archivedAt || stored.status === 'completed')) {
        review.note('Completed and cancelled visits are left as they are.');
        review.record(row, label, {}, {});
        return [];
      }

      const named = mergeTasks(stored?.tasks ?? [], own);
      const tasks =
        named.length > 0
          ? named
          : mergeTasks([], [{ targets: auditsAt.get(store.id) ?? [], required }]);
      if (tasks.length === 0)
        return (
          review.refuse(
            row,
            'planogram',
            `${store.name} has no planogram assigned, so the row has to name a task.`,
          ) ?? []
        );
      if (tasks.length > VISIT_MAX_TASKS)
        return (
          review.refuse(row, 'planogram', `A visit holds at most ${VISIT_MAX_TASKS} tasks.`) ?? []
        );

      const order =
        own.find((entry) => entry.order)?.order ?? stored?.order ?? takePlace(`${user.id}/${date}`);
      const visit = {
        id: stored?.id ?? randomUUID(),
        orgId,
        userId: user.id,
        storeId: store.id,
        date,
        order,
        tasks,
      };
      return review.record(row, label, inWords(visit), stored && inWords(stored)) ? [visit] : [];
    });

    return async () => {
      await upsertRows(tx, visits, changed);
      await assignPlanograms(tx, changed);
    };
  },
};
