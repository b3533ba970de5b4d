import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { readConfig, type Config } from './config';
import { connect, type Connection, type Db } from './db/connection';
import { settings } from './db/schema';
import { rootCause } from './errors';
import { MIGRATIONS_DIR } from './paths';
import { openAnalysisQueue } from './services/analysis/queue';
import type { Context } from './services/context';
import { MediaStore } from './services/media';
import { startPictureProcess } from './services/pictures/process';

export interface OpenContext extends Context {
  close(): Promise<void>;
}

/** Keeps an error's message and stack only: a database error's other fields quote whole rows. */
function describeError(error: unknown) {
  const { type, message, stack, code } = stdSerializers.err(rootCause(error));
  return { type, message, stack, code };
}

export const createLog = (config: Config, destination?: DestinationStream): Logger =>
  pino({ level: config.logLevel, serializers: { err: describeError } }, destination);

async function storedSigningKey(db: Db): Promise<string> {
  const name = 'signing_key';
  await db
    .insert(settings)
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  const [{ value }] = await db.select().from(settings).where(eq(settings.name, name));
  return value;
}

/** Connects to the database and brings it up to date. */
export async function openContext(
  config = readConfig(),
  given: { log?: Logger; connection?: Connection } = {},
): Promise<OpenContext> {
  const log = given.log ?? createLog(config);
  const connection = given.connection ?? (await connect(config, log));
  try {
    const queue = await connection.exclusively(async () => {
      await connection.migrate(MIGRATIONS_DIR);
      return openAnalysisQueue(connection);
    });
    const pictures = startPictureProcess();
    return {
      config,
      log,
      connection,
      db: connection.db,
      media: new MediaStore(config.mediaDir),
      queue,
      pictures: pictures.tools,
      signingKey: config.signingKey ?? (await storedSigningKey(connection.db)),
      async close() {
        await pictures.stop();
        await connection.close();
      },
    };
  } catch (error) {
    await connection.close();
    throw rootCause(error);
  }
}
