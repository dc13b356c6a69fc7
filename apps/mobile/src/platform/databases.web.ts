import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Databases } from '@ngo/offline';
import { connect } from './sqlConnection';

export const databases: Databases = {
  // SQLite has a pool of six files here. With none left for its journal, nobody could save or sync.
  most: 5,
  async open(name) {
    // Asks the browser not to evict unsent work when the disk runs low.
    void navigator.storage.persist();
    // Temporary files stay out of the pool.
    // Each read or write of a page is a call to the browser, so pages are large.
    return connect(name, 'PRAGMA temp_store = MEMORY; PRAGMA page_size = 32768;');
  },
  remove: (name) => deleteDatabaseAsync(name),
};
