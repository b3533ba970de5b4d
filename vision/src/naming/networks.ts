import { chunk } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { loadModel, modelVersion, Tensor } from '../runtime';

/** Every picture is squashed to a square of this many pixels. */
const PICTURE_SIDE = 192;
export const EMBEDDING_LENGTH = 128;
/** Large enough to keep the threads busy, and small enough for the processor's cache. */
const PICTURES_IN_A_BATCH = 8;
const PAIRS_IN_A_BATCH = 16;

/** Two pairs of networks, built and trained differently. */
export type JudgeName = 'first' | 'second';

export interface Look {
  /** Unit length. Finds candidates among thousands. */
  embedding: Float32Array;
  /** Local detail and colour. Tells the candidates apart. */
  grid: Int8Array;
}

export interface Comparison {
  /** That the two pictures show one product. */
  logOdds: number;
  /** The mean similarity of the best local matches. */
  detail: number;
  /** The logarithm of how much more of the second's width than of its height the first spans. */
  span: number;
}

export interface Networks {
  /** Changes whenever stored looks stop being comparable with new ones. */
  version: string;
  gridBytes: number;
  /** Takes what `squash` makes of RGB pictures. */
  describe(pictures: Uint8Array[]): Promise<Look[]>;
  /** For each look, its `likeness` to each of the others. */
  liken(looks: Look[], others: Look[]): Promise<Float32Array[]>;
  /** Lays the first of each pair over the second. */
  compare(pairs: [Look, Look][]): Promise<Comparison[]>;
}

export const squash = (image: Sharp): Promise<Buffer> =>
  image.resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'fill', kernel: 'cubic' }).raw().toBuffer();

export const likeness = (a: Look, b: Look): number =>
  a.embedding.reduce((sum, value, index) => sum + value * b.embedding[index], 0);

function stackEmbeddings(looks: Look[]): Tensor {
  const stacked = new Float32Array(looks.length * EMBEDDING_LENGTH);
  looks.forEach(({ embedding }, index) => stacked.set(embedding, index * EMBEDDING_LENGTH));
  return new Tensor('float32', stacked, [looks.length, EMBEDDING_LENGTH]);
}

async function inBatches<In, Out>(items: In[], size: number, run: (batch: In[]) => Promise<Out[]>) {
  const results: Out[] = [];
  for (const batch of chunk(items, size)) results.push(...(await run(batch)));
  return results;
}

export async function loadNetworks(judge: JudgeName, threads?: number): Promise<Networks> {
  const describer = await loadModel(`naming-${judge}-describe.onnx`, threads);
  const comparer = await loadModel(`naming-${judge}-compare.onnx`, threads);
  const likener = await loadModel('naming-liken.onnx', threads);
  const [, ...gridShape] = (comparer.inputMetadata[0] as { shape: readonly number[] }).shape;
  const gridBytes = gridShape.reduce((a, b) => a * b);

  function stackGrids(looks: Look[]): Tensor {
    const stacked = new Int8Array(looks.length * gridBytes);
    looks.forEach(({ grid }, index) => stacked.set(grid, index * gridBytes));
    return new Tensor('int8', stacked, [looks.length, ...gridShape]);
  }

  async function describeBatch(pictures: Uint8Array[]): Promise<Look[]> {
    const shape = [pictures.length, PICTURE_SIDE, PICTURE_SIDE, 3];
    const output = await describer.run({
      pictures: new Tensor('uint8', Buffer.concat(pictures), shape),
    });
    const embeddings = output.embeddings.data as Float32Array;
    const grids = output.grids.data as Int8Array;
    return pictures.map((_, i) => ({
      embedding: embeddings.slice(i * EMBEDDING_LENGTH, (i + 1) * EMBEDDING_LENGTH),
      grid: grids.slice(i * gridBytes, (i + 1) * gridBytes),
    }));
  }

  async function compareBatch(pairs: [Look, Look][]): Promise<Comparison[]> {
    const { measures } = await comparer.run({
      facings: stackGrids(pairs.map(([facing]) => facing)),
      references: stackGrids(pairs.map(([, reference]) => reference)),
      likeness: new Tensor(Float32Array.from(pairs, (pair) => likeness(...pair))),
    });
    const rows = chunk([...(measures.data as Float32Array)], measures.dims[1]);
    return rows.map(([logOdds, detail, span]) => ({ logOdds, detail, span }));
  }

  async function liken(looks: Look[], others: Look[]): Promise<Float32Array[]> {
    const output = await likener.run({
      looks: stackEmbeddings(looks),
      others: stackEmbeddings(others),
    });
    const table = output.likeness.data as Float32Array;
    return looks.map((_, row) => table.subarray(row * others.length, (row + 1) * others.length));
  }

  return {
    version: `${judge}-${await modelVersion()}`,
    gridBytes,
    liken,
    describe: (pictures) => inBatches(pictures, PICTURES_IN_A_BATCH, describeBatch),
    compare: (pairs) => inBatches(pairs, PAIRS_IN_A_BATCH, compareBatch),
  };
}
