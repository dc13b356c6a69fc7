import { LINKS, formSchema, pick, type Values } from '@ngo/domain';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components';
import { FormScreen, useAppForm } from '@/components/form';
import { useLeaveGuard, useSession } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { RejectedChange, type RepairProps } from './RejectedChange';
import { ResendField, editableFields } from './ResendField';
import { entryName } from './wording';

export function ResendScreen() {
  const { opId } = useParams('Resend');
  return <RejectedChange opId={opId}>{(props) => <ResendForm {...props} />}</RejectedChange>;
}

function ResendForm({ change, record, repair }: RepairProps) {
  const { table, op_id } = change;
  const { workspace, isAdmin } = useSession();
  const names = editableFields(change, isAdmin);
  const form = useAppForm<Values>({
    schema: formSchema(table, workspace.today(), record),
    defaults: pick(record, names),
    onSubmit: (values) =>
      repair(async (repairs) => {
        await repairs.resend(op_id, pick(values, names));
        release();
      }, t.sync.queued),
  });
  const release: () => void = useLeaveGuard(form.formState.isDirty);
  const typed: Values = useWatch({ control: form.control });
  const linkNames = LINKS[table].map(({ field }) => field);
  const links = pick({ ...record, ...typed }, linkNames);
  return (
    <FormScreen form={form} submitLabel={t.sync.resend.submit}>
      <Notice tone="warning" title={entryName(change)} message={change.error ?? ''} />
      {names.map((name) => (
        <ResendField key={name} form={form} table={table} name={name} links={links} />
      ))}
    </FormScreen>
  );
}
