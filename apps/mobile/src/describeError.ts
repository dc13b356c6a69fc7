import { t } from '@/i18n';

/** What to tell the user about a failure. */
export function describeError(error: unknown): string {
  if (/disk is full|SQLITE_FULL|quota/i.test(String(error))) return t.errors.diskFull;
  return t.errors.unknown;
}
