const cacheOf = (mebibytes: number) => `pragma cache_size = -${mebibytes * 1024}`;

/** With SQLite's default of 2 MiB, a large organization's indexes are read again and again. */
export const READING_CACHE = cacheOf(32);
/** A first download needs only the primary keys at hand, and its pages need the memory. */
export const FILLING_CACHE = cacheOf(4);
/** Building an index reads each page once, and sorts in a buffer as large as the cache. */
export const SORTING_CACHE = cacheOf(1);
