import { chunks, LIMITS } from '@ngo/domain';
import { toast, useConfirm, type ButtonProps } from '@/components';
import { useAction, useOnlineChange } from '@/hooks';
import { t } from '@/i18n';
import type { Held } from './useHeldChanges';

const text = t.sync.held.dismiss;

/** Only what the server holds can be dismissed. What is left on a device is its author's. */
export function useDismissButton(changes: Held[], label: string): ButtonProps | false {
  const online = useOnlineChange();
  const confirm = useConfirm();
  const ids = changes.flatMap(({ change_id }) => change_id ?? []);
  const { run } = useAction(async () => {
    const question = { title: text.question(ids.length), message: text.warning };
    if (!(await confirm({ ...question, confirmLabel: text.one, danger: true }))) return;
    await online(async (api) => {
      for (const change_ids of chunks(ids, LIMITS.pushOperations)) {
        await api.call('POST', '/held-changes/dismiss', { body: { change_ids } });
      }
    });
    toast(text.done(ids.length));
  });
  return ids.length > 0 && { label, variant: 'danger', onPress: run };
}
