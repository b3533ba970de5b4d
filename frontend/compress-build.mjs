// The server sends a file's .gz twin when there is one, which spares a phone most of the first load.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';

for (const file of readdirSync('dist', { recursive: true }))
  if (/\.(js|ttf)$/.test(file))
    writeFileSync(`dist/${file}.gz`, gzipSync(readFileSync(`dist/${file}`)));
