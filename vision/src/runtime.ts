import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import type { InferenceSession, Tensor as OrtTensor } from 'onnxruntime-node';

// ONNX Runtime reads this as it loads, hence the late import.
process.env.ORT_DISABLE_TELEMETRY = '1';
const ort = await import('onnxruntime-node');

export const { Tensor } = ort;
export type Tensor = OrtTensor;
export type Session = InferenceSession;

// This path is right from the source and from the packaged bundle in backend/dist.
const MODELS = new URL('../../vision/models/', import.meta.url);
const DEFAULT_THREADS = Math.min(4, availableParallelism());

export const modelPath = (fileName: string): string => fileURLToPath(new URL(fileName, MODELS));

export async function loadModel(fileName: string, threads = DEFAULT_THREADS): Promise<Session> {
  return ort.InferenceSession.create(modelPath(fileName), {
    intraOpNumThreads: threads,
    // Every photo has its own size, so a memory plan would never be reused.
    enableMemPattern: false,
    // Spinning threads would starve the image decoder and the other model.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
}

/** A short hash that changes whenever any of the shipped weights do. */
export async function modelVersion(): Promise<string> {
  const hash = createHash('sha256');
  const files = (await readdir(MODELS)).filter((name) => name.endsWith('.onnx')).sort();
  for (const file of files) hash.update(await readFile(modelPath(file)));
  return hash.digest('hex').slice(0, 12);
}
