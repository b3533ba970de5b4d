import { fsyncSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

it('flushes each commit to disk, and admits one user of its folder at a time', async () => {
  const parent = await mkdtemp(path.join(tmpdir(), 'shelf-audit-embedded-'));
  onTestFinished(() => rm(parent, { recursive: true }));
  const dir = path.join(parent, 'database');

  const first = await openEmbedded(dir);
  await first.executeSql('create table notes (text text)', []);
  vi.mocked(fsyncSync).mockClear();
  await first.executeSql('insert into notes values ($1)', ['kept']);
  expect(fsyncSync).toHaveBeenCalled();
  await expect(openEmbedded(dir)).rejects.toThrow(/Another process is using/);
  await first.close();

  const second = await openEmbedded(dir);
  expect((await second.executeSql('select * from notes', [])).rows).toEqual([{ text: 'kept' }]);
  await second.close();
});
