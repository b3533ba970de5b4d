import { countOf, type Overview } from '@shelf-audit/core';
import { and, count, eq, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Db } from '../../db/connection';
import { planograms, referencePictures, skus, stores, users, visits } from '../../db/schema';
import { inUse, type OrgTable } from './editing';
import { noPictureWarnings, sharedPictureWarnings } from './picture-warnings';
import { isUpcoming } from './planning';

const MAX_WARNINGS = 20;

async function userWarnings(db: Db, orgId: string) {
  const seeingNothing = await db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(
      and(
        inUse(users, orgId),
        eq(users.role, 'supervisor'),
        sql`cardinality(${users.distributorIds}) = 0`,
      ),
    );
  const gone = await db
    .select({ id: users.id, name: users.name, visitCount: count() })
    .from(users)
    .innerJoin(visits, eq(visits.userId, users.id))
    .where(and(eq(users.orgId, orgId), isNotNull(users.archivedAt), isUpcoming(db, orgId)))
    .groupBy(users.id);
  return [
    ...seeingNothing.map(({ id, name }) => ({
      id,
      text: `${name} supervises no distributor, so has nothing to review.`,
    })),
    ...gone.map(({ id, name, visitCount }) => ({
      id,
      text: `${name} is deactivated, and still has ${countOf(visitCount, 'upcoming visit')}.`,
    })),
  ].map((warning) => ({ ...warning, resource: 'users' as const }));
}

async function skuWarnings(db: Db, orgId: string) {
  const plans = await db
    .select({ items: planograms.items })
    .from(planograms)
    .where(inUse(planograms, orgId));
  const planned = plans.flatMap(({ items }) => items.map((item) => item.skuId));
  const warnings = [
    ...(await noPictureWarnings(db, orgId, planned)),
    ...(await sharedPictureWarnings(db, orgId)),
  ];
  return uniqBy(warnings, ({ text }) => text).map(({ skuId, text }) => ({
    id: skuId,
    text,
    resource: 'skus' as const,
  }));
}

export async function loadOverview(db: Db, orgId: string): Promise<Overview> {
  const countInUse = (table: OrgTable) => db.$count(table, inUse(table, orgId));
  const warnings = [...(await userWarnings(db, orgId)), ...(await skuWarnings(db, orgId))];
  return {
    counts: {
      skus: await countInUse(skus),
      pictures: await db.$count(
        referencePictures,
        and(eq(referencePictures.orgId, orgId), isNull(referencePictures.withdrawnAt)),
      ),
      planograms: await countInUse(planograms),
      stores: await countInUse(stores),
      reps: await db.$count(users, and(inUse(users, orgId), ne(users.role, 'admin'))),
      visits: await countInUse(visits),
    },
    warnings: warnings.slice(0, MAX_WARNINGS),
    warningCount: warnings.length,
  };
}
