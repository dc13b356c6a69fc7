import { MenuRow, useConfirm } from '@/components';
import { useAction, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.settings.signOut;

export function SignOutRow() {
  const { client, workspace } = useSession();
  const confirm = useConfirm();
  const signOut = useAction(async () => {
    const { unsent, rejected } = workspace.status.get();
    const pending = unsent + rejected;
    const question = pending > 0 ? text.withPending(pending) : text.question;
    if (await confirm({ ...question, danger: true })) await client.signOut();
  });
  return <MenuRow danger icon="logout" label={text.label} trailing={null} onPress={signOut.run} />;
}
