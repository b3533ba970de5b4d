// What the server and the picture process agree on. The server never loads the engine itself.
import type { ShelfReading } from '@shelf-audit/core';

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

/** How many organisations' catalogues a worker keeps in memory. */
export const CATALOGUES_KEPT = 8;
