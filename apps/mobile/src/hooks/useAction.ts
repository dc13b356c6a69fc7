import { Refusal, type Row, type Table } from '@ngo/domain';
import { useRef, useState } from 'react';
import { toast, useConfirm } from '@/components';
import { useSession } from '@/context/session';
import { describeError } from '@/describeError';
import { t } from '@/i18n';

/** For a button outside a form: a double tap runs once, and a failure shows as a toast. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await action(...args).catch((error) => toast(describeError(error), { tone: 'danger' }));
    running.current = false;
    setBusy(false);
  }
  return { run, busy };
}

interface Deletion {
  title: string;
  message: string;
  /** The toast afterwards. */
  done: string;
}

/** Asks, deletes, and tells whether it did. A rule that forbids it is explained in a dialog. */
export function useDeleteRecord() {
  const { workspace } = useSession();
  const confirm = useConfirm();
  return async <T extends Table>(table: T, row: Row<T>, { done, ...question }: Deletion) => {
    if (!(await confirm({ ...question, confirmLabel: t.common.delete, danger: true })))
      return false;
    try {
      await workspace.change((editor) => editor.remove(table, row));
    } catch (error) {
      const title = error instanceof Refusal ? t.common.cannotDelete : t.errors.title;
      const message = describeError(error);
      await confirm({ title, message, confirmLabel: t.common.ok, cancelLabel: null });
      return false;
    }
    toast(done);
    return true;
  };
}
