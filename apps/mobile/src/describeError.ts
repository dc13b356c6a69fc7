import { Refusal } from '@ngo/domain';
import { CallError, hasCode } from '@ngo/offline';
import { t } from '@/i18n';

/** What to tell the user about a failure. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal || error instanceof CallError) return error.message;
  if (/disk is full|SQLITE_FULL|quota/i.test(String(error))) return t.errors.diskFull;
  return t.errors.unknown;
}

/** For `catch` in a form's submit: shows the server's refusal `code` beside `field`. */
export const blameField = (field: string, code: string) => (error: unknown) => {
  throw hasCode(error, code) ? Object.assign(error, { field }) : error;
};
