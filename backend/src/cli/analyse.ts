import { access, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEFAULT_PASS_THRESHOLD, indexSkus, planogramSchema, toShelf } from '@shelf-audit/core';
import { createEngine, renderOverlay } from '@shelf-audit/vision';
import envPaths from 'env-paths';
import { throttle } from 'es-toolkit';
import { decimalCell, type TierOrder } from '../tables';
import { readCatalogueFolder, readPlanogramItems, withFile } from './analyse-inputs';
import { buildReport, toJsonLine, toText } from './analyse-report';

export interface AnalyseOptions {
  catalog: string;
  planogram?: string;
  threshold?: string;
  tiersFrom: TierOrder;
  overlay?: string;
  json?: boolean;
}

const PROGRESS_EVERY_MS = 3000;

function readThreshold(text = String(DEFAULT_PASS_THRESHOLD)): number {
  const { data } = decimalCell.pipe(planogramSchema.shape.passThreshold).safeParse(text);
  if (data === undefined)
    throw new Error(`--threshold: "${text}" is not a percentage from 0 to 100.`);
  return data;
}

/** Never a photo's own name, and numbered when two photos share one. */
function overlayName(photos: string[], index: number): string {
  const stems = photos.map((photo) => path.parse(photo).name);
  const shared = stems.indexOf(stems[index]) !== stems.lastIndexOf(stems[index]);
  return `${stems[index]}${shared ? `.${index + 1}` : ''}.overlay.jpg`;
}

export async function analyse(photos: string[], options: AnalyseOptions): Promise<void> {
  // The HEIC decoder logs its complaints, which must not get among the results.
  console.log = console.error;
  const passThreshold = readThreshold(options.threshold);
  const folder = await readCatalogueFolder(options.catalog);
  const skus = indexSkus(folder.skus);
  const { planogram, overlay } = options;
  const plan = planogram
    ? { items: await readPlanogramItems(planogram, options.tiersFrom, folder), passThreshold }
    : undefined;
  for (const photo of photos) await withFile(photo, () => access(photo));
  if (overlay) await withFile(overlay, () => mkdir(overlay, { recursive: true }));

  // A short run ends before the first report is due, and so stays silent.
  const progress = throttle(console.error, PROGRESS_EVERY_MS, { edges: ['trailing'] });
  const engine = await createEngine({ cacheDir: envPaths('shelf-audit', { suffix: '' }).cache });
  const catalogue = await engine.loadCatalogue(folder.references, (done, total) =>
    progress(`Learning reference picture ${done} of ${total}`),
  );

  for (const [index, photo] of photos.entries()) {
    progress(`Analysing photo ${index + 1} of ${photos.length}`);
    const bytes = await withFile(photo, () => readFile(photo));
    const shelf = toShelf(await withFile(photo, () => engine.analyse(bytes, catalogue)));
    const report = buildReport(photo, shelf, skus, plan);
    process.stdout.write(`${(options.json ? toJsonLine : toText)(report)}\n`);
    if (!overlay) continue;
    const file = path.join(overlay, overlayName(photos, index));
    await withFile(file, async () => writeFile(file, await renderOverlay(bytes, shelf, skus)));
  }
  progress.cancel();
}
