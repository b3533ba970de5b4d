import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

const dependenciesOf = (folder: string): Record<string, string> =>
  JSON.parse(readFileSync(`${folder}/package.json`, 'utf8')).dependencies;

// An installed package has no workspaces: they are bundled, and the root names what they need.
const needed = ['core', 'vision', 'backend']
  .flatMap((workspace) => Object.entries(dependenciesOf(workspace)))
  .filter(([name]) => !name.startsWith('@shelf-audit/'));
const declared = dependenciesOf('.');
const lacking = needed.filter(([name, range]) => declared[name] !== range);
if (lacking.length > 0)
  throw new Error(
    `Set in the root package.json's dependencies: ${JSON.stringify(Object.fromEntries(lacking))}`,
  );

rmSync('backend/dist', { recursive: true, force: true });
await build({
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  entryPoints: {
    main: 'backend/src/cli/main.ts',
    'picture-process': 'backend/src/picture-process.ts',
    'workbook-process': 'backend/src/workbook-process.ts',
  },
  outdir: 'backend/dist',
  external: Object.keys(declared),
  banner: { js: '#!/usr/bin/env node' },
});
