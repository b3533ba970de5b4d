import { access, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { indexSkus, toShelf } from '@shelf-audit/core';
import { createEngine, renderOverlay } from '@shelf-audit/vision';
import envPaths from 'env-paths';
import { noop, throttle } from 'es-toolkit';
import { planogramColumns, type TierOrder } from '../tables';
import { readCatalogueFolder, readPlanogram, withFile } from './analyse-inputs';
import { buildReport, toJsonLine, toText } from './analyse-report';
import { complain } from './complain';

export interface AnalyseOptions {
  catalog: string;
  planogram?: string;
  threshold?: string;
  tiersFrom: TierOrder;
  overlay?: string;
  json?: boolean;
}

const PROGRESS_EVERY_MS = 3000;

function readThreshold(text: string): number {
  const { data } = planogramColumns.passThreshold.cell.safeParse(text);
  if (data === undefined)
    throw new Error(`--threshold: "${text}" is not a percentage up to 100, such as 80.`);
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
  console.log = noop;
  const threshold = options.threshold && { passThreshold: readThreshold(options.threshold) };
  const folder = await readCatalogueFolder(options.catalog);
  const skus = indexSkus(folder.skus);
  const { planogram, overlay } = options;
  const plan = planogram
    ? { ...(await readPlanogram(planogram, options.tiersFrom, folder)), ...threshold }
    : undefined;
  for (const photo of photos) await withFile(photo, () => access(photo));
  if (overlay) await withFile(overlay, () => mkdir(overlay, { recursive: true }));

  // A short run ends before the first report is due, and so stays silent.
  const progress = throttle(console.error, PROGRESS_EVERY_MS, { edges: ['trailing'] });
  const engine = await createEngine({ cacheDir: envPaths('shelf-audit', { suffix: '' }).cache });
  const catalogue = await engine.loadCatalogue(folder.references, (done, total) =>
    progress(`Learning reference picture ${done} of ${total}`),
  );
  progress.cancel();

  for (const [index, photo] of photos.entries()) {
    if (photos.length > 1) progress(`Analysing photo ${index + 1} of ${photos.length}`);
    const read = await withFile(photo, async () => {
      const bytes = await readFile(photo);
      return { bytes, shelf: toShelf(await engine.analyse(bytes, catalogue)) };
    }).catch(complain);
    if (!read) continue;
    const { bytes, shelf } = read;
    const report = buildReport(photo, shelf, skus, plan);
    process.stdout.write(`${(options.json ? toJsonLine : toText)(report)}\n`);
    if (!overlay) continue;
    const file = path.join(overlay, overlayName(photos, index));
    await withFile(file, async () => writeFile(file, await renderOverlay(bytes, shelf, skus)));
  }
  progress.cancel();
}
