import type { Editor } from '@ngo/offline';
import { useState } from 'react';
import { ActionRow, toast, useConfirm } from '@/components';
import { PickerSheet, type PickerOption } from '@/components/form';
import type { PickerSource } from '@/components/form/PickerSheet';
import { useAction, useSession } from '@/hooks';
import type { t } from '@/i18n';

interface Props<Args extends unknown[]> extends PickerSource<Args, PickerOption> {
  words: typeof t.households.move;
  name: string;
  from: string;
  move: (editor: Editor, to: string) => Promise<unknown>;
}

/** Picks where a household or a member goes, asks, and moves it. */
export function MoveButton<Args extends unknown[]>(props: Props<Args>) {
  const { words, name, from, move, query, args } = props;
  const { workspace } = useSession();
  const confirm = useConfirm();
  const [picking, setPicking] = useState(false);
  const moveTo = useAction(async (to: PickerOption | null) => {
    if (!to || to.id === from) return;
    const title = words.question(name, to.label);
    if (!(await confirm({ title, message: words.warning, confirmLabel: words.confirm }))) return;
    await workspace.change((editor) => move(editor, to.id));
    toast(words.done);
  });
  return (
    <>
      <ActionRow
        actions={[
          { icon: 'home-export-outline', label: words.label, onPress: () => setPicking(true) },
        ]}
      />
      {picking && (
        <PickerSheet<Args, PickerOption>
          title={words.label}
          value={from}
          query={query}
          args={args}
          onPick={moveTo.run}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
