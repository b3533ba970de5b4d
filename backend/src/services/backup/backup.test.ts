import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { readConfig } from '../../config';
import { connect, queryRows } from '../../db/connection';
import { chatMessages, organisations } from '../../db/schema';
import * as paths from '../../paths';
import {
  analyseWaiting,
  cannedRecogniser,
  makeAudit,
  makeOrg,
  PASSWORD,
  readingOf,
  sha256Of,
  startTestServer,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../../testing';
import { recoverAbandoned } from '../analysis/jobs';
import { MediaStore } from '../media';
import { backUp } from './back-up';
import { layoutOf } from './manifest';
import { restore } from './restore';

const photo = Buffer.from('the original');
let dir: string;
let backup: string;
let source: TestServer;
let target: TestServer;
let org: TestOrg;
let scored;
let waiting: string;

const message = () => ({
  orgId: org.orgId,
  userId: org.rep.id,
  contextType: 'store',
  contextId: org.store.id,
  role: 'user',
  text: 'Tab\t, line\n, separator\u2028, quote", backslash\\, emoji 🛒'.repeat(30_000),
});
const restoreInto = ({ ctx }, from = backup) => restore(ctx.connection, ctx.media, from);

beforeAll(async () => {
  dir = await mkdtemp(path.join(tmpdir(), 'shelf-audit-backup-'));
  backup = path.join(dir, 'backup');
  // The source is always embedded, so on PostgreSQL this also tests the move from one to the other.
  source = await startTestServer({}, { embedded: true });
  target = await startTestServer();
  org = await makeOrg(source.ctx.db);
  scored = await makeAudit(source, org, {
    photo,
    shelf: 'AAAA?',
    lat: 59.912345678901,
    submit: true,
  });
  waiting = await uploadPhoto(source, org);
  await source.ctx.db.insert(chatMessages).values(message());
  await backUp(source.ctx.db, source.ctx.media, backup);
});
afterAll(async () => {
  await source.close();
  await target.close();
  await rm(dir, { recursive: true });
});

describe('a faulty backup is refused, and leaves no records', () => {
  const photoIn = (copy) =>
    new MediaStore(layoutOf(copy).media).path('captures', org.orgId, sha256Of(photo));
  it.each([
    ['no manifest', (copy) => rm(layoutOf(copy).manifest), /not a finished backup/],
    ['a lost photo', (copy) => rm(photoIn(copy)), /1 of 2 files/],
    ['a damaged photo', (copy) => writeFile(photoIn(copy), 'rot'), /is damaged/],
    [
      'a damaged table',
      (copy) => writeFile(layoutOf(copy).table('audits'), 'rot'),
      /audits.*could not be loaded/,
    ],
    [
      'lost rows',
      (copy) => writeFile(layoutOf(copy).table('audit_findings'), gzipSync('')),
      /0 of 1 rows/,
    ],
  ])('%s', async (name, damage, reason) => {
    const copy = path.join(dir, name);
    await cp(backup, copy, { recursive: true });
    await damage(copy);
    await expect(restoreInto(target, copy)).rejects.toThrow(reason);
    expect(await target.ctx.db.$count(organisations)).toBe(0);
  });
});

it('restores records, photos and passwords, and analyses what was waiting', async () => {
  await restoreInto(target);
  expect((await target.call(org.rep, `GET /audits/${scored.id}`)).json()).toEqual(scored);
  expect((await target.call(org.rep, `GET ${scored.photo.originalUrl}`)).rawPayload).toEqual(photo);
  const credentials = { email: org.rep.email, password: PASSWORD };
  expect((await target.call(null, 'POST /auth/login', credentials)).statusCode).toBe(200);

  await target.ctx.db.insert(chatMessages).values(message());
  const thread = await target.ctx.db.select().from(chatMessages).orderBy(chatMessages.seq);
  expect(thread.map(({ seq, text }) => [seq, text === message().text])).toEqual([
    [1, true],
    [2, true],
  ]);

  await recoverAbandoned(target.ctx, 15);
  await analyseWaiting(
    target,
    cannedRecogniser(async () => readingOf([null])),
  );
  expect((await target.call(org.rep, `GET /audits/${waiting}`)).json().status).toBe('done');
});

it('overwrites neither a database nor a backup', async () => {
  await expect(restoreInto(source)).rejects.toThrow(/in use/);
  await expect(backUp(source.ctx.db, source.ctx.media, backup)).rejects.toThrow(/not empty/);
});

it("restores into an empty folder under a later version, through that version's migrations", async () => {
  const later = path.join(dir, 'migrations');
  await cp(paths.MIGRATIONS_DIR, later, { recursive: true });
  const journalFile = path.join(later, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  const last = journal.entries.at(-1);
  journal.entries.push({ ...last, idx: last.idx + 1, when: last.when + 1, tag: 'later' });
  await writeFile(journalFile, JSON.stringify(journal));
  await writeFile(path.join(later, 'later.sql'), 'alter table stores rename chain to banner');
  vi.spyOn(paths, 'MIGRATIONS_DIR', 'get').mockReturnValue(later);

  const config = readConfig({ DATA_DIR: path.join(dir, 'empty') });
  const connection = await connect(config, source.ctx.log);
  await restore(connection, new MediaStore(config.mediaDir), backup);
  const banners = await queryRows(connection.db, sql`select distinct banner from stores`);
  await connection.close();
  expect(banners).toEqual([{ banner: 'Corner' }]);
});
