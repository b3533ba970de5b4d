import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { once } from 'es-toolkit';
import { createStore, del, get, set } from 'idb-keyval';
import type { KeptFiles } from './keptFiles.types';

const store = once(() => createStore('shelf-audit-outbox', 'files'));
const read = async (uri: string) => (await fetch(uri)).arrayBuffer();

export const keptFiles: KeptFiles = {
  // Not the browser's own digest, which is missing on a plain-HTTP address in a local network.
  async inspect(uri) {
    const content = new Uint8Array(await read(uri));
    return { sha256: bytesToHex(sha256(content)), bytes: content.length };
  },

  async keep(uri, name) {
    // A copy of the bytes, since a chosen file's Blob only points at a file that may change.
    await set(name, new Blob([await read(uri)]), store());
    URL.revokeObjectURL(uri);
  },

  has: async (name) => (await get(name, store())) !== undefined,

  remove: (name) => del(name, store()),

  async open(name) {
    const blob = await get<Blob>(name, store());
    if (!blob) throw new Error('The file is no longer on this device.');
    const uri = URL.createObjectURL(blob);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },

  stage: (content) => URL.createObjectURL(new Blob([content])),

  unstage: (uri) => URL.revokeObjectURL(uri),
};
