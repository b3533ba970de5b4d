import type { Raster } from '../raster';
import { catalogueLoader, type Reference, type ReferenceFile } from './catalogue';
import { decide, guessesOf, isClearCut, pool, type Naming } from './decide';
import { gatherEvidence } from './evidence';
import { cutFacings, describeFacings, type Crop, type Place } from './facings';
import { loadNetworks, type JudgeName } from './networks';
import { candidatesOf } from './signals';
import weights from './weights.json';

export type { ReferenceFile } from './catalogue';
export type { Naming } from './decide';

/** The reference pictures as each judge sees them. */
export type Catalogue = Record<JudgeName, Reference[]>;

export interface Namer {
  loadCatalogue(
    files: ReferenceFile[],
    onProgress?: (done: number, total: number) => void,
  ): Promise<Catalogue>;
  /** One naming per facing, in their order. */
  name(raster: Raster, facings: Place[], catalogue: Catalogue): Promise<Naming[]>;
}

interface NamerOptions {
  cacheDir?: string;
  threads?: number;
}

async function loadJudge(name: JudgeName, { cacheDir, threads }: NamerOptions) {
  const networks = await loadNetworks(name, threads);
  return {
    load: catalogueLoader(networks, cacheDir),
    async guess(crops: Crop[], catalogue: Catalogue) {
      const seen = await describeFacings(networks, crops);
      const evidence = await gatherEvidence(networks, seen, catalogue[name]);
      return candidatesOf(evidence).map((candidates) => guessesOf(candidates, weights[name]));
    },
  };
}

export async function createNamer(options: NamerOptions = {}): Promise<Namer> {
  const [first, second] = [await loadJudge('first', options), await loadJudge('second', options)];
  return {
    async loadCatalogue(files, onProgress) {
      const loaded = await Promise.all([first.load(files, onProgress), second.load(files)]);
      return { first: loaded[0], second: loaded[1] };
    },
    async name(raster, facings, catalogue) {
      if (catalogue.first.length === 0) return facings.map(() => decide([]));
      const crops = await cutFacings(raster, facings);
      const opinions = await first.guess(crops, catalogue);
      // The judges make different mistakes, but asking both about everything takes too long.
      const closeCalls = crops.filter((_, index) => !isClearCut(opinions[index]));
      const secondOpinions = await second.guess(closeCalls, catalogue);
      return opinions.map((guesses, index) => {
        const asked = closeCalls.indexOf(crops[index]);
        return decide(asked < 0 ? guesses : pool([guesses, secondOpinions[asked]]));
      });
    },
  };
}
