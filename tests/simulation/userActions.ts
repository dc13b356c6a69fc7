import { Refusal, nextStatuses } from '@ngo/domain';
import { CHECKLISTS, CHOICES, PARENTS, TEXT_FIELDS } from './fields';
import { tickOf } from './record';

const EDITED = ['households', 'households', 'members', 'members', ...Object.keys(TEXT_FIELDS)];

/** What one user does in the app. Each action gives a line for the log, if it found its rows. */
export class User {
  constructor(
    protected readonly world,
    protected readonly phone,
  ) {}

  protected any(table) {
    return this.world.random.pick(this.phone.rows(table).filter((row) => !row.deleted));
  }

  /** Whether the app said that it saved. */
  protected succeeds(saving) {
    return saving.then(
      () => true,
      (error) => {
        if (error instanceof Refusal || !this.phone.workspace) return false;
        throw error;
      },
    );
  }

  /** Saves, and once the app has said so, has `note` enter it in the record and name it. */
  private async save(work, note) {
    let id;
    const saving = this.phone.workspace.change(async (editor) => (id = await work(editor)));
    return (await this.succeeds(saving)) ? `${note()} in ${id}` : 'refused';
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
    return `${table} ${await this.save(work, () => record.saved(this.phone, text))}`;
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

  private latest({ table, row }) {
    return this.phone.rows(table).find(({ id }) => id === row.id);
  }

  /** Types a text, makes a choice, or both. */
  async edit(form = this.takeForm(), given?) {
    if (!form) return;
    const { random, record } = this.world;
    const { table, row } = form;
    const chosen = given ?? (random.chance(50) && random.pick(random.pick(CHOICES[table] ?? [[]])));
    const field = (!chosen || random.chance(50)) && random.pick(TEXT_FIELDS[table]);
    const values = { ...chosen, ...(field && { [field]: record.newText() }) };
    const latest = this.latest(form);
    // An old form may replace what the same person has typed since, but nobody else's text.
    const isOwn = record.saves.get(latest?.[field])?.phone === this.phone;
    const note = () => {
      if (chosen) record.choices.chose(this.phone, row.id, chosen, row, latest);
      if (field) record.saved(this.phone, values[field], [row[field], isOwn && latest[field]]);
      return JSON.stringify(values);
    };
    const work = (editor) => editor.save(table, values, row);
    return `${table} of version ${row.version} ${await this.save(work, note)}`;
  }

  async move() {
    const [table, [field, parents]] = this.world.random.pick(Object.entries(PARENTS));
    const [row, parent] = [this.any(table), this.any(parents)];
    if (!row || !parent) return;
    return this.edit({ table, row }, { [field]: parent.id });
  }

  async remove(form = this.takeForm()) {
    if (!form) return;
    const { table, row } = form;
    const work = (editor) => editor.remove(table, row).then(() => row.id);
    const { record } = this.world;
    const note = () => {
      record.choices.chose(this.phone, row.id, { deleted: true }, row);
      return record.saved(this.phone, `delete ${row.id}`);
    };
    return `${table} ${await this.save(work, note)}`;
  }

  async moveStatus() {
    const request = this.any('service_requests');
    if (!request) return;
    const to = this.world.random.pick([request.status, ...nextStatuses(request.status)]);
    const note = this.world.record.newText();
    const work = (editor) => editor.addUpdate(request.id, { note, to });
    const saved = await this.save(work, () => this.world.record.saved(this.phone, note));
    return `${request.id} to ${to} ${saved}`;
  }

  /** Ticks a member at a session or in a group, or takes the tick away. */
  async tick() {
    const { random, record } = this.world;
    const [table, [link, owners]] = random.pick(Object.entries(CHECKLISTS));
    const owner = this.any(owners);
    const locals = this.phone.rows('members').filter((m) => m.community_id === owner?.community_id);
    const member = random.pick(locals.filter(({ deleted }) => !deleted));
    if (!member) return;
    const values = { [link]: owner.id, member_id: member.id };
    const row = this.phone.rows(table).find(({ id }) => `tick ${id}` === tickOf(table, values));
    if (row && !row.deleted) return this.remove({ table, row });
    const work = (editor) => editor.save(table, values);
    return `${table} ${await this.save(work, () => record.ticked(this.phone, table, values))}`;
  }
}
