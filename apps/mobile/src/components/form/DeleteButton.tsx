import type { Row, Table } from '@ngo/domain';
import { useDeleteRecord, type DeletionWords } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { Button } from '../buttons/Button';

interface Props<T extends Table> {
  table: T;
  form: { opened: Row<T> | undefined; discard: () => Promise<void> };
  words: DeletionWords<NoInfer<T>>;
  /** Leaves the form. By default it goes back. */
  onDeleted?: () => void;
}

/** Ends the form of a saved record. A new record's form shows nothing. */
export function DeleteButton<T extends Table>({ table, form, words, onDeleted }: Props<T>) {
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const { opened } = form;
  if (!opened) return null;

  const remove = async () => {
    if (!(await deleteRecord(table, opened, words.deletion(opened)))) return;
    await form.discard();
    if (onDeleted) onDeleted();
    else navigation.goBack();
  };
  return <Button variant="danger" icon="delete-outline" label={words.remove} onPress={remove} />;
}
