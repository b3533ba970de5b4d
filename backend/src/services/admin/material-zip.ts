import type { PassThrough, Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import { and, eq } from 'drizzle-orm';
import { ZipFile } from 'yazl';
import { captures, skus, users, worklists } from '../../db/schema';
import type { Context } from '../context';
import { SPREADSHEET_CSV } from './csv';
import { loadRow } from './editing';
import { hasArrived, isAccepted } from './material';

const EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/quicktime': 'mov',
  'audio/mp4': 'm4a',
  'audio/x-m4a': 'm4a',
  'audio/mpeg': 'mp3',
  'text/plain': 'txt',
};

function extensionOf(contentType: string): string {
  const [type] = contentType.split(';');
  return EXTENSIONS[type] ?? type.split('/')[1];
}

/** A code is users' text, so it is cut down to what is safe as a folder's name. */
const folderFor = (code: string) => code.replace(/[^\p{L}\p{N}_-]/gu, '_');

const MANIFEST_COLUMNS = [
  'file',
  'sku_code',
  'sku_name',
  'brand',
  'kind',
  'captured_at',
  'collector',
  'quality_flags',
  'reference',
  'bytes',
  'sha256',
];

/** A worklist's captures, in a folder for each SKU, and `manifest.csv`. Files are read one by one. */
export async function zipMaterial(
  ctx: Context,
  orgId: string,
  worklistId: string,
): Promise<{ name: string; zip: Readable }> {
  const { name } = await loadRow(ctx.db, worklists, orgId, worklistId);
  const rows = await ctx.db
    .select({ capture: captures, sku: skus, collector: users.name, accepted: isAccepted(ctx.db) })
    .from(captures)
    .innerJoin(skus, eq(skus.id, captures.skuId))
    .innerJoin(users, eq(users.id, captures.userId))
    .where(and(eq(captures.worklistId, worklistId), hasArrived))
    .orderBy(skus.code, captures.capturedAt);

  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  zip.on('error', (error) => output.destroy(error));
  const manifest = rows.map(({ capture, sku, collector, accepted }) => {
    const file = `${folderFor(sku.code)}/${capture.kind}-${capture.id}.${extensionOf(capture.contentType!)}`;
    zip.addFile(ctx.media.path('captures', orgId, capture.sha256!), file, {
      compress: false,
      mtime: capture.capturedAt,
      mode: 0o100644,
    });
    return [
      file,
      sku.code,
      sku.name,
      sku.brand,
      capture.kind,
      capture.capturedAt,
      collector,
      capture.qualityFlags.join(' '),
      accepted,
      capture.bytes,
      capture.sha256,
    ];
  });
  zip.addBuffer(
    Buffer.from(stringify([MANIFEST_COLUMNS, ...manifest], SPREADSHEET_CSV)),
    'manifest.csv',
  );
  zip.end();
  return { name, zip: output };
}
