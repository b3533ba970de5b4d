import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { Refusal } from '../../errors';
import {
  analyseWaiting,
  cannedRecogniser,
  makeOrg,
  readingOf,
  startTestServer,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../../testing';
import { claimNext, finish, MAX_ATTEMPTS, recoverAbandoned } from './jobs';
import { startWorker } from './worker';

let server: TestServer;
let org: TestOrg;
let readSoFar: string[];

beforeAll(async () => void (server = await startTestServer({ LOG_LEVEL: 'silent' })));
beforeEach(async () => {
  org = await makeOrg(server.ctx.db);
  readSoFar = [];
});
afterAll(() => server.close());

/** A "photo" here is a word that tells the stand-in what to do. */
const recogniser = cannedRecogniser(async (file) => {
  const word = await readFile(file, 'utf8');
  readSoFar.push(word);
  if (word === 'poison') throw new Error('The process ended');
  if (word === 'cat') throw new Refusal(422, 'no_shelf', 'No shelf found.');
  return readingOf([org.skuA.id]);
});

const send = (word, options = {}) =>
  uploadPhoto(server, org, { photo: Buffer.from(word), ...options });
const audit = async (id) => (await server.call(org.rep, `GET /audits/${id}`)).json();

it('fails a bad photo with its reason at the first try, and retries on request', async () => {
  const id = await send('cat');
  await analyseWaiting(server, recogniser);
  expect(readSoFar).toEqual(['cat']);
  expect(await audit(id)).toMatchObject({
    status: 'failed',
    failureReason: 'No shelf found.',
    can: { retry: true, retake: true, submit: false },
  });

  const retry = () => server.call(org.rep, `POST /audits/${id}/retry`);
  expect((await retry()).json()).toMatchObject({ status: 'queued', failureReason: null });
  expect((await retry()).statusCode).toBe(200);
  await analyseWaiting(
    server,
    cannedRecogniser(async () => readingOf([null])),
  );
  expect((await audit(id)).status).toBe('done');
  expect((await retry()).statusCode).toBe(409);
});

it('puts a photo that crashes the engine behind the others, and gives up on it in the end', async () => {
  const ids = [await send('poison'), await send('second'), await send('third')];
  await analyseWaiting(server, recogniser);
  expect(readSoFar).toEqual([
    'poison',
    'second',
    'third',
    ...Array(MAX_ATTEMPTS - 1).fill('poison'),
  ]);
  const statuses = await Promise.all(ids.map(async (id) => (await audit(id)).status));
  expect(statuses).toEqual(['failed', 'done', 'done']);
});

it('does not hold a full disk against a photo', async () => {
  const id = await send('shelf');
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const cramped = cannedRecogniser(() => Promise.reject(full));
  for (let round = 0; round <= MAX_ATTEMPTS; round++)
    await expect(analyseWaiting(server, cramped)).rejects.toThrow(full);
  await analyseWaiting(server, recogniser);
  expect((await audit(id)).status).toBe('done');
});

it("does not make a rep wait behind another's backlog", async () => {
  for (const word of ['one', 'two', 'three']) await send(word);
  await send('in the aisle', { by: org.supervisor });
  await analyseWaiting(server, recogniser);
  expect(readSoFar).toEqual(['one', 'in the aisle', 'two', 'three']);
});

it('takes over from a silent worker, whose late result is then ignored', async () => {
  const id = await send('shelf');
  const silent = await claimNext(server.ctx);
  await recoverAbandoned(server.ctx, 60);
  expect((await audit(id)).status).toBe('analysing');

  await recoverAbandoned(server.ctx, -1);
  const second = await claimNext(server.ctx);
  await finish(server.ctx.db, silent.audit, { reading: readingOf([null]), modelVersion: 'late' });
  await finish(server.ctx.db, second.audit, { reading: readingOf([null]), modelVersion: 'second' });
  expect(await audit(id)).toMatchObject({ status: 'done', modelVersion: 'second' });
});

it('drops the result of an audit that was deleted during its analysis', async () => {
  const id = await send('shelf');
  await analyseWaiting(
    server,
    cannedRecogniser(async () => {
      await server.call(org.rep, `DELETE /audits/${id}`);
      return readingOf([null]);
    }),
  );
  expect((await audit(id)).code).toBe('not_found');
});

it('announces a new job to listening workers', async () => {
  const wake = vi.fn();
  await server.ctx.queue.onAdded(wake);
  wake.mockClear();
  const id = await send('shelf');
  await vi.waitFor(() => expect(wake).toHaveBeenCalled(), 30_000);

  const stop = await startWorker(server.ctx, recogniser);
  await vi.waitFor(async () => expect((await audit(id)).status).toBe('done'), 30_000);
  await stop();
});
