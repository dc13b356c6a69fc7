import type { Row, Table } from '@ngo/domain';
import { useDeleteRecord } from '@/hooks';
import { useAppNavigation } from '@/navigation';
import { Button } from '../Button';

interface Props<T extends Table> {
  table: T;
  form: { opened: Row<T> | undefined; discard: () => Promise<void> };
  label: string;
  title: string;
  message: string;
  /** The toast afterwards. */
  done: string;
  /** Leaves the form. By default it goes back. */
  onDeleted?: () => void;
}

/** Ends the form of a saved record. A new record's form shows nothing. */
export function DeleteButton<T extends Table>(props: Props<T>) {
  const { table, form, label, onDeleted, ...deletion } = props;
  const navigation = useAppNavigation();
  const deleteRecord = useDeleteRecord();
  const { opened } = form;
  if (!opened) return null;

  const remove = async () => {
    if (!(await deleteRecord(table, opened, deletion))) return;
    await form.discard();
    if (onDeleted) onDeleted();
    else navigation.goBack();
  };
  return <Button variant="danger" icon="delete-outline" label={label} onPress={remove} />;
}
