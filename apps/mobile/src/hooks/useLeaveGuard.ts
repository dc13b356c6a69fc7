import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '@/components';
import { t } from '@/i18n';

/** Asks before typed text is dropped. Call the function it gives to leave without the question. */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => unknown): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const released = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (!released.current) {
      if (!(await confirm({ ...t.form.discard, danger: true }))) return;
      released.current = true;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => void (released.current = true);
}
