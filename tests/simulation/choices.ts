import { CHOICES, PARENTS, TEXT_FIELDS } from './fields';

// A new row's history leaves out its empty fields.
const same = (a, b) => (a || null) === (b || null);

function groupsOf(table) {
  const chosen = (CHOICES[table] ?? []).map(([values]) => Object.keys(values));
  return PARENTS[table] ? [...chosen, [PARENTS[table][0]]] : chosen;
}

/** Each write in the server's history, with its row before and after and who had set each field. */
function replay(history) {
  const rows = new Map();
  return [...history]
    .sort((a, b) => a.seq - b.seq)
    .map((entry) => {
      const changes = Object.entries(JSON.parse(entry.changes));
      const { after: before, setters } = rows.get(entry.row_id) ?? {};
      const after = { ...before, ...Object.fromEntries(changes.map(([f, [, to]]) => [f, to])) };
      const set = Object.fromEntries(changes.map(([field]) => [field, entry.user_id]));
      rows.set(entry.row_id, { after, setters: { ...setters, ...set } });
      return { ...entry, before, after, setters };
    });
}

/**
 * What users chose in fields whose values repeat, and what they deleted. These cannot be traced as
 * texts are, so each write on the server is matched with a choice by its author, row and values.
 */
export class ChoiceRecord {
  private readonly choices = [];

  constructor(private readonly record) {}

  /** `opened` is the row as its form opened, and `latest` as the phone showed it at the save. */
  chose(phone, id, values, opened, latest) {
    const fields = Object.keys(values);
    if (fields.every((field) => same(values[field], opened[field]))) return;
    const own = this.by(phone.user.id, id).filter((choice) => fields[0] in choice.values);
    const last = own.at(-1);
    const seen = last && latest && this.agree(last.values, latest) ? last.seen : [];
    for (const choice of own) choice.withdrawn = true;
    this.choices.push({ phone, id, values, seen: [opened, ...seen] });
  }

  /** "Edit and resend" put `values` in place of those in a change's `payload`. */
  amended(phone, id, payload, values) {
    for (const choice of this.matching(phone, id, payload)) {
      if (Object.keys(values)[0] in choice.values) choice.values = values;
    }
  }

  /** A conflict screen showed the server's row, and the user kept these values of their own. */
  shown(phone, id, kept, row) {
    for (const choice of this.matching(phone, id, kept)) choice.seen.push(row);
  }

  discarded(phone, id, values) {
    for (const choice of this.matching(phone, id, values)) choice.withdrawn = true;
  }

  cleared(phone) {
    for (const choice of this.choices) if (choice.phone === phone) choice.cleared = true;
  }

  restored(historyBefore) {
    for (const choice of this.arrivedIn(historyBefore)) choice.lostInRestore = true;
  }

  /** Promise 1, once every Outbox is empty. */
  checkArrived(history) {
    const arrived = this.arrivedIn(history);
    for (const choice of this.choices) {
      const { phone, id, values, withdrawn, cleared, lostInRestore } = choice;
      if (withdrawn || arrived.includes(choice) || (cleared && lostInRestore)) continue;
      this.record.broke(1, `${phone.user.name}'s ${JSON.stringify(values)} in ${id} is nowhere`);
    }
  }

  /** Promise 3. A deletion overwrites every field. */
  checkOverwrites(history) {
    for (const write of replay(history)) {
      const { table_name, row_id, user_id, seq, change_seq, before, after, setters } = write;
      const isCascade = seq !== change_seq || after.merged_into;
      if (!before || isCascade || !TEXT_FIELDS[table_name]) continue;
      const deletes = after.deleted && !before.deleted;
      const texts = deletes ? TEXT_FIELDS[table_name].map((field) => [field]) : [];
      for (const fields of [...groupsOf(table_name), ...texts]) {
        if (!deletes && fields.every((field) => same(before[field], after[field]))) continue;
        const causes = this.by(user_id, row_id).filter(
          ({ values }) => (deletes ? 'deleted' : fields[0]) in values && this.agree(values, after),
        );
        const isOwn = fields.every((field) => (setters[field] ?? user_id) === user_id);
        const saw = (row) => fields.every((field) => same(row[field], before[field]));
        if (causes.some(({ seen }) => isOwn || seen.some(saw))) continue;
        const how = causes.length > 0 ? 'unseen' : 'with values that nobody chose';
        this.record.broke(3, `write ${seq} replaced ${fields} of ${row_id} ${how}`);
      }
    }
  }

  private arrivedIn(history) {
    const writes = replay(history);
    return this.choices.filter(({ id, values }) =>
      writes.some(
        ({ row_id, after }) => this.record.became(id, row_id) && this.agree(values, after),
      ),
    );
  }

  private by(userId, id) {
    return this.choices.filter((c) => c.phone.user.id === userId && this.record.became(c.id, id));
  }

  private matching(phone, id, payload) {
    return this.by(phone.user.id, id).filter(
      ({ values }) => Object.keys(values)[0] in payload && this.agree(values, payload),
    );
  }

  private agree(values, row) {
    return Object.entries(values).every(
      ([field, value]) => same(value, row[field]) || this.record.became(value, row[field]),
    );
  }
}
