import type { Rect } from '@shelf-audit/core';
import pMap from 'p-map';
import type { Raster } from '../raster';
import { catalogueLoader, type Catalogue, type CatalogueLoader } from './catalogue';
import { decide, type Naming } from './decide';
import { gatherEvidence } from './evidence';
import { loadNetworks } from './networks';
import { facingPicture, whiteBalance } from './pictures';

export type { Catalogue, ReferenceFile } from './catalogue';
export type { Naming } from './decide';

export type FoundFacing = Rect & { tier: number; confidence: number };

export interface Namer {
  loadCatalogue: CatalogueLoader;
  /** One naming per facing, in their order. */
  name(raster: Raster, facings: FoundFacing[], catalogue: Catalogue): Promise<Naming[]>;
}

export async function createNamer(
  options: { cacheDir?: string; threads?: number } = {},
): Promise<Namer> {
  const networks = await loadNetworks(options.threads);
  return {
    loadCatalogue: catalogueLoader(networks, options.cacheDir),
    async name(raster, facings, catalogue) {
      const gains = whiteBalance(raster);
      const pictures = await pMap(facings, (facing) => facingPicture(raster, facing, gains), {
        concurrency: 4,
      });
      const looks = await networks.describe(pictures.map(({ pixels }) => pixels));
      const packs = looks.map((look, index) => ({ ...look, aspect: pictures[index].aspect }));
      return decide(await gatherEvidence(networks, packs, catalogue));
    },
  };
}
