// Stands in for expo-crypto.
import { sha256 } from '@noble/hashes/sha2.js';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = async (_: string, content: Uint8Array) =>
  sha256(Uint8Array.from(content)).buffer;
