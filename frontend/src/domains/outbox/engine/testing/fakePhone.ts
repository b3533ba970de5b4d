import type { NewCapture, Receipt } from '@shelf-audit/core';
import type { OutboxItem } from '../item';
import { Outbox, type CaptureDraft } from '../outbox';
import type { Ports } from '../ports';
import { checksumOf, FakeServer } from './fakeServer';

export const MINUTE = 60_000;
export const uuid = (n: number): string => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
export const VISIT = uuid(900_000);
export const LABELS = { title: 'Cereal bay', subtitle: 'High Street' };

/** Lets every promise that can settle do so. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));
export const never = () => new Promise<never>(() => {});

export type Step =
  | `storage.${'list' | 'set' | 'remove'}`
  | `files.${'inspect' | 'keep' | 'has' | 'remove'}`
  | 'announce'
  | 'upload'
  | 'submit'
  | 'delete'
  | 'complete';

/** Stands in the way of a step: it may fail, hang, do the step, or do it and then fail. */
export type Fault = (proceed: () => unknown, subject: string) => unknown;

/** A phone whose storage and files outlive the app, with a clock and a network that tests steer. */
export class FakePhone {
  readonly server = new FakeServer();
  readonly storage = new Map<string, string>();
  readonly disk = new Map<string, string>();
  readonly faults: Partial<Record<Step, Fault>> = {};
  readonly requests: { step: Step; subject: string; at: number }[] = [];
  documents = '/documents-1';
  online = true;
  now = Date.UTC(2027, 0, 6, 12);
  items: OutboxItem[] = [];
  outbox!: Outbox;

  private timers = new Set<{ at: number; run: () => void }>();
  private run = { alive: false };
  private photos = 0;

  constructor() {
    this.launch();
  }

  launch(userId = 'rep', server = 'https://one.example'): void {
    this.run = { alive: true };
    this.items = [];
    this.outbox = new Outbox({ userId, server }, this.ports(userId));
    void this.outbox.drain().catch(() => {});
  }

  /** Nothing that the app was doing gets any further. */
  kill(): void {
    this.run.alive = false;
    this.timers.clear();
  }

  async setOnline(online: boolean): Promise<void> {
    this.online = online;
    if (online) void this.outbox.reconnected().catch(() => {});
    await settle();
  }

  async wait(ms: number): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      await settle();
      const [timer] = [...this.timers].sort((a, b) => a.at - b.at);
      if (!timer || timer.at > end) break;
      this.timers.delete(timer);
      this.now = Math.max(this.now, timer.at);
      timer.run();
    }
    this.now = end;
  }

  /** Takes a photo into the cache folder, as the camera does. */
  photograph(fields: Partial<NewCapture> = {}): CaptureDraft {
    const id = uuid(++this.photos);
    const uri = `/cache/${id}.jpg`;
    this.disk.set(uri, `photo ${id}`);
    const capturedAt = new Date(this.now).toISOString();
    return {
      ...LABELS,
      capture: { id, kind: 'photo', visitId: VISIT, lat: 1, lng: 2, capturedAt, ...fields },
      uri,
    };
  }

  async capture(fields?: Partial<NewCapture>): Promise<string> {
    const draft = this.photograph(fields);
    await this.outbox.addCapture(draft);
    await settle();
    return draft.capture.id;
  }

  holds(id: string): boolean {
    return this.disk.has(`${this.documents}/${id}`);
  }

  private ports(userId: string): Ports {
    const { run, disk, storage, server } = this;
    const step = async <Result>(name: Step, subject: string, act: () => Result) => {
      if (!run.alive) return never();
      const fault = this.faults[name];
      const result = (async () => (fault ? fault(act, subject) : act()) as Result)();
      await result.catch(() => {});
      return run.alive ? result : never();
    };
    const request = <Result>(name: Step, subject: string, signal: AbortSignal, act: () => Result) =>
      new Promise<Result>((resolve, reject) => {
        if (!run.alive) return;
        this.requests.push({ step: name, subject, at: this.now });
        if (!this.online) return reject(new Error('No network.'));
        signal.addEventListener('abort', () => reject(new Error('Aborted.')));
        step(name, subject, act).then(resolve, reject);
      });
    const path = (name: string) => `${this.documents}/${name}`;
    const read = (uri: string) => {
      if (!disk.has(uri)) throw new Error(`No file at ${uri}.`);
      return disk.get(uri)!;
    };

    return {
      storage: {
        list: (prefix) =>
          step('storage.list', prefix, () =>
            [...storage]
              .filter(([key]) => key.startsWith(prefix))
              .map(([, value]) => value)
              .reverse(),
          ),
        set: (key, value) => step('storage.set', key, () => void storage.set(key, value)),
        remove: (key) => step('storage.remove', key, () => void storage.delete(key)),
      },
      files: {
        inspect: (uri) =>
          step('files.inspect', uri, () => ({
            sha256: checksumOf(read(uri)),
            bytes: read(uri).length,
          })),
        keep: (uri, name) =>
          step(
            'files.keep',
            name,
            () => void (disk.set(path(name), read(uri)) && disk.delete(uri)),
          ),
        has: (name) => step('files.has', name, () => disk.has(path(name))),
        remove: (name) => step('files.remove', name, () => void disk.delete(path(name))),
      },
      transport: {
        announce: (capture, signal) =>
          request('announce', capture.id, signal, () => server.announce(userId, capture)),
        upload: ({ id }, signal): Promise<Receipt> =>
          request('upload', id, signal, () => server.upload(id, read(path(id)))),
        submitAudit: (id, signal) => request('submit', id, signal, () => server.submit(id)),
        deleteAudit: (id, signal) =>
          request('delete', id, signal, () => server.captures.delete(id)),
        completeVisit: (id, signal) => request('complete', id, signal, () => server.complete(id)),
      },
      clock: {
        now: () => this.now,
        after: (ms, fire) => {
          const timer = { at: this.now + ms, run: fire };
          if (run.alive) this.timers.add(timer);
          return () => void this.timers.delete(timer);
        },
      },
      isOnline: () => this.online,
      onChange: (items) => {
        if (run === this.run) this.items = items;
      },
      onSynced: () => {},
    };
  }
}

export const failWith =
  (error: Error): Fault =>
  () => {
    throw error;
  };

export const loseReply: Fault = (proceed) => {
  proceed();
  throw new Error('The connection dropped.');
};

export const onlyFor =
  (id: string, fault: Fault): Fault =>
  (proceed, subject) =>
    subject === id ? fault(proceed, subject) : proceed();
