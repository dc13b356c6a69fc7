import type { Row, Table } from '@ngo/domain';
import { useAppNavigation, useHeader } from '@/navigation';
import { useDeleteRecord, type DeletionWords } from './useDeleteRecord';

/** Puts Edit and Delete in the header of a record's screen, and leaves it after a deletion. */
export function useRecordHeader<T extends Table>(
  table: T,
  row: Row<T> | null | undefined,
  text: DeletionWords<T> & { edit: string },
  onEdit: () => void,
) {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  async function remove(shown: Row<T>) {
    if (await deleteRecord(table, shown, text.deletion(shown))) navigation.goBack();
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
