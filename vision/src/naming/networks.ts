import { chunk } from 'es-toolkit';
import type { Sharp } from 'sharp';
import { loadModel, modelVersion, Tensor } from '../runtime';

/** Every picture is squashed to a square of this many pixels. */
const PICTURE_SIDE = 192;
const GRID_SHAPE = [PICTURE_SIDE / 8, PICTURE_SIDE / 8, 51];
export const GRID_BYTES = GRID_SHAPE.reduce((a, b) => a * b);
export const EMBEDDING_LENGTH = 128;
/** Small enough for a batch to stay in the processor's cache. */
const BATCH = 8;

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
  /** Takes what `squash` makes of RGB pictures. */
  describe(pictures: Uint8Array[]): Promise<Look[]>;
  /** Lays the first of each pair over the second. */
  compare(pairs: [Look, Look][]): Promise<Comparison[]>;
}

export const squash = (image: Sharp): Promise<Buffer> =>
  image.resize(PICTURE_SIDE, PICTURE_SIDE, { fit: 'fill', kernel: 'cubic' }).raw().toBuffer();

export function likeness({ embedding: a }: Look, { embedding: b }: Look): number {
  let sum = 0;
  // Four at a time, since this runs for every facing and every reference.
  for (let i = 0; i < EMBEDDING_LENGTH; i += 4)
    sum += a[i] * b[i] + a[i + 1] * b[i + 1] + (a[i + 2] * b[i + 2] + a[i + 3] * b[i + 3]);
  return sum;
}

function stackGrids(looks: Look[]): Tensor {
  const stacked = new Int8Array(looks.length * GRID_BYTES);
  looks.forEach(({ grid }, index) => stacked.set(grid, index * GRID_BYTES));
  return new Tensor('int8', stacked, [looks.length, ...GRID_SHAPE]);
}

async function inBatches<In, Out>(items: In[], run: (batch: In[]) => Promise<Out[]>) {
  const results: Out[] = [];
  for (const batch of chunk(items, BATCH)) results.push(...(await run(batch)));
  return results;
}

export async function loadNetworks(threads?: number): Promise<Networks> {
  const describer = await loadModel('naming-describe.onnx', threads);
  const comparer = await loadModel('naming-compare.onnx', threads);

  async function describeBatch(pictures: Uint8Array[]): Promise<Look[]> {
    const shape = [pictures.length, PICTURE_SIDE, PICTURE_SIDE, 3];
    const output = await describer.run({
      pictures: new Tensor('uint8', Buffer.concat(pictures), shape),
    });
    const embeddings = output.embeddings.data as Float32Array;
    const grids = output.grids.data as Int8Array;
    return pictures.map((_, i) => ({
      embedding: embeddings.slice(i * EMBEDDING_LENGTH, (i + 1) * EMBEDDING_LENGTH),
      grid: grids.slice(i * GRID_BYTES, (i + 1) * GRID_BYTES),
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

  return {
    version: await modelVersion(),
    describe: (pictures) => inBatches(pictures, describeBatch),
    compare: (pairs) => inBatches(pairs, compareBatch),
  };
}
