import { discardedWith, type Entry } from '@ngo/offline';
import { toast, useConfirm, type ButtonProps } from '@/components';
import { useAction, useSession } from '@/hooks';
import { t } from '@/i18n';
import { entryName } from './wording';

const text = t.sync.discard;
const MOST_NAMED = 10;

/** Its question names whatever else would go with the change. */
export function useDiscardButton(entry: Entry): ButtonProps {
  const { workspace } = useSession();
  const confirm = useConfirm();
  const { run } = useAction(async () => {
    const others = await workspace.store.read((sql) => discardedWith(sql, entry.op_id));
    const named = others.slice(0, MOST_NAMED).map(entryName);
    const also = named.length > 0 ? [text.also(named, others.length - named.length)] : [];
    const message = [text.warning(entryName(entry)), ...also].join('\n\n');
    if (!(await confirm({ title: text.question, message, confirmLabel: text.label, danger: true })))
      return;
    await workspace.repair((repairs) => repairs.discard(entry.op_id));
    toast(text.done);
  });
  return { label: text.label, variant: 'danger', onPress: run };
}
