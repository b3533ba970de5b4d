import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose accented letters. */
const normalised = (password: string) => password.normalize('NFKC');

/** Argon2id, at the library's default cost. */
export const hashPassword = (password: string): Promise<string> => hash(normalised(password));

export const passwordMatches = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, normalised(password));
