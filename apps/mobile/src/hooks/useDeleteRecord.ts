import { Refusal, type Row, type Table } from '@ngo/domain';
import { toast, useConfirm } from '@/components';
import { useSession } from '@/context/session';
import { describeError } from '@/describeError';
import { t } from '@/i18n';

interface Deletion {
  title: string;
  message: string;
  /** The toast afterwards. */
  done: string;
}

/** What an area's texts say about deleting one of its records. */
export interface DeletionWords<T extends Table> {
  remove: string;
  deletion: (row: Row<T>) => Deletion;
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
