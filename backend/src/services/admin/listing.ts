import type { RecordFilter, RecordQuery } from '@shelf-audit/core';
import {
  and,
  asc,
  desc,
  eq,
  gte,
  ilike,
  isNotNull,
  isNull,
  lte,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgSelect } from 'drizzle-orm/pg-core';
import { containing } from '../skus';
import { among, type OrgTable } from './editing';

export interface Page<Item> {
  items: Item[];
  total: number;
}

type Sortable = PgColumn | SQL;

/** Every word is in one of the columns. */
export const matching = (q: string | undefined, columns: PgColumn[]): SQL | undefined =>
  q
    ? and(
        ...q
          .split(/\s+/)
          .map((word) => or(...columns.map((column) => ilike(column, containing(word))))),
      )
    : undefined;

export const equalIfGiven = (column: PgColumn, value: string | undefined): SQL | undefined =>
  value === undefined ? undefined : eq(column, value);

export const withinDays = (column: PgColumn, { from, to }: RecordFilter): SQL | undefined =>
  and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);

/** The organisation's records that are asked for by id, or else those in use or those archived. */
export const inScope = (table: OrgTable, orgId: string, { ids, archived }: RecordFilter): SQL =>
  and(
    eq(table.orgId, orgId),
    ids ? among(table.id, ids) : (archived ? isNotNull : isNull)(table.archivedAt),
  )!;

export const byText = (column: PgColumn): SQL => sql`lower(${column})`;

/** Sorts by one of `sorts`, the first by default, then by `ties`, which end in a unique column. */
export function onePage<Select extends PgSelect>(
  select: Select,
  query: RecordQuery,
  sorts: Record<string, Sortable | Sortable[]>,
  ties: Sortable[],
): Select {
  const chosen =
    query.sort && Object.hasOwn(sorts, query.sort) ? sorts[query.sort] : Object.values(sorts)[0];
  return select
    .orderBy(...[chosen].flat().map(query.order === 'DESC' ? desc : asc), ...ties)
    .limit(query.perPage)
    .offset((query.page - 1) * query.perPage);
}

export const flagArchived = <Row extends { archivedAt: Date | null }>({
  archivedAt,
  ...row
}: Row) => ({ ...row, archived: archivedAt !== null });
