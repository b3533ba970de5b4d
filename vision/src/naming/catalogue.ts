import { createHash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import pMap from 'p-map';
import writeFileAtomic from 'write-file-atomic';
import { EMBEDDING_LENGTH, type Look, type Networks } from './networks';
import { preparePackShot } from './pack-shot';

export interface ReferenceFile {
  skuId: string;
  /** Read once per process, so a changed picture needs a new path. */
  file: string;
}

export interface Pack extends Look {
  aspect: number;
}

export interface Reference extends Pack {
  skuId: string;
}

export type CatalogueLoader = (
  files: ReferenceFile[],
  onProgress?: (done: number, total: number) => void,
) => Promise<Reference[]>;

/** Raise it when `preparePackShot` or the layout of an entry changes. */
const ENTRY_FORMAT = 1;
const HEADER_BYTES = (EMBEDDING_LENGTH + 1) * Float32Array.BYTES_PER_ELEMENT;
/** About 690 MB for both judges. */
const PACKS_IN_MEMORY = 10_000;

const encode = ({ embedding, aspect, grid }: Pack): Buffer =>
  Buffer.concat([Buffer.from(Float32Array.of(aspect, ...embedding).buffer), Buffer.from(grid)]);

function decode(entry: Buffer): Pack {
  const { buffer } = new Uint8Array(entry);
  const header = new Float32Array(buffer, 0, EMBEDDING_LENGTH + 1);
  return {
    aspect: header[0],
    embedding: header.subarray(1),
    grid: new Int8Array(buffer, HEADER_BYTES),
  };
}

export function catalogueLoader(networks: Networks, cacheDir?: string): CatalogueLoader {
  const folder = cacheDir && path.join(cacheDir, `naming-${ENTRY_FORMAT}-${networks.version}`);
  const remembered = new LRUCache<string, Pack>({ max: PACKS_IN_MEMORY });

  async function describe(content: Buffer): Promise<Pack> {
    const { pixels, aspect } = await preparePackShot(content);
    const [look] = await networks.describe([pixels]);
    return { ...look, aspect: Math.fround(aspect) };
  }

  async function describeOnce(content: Buffer): Promise<Pack> {
    if (!folder) return describe(content);
    const file = path.join(folder, createHash('sha256').update(content).digest('hex'));
    const entry = await readFile(file).catch(() => undefined);
    // Writes are not flushed, so a power cut can leave an entry short.
    if (entry?.length === HEADER_BYTES + networks.gridBytes) return decode(entry);
    const pack = await describe(content);
    await mkdir(folder, { recursive: true });
    await writeFileAtomic(file, encode(pack), { fsync: false });
    return pack;
  }

  async function load(file: string): Promise<Pack> {
    try {
      const pack = await describeOnce(await readFile(file));
      remembered.set(file, pack);
      return pack;
    } catch (cause) {
      throw new Error(`${file}: ${(cause as Error).message}`, { cause });
    }
  }

  return async (files, onProgress) => {
    let done = 0;
    return pMap(
      files,
      async ({ skuId, file }) => {
        const { embedding, grid, aspect } = remembered.get(file) ?? (await load(file));
        onProgress?.(++done, files.length);
        return { skuId, embedding, grid, aspect };
      },
      { concurrency: 4 },
    );
  };
}
