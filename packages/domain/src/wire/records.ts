import * as z from 'zod';
import * as f from '../entities/fields';
import { value } from './scalars';

/** `GET /records/:table/:id/history`, newest first. Each change is `[old, new]`. */
export const historyReply = z.object({
  entries: z.array(
    z.object({
      seq: z.number(),
      /** The record's own id, or that of a duplicate that was merged into it. */
      row_id: z.string(),
      user_id: z.string(),
      at: z.string(),
      changes: z.record(z.string(), z.tuple([value, value])),
    }),
  ),
});
export type HistoryReply = z.infer<typeof historyReply>;

export const mergeBody = z.object({ into: f.id().schema });
export const distinctBody = z.object({ from: f.id().schema });
