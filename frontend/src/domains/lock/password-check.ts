import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getRandomBytes } from 'expo-crypto';
import { vault } from '@/services/device/vault';

const KEY = 'password-check.v1';
/** About a second on an engine with no JIT, such as a phone's. Stored, so that it can be raised. */
const COST = { N: 2 ** 12, r: 8, p: 1 };
export const PASSWORD_TRIES = 10;

interface PasswordCheck {
  cost: typeof COST;
  salt: string;
  hash: string;
  misses: number;
}

const hashOf = async (password: string, salt: string, cost: typeof COST) =>
  bytesToHex(await scryptAsync(password, salt, { ...cost, asyncTick: 200 }));

const save = (check: PasswordCheck) => vault.write(KEY, JSON.stringify(check));

/** Keeps a salted slow hash, so that the password can unlock the app with no network. */
export async function rememberPassword(password: string): Promise<void> {
  const salt = bytesToHex(getRandomBytes(16));
  await save({ cost: COST, salt, hash: await hashOf(password, salt, COST), misses: 0 });
}

export const forgetPassword = (): Promise<void> => vault.remove(KEY);

export async function checkPassword(
  password: string,
): Promise<{ right: boolean; triesLeft: number }> {
  const stored = await vault.read(KEY);
  const check = stored ? (JSON.parse(stored) as PasswordCheck) : null;
  if (!check || check.misses >= PASSWORD_TRIES) return { right: false, triesLeft: 0 };

  // Counted first, so that closing the app during the check does not buy another try.
  await save({ ...check, misses: check.misses + 1 });
  if ((await hashOf(password, check.salt, check.cost)) !== check.hash)
    return { right: false, triesLeft: PASSWORD_TRIES - check.misses - 1 };
  await save({ ...check, misses: 0 });
  return { right: true, triesLeft: PASSWORD_TRIES };
}
