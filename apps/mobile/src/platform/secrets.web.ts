import type { secrets as keychain } from './secrets';

/** A browser has no keychain. Its storage is private to the server's origin, as the database is. */
export const secrets: typeof keychain = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};
