import { isFinal, nextStatuses, type RequestStatus, type Row } from '@ngo/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DetailLine, Loaded, useConfirm } from '@/components';
import { ChoiceField, FormScreen, TextField } from '@/components/form';
import { useRecord, useRecordForm } from '@/hooks';
import { t } from '@/i18n';
import { useHeader, useParams } from '@/navigation';
import { StatusPill } from './RequestPills';

const { update: text, statuses, status: statusLabel } = t.requests;

function UpdateForm({ request }: { request: Row<'service_requests'> }) {
  const confirm = useConfirm();
  // A pull may move the request meanwhile; the update stays a move from what its author saw.
  const [seen] = useState(request.status);
  const form = useRecordForm({
    table: 'request_updates',
    defaults: { request_id: request.id, from_status: seen, to_status: seen },
    saved: text.saved,
    save: (editor, { note, from_status, to_status }) =>
      editor.addUpdate(request.id, { note, from: from_status, to: to_status }),
  });
  const { control } = form;
  const from: RequestStatus = useWatch({ control, name: 'from_status' });
  const to: RequestStatus = useWatch({ control, name: 'to_status' });
  const moves = nextStatuses(from).map((value) => ({ value, label: statuses[value] }));
  useHeader({ title: moves.length > 0 ? text.add : text.addNote });

  async function submit() {
    const question = {
      title: text.confirm(statuses[to]),
      message: text.final,
      confirmLabel: text.confirmLabel,
    };
    if (to === from || !isFinal(to) || (await confirm(question))) await form.submit();
  }

  return (
    <FormScreen form={{ ...form, submit }}>
      <DetailLine label={statusLabel} value={<StatusPill status={from} />} />
      {moves.length > 0 && (
        <ChoiceField
          control={control}
          name="to_status"
          label={text.status}
          options={[{ value: from, label: text.keep }, ...moves]}
        />
      )}
      <TextField
        control={control}
        name="note"
        kind="multiline"
        label={text.note}
        optional={to !== from}
      />
    </FormScreen>
  );
}

export function UpdateFormScreen() {
  const request = useRecord('service_requests', useParams('RequestUpdateForm').requestId);
  return <Loaded query={request}>{(row) => <UpdateForm request={row} />}</Loaded>;
}
