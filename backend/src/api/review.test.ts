import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { makeAudit, makeOrg, startTestServer, type TestOrg, type TestServer } from '../testing';

let server: TestServer;
let org: TestOrg;

beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (org = await makeOrg(server.ctx.db)));
afterAll(() => server.close());

const APPROVE = { decision: 'approve' };
const REJECT = { decision: 'reject', reason: 'Wrong bay' };

const review = ({ id }, decision, user = org.supervisor) =>
  server.call(user, `POST /audits/${id}/review`, decision);
const queue = async (query = '', user = org.supervisor) =>
  (await server.call(user, `GET /review-queue?${query}`)).json().items.map(({ id }) => id);

async function submittedElsewhere() {
  const distributor = await org.addDistributor('Second Distributor');
  const territory = await org.addTerritory('South');
  const store = await org.addStore({ distributorId: distributor.id, territoryId: territory.id });
  const visit = await org.addVisit({ storeId: store.id });
  return makeAudit(server, org, { visitId: visit.id, shelf: 'A', submit: true });
}

it('check 9: filters the queue by distributor, and refuses a rejection with no reason', async () => {
  const first = await makeAudit(server, org, { submit: true });
  const second = await submittedElsewhere();
  await makeAudit(server, org);
  const distributorIds = [first.distributor.id, second.distributor.id];
  const both = await org.addUser({ role: 'supervisor', distributorIds });

  expect(await queue('', both)).toEqual([second.id, first.id]);
  expect(await queue(`distributorIds=${distributorIds}`, both)).toHaveLength(2);
  expect(await queue(`distributorIds=${first.distributor.id}`, both)).toEqual([first.id]);
  expect(await queue(`territoryId=${second.territory.id}`, both)).toEqual([second.id]);
  expect(await queue('verdict=pass', both)).toEqual([first.id]);

  for (const reason of [undefined, '  ']) {
    const reply = await review(first, { decision: 'reject', reason }, both);
    expect([reply.statusCode, reply.json().message]).toEqual([400, 'Give a reason for rejecting.']);
  }
});

it("keeps another distributor's audit from a supervisor, by list, id and photo", async () => {
  const audit = await submittedElsewhere();
  expect(await queue(`distributorIds=${audit.distributor.id}`)).toEqual([]);
  const { originalUrl, previewUrl, overlayUrl } = audit.photo;
  for (const url of [
    `/audits/${audit.id}`,
    `/visits/${audit.visitId}`,
    originalUrl,
    previewUrl,
    overlayUrl,
  ])
    expect((await server.call(org.supervisor, `GET ${url}`)).statusCode, url).toBe(403);
  expect((await review(audit, APPROVE)).statusCode).toBe(403);
  expect((await server.call(org.supervisor, 'GET /filter-choices')).json()).toMatchObject({
    distributors: [{ id: org.distributor.id }],
    territories: [{ id: org.territory.id }],
  });
});

it("gives a rep who is listed under a distributor no sight of colleagues' audits", async () => {
  const audit = await makeAudit(server, org, { submit: true });
  const colleague = await org.addUser({ distributorIds: [org.distributor.id] });
  expect((await server.call(colleague, `GET /audits/${audit.id}`)).statusCode).toBe(403);
});

it('lets nobody review their own audit', async () => {
  const own = await makeAudit(server, org, { by: org.supervisor, submit: true });
  expect(own.can).toMatchObject({ review: false, correct: false });
  expect(await queue()).toEqual([]);
  expect((await review(own, APPROVE)).statusCode).toBe(403);
});

it('refuses an audit that is not submitted', async () => {
  expect((await review(await makeAudit(server, org), APPROVE)).json().code).toBe('not_submitted');
});

it('returns a rejected audit to its rep, with the reason', async () => {
  const audit = await makeAudit(server, org, { submit: true });
  await review(audit, REJECT);
  expect((await review(audit, REJECT)).statusCode).toBe(200);
  expect(await queue()).toEqual([]);
  expect((await server.call(org.rep, `GET /audits/${audit.id}`)).json()).toMatchObject({
    status: 'rejected',
    rejectReason: 'Wrong bay',
    reviewerName: org.supervisor.name,
    can: { retake: true, submit: false, delete: false },
  });
});

it('lets one of two simultaneous reviewers win, and tells the other', async () => {
  const other = await org.addUser({
    role: 'supervisor',
    name: 'Other',
    distributorIds: [org.distributor.id],
  });
  const audit = await makeAudit(server, org, { submit: true });
  const replies = await Promise.all([review(audit, APPROVE), review(audit, REJECT, other)]);
  const [won, lost] = replies.sort((a, b) => a.statusCode - b.statusCode);
  expect([won.statusCode, lost.statusCode]).toEqual([200, 409]);
  const { reviewerName, status } = won.json();
  expect(lost.json().message).toBe(`${reviewerName} has already ${status} this audit.`);
});

it('shows the off-site, quality and corrected marks in the queue', async () => {
  const { id } = await makeAudit(server, org, { lat: 60, qualityFlags: ['blur'], shelf: 'AAAA?' });
  const edit = { action: 'rename', boxId: 5, skuId: org.skuB.id };
  await server.call(org.rep, `POST /audits/${id}/corrections`, { edit, seenCorrections: 0 });
  await server.call(org.rep, `POST /audits/${id}/submit`);
  expect((await server.call(org.supervisor, 'GET /review-queue')).json().items).toMatchObject([
    { id, offSite: true, qualityFlags: ['blur'], corrected: true, verdictChangedByHand: true },
  ]);
});
