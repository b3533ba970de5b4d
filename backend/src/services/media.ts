import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';

export type Bytes = Buffer | AsyncIterable<Buffer>;

/** Captures and references are the records' evidence. Previews can be made again. */
export type MediaKind = 'captures' | 'references' | 'previews';

/** A file that is whole on disk, but not yet part of the store. */
export interface Arrival {
  path: string;
  sha256: string;
  bytes: number;
}

/** Uploads stop short of filling the disk, as the database may be on it too. */
const RESERVE_BYTES = 64 * 2 ** 20;
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function syncFolder(dir: string) {
  const handle = await open(dir);
  await handle.sync().finally(() => handle.close());
}

/** Leaves out the hidden files that file managers and network shares add. */
async function namesIn(...parts: string[]): Promise<string[]> {
  const dir = path.join(...parts);
  return existsSync(dir) ? (await readdir(dir)).filter((name) => !name.startsWith('.')) : [];
}

/** Files on disk, named by their SHA-256 within each organisation. */
export class MediaStore {
  private readonly incomingDir: string;

  constructor(readonly root: string) {
    this.incomingDir = path.join(root, 'incoming');
  }

  path(kind: MediaKind, orgId: string, sha256: string): string {
    return path.join(this.root, kind, orgId, sha256.slice(0, 2), sha256);
  }

  /** Streams `source` to disk and lends it to `use`. It is removed unless `use` keeps it. */
  async receive<Result>(source: Bytes, use: (file: Arrival) => Promise<Result>): Promise<Result> {
    await mkdir(this.incomingDir, { recursive: true, mode: 0o700 });
    const { bavail, bsize } = await statfs(this.incomingDir);
    if (bavail * bsize < RESERVE_BYTES)
      throw Object.assign(new Error(`The disk of ${this.root} is full.`), { code: 'ENOSPC' });
    const file = path.join(this.incomingDir, randomUUID());
    const hash = createHash('sha256');
    let bytes = 0;
    async function* measured() {
      for await (const chunk of Buffer.isBuffer(source) ? [source] : source) {
        hash.update(chunk);
        bytes += chunk.length;
        yield chunk;
      }
    }
    try {
      await writeFile(file, measured(), { flush: true });
      return await use({ path: file, sha256: hash.digest('hex'), bytes });
    } finally {
      await rm(file, { force: true });
    }
  }

  /** Once this returns, the file survives a power cut. */
  async keep(file: Arrival, kind: MediaKind, orgId: string, name = file.sha256): Promise<void> {
    const target = this.path(kind, orgId, name);
    const firstMade = await mkdir(path.dirname(target), { recursive: true });
    await rename(file.path, target);
    const lastChanged = path.dirname(firstMade ?? target);
    for (let dir = path.dirname(target); dir.startsWith(lastChanged); dir = path.dirname(dir))
      await syncFolder(dir);
  }

  save(kind: MediaKind, orgId: string, source: Bytes): Promise<Omit<Arrival, 'path'>> {
    return this.receive(source, async (file) => {
      await this.keep(file, kind, orgId);
      return { sha256: file.sha256, bytes: file.bytes };
    });
  }

  remove(kind: MediaKind, orgId: string, sha256: string): Promise<void> {
    return rm(this.path(kind, orgId, sha256), { force: true });
  }

  /** Every stored capture and reference file. */
  async *evidence(): AsyncGenerator<{ kind: MediaKind; orgId: string; name: string }> {
    for (const kind of ['captures', 'references'] as const)
      for (const orgId of await namesIn(this.root, kind))
        for (const shard of await namesIn(this.root, kind, orgId))
          for (const name of await namesIn(this.root, kind, orgId, shard))
            yield { kind, orgId, name };
  }

  /** Removes what killed processes left of their uploads. */
  async removeAbandoned(): Promise<void> {
    for (const name of await namesIn(this.incomingDir)) {
      const file = path.join(this.incomingDir, name);
      const stats = await stat(file).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) await rm(file, { force: true });
    }
  }
}
