import * as z from 'zod';
import { TABLES } from '../entities/tables';
import { LIMITS } from '../limits';
import { REASONS } from '../rules/refusal';
import { scopeReply } from './accounts';
import type { PackedColumn } from './packing';
import { id, value } from './scalars';

/** Raised when app and server can no longer understand each other's sync calls. */
export const PROTOCOL = 2;
export const PROTOCOL_HEADER = 'x-sync-protocol';

const timestamp = z.iso.datetime({ offset: true });
const values = z.record(z.string(), value);
/** Names one commit on the server. A server that lacks it has been restored from a backup. */
const mark = z.string().regex(/^[\w-]{1,40}$/);

export const operation = z.object({
  op_id: id,
  table: z.enum(TABLES),
  row_id: id,
  op: z.enum(['upsert', 'delete']),
  payload: values.nullish().transform((payload) => payload ?? {}),
  base_version: z.int().min(0),
  made_at: timestamp.optional(),
  /** The first `op_id` of this change, when it is sent again under a new one. */
  replaces: id.optional(),
});
export type Operation = z.output<typeof operation>;

// Operations are read one by one, so that a bad one never fails its batch.
const ops = z
  .array(z.unknown())
  .max(LIMITS.pushOperations, 'A push holds at most 1,000 operations.');

export const pushBody = z.object({ sent_at: timestamp.optional(), mark: mark.optional(), ops });
export const handoverBody = z.object({ refresh_token: z.string().max(2_000), ops });
export const marksBody = z.object({ marks: z.array(mark).max(LIMITS.pushOperations) });

const count = z.coerce.number().int().min(0).max(1e9);
export const pullQuery = z.object({
  since: z.string().max(200).default(''),
  mark: mark.optional(),
  limit: count.min(1).max(LIMITS.pageRows).default(5_000),
  /** With `unsent` and `rejected`, lets administrators see how this device is doing. */
  device: id.optional(),
  unsent: count.default(0),
  rejected: count.default(0),
  /** Changes that it has tried in vain to send. While there are any, it has not fully synced. */
  failing: count.default(0),
});
export const waitQuery = z.object({
  since: z.string().max(200),
  seconds: count.max(LIMITS.waitSeconds).default(LIMITS.waitSeconds),
});

const result = z.object({
  op_id: z.string().nullable(),
  status: z.enum(['accepted', 'merged', 'rejected']),
  /** The row's version; for a request update, its request's. Zero when there is none to tell. */
  version: z.int(),
  reason: z.enum(REASONS).optional(),
  message: z.string().optional(),
  field: z.string().optional(),
  mine: values.optional(),
  current: values.optional(),
  /** Who last set each of `current`'s fields, and when. */
  set_by: z.record(z.string(), z.object({ user_id: z.string(), at: z.string() })).optional(),
});
export type Result = z.infer<typeof result>;

export const pushReply = z.object({ results: z.array(result), mark, server_time: timestamp });
export type PushReply = z.infer<typeof pushReply>;

export const handoverReply = z.object({ held: z.int() });
/** Names a key that the server gives out again only if it has lost the commit `mark`. */
export const seal = z.object({ id, mark });
export type Seal = z.infer<typeof seal>;
export const sealBody = z.object({ mark });
export const sealReply = z.object({ seal, key: z.string() });
export const unsealReply = z.object({ key: z.string() });

export const marksReply = z.object({ unknown: z.array(mark) });
export const waitReply = z.object({ changed: z.boolean() });

// The cells are not checked one by one: a page holds hundreds of thousands.
const column = z.custom<PackedColumn>((packed) => typeof packed === 'object');

export const pullReply = z.object({
  cursor: z.string(),
  has_more: z.boolean(),
  mark,
  server_time: timestamp,
  /** How much of this download is done, from 0 to 1. */
  progress: z.number(),
  /** Present when it may have changed. Rows outside it leave the device. */
  scope: scopeReply.optional(),
  /** Communities about to arrive whole. What the device still holds of them is stale. */
  refill: z.array(z.string()).optional(),
  /** Rows that left a community. They go before this page's rows are stored. */
  departed: z.partialRecord(z.enum(TABLES), z.array(z.string())).optional(),
  /** See `packTables`. */
  ids: z.string(),
  tables: z.partialRecord(z.enum(TABLES), z.record(z.string(), column)),
});
export type PullReply = z.infer<typeof pullReply>;
