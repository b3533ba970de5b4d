import { readFile } from 'node:fs/promises';
import type { ShelfReading } from '@shelf-audit/core';
import { createEngine } from '@shelf-audit/vision';

export interface Reference {
  skuId: string;
  file: string;
}

export interface Recognition {
  reading: ShelfReading;
  modelVersion: string;
}

export interface Recogniser {
  /** Loads the model and a catalogue, which takes long the first time. */
  prepare(references: Reference[]): Promise<void>;
  recognise(file: string, references: Reference[]): Promise<Recognition>;
}

export interface EngineOptions {
  cacheDir: string;
  threads: number;
}

type Engine = Awaited<ReturnType<typeof createEngine>>;

const CATALOGUES_KEPT = 8;

/** Runs in the picture process, and keeps the model and the latest catalogues loaded. */
export function createRecogniser(options: EngineOptions): Recogniser {
  let loaded: Engine | undefined;
  const catalogues = new Map<string, Awaited<ReturnType<Engine['loadCatalogue']>>>();

  async function load(references: Reference[]) {
    const engine = (loaded ??= await createEngine(options));
    // Files are named by content, so the same list is the same catalogue.
    const key = JSON.stringify(references);
    const catalogue = catalogues.get(key) ?? (await engine.loadCatalogue(references));
    catalogues.delete(key);
    catalogues.set(key, catalogue);
    if (catalogues.size > CATALOGUES_KEPT) catalogues.delete([...catalogues.keys()][0]);
    return { engine, catalogue };
  }

  return {
    async prepare(references) {
      await load(references);
    },
    async recognise(file, references) {
      const { engine, catalogue } = await load(references);
      const reading = await engine.analyse(await readFile(file), catalogue);
      return { reading, modelVersion: engine.modelVersion };
    },
  };
}
