import type { Row, Table } from '@ngo/domain';
import { useAppNavigation, useHeader } from '@/navigation';
import { useDeleteRecord } from './useAction';

interface Wording<Item> {
  edit: string;
  remove: string;
  removeQuestion: (row: Item) => string;
  removeWarning: string;
  removed: string;
}

/** Puts Edit and Delete in the header of a record's screen, and leaves it after a deletion. */
export function useRecordHeader<T extends Table>(
  table: T,
  row: Row<T> | null | undefined,
  text: Wording<Row<T>>,
  onEdit: () => void,
) {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  async function remove(shown: Row<T>) {
    const title = text.removeQuestion(shown);
    const deletion = { title, message: text.removeWarning, done: text.removed };
    if (await deleteRecord(table, shown, deletion)) navigation.goBack();
  }
  useHeader({
    actions: row
      ? [
          { icon: 'pencil-outline', label: text.edit, onPress: onEdit },
          { icon: 'delete-outline', label: text.remove, onPress: () => remove(row) },
        ]
      : [],
  });
}
