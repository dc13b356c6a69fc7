import Database from 'better-sqlite3';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { resetSystem } from './system';

const networkListeners = new Set();

/** What the native modules hold. Each test starts with a new phone. */
export const phone = {
  folder: '',
  keychain: new Map(),
  connections: [],
  /** Prepared statements that have not been finalized. */
  statements: new Set(),
  diskFull: false,
  /** Null means that location permission is denied. */
  position: null,

  setOnline(isConnected) {
    networkListeners.forEach((listener) => listener({ isConnected }));
  },

  reset() {
    const folder = mkdtempSync(join(tmpdir(), 'ngo-phone-'));
    Object.assign(phone, { folder, keychain: new Map(), diskFull: false, position: null });
    phone.statements.clear();
    phone.setOnline(true);
    resetSystem();
  },

  wipe() {
    phone.connections.splice(0).forEach((connection) => connection.close());
    rmSync(phone.folder, { recursive: true });
  },
};

export const netInfo = {
  configure() {},
  async refresh() {},
  addEventListener(listener) {
    networkListeners.add(listener);
    return () => networkListeners.delete(listener);
  },
};

export const keychain = {
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async ({ service }) => phone.keychain.get(service) ?? false,
  setGenericPassword: async (_, password, { service }) => phone.keychain.set(service, { password }),
  resetGenericPassword: async ({ service }) => phone.keychain.delete(service),
};

export const location = {
  Accuracy: {},
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(async () => ({
    status: phone.position ? 'granted' : 'denied',
  })),
  getCurrentPositionAsync: async () => ({ coords: await phone.position }),
};

/** expo-sqlite's async API over real SQLite files. */
export const sqlite = {
  deleteDatabaseAsync: async (name) => rmSync(join(phone.folder, name)),
  async openDatabaseAsync(name) {
    const database = new Database(join(phone.folder, name));
    phone.connections.push(database);
    return {
      execAsync: async (sql) => void database.exec(sql),
      closeAsync: async () => void database.close(),
      async prepareAsync(sql) {
        const statement = database.prepare(sql);
        phone.statements.add(statement);
        return {
          finalizeAsync: async () => void phone.statements.delete(statement),
          async executeAsync(params) {
            if (phone.diskFull && !statement.readonly) throw new Error('database or disk is full');
            const rows = statement.reader ? statement.all(params) : (statement.run(params), []);
            return { getAllAsync: async () => rows };
          },
        };
      },
    };
  },
};
