import type { Logger } from 'pino';
import type { Config } from '../config';
import type { Connection, Db } from '../db/connection';
import type { AnalysisQueue } from './analysis/queue';
import type { MediaStore } from './media';
import type { PictureTools } from './pictures/tools';

/** What every service works with. */
export interface Context {
  config: Config;
  log: Logger;
  connection: Connection;
  db: Db;
  media: MediaStore;
  queue: AnalysisQueue;
  /** Decodes and draws pictures outside this process. */
  pictures: PictureTools;
  signingKey: string;
}
