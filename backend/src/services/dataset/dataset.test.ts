import { randomUUID } from 'node:crypto';
import type { CaptureKind, User, Worklist } from '@shelf-audit/core';
import { range } from 'es-toolkit';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type OutputFormat,
} from 'mediabunny';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { drawPack, PACKS } from '../../demo/art';
import { letter } from '../../demo/art/lettering';
import { captureAt, makeOrg, startTestServer, type TestOrg, type TestServer } from '../../testing';

let server: TestServer;
let org: TestOrg;

beforeAll(async () => {
  server = await startTestServer();
  org = await makeOrg(server.ctx.db);
});
afterAll(() => server.close());

/** A real container around blank frames. */
async function record(track: 'video' | 'audio', format: OutputFormat, seconds: number) {
  const output = new Output({ format, target: new BufferTarget() });
  const [video, audio] = [
    new EncodedVideoPacketSource('vp8'),
    new EncodedAudioPacketSource('opus'),
  ];
  if (track === 'video') output.addVideoTrack(video);
  else output.addAudioTrack(audio);
  await output.start();
  for (const frame of range(seconds * 2)) {
    const packet = new EncodedPacket(new Uint8Array(16), 'key', frame / 2, 0.5);
    await (track === 'video'
      ? video.add(packet, { decoderConfig: { codec: 'vp8', codedWidth: 64, codedHeight: 64 } })
      : audio.add(packet, {
          decoderConfig: {
            codec: 'opus',
            sampleRate: 48_000,
            numberOfChannels: 1,
            description: OPUS_HEADER,
          },
        }));
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
const OPUS_HEADER = Buffer.from('4f707573486561640101000080bb0000000000', 'hex');
const mp4 = () => new Mp4OutputFormat();
/** As a browser writes it, with no length in the header. */
const webm = () => new WebMOutputFormat({ appendOnly: true });

async function collect(
  kind: CaptureKind,
  file: Buffer | null,
  { worklist, skuA, visit, rep } = org,
  by = rep,
) {
  const capture = captureAt(visit.id, {
    id: randomUUID(),
    kind,
    visitId: null,
    worklistId: worklist.id,
    skuId: skuA.id,
  });
  const announced = await server.call(by, 'POST /captures', capture);
  return file ? server.call(by, `PUT /captures/${capture.id}/file`, file) : announced;
}

describe('dataset files', () => {
  it.each([
    ['video', 'video', mp4, 20, 'video/mp4'],
    ['video', 'video', () => new MovOutputFormat(), 21, 'video/quicktime'],
    ['video', 'video', webm, 20.5, 'video/webm'],
    ['voice', 'audio', mp4, 60, 'audio/mp4'],
    ['voice', 'audio', webm, 61, 'audio/webm'],
  ] as const)('takes a %s up to its limit (%#)', async (kind, track, format, seconds, type) => {
    const { remoteUrl } = (await collect(kind, await record(track, format(), seconds))).json();
    expect((await server.call(org.rep, `GET ${remoteUrl}`)).headers['content-type']).toBe(type);
  });

  it.each([
    ['video', 'video', mp4, 23, /lasts 23 seconds. The limit is 20/],
    ['video', 'video', webm, 23, /The limit is 20/],
    ['voice', 'audio', webm, 63, /The limit is 60/],
    ['video', 'audio', mp4, 5, /not a video/],
    ['voice', 'video', webm, 5, /not a voice note/],
  ] as const)(
    'refuses a %s that is too long or something else (%#)',
    async (kind, track, format, seconds, message) => {
      expect((await collect(kind, await record(track, format(), seconds))).json().message).toMatch(
        message,
      );
    },
  );

  it('refuses a damaged recording, and a note that is blank or not text', async () => {
    const picture = await drawPack(PACKS.limeSoda);
    const cutShort = (await record('video', mp4(), 5)).subarray(0, 100);
    expect((await collect('video', cutShort)).statusCode).toBe(415);
    expect((await collect('video', picture)).statusCode).toBe(415);
    expect((await collect('text', picture)).statusCode).toBe(415);
    expect((await collect('text', Buffer.from(' \n'))).statusCode).toBe(422);
    expect((await collect('text', Buffer.from('Ny pakning – blåbær 🫐'))).statusCode).toBe(200);
  });
});

it('counts every collector’s uploaded captures in a worklist', async () => {
  const own = await makeOrg(server.ctx.db);
  const colleague = await own.addUser({ datasetEnabled: true });
  const list = async (user: User): Promise<Worklist[]> =>
    (await server.call(user, 'GET /worklists')).json();
  expect(await list(own.rep)).toMatchObject([
    { name: 'New packs', items: [{ sku: { code: 'A' }, capturedCount: 0, targetCount: 3 }] },
  ]);

  const { id } = (await collect('text', Buffer.from('mine'), own)).json();
  await collect('photo', await drawPack(PACKS.limeSoda), own, colleague);
  await collect('text', null, own);
  await collect('video', Buffer.from('refused'), own);
  expect((await list(own.rep))[0].items).toMatchObject([{ capturedCount: 2, ownCaptureIds: [id] }]);
  expect((await server.call(own.supervisor, 'GET /worklists')).statusCode).toBe(403);
});

describe('reading text', () => {
  const read = (picture: Buffer, user = org.rep) =>
    server.call(user, 'POST /text-readings', picture);
  const label = (ground: string, fill: string) => {
    const lines = ['Wholegrain oats 62%', 'Best before 12 March'].map((text, index) =>
      letter(text, { x: 500, y: 200 + 120 * index, size: 64, fill }),
    );
    return sharp(
      Buffer.from(
        `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="500">${lines.join('')}</svg>`,
      ),
    ).flatten({ background: ground });
  };

  it('reads dark and light lettering, upright by the photo’s orientation', async () => {
    const sideways = label('#123a6b', '#fff').rotate(270).withMetadata({ orientation: 6 });
    const pictures = [
      await label('#fff', '#111').png().toBuffer(),
      await sideways.jpeg().toBuffer(),
    ];
    for (const reply of await Promise.all(pictures.map((picture) => read(picture))))
      expect(reply.json()).toEqual({ text: 'Wholegrain oats 62%\nBest before 12 March' });
  });

  it('reads a pack that has both', async () => {
    const { text } = (await read(await drawPack(PACKS.honeyGranola, 1000))).json();
    expect(text).toMatch(/^Honey\nGRANOLA$/m);
  });

  it('finds nothing in a blank picture, and refuses a non-picture or a non-collector', async () => {
    const blank = await label('#fff', '#fff').png().toBuffer();
    expect((await read(blank)).json()).toEqual({ text: '' });
    expect((await read(Buffer.from('not a picture'))).statusCode).toBe(422);
    expect((await read(blank, org.supervisor)).statusCode).toBe(403);
  });
});
