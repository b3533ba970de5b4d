import { readFile } from 'node:fs/promises';
import { createEngine } from '@shelf-audit/vision';
import {
  CATALOGUES_KEPT,
  type EngineOptions,
  type Recogniser,
  type Reference,
} from './recognition';

type Engine = Awaited<ReturnType<typeof createEngine>>;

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
