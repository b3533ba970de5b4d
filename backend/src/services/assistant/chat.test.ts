import type { ChatContext, User } from '@shelf-audit/core';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  makeAudit,
  makeOrg,
  startTestServer,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../../testing';
import { pretendItIs } from '../../testing/clock';

const WEDNESDAY = '2026-03-11';

let server: TestServer;
let org: TestOrg;
let context: ChatContext;

beforeAll(async () => {
  pretendItIs(`${WEDNESDAY}T12:00Z`);
  server = await startTestServer();
});
afterAll(async () => {
  await server.close();
  vi.useRealTimers();
});
beforeEach(async () => {
  org = await makeOrg(server.ctx.db);
  context = { contextType: 'store', contextId: org.store.id };
});

const post = (text: string, user: User) => server.call(user, 'POST /chat', { ...context, text });
const ask = async (text: string, user = org.rep): Promise<{ topic: string; text: string }> =>
  (await post(text, user)).json();
const thread = (user: User) => server.call(user, `GET /chat?${new URLSearchParams(context)}`);

async function auditOn(date: string, shelf: string, storeId = org.store.id, by = org.rep) {
  const visit = await org.addVisit({ date, storeId, userId: by.id, status: 'completed' });
  return makeAudit(server, org, { shelf, by, visitId: visit.id, capturedAt: `${date}T09:00:00Z` });
}

describe('remaining visits', () => {
  it('lists what is left in order, and follows up on another day', async () => {
    const [second, third] = [
      await org.addStore({ name: 'Hill Shop' }),
      await org.addStore({ name: 'Pier Kiosk' }),
    ];
    await org.addVisit({ storeId: second.id, order: 2, status: 'in_progress' });
    await org.addVisit({ storeId: third.id, order: 3, status: 'completed' });
    await org.addVisit({ order: 4, archivedAt: new Date() });
    await org.addVisit({ storeId: third.id, date: '2026-03-12' });
    await org.addVisit({ storeId: third.id, date: '2026-03-10' });

    expect(await ask('how mny vists are lfet?')).toMatchObject({
      topic: 'remaining_visits',
      text: 'You have 2 visits left today:\n• Corner Store\n• Hill Shop (in progress)\n1 of 3 completed.',
    });
    expect((await ask('what about tomorrow?')).text).toBe(
      'You have 1 visit left tomorrow:\n• Pier Kiosk',
    );
    expect((await ask('and the day after')).text).toBe(
      'You have no visits scheduled on Fri 13 Mar.',
    );
    expect((await ask('and yesterday')).text).toBe(
      'You had 1 visit yesterday: 0 completed, 1 missed.',
    );
  });

  it('counts a supervisor’s team within their distributors, and a rep’s own only', async () => {
    const colleague = await org.addUser();
    const outside = await org.addStore({ distributorId: (await org.addDistributor('Other')).id });
    await org.addVisit({ userId: colleague.id });
    await org.addVisit({ userId: colleague.id, storeId: outside.id });

    expect((await ask('visits left today?', org.supervisor)).text).toMatch(
      /^Your team has 2 visits left.*\n• Corner Store \(Test rep\)/,
    );
    expect((await ask('how many visits does the team have left')).text).toMatch(
      /^You have 1 visit left/,
    );
  });

  it('says how many of them are for the program on screen', async () => {
    const other = await org.addPlanogram({ name: 'End cap' });
    await org.addVisit({
      tasks: [{ type: 'audit', planogramId: other.id, worklistId: null, required: true }],
    });
    context = { contextType: 'program', contextId: other.id };
    expect((await ask('remaining visits')).text).toMatch(
      /2 visits left[^]*End cap is a task in 1 of them/,
    );
  });
});

describe('compliance averages', () => {
  beforeEach(async () => {
    const far = await org.addStore({ name: 'Bigmart Harbourside', chain: 'Bigmart' });
    await auditOn('2026-03-09', 'AAAABB');
    await auditOn('2026-03-10', 'AAB', far.id);
    await auditOn('2026-03-08', 'AAAA');
  });

  it('gives the week from Monday, with the store on screen, and follows up', async () => {
    expect(await ask("what's my weekly avarage")).toMatchObject({
      topic: 'compliance_average',
      text: 'Your average compliance this week (9 Mar to 15 Mar) is 75.0%, from 2 audits (1 passed).\nCorner Store: 100.0%, from 1 audit (1 passed).',
    });
    await ask('thanks');
    expect(await ask('and last week?')).toMatchObject({
      topic: 'compliance_average',
      text: 'Your average compliance last week (2 Mar to 8 Mar) was 66.7%, from 1 audit (0 passed).',
    });
    const { text } = await ask('and the week before that');
    expect(text).toBe(
      'I have no data for that: there are no scored audits from 23 Feb to 1 Mar in your records.',
    );
  });

  it('narrows to a place that the question names, and keeps it in a follow-up', async () => {
    expect((await ask('average at bigmart?')).text).toMatch(/at Bigmart this week .* 50\.0%/);
    expect((await ask('and last week')).text).toMatch(/no scored audits at Bigmart last week/);
    expect((await ask('what about here')).text).toMatch(/at Corner Store last week .* 66\.7%/);
    expect((await ask('how is harbourside doing')).text).toMatch(
      /at Bigmart Harbourside this week/,
    );
  });

  it('gives both weeks of a comparison', async () => {
    expect((await ask('am I doing better than last week?')).text).toMatch(/75\.0%[^]*66\.7%/);
  });

  it('gives no figure for a name that it does not know', async () => {
    await ask('my average');
    expect((await ask('and riverside?')).text).not.toMatch(/\d/);
    expect((await ask('What is my average at Megastore?')).text).toBe(
      'I have no data for that: "Megastore" is not a name in your records.',
    );
  });

  it('leaves out what the asker may not see', async () => {
    const colleague = await org.addUser({ name: 'Second Rep' });
    const outside = await org.addStore({
      name: 'Hidden Depot',
      distributorId: (await org.addDistributor('Other')).id,
    });
    await auditOn('2026-03-10', 'A', outside.id, colleague);
    await auditOn('2026-03-10', 'AAB', org.store.id, colleague);

    expect((await ask('overall average')).text).toContain('75.0%, from 2 audits');
    expect((await ask('overall average', org.supervisor)).text).toContain('66.7%, from 3 audits');
    expect((await ask('How is Second Rep doing?', org.supervisor)).text).toContain(
      '50.0%, from 1 audit',
    );
    expect((await ask('How is Second Rep doing?')).text).not.toMatch(/\d/);
    expect((await ask('average at Hidden Depot', org.supervisor)).text).toMatch(/^I have no data/);
    expect((await ask('Why did Hidden Depot fail?', org.supervisor)).text).toMatch(
      /^I have no data/,
    );
  });
});

describe('audit reasons', () => {
  const openAudit = (id: string) => (context = { contextType: 'audit', contextId: id });

  it('check 11: names the missing and short SKUs', async () => {
    openAudit((await makeAudit(server, org, { shelf: 'AAA' })).id);
    expect(await ask('Why did it fail?')).toMatchObject({
      topic: 'audit_reasons',
      text: 'This audit failed: compliance is 50.0%, below the 80% needed.\n• Product B is missing: 0 of 2 facings\n• Product A is short: 3 of 4 facings',
    });
  });

  it('does not agree that a passed or unscored audit failed', async () => {
    openAudit((await makeAudit(server, org)).id);
    expect((await ask('why did it fail')).text).toMatch(/^This audit passed, with 100.0%/);
    openAudit(await uploadPhoto(server, org));
    expect((await ask('why did it fail')).text).toMatch(/no result yet/);
  });

  it('gives the reviewer’s reason', async () => {
    const { id } = await makeAudit(server, org, { submit: true });
    await server.call(org.supervisor, `POST /audits/${id}/review`, {
      decision: 'reject',
      reason: 'Wrong bay',
    });
    openAudit(id);
    expect((await ask('why was this rejected')).text).toContain(
      'The reviewer rejected it: Wrong bay',
    );
  });

  it('finds the last failure of a store or visit', async () => {
    expect((await ask('why did this store fail')).text).toMatch(/^I have no data/);
    const failed = await auditOn('2026-03-09', 'AAAA');
    await auditOn('2026-03-10', 'AAAABB');
    expect((await ask('why did this store fail')).text).toMatch(
      /on Mon 9 Mar failed[^]*Product B is missing[^]*Since then: .* yesterday passed/,
    );
    context = { contextType: 'visit', contextId: failed.visitId };
    expect((await ask('what went wrong')).text).toMatch(/^Main bay failed[^]*Product B is missing/);
  });
});

describe('the thread', () => {
  it('is kept in order, for its owner and context only', async () => {
    await ask('hello');
    await ask('<b>visits left</b>');
    const { contextName, messages } = (await thread(org.rep)).json();
    expect(contextName).toBe('Corner Store');
    expect(messages).toMatchObject([
      { role: 'user', text: 'hello' },
      { role: 'assistant' },
      { role: 'user', text: '<b>visits left</b>' },
      { role: 'assistant' },
    ]);
    expect((await thread(org.supervisor)).json().messages).toEqual([]);
    context = { contextType: 'visit', contextId: org.visit.id };
    expect((await thread(org.rep)).json().messages).toEqual([]);
  });

  it.each(['What will the weather be?', 'and last week?', '???', '今日は'])(
    'gives no figure for "%s"',
    async (text) => {
      expect(await ask(text)).toMatchObject({
        topic: 'unsupported',
        text: expect.not.stringMatching(/\d/),
      });
    },
  );

  it('is refused for a record that the user may not see', async () => {
    const audit = await makeAudit(server, org);
    const colleague = await org.addUser();
    const stranger = (await makeOrg(server.ctx.db)).supervisor;
    const ids = {
      store: org.store.id,
      visit: org.visit.id,
      audit: audit.id,
      program: org.planogram.id,
    };
    for (const contextType of ['store', 'visit', 'audit', 'program'] as const) {
      context = { contextType, contextId: ids[contextType] };
      const status = async (user: User) => [
        (await thread(user)).statusCode,
        (await post('why?', user)).statusCode,
      ];
      expect(await status(stranger)).toEqual([404, 404]);
      expect(await status(colleague)).toEqual(contextType === 'program' ? [200, 200] : [403, 403]);
    }
  });
});
