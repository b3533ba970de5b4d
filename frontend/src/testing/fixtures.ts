import type { AuditSummary, Task, User, Visit } from '@shelf-audit/core';
import type { Account } from '@/services/account';
import { localDay } from '@/services/dates';

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const aUser = (changes: Partial<User> = {}): User => ({
  id: uuid(1),
  email: 'rep@test.example',
  name: 'Test Rep',
  role: 'rep',
  datasetEnabled: false,
  territoryId: uuid(2),
  distributorIds: [uuid(3)],
  orgId: uuid(4),
  orgName: 'Test Brand',
  demo: false,
  ...changes,
});

export const anAccount = (changes: Partial<Account> = {}): Account => ({
  server: 'https://audit.test',
  accessToken: 'access-0',
  refreshToken: 'refresh-0',
  user: aUser(),
  ...changes,
});

export const aTask = (changes: Partial<Task> = {}): Task => ({
  type: 'audit',
  planogramId: uuid(6),
  worklistId: null,
  required: true,
  done: false,
  auditId: null,
  ...changes,
});

export const aVisit = (changes: Partial<Visit> = {}): Visit => ({
  id: uuid(10),
  userId: uuid(1),
  storeId: uuid(5),
  date: localDay(),
  order: 1,
  status: 'planned',
  tasks: [aTask()],
  store: {
    id: uuid(5),
    name: 'Harbour Street',
    chain: 'Corner Mart',
    territoryId: uuid(2),
    distributorId: uuid(3),
    lat: 59.9,
    lng: 10.7,
    radiusM: 150,
    timeZone: 'Europe/Oslo',
  },
  planograms: [
    {
      id: uuid(6),
      name: 'Cereal bay',
      passThreshold: 80,
      items: [{ skuId: uuid(7), expectedFacings: 4, tier: 1 }],
    },
  ],
  worklists: [],
  skus: [
    {
      id: uuid(7),
      code: 'A',
      name: 'Oat Rings',
      brand: 'Test Brand',
      isOwnBrand: true,
      refImageUrl: null,
    },
  ],
  ...changes,
});

export const anAuditSummary = (changes: Partial<AuditSummary> = {}): AuditSummary => ({
  id: uuid(20),
  captureId: uuid(20),
  visitId: uuid(10),
  planogramId: uuid(6),
  planogramName: 'Cereal bay',
  passThreshold: 80,
  store: { id: uuid(5), name: 'Harbour Street', chain: 'Corner Mart' },
  distributor: { id: uuid(3), name: 'North Wholesale' },
  territory: { id: uuid(2), name: 'North' },
  rep: { id: uuid(1), name: 'Test Rep' },
  capturedAt: new Date().toISOString(),
  status: 'done',
  verdict: 'pass',
  compliancePct: 100,
  sosPct: 50,
  osaPct: 100,
  offSite: false,
  live: true,
  qualityFlags: [],
  corrected: false,
  verdictChangedByHand: false,
  reviewerId: null,
  rejectReason: null,
  replacedBy: null,
  ...changes,
});
