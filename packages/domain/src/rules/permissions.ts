import type { Values } from '../entities/entity';
import { isId } from '../entities/fields';
import type { Role } from '../entities/organization';
import { ENTITIES, LINKS, communityOf, type AnyRow } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { Change } from './change';
import type { RecordSource } from './plan';
import { Refusal } from './refusal';

export interface Actor {
  id: string;
  role: Role;
  communityIds: ReadonlySet<string>;
}

export function canRead(actor: Actor, table: Table, row: Values): boolean {
  if (actor.role === 'admin') return true;
  const community = communityOf(table, row);
  return community === undefined
    ? ENTITIES[table].audience === 'organization'
    : actor.communityIds.has(community);
}

export function canWrite(role: Role, table: Table): boolean {
  const { writer } = ENTITIES[table];
  return writer === 'field' || writer === role;
}

export const outOfScope = () =>
  new Refusal('out_of_scope', 'This belongs to a community that is not assigned to you.');

/** Gives the stored row, if any, once the actor may touch both it and what the change links to. */
export async function authorize(
  source: RecordSource,
  { table, row_id, payload }: Change,
  actor: Actor,
): Promise<AnyRow | undefined> {
  if (!canWrite(actor.role, table)) {
    throw new Refusal('forbidden', 'Your role cannot change this kind of record.');
  }
  const stored: AnyRow | undefined = await source.get(table, row_id);
  if (actor.role === 'admin') return stored;

  if (stored && !canRead(actor, table, stored)) throw outOfScope();
  for (const link of LINKS[table]) {
    const id = payload[link.field];
    if (!isId(id) || id === stored?.[link.field]) continue;
    const linked = link.table === 'communities' ? { id } : await source.get(link.table, id);
    if (linked && !canRead(actor, link.table, linked)) throw outOfScope();
  }
  return stored;
}

export function checkAdminFields(actor: Actor, table: Table, changed: Values, isNew: boolean) {
  if (actor.role === 'admin') return;
  const field = Object.keys(changed).find(
    (name) =>
      (ENTITIES[table].adminFields?.includes(name) && !(isNew && changed[name] === null)) ||
      (name === 'community_id' && table === 'households' && !isNew),
  );
  if (field) throw new Refusal('forbidden', 'Only an administrator can change this.', field);
}
