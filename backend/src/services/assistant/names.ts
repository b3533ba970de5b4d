import type { User } from '@shelf-audit/core';
import { and, eq, exists, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { distributors, planograms, stores, territories, users, visits } from '../../db/schema';
import { visibleStores, visibleVisits } from '../permissions';
import type { Focus } from './focus';

/** A record that the user may ask about, under one of the names that people call it by. */
export interface Alias {
  alias: string;
  focus: Focus;
}

const MAX_NAME_WORDS = 8;

/** Every run of words, as typed and without the punctuation or possessive around it. */
function phrasesOf(text: string): string[] {
  const words = text.replaceAll('’', "'").split(/\s+/);
  const runs = words.flatMap((_, start) =>
    range(1, MAX_NAME_WORDS + 1).map((size) => words.slice(start, start + size).join(' ')),
  );
  const bare = runs.map((run) => run.replace(/^\p{P}+|\p{P}+$/gu, ''));
  return uniq([...runs, ...bare, ...bare.map((run) => run.replace(/'s$/, ''))]).filter(Boolean);
}

/** The user's stores, chains, territories, distributors, programs and reps that `text` names. */
export async function findAliases(db: Db, user: User, text: string): Promise<Alias[]> {
  const phrases = sql.param(phrasesOf(text));
  const isTyped = (name: SQLWrapper) =>
    sql`lower(${name}) in (select lower(unnest(${phrases}::text[])))`;
  const hasStore = (link: SQL) =>
    exists(
      db
        .select({ id: stores.id })
        .from(stores)
        .where(and(link, visibleStores(user))),
    );

  /** By its name, or by `short`, which is the name's first word unless given. */
  async function lookUp(
    kind: Focus['kind'],
    table:
      typeof stores | typeof territories | typeof distributors | typeof planograms | typeof users,
    permitted: SQL,
    short = sql<string>`split_part(${table.name}, ' ', 1)`,
  ): Promise<Alias[]> {
    const rows = await db
      .select({ id: table.id, name: table.name, short })
      .from(table)
      .where(and(eq(table.orgId, user.orgId), or(isTyped(table.name), isTyped(short)), permitted));
    // A short name that several records share stands for none of them.
    const isOwnShort = (row: (typeof rows)[number]) =>
      rows.every((other) => other === row || other.short !== row.short);
    return rows.flatMap((row) =>
      [row.name, ...(isOwnShort(row) ? [row.short] : [])].map((alias) => ({
        alias,
        focus: { kind, id: row.id, name: row.name },
      })),
    );
  }

  const worksInReach = exists(
    db
      .select({ id: visits.id })
      .from(visits)
      .innerJoin(stores, eq(stores.id, visits.storeId))
      .where(and(eq(visits.userId, users.id), visibleVisits(user))),
  );
  const [chains, ...records] = await Promise.all([
    db
      .selectDistinct({ name: stores.chain })
      .from(stores)
      .where(and(isTyped(stores.chain), visibleStores(user))),
    lookUp(
      'store',
      stores,
      visibleStores(user),
      sql`trim(replace(${stores.name}, ${stores.chain}, ''))`,
    ),
    lookUp('territory', territories, hasStore(eq(stores.territoryId, territories.id))),
    lookUp('distributor', distributors, hasStore(eq(stores.distributorId, distributors.id))),
    lookUp('program', planograms, isNull(planograms.archivedAt)),
    lookUp('rep', users, user.role === 'supervisor' ? worksInReach : eq(users.id, user.id)),
  ]);
  return [
    ...chains.map(({ name }): Alias => ({ alias: name, focus: { kind: 'chain', id: name, name } })),
    ...records.flat(),
  ];
}
