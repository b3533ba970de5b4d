import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { KeptFiles } from './keptFiles.types';

// Resolved on each use and never stored, as iOS moves the documents folder on updates.
const folder = () => new Directory(Paths.document, 'outbox');
const kept = (name: string) => new File(folder(), name);

export const keptFiles: KeptFiles = {
  async inspect(uri) {
    const content = await new File(uri).bytes();
    const sum = await digest(CryptoDigestAlgorithm.SHA256, content);
    return { sha256: bytesToHex(new Uint8Array(sum)), bytes: content.length };
  },

  async keep(uri, name) {
    folder().create({ intermediates: true, idempotent: true });
    await new File(uri).move(kept(name), { overwrite: true });
  },

  has: async (name) => kept(name).exists,

  async remove(name) {
    const file = kept(name);
    if (file.exists) file.delete();
  },

  open: async (name) => ({ uri: kept(name).uri, close() {} }),

  stage(content) {
    const file = new File(Paths.cache, randomUUID());
    file.write(content);
    return file.uri;
  },

  unstage(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
