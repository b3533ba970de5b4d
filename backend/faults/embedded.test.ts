import { readFileSync } from 'node:fs';
import path from 'node:path';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { install, type Installation } from '../src/testing/installation';
import { startPostgres } from '../src/testing/postgres';
import { runCommand } from '../src/testing/processes';
import { childrenOf, deliver, duringAnalysis, expectOneAuditEach, stallUpload } from './support';

let site: Installation;
beforeEach(async () => void (site = await install()));
afterEach(() => site.remove());

it('loses nothing to a SIGKILL during an upload and an analysis, and admits no second process', async () => {
  const server = await site.start();
  await expect(site.start()).rejects.toThrow(/Another process is using/);
  const phone = await site.phoneOn(server);
  const stalled = await stallUpload(site, phone);
  const receipts = await Promise.all(range(3).map(() => deliver(site, phone)));
  await duringAnalysis(phone);

  // This returns only once the picture processes, which share its output, have ended too.
  await server.kill('SIGKILL');
  expect(await stalled.outcome).toBe('cut off');
  phone.url = (await site.start()).url;
  await expectOneAuditEach(phone, [...receipts, await stalled.sendAgain()]);
});

it('outlives a crash of the engine, and stops cleanly when asked', async () => {
  const server = await site.start();
  const phone = await site.phoneOn(server);
  const receipts = await Promise.all(range(3).map(() => deliver(site, phone)));
  await duringAnalysis(phone);
  const engine = childrenOf(server).find((pid) =>
    readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes('cacheDir'),
  );
  process.kill(engine, 'SIGKILL');
  await expectOneAuditEach(phone, receipts);
  expect(await server.kill('SIGTERM')).toBe(0);
});

it('moves to PostgreSQL by backup and restore, with the photos that were waiting', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const server = await site.start();
  const phone = await site.phoneOn(server);
  const receipts = await Promise.all(range(4).map(() => deliver(site, phone)));
  await phone.result(receipts[0].id);
  await server.kill();

  const backup = path.join(site.dir, 'backup');
  const moved = { DATABASE_URL: postgres.url, DATA_DIR: path.join(site.dir, 'moved') };
  for (const [name, env] of [
    ['backup', site.env],
    ['restore', moved],
  ]) {
    const command = runCommand([name, backup], env);
    expect(await command.exited, command.output()).toBe(0);
    expect(command.output()).toContain('4 audits');
  }
  await expectOneAuditEach(await site.phoneOn(await site.start('all', moved)), receipts);
});
