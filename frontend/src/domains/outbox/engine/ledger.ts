import { compact, noop, sortBy } from 'es-toolkit';
import { readItem, type OutboxItem } from './item';
import type { Owner, Storage } from './ports';

/** One owner's items, oldest first: in memory, and under one storage key each. */
export class Ledger {
  items: OutboxItem[] = [];
  private lastOrder = 0;
  private readonly prefix: string;

  constructor(
    owner: Owner,
    private readonly storage: Storage,
    private readonly onChange: (items: OutboxItem[]) => void,
  ) {
    this.prefix = `outbox/${encodeURIComponent(owner.server)}/${owner.userId}/`;
  }

  async load(): Promise<OutboxItem[]> {
    const stored = compact((await this.storage.list(this.prefix)).map(readItem));
    this.items = sortBy(stored, ['order']);
    this.lastOrder = this.items.at(-1)?.order ?? 0;
    return this.items;
  }

  find(id: string): OutboxItem | undefined {
    return this.items.find((item) => item.id === id);
  }

  nextOrder(): number {
    return ++this.lastOrder;
  }

  /** Lists the item once it is stored and `settle` has run. If either fails, nothing is left. */
  async add(item: OutboxItem, settle?: () => Promise<void>): Promise<void> {
    await this.write(item);
    try {
      await settle?.();
    } catch (error) {
      await this.storage.remove(this.prefix + item.id);
      throw error;
    }
    this.publish([...this.items, item]);
  }

  /** Changes an item in memory only. */
  show(id: string, change: Partial<OutboxItem>): void {
    this.publish(
      this.items.map((item) => (item.id === id ? ({ ...item, ...change } as OutboxItem) : item)),
    );
  }

  /** A full disk must not stop uploads, which are what frees it, so a failed write is let go. */
  async update(id: string, change: Partial<OutboxItem>): Promise<void> {
    this.show(id, change);
    const item = this.find(id);
    if (item) await this.write(item).catch(noop);
  }

  async remove(id: string): Promise<void> {
    this.publish(this.items.filter((item) => item.id !== id));
    await this.storage.remove(this.prefix + id);
  }

  private write(item: OutboxItem): Promise<void> {
    return this.storage.set(this.prefix + item.id, JSON.stringify(item));
  }

  private publish(items: OutboxItem[]): void {
    this.items = items;
    this.onChange(items);
  }
}
