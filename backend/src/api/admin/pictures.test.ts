import type { CaptureKind } from '@shelf-audit/core';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { referencesInUse } from '../../services/references';
import { makeOrg, sha256Of, uploadPhoto } from '../../testing';
import { adminDesk, plainPicture } from '../../testing/admin';

const desk = adminDesk();
const { ok, refused, list } = desk;
const adding = (path: string) => `POST /admin/pictures?path=${encodeURIComponent(path)}`;
const inUse = async () =>
  (await referencesInUse(desk.server.ctx, desk.org.orgId)).map(({ skuId }) => skuId);

describe('reference pictures', () => {
  test.each([
    ['a.JPG', 'A'],
    ['B_2.png', 'B'],
    ['b (1).jpeg', 'B'],
    ['catalog/A/1.jpg', 'A'],
    ['shots/B.jpg', 'B'],
    ['A_1.jpg', 'A_1'],
    ['1.jpg', '1'],
  ])('%s is a picture of %s', async (path, skuCode) => {
    for (const code of ['A_1', '1']) await desk.org.addSku(code);
    expect(await ok(adding(path), await plainPicture('red'))).toMatchObject({
      skuCode,
      added: true,
    });
  });

  test('are added once, used at once, and can be withdrawn', async () => {
    const picture = await plainPicture('red');
    await ok(adding('A.jpg'), picture);
    expect(await ok(adding('A.jpg'), picture)).toMatchObject({ added: false });
    expect(await inUse()).toEqual([desk.org.skuA.id]);
    expect(await list('skus?noPicture=true')).toMatchObject([{ code: 'B' }]);
    const { pictures } = await ok(`GET /admin/skus/${desk.org.skuA.id}`);
    expect((await desk.send(`GET ${pictures[0].url}`)).headers['content-type']).toBe('image/jpeg');
    await ok(`DELETE /references/${pictures[0].id}`);
    expect(await inUse()).toEqual([]);
  });

  test('are refused with the cause', async () => {
    const picture = await plainPicture('red');
    expect((await refused(400, adding('Z.jpg'), picture)).message).toContain(
      'No SKU has the code "Z"',
    );
    expect((await refused(422, adding('A.jpg'), Buffer.from('not a picture'))).message).toMatch(
      /JPEG/,
    );
    const other = await makeOrg(desk.server.ctx.db);
    await refused(404, `${adding('A.jpg')}&skuId=${other.skuA.id}`, picture);
    expect(await inUse()).toEqual([]);
  });

  test('a planogram warns of a SKU with no picture, and of two that share one', async () => {
    const warnings = async () => (await list('planograms'))[0].warnings;
    const picture = await plainPicture('red');
    await ok(adding('A.jpg'), picture);
    expect(await warnings()).toEqual([expect.stringContaining('Product B (B) has no picture')]);
    const shared = [expect.stringContaining('Product A (A) and Product B (B) share a picture')];
    expect((await ok(adding('B.jpg'), picture)).warnings).toEqual(shared);
    expect(await warnings()).toEqual(shared);
    expect((await ok('GET /admin/overview')).warnings).toMatchObject([{ text: shared[0] }]);
  });
});

describe('dataset material', () => {
  const capture = (kind: CaptureKind, photo: Buffer) =>
    uploadPhoto(desk.server, desk.org, {
      kind,
      photo,
      worklistId: desk.org.worklist.id,
      skuId: desk.org.skuA.id,
    });

  test('a photo becomes a reference only once it is accepted', async () => {
    const photoId = await capture('photo', await plainPicture('blue'));
    const noteId = await capture('text', Buffer.from('New lid'));
    expect(await inUse()).toEqual([]);
    expect((await list('worklists'))[0].items).toMatchObject([{ capturedCount: 2 }]);
    await refused(400, `POST /admin/dataset-captures/${noteId}/accept`);
    const other = await makeOrg(desk.server.ctx.db);
    expect(
      (await desk.server.call(other.admin, `POST /admin/dataset-captures/${photoId}/accept`))
        .statusCode,
    ).toBe(404);

    await ok(`POST /admin/dataset-captures/${photoId}/accept`);
    expect(await inUse()).toEqual([desk.org.skuA.id]);
    const [photo, note] = await list('dataset-captures');
    expect([photo.accepted, note.accepted]).toEqual([true, false]);
    expect((await desk.send(`GET ${photo.url}`)).headers['content-type']).toBe('image/jpeg');
    expect((await desk.send(`GET ${note.url}`)).body).toBe('New lid');
  });

  test('downloads byte for byte, with a manifest and safe names', async () => {
    const { skuA, worklist } = desk.org;
    await ok(`PUT /admin/skus/${skuA.id}`, { ...skuA, code: '../a', name: '=1+1' });
    const photo = await plainPicture('blue');
    const ids = [await capture('photo', photo), await capture('text', Buffer.from('New lid'))];
    const files = unzipSync(
      (await desk.send(`GET /admin/worklists/${worklist.id}/material.zip`)).rawPayload,
    );
    const names = [`___a/photo-${ids[0]}.jpg`, `___a/text-${ids[1]}.txt`];
    expect(Object.keys(files)).toEqual([...names, 'manifest.csv']);
    expect(Buffer.from(files[names[0]]).equals(photo)).toBe(true);
    expect(parse(Buffer.from(files['manifest.csv']), { columns: true, bom: true })).toMatchObject([
      {
        file: names[0],
        sku_code: '../a',
        sku_name: "'=1+1",
        sha256: sha256Of(photo),
        reference: 'false',
      },
      { file: names[1], kind: 'text' },
    ]);
  });
});
