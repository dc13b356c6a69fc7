import { hasSeveralOutOfScope } from '@ngo/offline';
import { Notice, toast } from '@/components';
import { useAction, useLocalQuery, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.sync.lostScope;

/** Weeks of work in a community that is given back should not take a tap for each change. */
export function LostScopeNotice() {
  const { workspace } = useSession();
  const applies = useLocalQuery(hasSeveralOutOfScope).data;
  const { run, busy } = useAction(async () => {
    const queued = await workspace.repair((repairs) => repairs.retryAll(['out_of_scope']));
    if (queued > 0) toast(text.queued);
    else toast(text.stillLost, { tone: 'danger' });
  });
  if (!applies) return null;
  return <Notice message={text.message} action={{ label: text.retry, onPress: run, busy }} />;
}
