import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import type { Connection, Db } from '../../db/connection';
import { organisations } from '../../db/schema';
import { rootCause } from '../../errors';
import { MIGRATIONS_DIR } from '../../paths';
import { MediaStore } from '../media';
import { copyMedia } from './back-up';
import { layoutOf, readManifest, type Manifest } from './manifest';
import { countMigrations, listTables, loadTable } from './tables';

/** Gives the tables the shape that they had when the backup was made. */
async function migrateAsFarAs(connection: Connection, count: number) {
  const folder = await mkdtemp(path.join(tmpdir(), 'shelf-audit-migrations-'));
  try {
    await cp(MIGRATIONS_DIR, folder, { recursive: true });
    const file = path.join(folder, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(file, 'utf8'));
    if (count > journal.entries.length)
      throw new Error('A newer version made this backup. Upgrade before restoring it.');
    await writeFile(file, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
    await connection.migrate(folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}

async function requireEmpty(db: Db, manifest: Manifest) {
  const applied = await countMigrations(db);
  if (applied > manifest.migrations || (applied > 0 && (await db.$count(organisations)) > 0))
    throw new Error('This database is in use. Restore into a new DATA_DIR or a new database.');
}

async function requireAllFiles(media: MediaStore, manifest: Manifest) {
  const files = media.evidence();
  let count = 0;
  while (!(await files.next()).done) count += 1;
  if (count < manifest.files)
    throw new Error(`${media.root} is incomplete: it has ${count} of ${manifest.files} files.`);
}

async function loadTables(tx: Db, dir: string, manifest: Manifest) {
  for (const name of await listTables(tx)) {
    if (!(name in manifest.rows)) continue;
    const file = layoutOf(dir).table(name);
    const loaded = await loadTable(tx, name, file).catch((error) => {
      throw new Error(`${file} could not be loaded: ${rootCause(error).message}`);
    });
    if (loaded !== manifest.rows[name])
      throw new Error(`${file} is incomplete: it has ${loaded} of ${manifest.rows[name]} rows.`);
  }
  // Jobs are not backed up. A worker takes these for abandoned, and queues them again.
  await tx.execute(sql`
    update audits set status = 'analysing', attempts = 0, heartbeat_at = 'epoch' from captures
    where captures.id = audits.id and captures.uploaded_at is not null
      and audits.status in ('queued', 'analysing')`);
}

/** Restores into an empty database of either kind. The records arrive all together or not at all. */
export async function restore(
  connection: Connection,
  media: MediaStore,
  dir: string,
): Promise<Manifest> {
  const manifest = await readManifest(dir);
  const saved = new MediaStore(layoutOf(dir).media);
  await requireAllFiles(saved, manifest);
  await connection.exclusively(async () => {
    await requireEmpty(connection.db, manifest);
    await migrateAsFarAs(connection, manifest.migrations);
    await copyMedia(saved, media);
    await connection.db.transaction((tx) => loadTables(tx, dir, manifest));
    await connection.migrate(MIGRATIONS_DIR);
    await connection.db.execute(sql`analyze`);
  });
  return manifest;
}
