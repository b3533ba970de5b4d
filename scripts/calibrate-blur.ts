// Prints how often the camera would warn of blur on a folder of shelf photos, as they are and spoilt.
// usage: npx tsx scripts/calibrate-blur.ts FOLDER
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { median } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import {
  faultsOf,
  FRAME_LONG_EDGE_PX,
  measureFrame,
  THRESHOLDS,
  type FrameQuality,
} from '../frontend/src/domains/camera/guidance/frameQuality';

const WORKING_EDGE_PX = 1000;
const SENSOR_NOISE = 4;

interface Condition {
  name: string;
  spoil?: (photo: Sharp) => Sharp;
  /** The share of brightness that is left. Sensor noise is added with it. */
  light?: number;
}

const defocus = (sigma: number) => (photo: Sharp) => photo.blur(sigma);
const shake = (length: number) => (photo: Sharp) =>
  photo.convolve({
    width: length,
    height: length,
    kernel: Array.from({ length: length ** 2 }, (_, i) => Number(i % (length + 1) === 0)),
  });

const CONDITIONS: Condition[] = [
  { name: 'as taken' },
  { name: 'dim (40% light)', light: 0.4 },
  { name: 'dark (20% light)', light: 0.2 },
  { name: 'defocus 0.3%', spoil: defocus(3) },
  { name: 'defocus 0.4%', spoil: defocus(4) },
  { name: 'defocus 0.4%, dim', spoil: defocus(4), light: 0.4 },
  { name: 'diagonal shake 1.6%', spoil: shake(11) },
];

let seed = 1;
const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
const noise = () => (random() + random() + random() - 1.5) * 2 * SENSOR_NOISE;

async function measure(photo: Sharp, { spoil, light }: Condition): Promise<FrameQuality> {
  const { data, info } = await (spoil?.(photo) ?? photo)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const lit = new Uint8ClampedArray(data).map((value) => (light ? value * light + noise() : value));
  const small = await sharp(lit, { raw: info })
    .resize(FRAME_LONG_EDGE_PX, FRAME_LONG_EDGE_PX, { fit: 'inside', kernel: 'linear' })
    .jpeg({ quality: 95 })
    .toBuffer();
  const frame = await sharp(small).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return measureFrame({ ...frame.info, data: frame.data });
}

const folder = process.argv[2];
if (!folder) throw new Error('Name a folder of shelf photos.');

const results = CONDITIONS.map((): FrameQuality[] => []);
for (const name of await readdir(folder)) {
  const { data, info } = await sharp(path.join(folder, name))
    .resize(WORKING_EDGE_PX, WORKING_EDGE_PX, { fit: 'inside' })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  for (const [index, condition] of CONDITIONS.entries())
    results[index]!.push(await measure(sharp(data, { raw: info }), condition));
}

console.log(`Blur threshold: ${THRESHOLDS.sharpness}`);
console.table(
  results.map((qualities, index) => ({
    condition: CONDITIONS[index]!.name,
    photos: qualities.length,
    'called blurred': qualities.filter((quality) => faultsOf(quality).includes('blur')).length,
    'median sharpness': Math.round(median(qualities.map((quality) => quality.sharpness))),
  })),
);
