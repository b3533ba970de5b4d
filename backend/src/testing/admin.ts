import type { ImportKind, ImportReport } from '@shelf-audit/core';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { makeOrg, type TestOrg } from './fixtures';
import { startTestServer, type TestServer } from './server';

type Payload = Parameters<TestServer['call']>[2];

/** One server for the file, a new organisation for each test, and calls as its administrator. */
export function adminDesk() {
  const desk = {
    server: undefined as unknown as TestServer,
    org: undefined as unknown as TestOrg,
    send: (request: string, payload?: Payload) =>
      desk.server.call(desk.org.admin, request, payload),
    async ok(request: string, payload?: Payload) {
      const reply = await desk.send(request, payload);
      expect(reply.statusCode, reply.body).toBe(200);
      return reply.json();
    },
    async refused(status: number, request: string, payload?: Payload) {
      const reply = await desk.send(request, payload);
      expect(reply.statusCode, reply.body).toBe(status);
      return reply.json();
    },
    list: async (path: string) => (await desk.ok(`GET /admin/${path}`)).items,
    importFile: (kind: ImportKind, file: string | Buffer, options = ''): Promise<ImportReport> =>
      desk.ok(`POST /admin/imports/${kind}?mode=apply&${options}`, Buffer.from(file)),
  };
  beforeAll(async () => {
    desk.server = await startTestServer();
  });
  beforeEach(async () => {
    desk.org = await makeOrg(desk.server.ctx.db);
  });
  afterAll(() => desk.server.close());
  return desk;
}

export const plainPicture = (background: string): Promise<Buffer> =>
  sharp({ create: { width: 300, height: 400, channels: 3, background } })
    .jpeg()
    .toBuffer();
