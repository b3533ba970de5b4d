import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  /** How many migrations the tables had been through. */
  migrations: z.int(),
  rows: z.record(z.string(), z.int()),
  files: z.int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Where a backup keeps its parts. The manifest is written last, and so marks a whole backup. */
export const layoutOf = (dir: string) => ({
  manifest: path.join(dir, 'manifest.json'),
  media: path.join(dir, 'media'),
  table: (name: string) => path.join(dir, `${name}.ndjson.gz`),
});

export async function readManifest(dir: string): Promise<Manifest> {
  const text = await readFile(layoutOf(dir).manifest, 'utf8').catch(() => {
    throw new Error(`${dir} is not a finished backup: it has no manifest.json.`);
  });
  const { data } = manifestSchema.safeParse(JSON.parse(text));
  if (!data) throw new Error(`${dir} has a backup format that this version does not know.`);
  return data;
}
