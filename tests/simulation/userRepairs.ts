import { fieldGroups } from '@ngo/domain';
import { CHECKLISTS, PARENTS } from './fields';
import { isText, tickOf, tracesOf } from './record';
import { User } from './userActions';

const valuesOf = ({ op, payload }) => (op === 'delete' ? { deleted: true } : payload);
const only = (values, fields) => Object.fromEntries(fields.map((name) => [name, values[name]]));

/** What one user does with rejected changes, in the ways that Sync Status offers. */
export class Repairer extends User {
  async repair(discards = this.world.random.chance(20)) {
    const { random } = this.world;
    const entry = random.pick(this.phone.outbox().filter(({ state }) => state === 'rejected'));
    if (!entry) return;
    const { current, reason } = entry.rejection;
    const ways = current
      ? [current.deleted ? 'retry' : 'resolve']
      : ['retry', 'retryAll', ...(entry.op === 'upsert' ? ['resend', 'resend'] : [])];
    const way = discards ? 'discard' : random.pick(ways);
    const outcome = (await this[way](entry)) || 'refused';
    return `${way} ${tracesOf(entry)} in ${entry.row_id} (${reason}): ${outcome}`;
  }

  private attempt(work) {
    return this.succeeds(this.phone.workspace.repair(work));
  }

  private retry({ op_id }) {
    return this.attempt((repairs) => repairs.retry(op_id));
  }

  private retryAll() {
    return this.attempt((repairs) => repairs.retryAll(['out_of_scope']));
  }

  private gaveUp(entry, values) {
    const { record } = this.world;
    record.discarded(tracesOf({ ...entry, payload: values }));
    record.choices.discarded(this.phone, entry.row_id, values);
  }

  private async discard({ op_id }) {
    const before = this.phone.outbox();
    if (!(await this.attempt((repairs) => repairs.discard(op_id)))) return false;
    const left = new Set(this.phone.outbox().map(({ changeId }) => changeId));
    for (const entry of before) if (!left.has(entry.changeId)) this.gaveUp(entry, valuesOf(entry));
    return true;
  }

  /** Picks field by field, or for a deletion once. Only fields in dispute can be given up. */
  private async resolve(entry) {
    const { random, record } = this.world;
    const { op_id, op, table, row_id, payload, base, rejection } = entry;
    const groups = op === 'delete' ? [['deleted']] : fieldGroups(table, Object.keys(payload));
    const isDisputed = (group) => group.some((name) => rejection.current[name] !== base?.[name]);
    const yielded = groups.filter((g) => (op === 'delete' || isDisputed(g)) && random.chance(40));
    const kept = groups.filter((group) => !yielded.includes(group)).flat();
    const keepMine = kept.includes('deleted') ? Object.keys(base) : kept;
    if (!(await this.attempt((repairs) => repairs.resolve(op_id, keepMine)))) return false;

    const values = valuesOf(entry);
    if (yielded.length > 0) this.gaveUp(entry, only(values, yielded.flat()));
    record.shown(tracesOf({ ...entry, payload: only(values, kept) }), rejection.current);
    record.choices.shown(this.phone, row_id, only(values, kept), rejection.current);
    return `keeps [${kept}]`;
  }

  /** Types over one of the change's texts, and may put its record somewhere else. */
  private async resend(entry) {
    if (CHECKLISTS[entry.table]) return this.resendTick(entry);
    const { random, record } = this.world;
    const { op_id, table, row_id, payload } = entry;
    const field = random.pick(Object.keys(payload).filter((name) => isText(payload[name])));
    const typed = field && { [field]: record.newText() };
    const [link, parents] = PARENTS[table] ?? PARENTS.members;
    const parent = link in payload && random.chance(70) && this.any(parents);
    const moved = parent ? { [link]: parent.id } : {};
    const input = { ...typed, ...moved, ...(parent && { member_id: null }) };
    if (!(await this.attempt((repairs) => repairs.resend(op_id, input)))) return false;

    if (typed) record.saved(this.phone, typed[field], [payload[field]]);
    if (parent) record.choices.amended(this.phone, row_id, payload, moved);
    return JSON.stringify(input);
  }

  private async resendTick(entry) {
    const input = { member_id: this.any('members')?.id };
    if (!(await this.attempt((repairs) => repairs.resend(entry.op_id, input)))) return false;
    this.gaveUp(entry, entry.payload);
    const values = { ...entry.payload, member_id: input.member_id ?? entry.payload.member_id };
    this.world.record.ticked(this.phone, entry.table, values);
    return tickOf(entry.table, values);
  }
}
