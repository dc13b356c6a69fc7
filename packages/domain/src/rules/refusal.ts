export const REASONS = [
  'conflict',
  'invalid',
  'forbidden',
  'out_of_scope',
  'parent_missing',
  'parent_deleted',
  'has_open_request',
] as const;
export type Reason = (typeof REASONS)[number];

/** A rule said no. The message is for people and holds no personal field. */
export class Refusal extends Error {
  constructor(
    readonly reason: Reason,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}
