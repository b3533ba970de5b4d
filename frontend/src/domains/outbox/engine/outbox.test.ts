import { Refusal } from './ports';
import {
  FakePhone,
  failWith,
  LABELS,
  MINUTE,
  never,
  onlyFor,
  settle,
  uuid,
  VISIT,
} from './testing/fakePhone';

const serverDown = failWith(new Error('The server is down.'));

let phone: FakePhone;
beforeEach(() => {
  phone = new FakePhone();
});

describe('order', () => {
  it('keeps captures while offline and sends them oldest first on reconnecting', async () => {
    await phone.setOnline(false);
    const ids = [await phone.capture(), await phone.capture(), await phone.capture()];
    expect(phone.requests).toEqual([]);
    expect(phone.storage.size).toBe(3);

    await phone.setOnline(true);
    expect(phone.server.arrivals).toEqual(ids);
    expect([phone.items, phone.storage.size, phone.disk.size]).toEqual([[], 0, 0]);
  });

  it('keeps the order through a restart and a clock that was set back', async () => {
    await phone.setOnline(false);
    const ids = [await phone.capture(), await phone.capture()];
    phone.kill();
    phone.now -= 600 * MINUTE;
    phone.launch();
    ids.push(await phone.capture());
    await phone.setOnline(true);
    expect(phone.server.arrivals).toEqual(ids);
  });

  it('lets later items pass one that is backing off, but not those that depend on it', async () => {
    phone.faults.upload = onlyFor(uuid(1), serverDown);
    const stuck = await phone.capture();
    await phone.outbox.addSubmission(stuck, VISIT, LABELS);
    const retake = await phone.capture({ retakeOf: stuck });
    await phone.outbox.addCompletion(VISIT, LABELS);
    const elsewhere = await phone.capture({ visitId: uuid(900_001) });
    expect(phone.server.arrivals).toEqual([elsewhere]);
    expect(phone.items).toHaveLength(4);

    delete phone.faults.upload;
    await phone.wait(MINUTE);
    expect(phone.server.submitted).toEqual(new Set([stuck]));
    expect(phone.server.completed.get(VISIT)).toEqual([stuck, retake]);
    expect(phone.items).toEqual([]);
  });
});

describe('retries', () => {
  it('backs off 1, 2, 4, 8, 16, 30 and 30 minutes, then stops in error with the file kept', async () => {
    phone.faults.announce = serverDown;
    const id = await phone.capture();
    await phone.wait(1000 * MINUTE);

    const times = phone.requests.map(({ at }) => at / MINUTE);
    expect(times.slice(1).map((time, i) => time - times[i]!)).toEqual([1, 2, 4, 8, 16, 30, 30]);
    expect(phone.items).toMatchObject([
      { syncState: 'error', retryCount: 8, problem: { message: 'The server is down.' } },
    ]);
    expect(phone.holds(id)).toBe(true);
  });

  it('does not count a try during which the network went away', async () => {
    phone.faults.upload = () => {
      phone.online = false;
      throw new Error('No network.');
    };
    await phone.capture();
    await phone.wait(1000 * MINUTE);
    expect(phone.items).toMatchObject([{ syncState: 'pending', retryCount: 0 }]);
  });

  it('repeats at once a try that began before a reconnection and failed after it', async () => {
    let fail!: (error: Error) => void;
    phone.faults.upload = () => new Promise((_, reject) => (fail = reject));
    const id = await phone.capture();
    delete phone.faults.upload;
    await phone.setOnline(true);
    fail(new Error('The old connection timed out.'));
    await settle();
    expect(phone.server.arrivals).toEqual([id]);
  });

  it.each([
    ['reconnecting', () => phone.outbox.reconnected()],
    ['a manual retry', () => phone.outbox.retry(uuid(1))],
  ])('revives an item in error on %s', async (_, revive) => {
    phone.faults.announce = serverDown;
    const id = await phone.capture();
    await phone.wait(1000 * MINUTE);
    delete phone.faults.announce;
    await revive();
    await settle();
    expect(phone.server.arrivals).toEqual([id]);
  });

  it('does not wait out a backoff that a clock set back has stretched', async () => {
    phone.faults.announce = serverDown;
    const id = await phone.capture();
    delete phone.faults.announce;
    phone.now -= 24 * 60 * MINUTE;
    await phone.outbox.drain();
    expect(phone.server.arrivals).toEqual([id]);
  });

  it('sends a refused completion again once its refused capture is retried', async () => {
    phone.faults.announce = failWith(new Refusal('Not your visit.'));
    const id = await phone.capture();
    await phone.outbox.addCompletion(VISIT, LABELS);
    await settle();
    expect(phone.items.map((item) => item.syncState)).toEqual(['error', 'error']);

    delete phone.faults.announce;
    await phone.outbox.retry(id);
    await settle();
    expect(phone.server.completed.get(VISIT)).toEqual([id]);
  });
});

describe('discarding', () => {
  it('drops a capture with its file and submission, and relinks its retake', async () => {
    const first = await phone.capture();
    await phone.setOnline(false);
    const second = await phone.capture({ retakeOf: first });
    await phone.outbox.addSubmission(second, VISIT, LABELS);
    const third = await phone.capture({ retakeOf: second });
    await phone.outbox.discard(second);
    await phone.setOnline(true);

    expect(phone.server.arrivals).toEqual([first, third]);
    expect(phone.server.captures.get(third)?.capture.retakeOf).toBe(first);
    expect([phone.items, phone.storage.size, phone.disk.size]).toEqual([[], 0, 0]);
  });

  it('stops an upload under way and takes its audit off the server', async () => {
    phone.faults.upload = never;
    const id = await phone.capture();
    expect(phone.server.captures.has(id)).toBe(true);
    await phone.outbox.discard(id);
    await settle();
    expect([phone.server.captures.size, phone.storage.size, phone.disk.size]).toEqual([0, 0, 0]);
  });
});

describe('what is let in', () => {
  it.each([
    ['', 'The file is empty.'],
    ['x'.repeat(64 * 1024 + 1), 'The file is over the limit of 64 KB.'],
  ])('refuses a file that the server would refuse (%#)', async (content, message) => {
    const draft = phone.photograph({ kind: 'text', worklistId: uuid(7), skuId: uuid(8) });
    phone.disk.set(draft.uri, content);
    await expect(phone.outbox.addCapture(draft)).rejects.toThrow(message);
    expect(phone.storage.size).toBe(0);
  });

  it('leaves alone a record that it cannot read, and sends the rest', async () => {
    await phone.setOnline(false);
    const id = await phone.capture();
    const [key, record] = [...phone.storage][0]!;
    phone.storage.set(`${key}-newer`, record.replace('"version":1', '"version":2'));
    phone.storage.set(`${key}-torn`, record.slice(0, 40));
    phone.kill();
    phone.launch();
    await phone.setOnline(true);
    expect(phone.server.arrivals).toEqual([id]);
    expect([...phone.storage.keys()]).toEqual([`${key}-newer`, `${key}-torn`]);
  });
});
