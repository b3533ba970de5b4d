import { iou } from '@shelf-audit/core';
import { maxBy } from 'es-toolkit';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { BREAKFAST_BAY, drawShelf, PACKS, type DrawnShelf } from '../../demo/art';
import {
  analyseWaiting,
  makeOrg,
  startTestServer,
  uploadPhoto,
  type TestOrg,
  type TestServer,
} from '../../testing';
import { stockBreakfastBay } from '../../testing/drawn';
import type { PictureProcess } from '../pictures/process';
import { startRecognition } from './recognise';

const NEW_PACK = PACKS.rolledOats;
let server: TestServer;
let org: TestOrg;
let engine: PictureProcess;
let bay: Awaited<ReturnType<typeof stockBreakfastBay>>;
let shelf: DrawnShelf;

beforeAll(async () => {
  server = await startTestServer({ ANALYSIS_THREADS: '2' });
  org = await makeOrg(server.ctx.db);
  engine = startRecognition(server.ctx);
  bay = await stockBreakfastBay(server.ctx, org, NEW_PACK);
  shelf = await drawShelf(BREAKFAST_BAY, { longEdgePx: 1500 });
});
afterAll(async () => {
  await engine.stop();
  await server.close();
});

const send = (photo) => uploadPhoto(server, org, { photo, planogramId: bay.planogramId });
const result = async (id) => {
  await analyseWaiting(server, engine.recogniser);
  return (await server.call(org.rep, `GET /audits/${id}`)).json();
};
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#b8b0a0' } });

it('learns a pack from a corrected and approved audit, until its crop is withdrawn', async () => {
  const skuId = bay.skuIds.get(NEW_PACK.code);
  const foundIn = (audit) => audit.lines.find((line) => line.skuId === skuId).found;
  const { photo: nextPhoto } = await drawShelf(BREAKFAST_BAY, { longEdgePx: 1800, light: 'dim' });

  const first = await result(await send(shelf.photo));
  expect([first.verdict, foundIn(first)]).toEqual(['fail', 0]);
  const pack = shelf.boxes.find((box) => box.code === NEW_PACK.code);
  const edit = { action: 'rename', boxId: maxBy(first.boxes, (box) => iou(box, pack)).id, skuId };
  await server.call(org.rep, `POST /audits/${first.id}/corrections`, { edit, seenCorrections: 0 });
  await server.call(org.rep, `POST /audits/${first.id}/submit`);
  expect(foundIn(await result(await send(nextPhoto)))).toBe(0);

  const approval = await server.call(org.supervisor, `POST /audits/${first.id}/review`, {
    decision: 'approve',
  });
  const { learnedReferences } = approval.json();
  expect(learnedReferences).toMatchObject([{ boxId: edit.boxId, skuId }]);
  const next = await result(await send(nextPhoto));
  expect([next.verdict, foundIn(next)]).toEqual(['pass', 3]);

  const withdrawal = `DELETE /references/${learnedReferences[0].id}`;
  const outsider = await org.addUser({ role: 'supervisor' });
  expect((await server.call(outsider, withdrawal)).statusCode).toBe(403);
  expect((await server.call(org.supervisor, withdrawal)).statusCode).toBe(200);
  expect(foundIn(await result(await send(nextPhoto)))).toBe(0);
});

it('fails each bad picture with its reason, and goes on to the shelf behind them', async () => {
  const faults = [
    [shelf.photo.subarray(0, shelf.photo.length / 2), /damaged or incomplete/],
    [await blank(12_000, 10_000).png({ compressionLevel: 1 }).toBuffer(), /120 megapixels/],
    [await blank(1600, 1200).jpeg().toBuffer(), /No shelf found/],
    [Buffer.from('a text file'), /not a readable/],
  ];
  const ids = [];
  for (const [photo] of faults) ids.push(await send(photo));
  expect((await result(await send(shelf.photo))).status).toBe('done');
  for (const [index, [, reason]] of faults.entries())
    expect(await result(ids[index])).toMatchObject({
      status: 'failed',
      failureReason: expect.stringMatching(reason),
      can: { retry: true, retake: true },
    });
  expect((await server.call(org.rep, `GET /audits/${ids[0]}/preview`)).statusCode).toBe(422);
});

it('keeps a sideways photo as it came, and gives its preview and overlay upright', async () => {
  const sideways = await sharp(shelf.photo)
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { photo, skus } = await result(await send(sideways));
  const download = async (url) => (await server.call(org.supervisor, `GET ${url}`)).rawPayload;
  const upright = { width: shelf.width, height: shelf.height };

  expect(photo).toMatchObject(upright);
  expect((await download(photo.originalUrl)).equals(sideways)).toBe(true);
  for (const url of [photo.previewUrl, photo.overlayUrl])
    expect(await sharp(await download(url)).metadata()).toMatchObject(upright);
  const packShot = await download(skus.find((sku) => sku.refImageUrl).refImageUrl);
  expect((await sharp(packShot).metadata()).format).toBe('jpeg');
});
