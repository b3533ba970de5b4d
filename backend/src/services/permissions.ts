import type { Role, User } from '@shelf-audit/core';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { audits, stores, visits } from '../db/schema';

export const FIELD_ROLES: Role[] = ['rep', 'supervisor'];
export const ALL_ROLES: Role[] = [...FIELD_ROLES, 'admin'];

/** A rep may be listed under distributors too, which grants nothing. */
export const supervisedDistributorIds = (user: User): string[] =>
  user.role === 'supervisor' ? user.distributorIds : [];

/** An administrator sees the whole organisation; anyone else, what one of `grounds` holds for. */
const within = (user: User, inOrganisation: SQL, ...grounds: SQL[]): SQL =>
  user.role === 'admin' ? inOrganisation : and(inOrganisation, or(...grounds))!;

/** A filter on `audits`: one's own, and those of one's distributors. */
export const visibleAudits = (user: User): SQL =>
  within(
    user,
    eq(audits.orgId, user.orgId),
    eq(audits.userId, user.id),
    inArray(audits.distributorId, supervisedDistributorIds(user)),
  );

/** A filter on `visits` joined with `stores`: one's own, and those to one's distributors' stores. */
export const visibleVisits = (user: User): SQL =>
  within(
    user,
    eq(visits.orgId, user.orgId),
    eq(visits.userId, user.id),
    inArray(stores.distributorId, supervisedDistributorIds(user)),
  );

/** A filter on `stores`: those that one visits, and those of one's distributors. */
export const visibleStores = (user: User): SQL =>
  within(
    user,
    eq(stores.orgId, user.orgId),
    inArray(
      stores.id,
      sql`(select own.store_id from ${visits} own where own.user_id = ${user.id})`,
    ),
    inArray(stores.distributorId, supervisedDistributorIds(user)),
  );
