import * as z from 'zod';
import * as f from '../entities/fields';
import { ROLES, organizations, users } from '../entities/organization';
import { toAsciiDigits } from '../input/text';

const email = users.fields.email.schema;
const name = users.fields.name.schema;
const token = z.string().min(1).max(2_000);
const id = f.id().schema;
const password = z.string('Enter a password.').min(1, 'Enter a password.');
const newPassword = password
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

/** Codes are read out and copied by hand, so case, spaces and dashes do not count. */
export const normalizeCode = (code: string) =>
  toAsciiDigits(code).replace(/[\s-]/g, '').toUpperCase();
const code = f.name('Enter the code.').schema.transform(normalizeCode);

export const organizationBody = z.object({
  name: organizations.fields.name.schema,
  country: organizations.fields.country.schema,
  currency: organizations.fields.currency.schema,
  time_zone: organizations.fields.time_zone.schema.prefault('UTC'),
});
export const setupBody = z.object({
  code,
  organization: organizationBody,
  admin: z.object({ name, email, password: newPassword }),
});
export const loginBody = z.object({ email, password: password.max(200) });
export const refreshBody = z.object({ refresh_token: token });
export const resetBody = z.object({ email });
export const activateBody = z.object({ email, code, password: newPassword });
export const passwordBody = z.object({ current_password: password, password: newPassword });
export const pushTokenBody = z.object({
  push_token: token.regex(/^[ -~]+$/, 'A push token is ASCII text.').nullable(),
});
export const inviteBody = z.object({ name, email, role: users.fields.role.schema });
export const userEditBody = inviteBody.pick({ name: true, role: true }).partial();
export const assignmentsBody = z.object({ community_ids: z.array(id).max(10_000) });

export const tokensReply = z.object({ access_token: token, refresh_token: token });
export type Tokens = z.infer<typeof tokensReply>;

export const scopeReply = z.object({
  user: z
    .object({ id: z.string(), name: z.string(), email: z.string(), role: z.enum(ROLES) })
    .loose(),
  organization: z.looseObject({
    id: z.string(),
    name: z.string(),
    country: z.string(),
    currency: z.string(),
    time_zone: z.string(),
  }),
  /** A field worker's communities. An administrator sees all, whatever this holds. */
  community_ids: z.array(z.string()),
});
export type Scope = z.infer<typeof scopeReply>;

export const invitationReply = z.object({ id: z.string(), code: z.string() });

export const errorReply = z.object({ error: z.string(), message: z.string() });
