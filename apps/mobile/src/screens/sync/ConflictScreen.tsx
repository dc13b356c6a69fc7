import type { QueuedChange } from '@ngo/offline';
import * as z from 'zod';
import { Card } from '@/components';
import { ChoiceField, FormScreen, useAppForm, type FieldProps } from '@/components/form';
import { formatMoment } from '@/format';
import { useRecord } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { RejectedChange, type RepairProps } from './RejectedChange';
import { entryName, groupLabel, useValueWords } from './wording';

const text = t.sync.conflict;
const choices = z.record(z.string(), z.enum(['mine', 'theirs'], text.chooseOne));
const nameOf = (group: string[]) => group.join('-');

export function ConflictScreen() {
  const { opId } = useParams('Conflict');
  return <RejectedChange opId={opId}>{(props) => <ConflictForm {...props} />}</RejectedChange>;
}

function ConflictForm({ change, repair }: RepairProps) {
  const { clashes, op_id } = change;
  const form = useAppForm({
    schema: choices,
    // Nothing is chosen beforehand, so that no value is dropped unread.
    defaults: Object.fromEntries(clashes.map((group) => [nameOf(group), null])),
    onSubmit(chosen) {
      const keepMine = clashes.filter((group) => chosen[nameOf(group)] === 'mine').flat();
      return repair((repairs) => repairs.resolve(op_id, keepMine), text.done);
    },
  });
  return (
    <FormScreen form={form} submitLabel={text.submit}>
      <Card title={entryName(change)} subtitle={text.reasons.fields} />
      {clashes.map((group) => (
        <Clash key={nameOf(group)} control={form.control} change={change} group={group} />
      ))}
    </FormScreen>
  );
}

interface ClashProps<Output> extends Pick<FieldProps<Output>, 'control'> {
  change: QueuedChange;
  group: string[];
}

function Clash<Output>({ control, change, group }: ClashProps<Output>) {
  const { table, payload, madeAt, rejection } = change;
  const theirs = rejection?.current ?? {};
  const words = useValueWords(table, payload, theirs);
  const [latest] = group
    .flatMap((field) => rejection?.set_by?.[field] ?? [])
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
  const author = useRecord('users', latest?.user_id).data?.name ?? text.colleague;
  return (
    <Card>
      <ChoiceField
        kind="radio"
        control={control}
        name={nameOf(group)}
        label={groupLabel(group)}
        options={[
          {
            value: 'mine',
            label: words.ofGroup(payload, group),
            description: text.setBy(text.you, formatMoment(madeAt)),
          },
          {
            value: 'theirs',
            label: words.ofGroup(theirs, group),
            description: latest ? text.setBy(author, formatMoment(latest.at)) : text.onServer,
          },
        ]}
      />
    </Card>
  );
}
