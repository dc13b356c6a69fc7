import { Refusal, nextStatuses } from '@ngo/domain';
import { tracesOf } from './record';

/** The fields of each table that users type in. */
const TEXT_FIELDS = {
  households: ['head_name', 'address', 'notes'],
  members: ['name', 'relation'],
  service_requests: ['description'],
  service_records: ['notes'],
};
const EDITED = ['households', 'households', 'members', ...Object.keys(TEXT_FIELDS)];
const PARENTS = {
  households: ['community_id', 'communities'],
  members: ['household_id', 'households'],
};

/** What one user does in the app. Each action gives a line for the log, if it found its rows. */
export class User {
  constructor(
    private readonly world,
    private readonly phone,
  ) {}

  private any(table) {
    return this.world.random.pick(this.phone.rows(table).filter((row) => !row.deleted));
  }

  /** Whether the app said that it saved. */
  private succeeds(saving) {
    return saving.then(
      () => true,
      (error) => {
        if (error instanceof Refusal || !this.phone.workspace) return false;
        throw error;
      },
    );
  }

  private async save(traceOf, seen, work) {
    let id;
    const saving = this.phone.workspace.change(async (editor) => (id = await work(editor)));
    if (!(await this.succeeds(saving))) return 'refused';
    this.world.record.saved(this.phone, traceOf(id), seen);
    return `${traceOf(id)} in ${id}`;
  }

  async create() {
    const { random, record } = this.world;
    const table = random.pick(Object.keys(TEXT_FIELDS));
    const member = random.chance(50) && table !== 'members' ? this.any('members') : undefined;
    const text = record.newText();
    const input = {
      [TEXT_FIELDS[table][0]]: text,
      community_id: this.any('communities')?.id,
      household_id: member?.household_id ?? this.any('households')?.id,
      member_id: member?.id,
      service_type_id: this.any('service_types')?.id,
      date: '2026-03-01',
      quantity: 1,
    };
    const work = (editor) => editor.save(table, input);
    return `${table} ${await this.save(() => text, [], work)}`;
  }

  openForm(table = this.world.random.pick(EDITED)) {
    const row = this.any(table);
    if (row) this.phone.forms.push({ table, row });
    return row?.id;
  }

  private takeForm() {
    if (this.phone.forms.length === 0) this.openForm();
    return this.phone.forms.pop();
  }

  async edit(form = this.takeForm(), changes = {}) {
    if (!form) return;
    const { table, row } = form;
    const field = this.world.random.pick(TEXT_FIELDS[table]);
    const text = this.world.record.newText();
    // An old form may replace what the same person has typed since, but nobody else's text.
    const latest = this.phone.rows(table).find(({ id }) => id === row.id)?.[field];
    const isOwn = this.world.record.saves.get(latest)?.phone === this.phone;
    const seen = isOwn ? [row[field], latest] : [row[field]];
    const work = (editor) => editor.save(table, { ...changes, [field]: text }, row);
    return `${table}.${field} over "${row[field]}" ${await this.save(() => text, seen, work)}`;
  }

  async move() {
    const [table, [field, parents]] = this.world.random.pick(Object.entries(PARENTS));
    const [row, parent] = [this.any(table), this.any(parents)];
    if (!row || !parent) return;
    return `to ${parent.id} ${await this.edit({ table, row }, { [field]: parent.id })}`;
  }

  async remove(form = this.takeForm()) {
    if (!form) return;
    const { table, row } = form;
    const work = (editor) => editor.remove(table, row).then(() => row.id);
    return `${table} ${await this.save((id) => `delete ${id}`, [], work)}`;
  }

  async moveStatus() {
    const request = this.any('service_requests');
    if (!request) return;
    const to = this.world.random.pick([request.status, ...nextStatuses(request.status)]);
    const note = this.world.record.newText();
    const work = (editor) => editor.addUpdate(request.id, { note, to });
    return `${request.id} to ${to} ${await this.save(() => note, [], work)}`;
  }

  async takeAttendance() {
    const [session_id, member_id] = [this.any('sessions')?.id, this.any('members')?.id];
    const row = this.phone
      .rows('attendance')
      .find((seat) => !seat.deleted && seat.member_id === member_id);
    if (row) return this.remove({ table: 'attendance', row });
    const work = (editor) => editor.save('attendance', { session_id, member_id });
    return this.save((id) => `tick ${id}`, [], work);
  }

  /** Deals with a rejected change, as Sync Status offers. */
  async repair(discards = this.world.random.chance(25)) {
    const { random, record } = this.world;
    const before = this.phone.outbox();
    const entry = random.pick(before.filter(({ state }) => state === 'rejected'));
    if (!entry) return;
    const { op_id, rejection, payload, base } = entry;
    const way = discards ? 'discard' : rejection.current ? 'resolve' : 'retry';
    const keepsMine = random.chance(60);
    const mine = keepsMine ? ['deleted', ...Object.keys({ ...base, ...payload })] : [];
    const repairing = this.phone.workspace.repair((repairs) => repairs[way](op_id, mine));
    if (!(await this.succeeds(repairing))) return `${way} refused`;

    if (way === 'resolve') record.shown(tracesOf(entry), rejection.current);
    const left = new Set(this.phone.outbox().map(({ changeId }) => changeId));
    if (discards) {
      record.discarded(before.filter(({ changeId }) => !left.has(changeId)).flatMap(tracesOf));
    } else if (way === 'resolve' && !keepsMine) {
      const kept = this.phone.outbox().flatMap(tracesOf);
      const gone = (trace) => !left.has(entry.changeId) || !kept.includes(trace);
      record.discarded(tracesOf(entry).filter(gone));
    }
    return `${way} ${tracesOf(entry)} (${rejection.reason}), keeping ${mine.length} fields`;
  }
}
