import { existsSync } from 'node:fs';
import { countOf } from '@shelf-audit/core';
import { readConfig, type Config } from '../config';
import { connect, type Connection } from '../db/connection';
import { rootCause } from '../errors';
import { createLog } from '../open-context';
import { backUp } from '../services/backup/back-up';
import type { Manifest } from '../services/backup/manifest';
import { restore } from '../services/backup/restore';
import { MediaStore } from '../services/media';

/** Leaves the tables as they are, so that a backup taken before an upgrade does not upgrade them. */
async function transfer(
  config: Config,
  work: (connection: Connection, media: MediaStore) => Promise<Manifest>,
): Promise<string> {
  const connection = await connect(config, createLog(config));
  try {
    const { rows, files } = await work(connection, new MediaStore(config.mediaDir));
    return `${countOf(rows.audits, 'audit')} and ${countOf(files, 'file')}`;
  } catch (error) {
    throw rootCause(error);
  } finally {
    await connection.close();
  }
}

export async function runBackup(dir: string): Promise<void> {
  const config = readConfig();
  if (!config.databaseUrl && !existsSync(config.embeddedDir))
    throw new Error(`There is no database in ${config.embeddedDir}. Set DATA_DIR or DATABASE_URL.`);
  const contents = await transfer(config, ({ db }, media) => backUp(db, media, dir));
  console.log(`Backed up ${contents} to ${dir}.`);
}

export async function runRestore(dir: string): Promise<void> {
  const contents = await transfer(readConfig(), (connection, media) =>
    restore(connection, media, dir),
  );
  console.log(`Restored ${contents}. Everyone has to sign in again.`);
}
