import type { User } from '@shelf-audit/core';
import { and, eq, exists, isNull, sql, type Column } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { distributors, planograms, stores, territories, users, visits } from '../../db/schema';
import { visibleStores, visibleVisits } from '../permissions';
import type { Focus } from './focus';

/** A record that the user may ask about, under one of the names that people call it by. */
export interface Alias {
  alias: string;
  focus: Focus;
}

const named = (
  kind: Focus['kind'],
  { id, name }: { id: string; name: string },
  alias = name,
): Alias => ({
  alias,
  focus: { kind, id, name },
});

/** The user's stores, chains, territories, distributors, programs and reps that `text` may name. */
export async function findAliases(db: Db, user: User, text: string): Promise<Alias[]> {
  const pieces = text.toLowerCase().match(/[\p{L}\d]{3,}/gu) ?? [];
  // A rough sieve, so that thousands of stores need not be fetched. The caller matches exactly.
  const sharesWord = (...columns: Column[]) =>
    sql`regexp_split_to_array(lower(concat_ws(' ', ${sql.join(columns, sql`, `)})), '[[:space:][:punct:]]+') && ${sql.param(pieces)}::text[]`;

  const [places, programs, people] = await Promise.all([
    db
      .select({
        store: { id: stores.id, name: stores.name },
        chain: stores.chain,
        territory: { id: territories.id, name: territories.name },
        distributor: { id: distributors.id, name: distributors.name },
      })
      .from(stores)
      .innerJoin(territories, eq(territories.id, stores.territoryId))
      .innerJoin(distributors, eq(distributors.id, stores.distributorId))
      .where(
        and(
          visibleStores(user),
          sharesWord(stores.name, stores.chain, territories.name, distributors.name),
        ),
      ),
    db
      .select({ id: planograms.id, name: planograms.name })
      .from(planograms)
      .where(
        and(
          eq(planograms.orgId, user.orgId),
          isNull(planograms.archivedAt),
          sharesWord(planograms.name),
        ),
      ),
    db
      .select({ id: users.id, name: users.name })
      .from(users)
      .where(
        and(
          eq(users.orgId, user.orgId),
          sharesWord(users.name),
          exists(
            db
              .select({ id: visits.id })
              .from(visits)
              .innerJoin(stores, eq(stores.id, visits.storeId))
              .where(and(eq(visits.userId, users.id), visibleVisits(user))),
          ),
        ),
      ),
  ]);

  const firstWord = ({ name }: { name: string }) => name.split(' ')[0];
  const aliases = [
    ...places.flatMap(({ store, chain, territory, distributor }) => [
      named('store', store),
      named('store', store, store.name.replace(chain, '')),
      named('chain', { id: chain, name: chain }),
      named('territory', territory),
      named('distributor', distributor),
      named('distributor', distributor, firstWord(distributor)),
    ]),
    ...programs.flatMap((program) => [
      named('program', program),
      named('program', program, firstWord(program)),
    ]),
    ...people.flatMap((person) => [named('rep', person), named('rep', person, firstWord(person))]),
  ];
  return uniqBy(aliases, ({ alias, focus }) => `${alias}/${focus.id}`);
}
