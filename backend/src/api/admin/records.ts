import { adminEndpoints, recordEndpoints, type RecordKind } from '@shelf-audit/core';
import { distributorKeeper, territoryKeeper } from '../../services/admin/records/groups';
import {
  getRecord,
  saveRecord,
  setArchived,
  type Keeper,
} from '../../services/admin/records/keeper';
import { planogramKeeper } from '../../services/admin/records/planograms';
import { skuKeeper } from '../../services/admin/records/skus';
import { matchingStoreIds, storeKeeper } from '../../services/admin/records/stores';
import { resetPassword, userKeeper } from '../../services/admin/records/users';
import { visitKeeper } from '../../services/admin/records/visits';
import { worklistKeeper } from '../../services/admin/records/worklists';
import { loadOverview } from '../../services/admin/overview';
import type { z } from 'zod';
import { OK, type Routes } from '../router';

type Calls = typeof recordEndpoints;

/** Room for a planogram that lists 100,000 stores. */
const bodyLimit = 5 * 2 ** 20;

const KEEPERS: {
  [Kind in RecordKind]: Keeper<
    z.output<Calls[Kind]['get']['response']>,
    z.output<Calls[Kind]['update']['body']>
  >;
} = {
  territories: territoryKeeper,
  distributors: distributorKeeper,
  users: userKeeper,
  stores: storeKeeper,
  skus: skuKeeper,
  planograms: planogramKeeper,
  worklists: worklistKeeper,
  visits: visitKeeper,
};

export const recordRoutes: Routes = (router, { db }) => {
  for (const kind of Object.keys(KEEPERS) as RecordKind[]) {
    // KEEPERS has matched each keeper to its calls, so one kind's types can stand for all.
    const [calls, keeper] = [
      recordEndpoints[kind as 'territories'],
      KEEPERS[kind as 'territories'],
    ];
    router.json(calls.list, ['admin'], ({ user, query }) => keeper.list(db, user.orgId, query));
    router.json(calls.get, ['admin'], ({ user, params }) =>
      getRecord(db, keeper, user.orgId, params.id),
    );
    router.json({ ...calls.create, bodyLimit }, ['admin'], ({ user, body }) =>
      saveRecord(db, keeper, user, body),
    );
    router.json({ ...calls.update, bodyLimit }, ['admin'], ({ user, params, body }) =>
      saveRecord(db, keeper, user, body, params.id),
    );
    router.json(calls.archive, ['admin'], ({ user, params, body }) =>
      setArchived(db, keeper, user, params.id, body.archived),
    );
  }

  router.json(adminEndpoints.overview, ['admin'], ({ user }) => loadOverview(db, user.orgId));
  router.json(adminEndpoints.matchingStores, ['admin'], ({ user, query }) =>
    matchingStoreIds(db, user.orgId, query),
  );
  router.json(adminEndpoints.resetPassword, ['admin'], async ({ user, params, body }) => {
    await resetPassword(db, user, params.id, body.password);
    return OK;
  });
};
