import type { Databases } from '@ngo/offline';
import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { secrets } from './secrets';
import { connect } from './sqlConnection';

const keyName = (name: string) => `database-key.${name}`;

async function cipherKey(name: string): Promise<string> {
  const stored = await secrets.get(keyName(name));
  if (stored) return stored;
  // An iPhone's backup holds the file but not its key. Nothing can read it, and it would block sign-in.
  await deleteDatabaseAsync(name).catch(() => undefined);
  const key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secrets.set(keyName(name), key);
  return key;
}

export const databases: Databases = {
  async open(name) {
    // A raw key skips SQLCipher's slow key derivation, which only a password needs.
    const key = `PRAGMA key = "x'${await cipherKey(name)}'";`;
    return connect(name, `${key} PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;`);
  },
  async remove(name: string): Promise<void> {
    await deleteDatabaseAsync(name);
    await secrets.remove(keyName(name));
  },
};
