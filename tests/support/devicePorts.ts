import Database from 'better-sqlite3';
import { randomUUID } from 'node:crypto';
import { sqlitePort } from './sqlitePort';

/** A device's databases and keychain. They outlive any `Client` that is given their ports. */
export class DeviceStorage {
  files = new Map();
  keychain = new Map();

  constructor(private readonly createFile = () => new Database(':memory:')) {}

  databases = {
    open: async (name) =>
      sqlitePort(this.files.get(name) ?? this.files.set(name, this.createFile()).get(name)),
    remove: async (name) => {
      this.files.get(name)?.close();
      this.files.delete(name);
    },
  };

  secrets = {
    get: async (key) => this.keychain.get(key) ?? null,
    set: async (key, value) => void this.keychain.set(key, value),
    remove: async (key) => void this.keychain.delete(key),
  };
}

/** The ports of a `Client` that is online and whose timers never fire. Give at least `http`. */
export const devicePorts = (ports, { databases, secrets } = new DeviceStorage()) => ({
  databases,
  secrets,
  clock: { now: Date.now, after: () => () => {} },
  connectivity: { isOnline: () => true, onChange: () => () => {} },
  newId: randomUUID,
  reportError: () => {},
  ...ports,
});
