import * as z from 'zod';
import { LIMITS } from '../limits';
import { id } from './scalars';
import { operation } from './sync';

/** `GET /devices`: how each phone or browser stood when it last reached the server. */
export const devicesReply = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      user_id: z.string(),
      last_sync_at: z.string(),
      unsent: z.int(),
      rejected: z.int(),
    }),
  ),
});

const heldChange = z.object({
  user_id: z.string(),
  /** The change's first `op_id`. */
  change_id: z.string(),
  cause: z.enum(['deactivated', 'out_of_scope']),
  held_at: z.string(),
  operation,
});
export type HeldChange = z.infer<typeof heldChange>;

/** `GET /held-changes`: work that the server could not apply and keeps for an administrator. */
export const heldChangesReply = z.object({ changes: z.array(heldChange) });

/** `POST /held-changes/dismiss`: those that an administrator has seen to. */
export const dismissBody = z.object({
  change_ids: z.array(id).max(LIMITS.pushOperations, 'Dismiss at most 1,000 changes at a time.'),
});
