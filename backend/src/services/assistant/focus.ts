import type { ChatContext, User } from '@shelf-audit/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/connection';
import { audits, planograms, stores, visits } from '../../db/schema';
import { forbidden, found } from '../../errors';
import { findAudit } from '../audits/access';
import { visibleStores, visibleVisits } from '../permissions';

/** A part of the records that a question is about. It only ever narrows what the user may see. */
export interface Focus {
  kind: 'store' | 'chain' | 'territory' | 'distributor' | 'program' | 'rep';
  /** A chain has only its name. */
  id: string;
  name: string;
}

/** What is on the user's screen. */
export interface Subject extends ChatContext {
  name: string;
  /** What "here" means. */
  focus: Focus;
}

const plansProgram = (planogramId: string): SQL =>
  sql`${visits.tasks} @> ${JSON.stringify([{ planogramId }])}::text::jsonb`;

/** A filter on `visits` joined with `stores`. */
export const visitsOf = ({ kind, id }: Focus): SQL =>
  ({
    store: eq(stores.id, id),
    chain: eq(stores.chain, id),
    territory: eq(stores.territoryId, id),
    distributor: eq(stores.distributorId, id),
    program: plansProgram(id),
    rep: eq(visits.userId, id),
  })[kind];

/** A filter on `audits`. */
export function auditsOf(db: Db, focus: Focus): SQL {
  const { kind, id } = focus;
  if (kind === 'chain' || kind === 'territory')
    return inArray(
      audits.storeId,
      db.select({ id: stores.id }).from(stores).where(visitsOf(focus)),
    );
  const { storeId, distributorId, planogramId, userId } = audits;
  return eq(
    { store: storeId, distributor: distributorId, program: planogramId, rep: userId }[kind],
    id,
  );
}

/** 404 outside the user's organisation; 403 for a record inside it that they may not see. */
export async function findSubject(
  db: Db,
  user: User,
  { contextType, contextId }: ChatContext,
): Promise<Subject> {
  const subject = (name: string, focus: Focus) => ({ contextType, contextId, name, focus });
  const permitted = <Row extends { visible: unknown }>(rows: Row[]) => {
    const row = found(rows, contextType);
    if (!row.visible) throw forbidden(`You do not have access to this ${contextType}.`);
    return row;
  };
  const store = { id: stores.id, name: stores.name };

  switch (contextType) {
    case 'audit': {
      const { audit } = await findAudit(db, user, contextId);
      const [place] = await db.select(store).from(stores).where(eq(stores.id, audit.storeId));
      return subject(`${audit.planogramName} at ${place.name}`, { kind: 'store', ...place });
    }
    case 'visit': {
      const { id, name } = permitted(
        await db
          .select({ ...store, visible: visibleVisits(user) })
          .from(visits)
          .innerJoin(stores, eq(stores.id, visits.storeId))
          .where(and(eq(visits.id, contextId), eq(visits.orgId, user.orgId))),
      );
      return subject(`Visit to ${name}`, { kind: 'store', id, name });
    }
    case 'store': {
      const { id, name } = permitted(
        await db
          .select({ ...store, visible: visibleStores(user) })
          .from(stores)
          .where(and(eq(stores.id, contextId), eq(stores.orgId, user.orgId))),
      );
      return subject(name, { kind: 'store', id, name });
    }
    case 'program': {
      // Open to the whole organisation. Its figures still come from permitted audits only.
      const own = and(eq(planograms.id, contextId), eq(planograms.orgId, user.orgId));
      const { id, name } = found(
        await db.select({ id: planograms.id, name: planograms.name }).from(planograms).where(own),
        contextType,
      );
      return subject(name, { kind: 'program', id, name });
    }
  }
}

/** "at Corner Store", "in North", "for Drinks bay". */
export const describeFocus = ({ kind, name }: Focus): string =>
  `${kind === 'store' || kind === 'chain' ? 'at' : kind === 'territory' ? 'in' : 'for'} ${name}`;
