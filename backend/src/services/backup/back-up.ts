import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import type { Db } from '../../db/connection';
import { MediaStore } from '../media';
import { layoutOf, type Manifest } from './manifest';
import { countMigrations, dumpTable, listTables } from './tables';

/** With these, a backup would let its reader in, and a restore would revive ended sign-ins. */
const LEFT_OUT = ['settings', 'sign_ins', 'sign_in_attempts'];

/** Copies the captures and references that `to` lacks, checking each against its name. */
export async function copyMedia(from: MediaStore, to: MediaStore): Promise<number> {
  let copied = 0;
  for await (const { kind, orgId, name } of from.evidence()) {
    if (existsSync(to.path(kind, orgId, name))) continue;
    const source = from.path(kind, orgId, name);
    const read = async function* () {
      yield* createReadStream(source);
    };
    try {
      await to.receive(read(), async (file) => {
        if (/^[0-9a-f]{64}$/.test(name) && file.sha256 !== name)
          throw new Error(`${source} is damaged: it does not match its checksum.`);
        await to.keep(file, kind, orgId, name);
      });
      copied += 1;
    } catch (error) {
      // Its audit may have been deleted since the folder was listed.
      if (existsSync(source)) throw error;
    }
  }
  return copied;
}

/** Writes the database and the media into the empty folder `dir`. The server may keep running. */
export async function backUp(db: Db, media: MediaStore, dir: string): Promise<Manifest> {
  const migrations = await countMigrations(db);
  if (migrations === 0) throw new Error('This database holds no Shelf Audit data.');
  await mkdir(dir, { recursive: true, mode: 0o700 });
  if ((await readdir(dir)).length > 0) throw new Error(`${dir} is not empty. Name a new folder.`);
  const layout = layoutOf(dir);
  const copy = new MediaStore(layout.media);

  // Once before the snapshot, for files deleted after it, and once after, for those added before it.
  let files = await copyMedia(media, copy);
  const rows: Manifest['rows'] = {};
  await db.transaction(
    async (tx) => {
      for (const name of await listTables(tx))
        if (!LEFT_OUT.includes(name)) rows[name] = await dumpTable(tx, name, layout.table(name));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  files += await copyMedia(media, copy);
  if (files === 0 && rows.reference_pictures > 0)
    throw new Error(`There are no pictures in ${media.root}. Set MEDIA_DIR as the server has it.`);

  const manifest: Manifest = {
    format: 1,
    madeAt: new Date().toISOString(),
    migrations,
    rows,
    files,
  };
  await writeFile(layout.manifest, JSON.stringify(manifest, null, 2), { flush: true });
  return manifest;
}
