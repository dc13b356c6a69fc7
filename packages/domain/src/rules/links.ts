import type { Values } from '../entities/entity';
import { ENTITIES, LINKS, communityOf } from '../entities/registry';
import type { Table } from '../entities/tables';
import type { RecordSource } from './plan';
import { Refusal } from './refusal';

const noun = (field: string) => field.replace(/_id$/, '').replace('_', ' ');

/**
 * Checks the links that a change sets, and gives the community that its parent puts it in.
 * Links that it leaves alone are not checked: what they point to may have moved since.
 */
export async function checkLinks(
  source: RecordSource,
  table: Table,
  row: Values,
  changed: Values,
): Promise<string | undefined> {
  const { parent } = ENTITIES[table];
  const linked = new Map<string, Values>();
  let community = communityOf(table, row);

  for (const { field, table: target, owned } of LINKS[table]) {
    const id = row[field];
    const mustAgree = field === 'member_id' && 'household_id' in changed;
    if (typeof id !== 'string' || !(field in changed || mustAgree)) continue;
    const other = await source.get(target, id);
    if (!other) {
      throw new Refusal('parent_missing', `Its ${noun(field)} could not be found.`, field);
    }
    if (other.deleted && (owned || field === parent)) {
      throw new Refusal('parent_deleted', `Its ${noun(field)} has been deleted.`, field);
    }
    if (field === parent) community = communityOf(target, other);
    else linked.set(field, other);
  }

  for (const [field, other] of linked) {
    if (!('household_id' in other)) continue;
    const [belongs, place] =
      'household_id' in row
        ? [other.household_id === row.household_id, 'household']
        : [other.community_id === community, 'community'];
    if (!belongs) {
      throw new Refusal('invalid', `That ${noun(field)} belongs to another ${place}.`, field);
    }
  }
  return community;
}
