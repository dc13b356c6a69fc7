import { movesToResolve, type Row } from '@ngo/domain';
import type { Editor } from '../outbox/editor';

/** Resolves a request from the status its user saw, by way of in progress where it must. */
export async function resolveRequest(editor: Editor, request: Row<'service_requests'>) {
  let from = request.status;
  for (const to of movesToResolve(from)) {
    await editor.addUpdate(request.id, { from, to });
    from = to;
  }
}
