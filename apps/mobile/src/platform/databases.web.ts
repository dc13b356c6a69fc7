import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@ngo/offline';
import { connect } from './sqlConnection';

export const databases: Databases = {
  async open(name) {
    // Asks the browser not to evict unsent work when the disk runs low.
    void navigator.storage.persist();
    // SQLite has a pool of only six files here, so temporary ones stay in memory.
    return connect(name, 'PRAGMA temp_store = MEMORY;');
  },
  remove: (name) => deleteDatabaseAsync(name),
};
