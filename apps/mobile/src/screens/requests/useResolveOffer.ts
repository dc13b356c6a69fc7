import { movesToResolve } from '@ngo/domain';
import { findRow, resolveRequest } from '@ngo/offline';
import { useConfirm } from '@/components';
import { useAction, useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.requests.record;

/** Asks whether a delivery has settled its request. The status changes only on a yes. */
export function useResolveOffer() {
  const { workspace } = useSession();
  const confirm = useConfirm();
  return useAction(async (requestId: string) => {
    const request = await workspace.store.read((sql) =>
      findRow(sql, 'service_requests', requestId),
    );
    const moves = request ? movesToResolve(request.status) : [];
    if (!request || moves.length === 0) return;
    const agreed = await confirm({
      title: text.resolve,
      message: moves.length > 1 ? text.resolveByWay : text.resolveDirect,
      confirmLabel: text.resolveLabel,
      cancelLabel: text.keepOpen,
    });
    if (agreed) await workspace.change((editor) => resolveRequest(editor, request));
  }).run;
}
