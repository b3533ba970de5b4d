import type { Receipt } from '@shelf-audit/core';
import { Refusal } from './ports';
import {
  FakePhone,
  failWith,
  LABELS,
  loseReply,
  MINUTE,
  never,
  onlyFor,
  settle,
  uuid,
  VISIT,
  type Step,
} from './testing/fakePhone';

// The faults that lie in HTTP itself (a login page, 401s) are in ../transport.test.ts.

const diskFull = failWith(new Error('No space left on device.'));

let phone: FakePhone;
beforeEach(() => {
  phone = new FakePhone();
});

async function restart(userId?: string, server?: string) {
  phone.kill();
  phone.launch(userId, server);
  await settle();
}

function expectOnlyOnServer(...ids: string[]) {
  expect(phone.server.arrivals).toEqual(ids);
  expect([phone.items, phone.storage.size, phone.disk.size]).toEqual([[], 0, 0]);
}

it.each<Partial<Receipt>>([{ sha256: '0'.repeat(64) }, { bytes: 1 }, { id: uuid(99) }])(
  'a receipt that does not match (%j) leaves the file on the phone',
  async (wrong) => {
    phone.faults.upload = (proceed) => ({ ...(proceed() as Receipt), ...wrong });
    const id = await phone.capture();
    expect(phone.holds(id)).toBe(true);
    expect(phone.items).toMatchObject([{ syncState: 'pending', retryCount: 1 }]);
  },
);

it.each(['announce', 'upload'] as const)('a lost reply to the %s doubles nothing', async (step) => {
  phone.faults[step] = loseReply;
  const id = await phone.capture();
  expect(phone.holds(id)).toBe(true);
  delete phone.faults[step];
  await phone.wait(MINUTE);
  expectOnlyOnServer(id);
});

it('a double tap queues one capture, one submission and one completion', async () => {
  await phone.setOnline(false);
  const draft = phone.photograph();
  const { outbox } = phone;
  const twice = (tap: () => Promise<void>) => Promise.all([tap(), tap()]);
  await twice(() => outbox.addCapture(draft));
  await twice(() => outbox.addSubmission(draft.capture.id, VISIT, LABELS));
  await twice(() => outbox.addCompletion(VISIT, LABELS));

  phone.online = true;
  await twice(() => outbox.drain());
  expect(phone.requests.map(({ step }) => step)).toEqual([
    'announce',
    'upload',
    'submit',
    'complete',
  ]);
});

it('a kill mid-upload is made good at the next launch', async () => {
  phone.faults.upload = never;
  const id = await phone.capture();
  expect(phone.items).toMatchObject([{ syncState: 'uploading' }]);
  delete phone.faults.upload;
  await restart();
  expectOnlyOnServer(id);
});

it.each<Step>([
  'storage.set',
  'files.keep',
  'announce',
  'upload',
  'files.remove',
  'storage.remove',
])('a kill just after %s loses nothing and leaves nothing behind', async (step) => {
  phone.faults[step] = (proceed) => {
    proceed();
    phone.kill();
  };
  const draft = phone.photograph();
  void phone.outbox.addCapture(draft);
  await settle();
  delete phone.faults[step];
  await restart();
  expectOnlyOnServer(draft.capture.id);
});

it('a capture made during an upload is sent after it', async () => {
  let finish!: () => void;
  phone.faults.upload = onlyFor(uuid(1), (proceed) =>
    new Promise<void>((resolve) => (finish = resolve)).then(proceed),
  );
  const ids = [await phone.capture(), await phone.capture()];
  expect(phone.items.map((item) => item.syncState)).toEqual(['uploading', 'pending']);
  finish();
  await settle();
  expectOnlyOnServer(...ids);
});

it('sign-out, then another user, with items waiting: each sees and sends only their own', async () => {
  phone.faults.announce = never;
  const waiting = await phone.capture();
  phone.outbox.stop();
  delete phone.faults.announce;

  phone.launch('other rep');
  const others = await phone.capture();
  await phone.wait(100 * MINUTE);
  expect([phone.server.arrivals, phone.items]).toEqual([[others], []]);

  await restart('rep', 'https://two.example');
  expect([phone.server.arrivals, phone.items]).toEqual([[others], []]);

  await restart('rep');
  expectOnlyOnServer(others, waiting);
  expect(phone.server.captures.get(waiting)?.userId).toBe('rep');
});

it('a permanent refusal is set aside with its reason and its file, and the rest go on', async () => {
  phone.faults.announce = onlyFor(uuid(1), failWith(new Refusal('This is not a picture.')));
  const refused = await phone.capture();
  const retake = await phone.capture({ retakeOf: refused });
  await phone.outbox.addCompletion(VISIT, LABELS);
  await phone.setOnline(true);
  await phone.wait(100 * MINUTE);

  expect(phone.server.completed.get(VISIT)).toEqual([retake]);
  expect(phone.requests.filter(({ subject }) => subject === refused)).toHaveLength(1);
  expect(phone.items).toMatchObject([
    {
      id: refused,
      syncState: 'error',
      problem: { message: 'This is not a picture.', refused: true },
    },
  ]);
  expect(phone.holds(refused)).toBe(true);
});

it.each(['storage.set', 'files.keep'] as const)(
  'a full disk at %s is reported, and the same photo can be saved once there is room',
  async (step) => {
    phone.faults[step] = diskFull;
    const draft = phone.photograph();
    await expect(phone.outbox.addCapture(draft)).rejects.toThrow('No space left');
    expect([phone.items, phone.storage.size]).toEqual([[], 0]);

    delete phone.faults[step];
    await phone.outbox.addCapture(draft);
    await settle();
    expectOnlyOnServer(draft.capture.id);
  },
);

it('a full disk does not stop waiting items from uploading', async () => {
  await phone.setOnline(false);
  const id = await phone.capture();
  phone.faults['storage.set'] = diskFull;
  await phone.setOnline(true);
  expectOnlyOnServer(id);
});

it('a moved documents folder is followed', async () => {
  await phone.setOnline(false);
  const id = await phone.capture();
  phone.disk.set(`/documents-2/${id}`, phone.disk.get(`/documents-1/${id}`)!);
  phone.disk.delete(`/documents-1/${id}`);
  phone.documents = '/documents-2';
  phone.online = true;
  await restart();
  expectOnlyOnServer(id);
});

it('a file that has vanished is shown as a failure, never as synced', async () => {
  await phone.setOnline(false);
  await phone.capture();
  phone.disk.clear();
  await phone.setOnline(true);
  expect(phone.items).toMatchObject([{ syncState: 'error', problem: { refused: true } }]);
});

it('local midnight far from UTC: a capture sent the next day keeps its visit and its moment', async () => {
  const capturedAt = '2027-01-06T23:59:30+13:00';
  phone.now = Date.parse(capturedAt);
  phone.faults.announce = failWith(new Error('Timed out.'));
  const id = await phone.capture({ capturedAt });
  await phone.outbox.addCompletion(VISIT, LABELS);
  delete phone.faults.announce;
  await phone.wait(MINUTE);

  expect(phone.server.captures.get(id)?.capture).toMatchObject({ visitId: VISIT, capturedAt });
  expect(phone.server.completed.get(VISIT)).toEqual([id]);
});
