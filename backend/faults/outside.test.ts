import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { install } from '../src/testing/installation';
import { childrenOf, deliver, newPhoto } from './support';

// By system calls, as native libraries have their own ways to the network.
it('opens no connection while it analyses, draws, reads text and answers', async ({ skip }) => {
  skip(spawnSync('strace', ['true']).status !== 0, 'This needs strace.');
  const site = await install();
  onTestFinished(site.remove);
  const trace = path.join(site.dir, 'trace');
  const calls = 'trace=bind,connect,sendto,sendmsg,sendmmsg';
  const strace = await site.start('all', {}, [
    'strace',
    '-f',
    '--seccomp-bpf',
    '-e',
    calls,
    '-o',
    trace,
  ]);
  try {
    const phone = await site.phoneOn(strace);
    const { id, photo } = await phone.result((await deliver(site, phone)).id);
    for (const url of [photo.previewUrl, photo.overlayUrl, '/dashboard', '/docs/json'])
      expect((await phone.send(`GET ${url}`)).status).toBe(200);
    await phone.json('POST /text-readings', await newPhoto());
    await phone.json('POST /chat', {
      contextType: 'audit',
      contextId: id,
      text: 'Why did it fail?',
    });
  } finally {
    process.kill(childrenOf(strace)[0], 'SIGTERM');
    await strace.exited;
  }

  const addressed = (await readFile(trace, 'utf8'))
    .split('\n')
    .filter((line) => /sa_family=AF_INET/.test(line));
  expect(addressed).toEqual([expect.stringMatching(/ bind\(.*127\.0\.0\.1/)]);
});
