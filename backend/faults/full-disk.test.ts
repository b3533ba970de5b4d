import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { install } from '../src/testing/installation';
import { deliver, expectOneAuditEach, newPhoto } from './support';

const DISK_MB = 200;

it('refuses uploads while the disk is full, and loses none', async ({ skip }) => {
  const disk = await mkdtemp(path.join(tmpdir(), 'shelf-audit-disk-'));
  onTestFinished(() => rm(disk, { recursive: true }));
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${DISK_MB}m`, 'tmpfs', disk]);
  skip(mount.status !== 0, 'Mounting a small disk needs root on Linux.');
  onTestFinished(() => void execFileSync('umount', ['--lazy', disk]));

  // The embedded database and the media share the disk, as they do by default.
  const site = await install({ DATA_DIR: disk });
  onTestFinished(site.remove);
  const server = await site.start();
  const phone = await site.phoneOn(server);
  const before = [await deliver(site, phone), await deliver(site, phone)];

  const filler = path.join(disk, 'filler');
  await expect(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toThrow(/ENOSPC/);
  const [capture, photo] = [site.newCapture(), await newPhoto()];
  await expect(phone.upload(capture, photo)).rejects.toThrow(/507.*disk is full/);
  expect((await phone.send(`GET ${before[0].remoteUrl}`)).status).toBe(200);

  await rm(filler);
  await expectOneAuditEach(phone, [...before, await phone.upload(capture, photo)]);
});
