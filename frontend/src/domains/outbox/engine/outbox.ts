import { LIMITS, newCaptureSchema } from '@shelf-audit/core';
import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { z } from 'zod';
import { Courier } from './courier';
import { secureFile } from './deliver';
import {
  completionId,
  deletionId,
  isCapture,
  isRefused,
  submissionId,
  UNTRIED,
  type CaptureItem,
  type Labels,
  type OutboxItem,
} from './item';
import { Ledger } from './ledger';
import { Refusal, type Owner, type Ports } from './ports';
import { follows } from './schedule';

export interface CaptureDraft extends Labels {
  capture: Omit<z.input<typeof newCaptureSchema>, 'sha256'>;
  /** Where the file is now. Adding it moves it. */
  uri: string;
}

const inWords = (bytes: number) =>
  bytes < 2 ** 20 ? `${bytes / 2 ** 10} KB` : `${bytes / 2 ** 20} MB`;

/** One user's unsent work for one server. Adding resolves once the work is safe on the device. */
export class Outbox {
  private readonly ledger: Ledger;
  private readonly courier: Courier;
  private readonly edits = new Mutex();
  private loaded = false;

  constructor(
    owner: Owner,
    private readonly ports: Ports,
  ) {
    this.ledger = new Ledger(owner, ports.storage, ports.onChange);
    this.courier = new Courier(this.ledger, ports);
  }

  addCapture({ capture: fields, uri, ...labels }: CaptureDraft): Promise<void> {
    const { files } = this.ports;
    return this.edit(async () => {
      const repeated = this.ledger.find(fields.id);
      if (repeated && isCapture(repeated)) return secureFile(repeated, files);

      const { sha256, bytes } = await files.inspect(uri);
      const limit = LIMITS.fileBytes[fields.kind];
      if (bytes === 0) throw new Refusal('The file is empty.');
      if (bytes > limit) throw new Refusal(`The file is over the limit of ${inWords(limit)}.`);

      const capture = newCaptureSchema.parse({ ...fields, sha256 });
      const item: CaptureItem = {
        ...this.newItem(capture.id, labels, capture.visitId),
        type: 'capture',
        capture,
        file: { sourceUri: uri, bytes },
        announced: false,
      };
      // The record goes first, so that a kill leaves no file that nothing points to.
      await this.ledger.add(item, () => files.keep(uri, item.id));
    });
  }

  addSubmission(auditId: string, visitId: string, labels: Labels): Promise<void> {
    return this.edit(() =>
      this.addOnce({
        ...this.newItem(submissionId(auditId), labels, visitId),
        type: 'submission',
        auditId,
      }),
    );
  }

  addCompletion(visitId: string, labels: Labels): Promise<void> {
    return this.edit(() =>
      this.addOnce({ ...this.newItem(completionId(visitId), labels, visitId), type: 'completion' }),
    );
  }

  /** Gives the item, and whatever failed for want of it, a fresh set of tries. */
  retry(id: string): Promise<void> {
    return this.edit(async () => {
      const item = this.ledger.find(id);
      if (!item) return;
      await this.revive((other) => other.id === id || follows(other, item));
    });
  }

  /** Drops an item at the user's wish, with its file and its submission. */
  discard(id: string): Promise<void> {
    return this.edit(async () => {
      const item = this.ledger.find(id);
      if (!item) return;
      if (isCapture(item)) await this.discardCapture(item);
      else await this.drop(id);
    });
  }

  /** Ends every backoff, and revives the items that had used up their tries. */
  reconnected(): Promise<void> {
    this.courier.excuseCurrentTry();
    return this.edit(async () => {
      await this.revive((item) => item.syncState === 'error' && !isRefused(item));
      const backingOff = this.ledger.items.filter((item) => item.nextTryAt !== null);
      await Promise.all(backingOff.map(({ id }) => this.ledger.update(id, { nextTryAt: null })));
    });
  }

  /** Resolves when nothing more can be sent now. */
  async drain(): Promise<void> {
    await this.edit(async () => {});
    await this.courier.drain();
  }

  /** Sends nothing more. The items stay stored for their owner. */
  stop(): void {
    this.courier.stop();
  }

  /** Edits run one at a time on a loaded ledger, and each is followed by a round of sending. */
  private async edit(change: () => Promise<void>): Promise<void> {
    await this.edits.runExclusive(async () => {
      if (!this.loaded) await this.load();
      await change();
    });
    void this.courier.drain();
  }

  private async load(): Promise<void> {
    const { files, onChange } = this.ports;
    const items = await this.ledger.load();
    // A file that is gone shows as a failure when its item is sent.
    for (const item of items.filter(isCapture))
      if (!item.announced) await secureFile(item, files).catch(noop);
    this.loaded = true;
    onChange(items);
  }

  private newItem<VisitId>(id: string, { title, subtitle }: Labels, visitId: VisitId) {
    const order = this.ledger.nextOrder();
    return { version: 1, id, order, title, subtitle, visitId, ...UNTRIED } as const;
  }

  /** Asking again for something that failed puts it at the back, behind the work done since. */
  private async addOnce(item: OutboxItem): Promise<void> {
    const earlier = this.ledger.find(item.id);
    if (earlier && earlier.syncState !== 'error') return;
    if (earlier) await this.ledger.remove(item.id);
    await this.ledger.add(item);
  }

  private async revive(chosen: (item: OutboxItem) => boolean): Promise<void> {
    const items = this.ledger.items.filter(
      (item) => item.syncState !== 'uploading' && chosen(item),
    );
    await Promise.all(items.map(({ id }) => this.ledger.update(id, UNTRIED)));
  }

  private drop(id: string): Promise<void> {
    this.courier.cancel(id);
    return this.ledger.remove(id);
  }

  private async discardCapture(item: CaptureItem): Promise<void> {
    const { ledger } = this;
    const { retakeOf, worklistId } = item.capture;
    // All at once, so that the courier never finds a dependant that has lost its capture.
    await Promise.all([
      this.drop(submissionId(item.id)),
      ...ledger.items
        .filter(isCapture)
        .filter((retake) => follows(retake, item))
        .map(({ id, capture }) => ledger.update(id, { capture: { ...capture, retakeOf } })),
      this.drop(item.id),
    ]);
    await this.ports.files.remove(item.id);
    if (item.announced && !worklistId)
      await ledger.add({
        ...this.newItem(deletionId(item.id), item, item.visitId),
        type: 'deletion',
        auditId: item.id,
      });
  }
}
