import type { Raster } from '../raster';
import { catalogueLoader, type Catalogue, type CatalogueLoader } from './catalogue';
import { decide, type Naming } from './decide';
import { gatherEvidence } from './evidence';
import { describeFacings, type Place } from './facings';
import { loadNetworks } from './networks';
import { candidatesOf } from './signals';

export type { Catalogue, ReferenceFile } from './catalogue';
export type { Naming } from './decide';

export interface Namer {
  loadCatalogue: CatalogueLoader;
  /** One naming per facing, in their order. */
  name(raster: Raster, facings: Place[], catalogue: Catalogue): Promise<Naming[]>;
}

export async function createNamer(
  options: { cacheDir?: string; threads?: number } = {},
): Promise<Namer> {
  const networks = await loadNetworks(options.threads);
  return {
    loadCatalogue: catalogueLoader(networks, options.cacheDir),
    async name(raster, facings, catalogue) {
      if (catalogue.references.length === 0) return facings.map(() => decide([]));
      const seen = await describeFacings(networks, raster, facings);
      const evidence = await gatherEvidence(networks, seen, catalogue);
      return candidatesOf(evidence).map((candidates) => decide(candidates));
    },
  };
}
