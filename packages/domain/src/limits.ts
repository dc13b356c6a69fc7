export const LIMITS = {
  nameCharacters: 120,
  lineCharacters: 500,
  noteCharacters: 10_000,
  pushOperations: 1_000,
  pushBytes: 10 * 1024 * 1024,
  pageRows: 25_000,
  pageNoteBytes: 4 * 1024 * 1024,
  waitSeconds: 55,
} as const;
