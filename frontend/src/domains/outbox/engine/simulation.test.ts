import type { Receipt } from '@shelf-audit/core';
import { groupBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { Refusal } from './ports';
import {
  FakePhone,
  LABELS,
  loseReply,
  MINUTE,
  settle,
  uuid,
  type Fault,
} from './testing/fakePhone';

const USERS = ['rep', 'other rep'];

/** A working life of two reps on one phone, with every fault striking at random. */
async function simulate(seed: number, captures: number) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const chance = (share: number) => random() < share;
  const phone = new FakePhone();
  const struck = new Map<string, number>();
  let user = USERS[0]!;
  let killed = false;

  const strikes = (name: string, share: number) =>
    chance(share) && Boolean(struck.set(name, (struck.get(name) ?? 0) + 1));
  const mayKill: Fault = (proceed) => {
    if (!strikes('kill', 0.01)) return proceed();
    try {
      if (chance(0.5)) proceed();
    } finally {
      phone.kill();
      killed = true;
    }
  };
  const disk: Fault = (proceed, subject) => {
    if (strikes('full disk', 0.03)) throw new Error('No space left on device.');
    return mayKill(proceed, subject);
  };
  const network: Fault = (proceed, subject) => {
    if (strikes('no answer', 0.15)) throw new Error('Timed out.');
    if (strikes('refusal', 0.01)) throw new Refusal('Not now.');
    return (strikes('lost reply', 0.1) ? loseReply : mayKill)(proceed, subject);
  };
  Object.assign(phone.faults, {
    'storage.set': disk,
    'storage.remove': mayKill,
    'files.keep': disk,
    'files.remove': mayKill,
    announce: network,
    submit: network,
    complete: network,
    upload: (proceed: () => unknown, id: string) =>
      strikes('false receipt', 0.05)
        ? ({ id, sha256: '0'.repeat(64), bytes: 0, remoteUrl: '', auditId: id } satisfies Receipt)
        : network(proceed, id),
  });

  /** Like a user, repeats an action until the app says that it is saved. */
  async function insist(action: () => Promise<void>) {
    for (let saved = false; !saved;) {
      if (killed) phone.launch(user);
      killed = false;
      for (let taps = strikes('double tap', 0.05) ? 2 : 1; taps > 0; taps--)
        action().then(
          () => (saved = true),
          () => {},
        );
      await settle();
    }
  }

  const made: { id: string; user: string; visitId: string }[] = [];
  const submitted = new Set<string>();
  const safe = (id: string) => phone.holds(id) || phone.server.captures.get(id)?.content;

  for (let visit = 0; made.length < captures; visit++) {
    const visitId = uuid(900_000 + visit);
    for (let shots = 1 + Math.floor(random() * 4); shots > 0 && made.length < captures; shots--) {
      const draft = phone.photograph({ visitId });
      const { id } = draft.capture;
      // After a kill, a photo that the relaunched app lists or has sent is not taken again.
      await insist(() =>
        phone.outbox
          .addCapture(draft)
          .catch((error) => (safe(id) ? undefined : Promise.reject(error))),
      );
      made.push({ id, user, visitId });
      if (chance(0.3)) {
        await insist(() => phone.outbox.addSubmission(id, visitId, LABELS));
        submitted.add(id);
      }
      if (chance(0.1)) await phone.setOnline(!phone.online);
      await phone.wait(random() * 3 * MINUTE);
    }
    await insist(() => phone.outbox.addCompletion(visitId, LABELS));
    if (strikes('other user', 0.1)) {
      phone.outbox.stop();
      user = USERS[1 - USERS.indexOf(user)]!;
      phone.launch(user);
    }
    expect(made.filter(({ id }) => !safe(id))).toEqual([]);
  }

  // The faults end, and each rep signs in and retries what was refused.
  for (const step of Object.keys(phone.faults))
    delete phone.faults[step as keyof typeof phone.faults];
  for (const name of USERS) {
    phone.kill();
    phone.launch(name);
    await phone.setOnline(true);
    for (const { id } of phone.items) await phone.outbox.retry(id);
    await settle();
  }

  const { server } = phone;
  expect([...server.arrivals].sort()).toEqual(made.map(({ id }) => id));
  expect(made.map(({ id }) => server.captures.get(id))).toMatchObject(
    made.map(({ id, user: userId }) => ({ userId, content: `photo ${id}` })),
  );
  expect(server.submitted).toEqual(submitted);
  expect([...server.completed.keys()].sort()).toEqual(
    Object.keys(groupBy(made, (shot) => shot.visitId)),
  );
  expect([phone.storage.size, phone.disk.size]).toEqual([0, 0]);
  return struck;
}

it('loses none and doubles none of 1,000 captures under faults', async () => {
  const struck = await simulate(20270106, 1000);
  expect(struck.size).toBe(8);
  expect(Math.min(...struck.values())).toBeGreaterThan(20);
}, 120_000);

it('holds for any seed', async () => {
  const seeds = fc.integer({ min: 1, max: 2 ** 31 - 2 });
  await fc.assert(
    fc.asyncProperty(seeds, async (seed) => void (await simulate(seed, 25))),
    { seed: 1, numRuns: 40 },
  );
}, 120_000);
