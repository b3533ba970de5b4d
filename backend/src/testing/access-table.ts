import type { Audit, User } from '@shelf-audit/core';
import { PASSWORD, today, type TestOrg } from './fixtures';

/** One organisation's records. The audits and the visit are its rep's. */
interface World extends TestOrg {
  photo: Buffer;
  audit: Audit;
  submitted: Audit;
  planned: TestOrg['visit'];
  colleague: User;
  unique: string;
  newCapture(): object;
  material(): Promise<string>;
  reference(): Promise<string>;
}

interface Request {
  /** Fills the path's parameter. */
  id?: string;
  query?: Record<string, string>;
  body?: object;
}

/** The status that each caller gets. A role that is left out gets 403, and no token gets 401. */
export interface Expectation {
  request?(world: World): Request | Promise<Request>;
  /** For a route that needs no token. */
  open?: number;
  rep?: number;
  /** Another rep of the same organisation; as `rep` by default. */
  colleague?: number;
  supervisor?: number;
  admin?: number;
  /** Someone in another organisation whose role would be allowed. */
  outsider?: number;
}

const FIELD = { rep: 200, supervisor: 200, outsider: 200 };
const AUTHOR = { rep: 200, colleague: 403, outsider: 404 };
const TEAM = { ...AUTHOR, supervisor: 200 };
const ADMIN = { admin: 200, outsider: 200 };
const OWN_ADMIN = { admin: 200, outsider: 404 };

const theAudit = ({ audit }: World) => ({ id: audit.id });
const theVisit = ({ visit }: World) => ({ id: visit.id });
const theReference = async (world: World) => ({ id: await world.reference() });
const theMaterial = async (world: World) => ({ id: await world.material() });
const aboutAudit = ({ audit }: World) => ({ contextType: 'audit', contextId: audit.id });
const unknownToken = () => ({ body: { refreshToken: 'unknown' } });

/** `linked` records name others, so an outsider cannot create one from this organisation's input. */
function adminRecord(
  path: string,
  record: (world: World) => { id: string },
  input: (world: World) => object,
  linked = true,
): Record<string, Expectation> {
  const one = (world: World) => ({ id: record(world).id });
  return {
    [`GET /admin/${path}`]: ADMIN,
    [`GET /admin/${path}/:id`]: { ...OWN_ADMIN, request: one },
    [`POST /admin/${path}`]: {
      admin: 200,
      outsider: linked ? 400 : 200,
      request: (world) => ({ body: input(world) }),
    },
    [`PUT /admin/${path}/:id`]: {
      ...OWN_ADMIN,
      request: (world) => ({ ...one(world), body: input(world) }),
    },
    [`PUT /admin/${path}/:id/archived`]: {
      ...OWN_ADMIN,
      request: (world) => ({ ...one(world), body: { archived: false } }),
    },
  };
}

export const ACCESS: Record<string, Expectation> = {
  'GET /health': { open: 200 },
  'POST /auth/login': {
    open: 200,
    request: ({ rep }) => ({ body: { email: rep.email, password: PASSWORD } }),
  },
  'POST /auth/refresh': { open: 401, request: unknownToken },
  'POST /auth/logout': { open: 200, request: unknownToken },
  'GET /me': { ...FIELD, admin: 200 },

  'GET /visits': { ...FIELD, request: () => ({ query: { date: today() } }) },
  'GET /visits/:id': { ...TEAM, request: theVisit },
  'POST /visits/:id/complete': { ...AUTHOR, request: theVisit },
  'POST /captures': { ...AUTHOR, request: (world) => ({ body: world.newCapture() }) },
  'PUT /captures/:id/file': {
    ...AUTHOR,
    request: ({ audit, photo }) => ({ id: audit.id, body: photo }),
  },
  'GET /captures/:id/file': { ...TEAM, admin: 200, request: theAudit },

  'GET /audits': FIELD,
  'GET /filter-choices': FIELD,
  'GET /audits/:id': { ...TEAM, request: theAudit },
  'GET /audits/:id/preview': { ...TEAM, admin: 200, request: theAudit },
  'GET /audits/:id/overlay': { ...TEAM, admin: 200, request: theAudit },
  'DELETE /audits/:id': { ...AUTHOR, request: theAudit },
  'POST /audits/:id/submit': { ...AUTHOR, request: theAudit },
  'POST /audits/:id/retry': { ...AUTHOR, rep: 409, request: theAudit },
  'POST /audits/:id/corrections': {
    ...AUTHOR,
    supervisor: 409,
    request: ({ audit }) => ({
      id: audit.id,
      body: { edit: { action: 'remove', boxId: 1 }, seenCorrections: 0 },
    }),
  },
  'GET /review-queue': {
    supervisor: 200,
    outsider: 200,
    request: ({ distributor }) => ({ query: { distributorIds: distributor.id } }),
  },
  'POST /audits/:id/review': {
    supervisor: 200,
    outsider: 404,
    request: ({ submitted }) => ({ id: submitted.id, body: { decision: 'approve' } }),
  },

  'GET /skus': FIELD,
  'GET /references/:id/picture': { ...FIELD, ...OWN_ADMIN, request: theReference },
  'DELETE /references/:id': { ...OWN_ADMIN, request: theReference },
  'GET /worklists': { rep: 200, outsider: 200 },
  'POST /text-readings': {
    rep: 422,
    outsider: 422,
    request: () => ({ body: Buffer.from('no picture') }),
  },
  'GET /dashboard': FIELD,
  'GET /chat': { ...TEAM, request: (world) => ({ query: aboutAudit(world) }) },
  'POST /chat': {
    ...TEAM,
    request: (world) => ({ body: { ...aboutAudit(world), text: 'Why did it fail?' } }),
  },
  'GET /sample-shelves': {
    ...FIELD,
    outsider: 404,
    request: ({ planogram }) => ({ query: { planogramId: planogram.id } }),
  },
  'GET /sample-shelves/:slug': {
    rep: 404,
    supervisor: 404,
    outsider: 404,
    request: () => ({ id: 'breakfast-full' }),
  },

  ...adminRecord(
    'territories',
    ({ territory }) => territory,
    ({ unique }) => ({ name: unique }),
    false,
  ),
  ...adminRecord(
    'distributors',
    ({ distributor }) => distributor,
    ({ unique }) => ({ name: unique }),
    false,
  ),
  ...adminRecord(
    'skus',
    ({ skuA }) => skuA,
    ({ unique }) => ({ code: unique, name: 'New', isOwnBrand: true }),
    false,
  ),
  ...adminRecord(
    'users',
    ({ rep }) => rep,
    ({ rep, unique }) => ({ ...rep, email: `${unique}@test.example`, password: PASSWORD }),
  ),
  ...adminRecord(
    'stores',
    ({ store }) => store,
    ({ store, unique }) => ({ ...store, name: unique }),
  ),
  ...adminRecord(
    'planograms',
    ({ planogram }) => planogram,
    ({ planogram, unique }) => ({ ...planogram, name: unique }),
  ),
  ...adminRecord(
    'worklists',
    ({ worklist }) => worklist,
    ({ worklist, unique }) => ({ ...worklist, name: unique }),
  ),
  ...adminRecord(
    'visits',
    ({ planned }) => planned,
    ({ planned, planogram }) => ({
      ...planned,
      date: '2099-01-01',
      tasks: [{ type: 'audit', targetId: planogram.id }],
    }),
  ),
  'GET /admin/overview': ADMIN,
  'GET /admin/store-ids': ADMIN,
  'PUT /admin/users/:id/password': {
    ...OWN_ADMIN,
    request: ({ rep }) => ({ id: rep.id, body: { password: PASSWORD } }),
  },
  'POST /admin/pictures': {
    ...OWN_ADMIN,
    request: ({ skuA, photo }) => ({ query: { skuId: skuA.id, path: 'a.jpg' }, body: photo }),
  },
  'GET /admin/dataset-captures': { ...ADMIN, request: theMaterial },
  'GET /admin/dataset-captures/:id/picture': { ...OWN_ADMIN, request: theMaterial },
  'POST /admin/dataset-captures/:id/accept': { ...OWN_ADMIN, request: theMaterial },
  'GET /admin/worklists/:id/material.zip': {
    ...OWN_ADMIN,
    request: ({ worklist }) => ({ id: worklist.id }),
  },
  'POST /admin/imports/:kind': {
    ...ADMIN,
    request: () => ({ id: 'skus', body: Buffer.from('code,name\nA,Renamed\n') }),
  },
  'GET /admin/templates/:kind': { ...ADMIN, request: () => ({ id: 'skus' }) },
  'GET /admin/audits': ADMIN,
  'GET /admin/exports/audits.csv': ADMIN,
  'GET /admin/exports/audit-lines.csv': ADMIN,
};
