import { formSchema } from '@ngo/domain';
import { Sheet } from '@/components';
import { SubmitBar, TextField, useAppForm } from '@/components/form';
import { useSession } from '@/hooks';
import { t } from '@/i18n';

const text = t.trainings.attendance;

/** Adds someone who is not registered. It is open for as long as it is rendered. */
export function GuestSheet({ sessionId, onClose }: { sessionId: string; onClose: () => void }) {
  const { workspace } = useSession();
  const form = useAppForm({
    schema: formSchema('attendance', workspace.today()),
    defaults: { session_id: sessionId, guest_name: '' },
    async onSubmit(values) {
      await workspace.change((editor) => editor.save('attendance', values));
      onClose();
    },
  });
  return (
    <Sheet visible title={text.addGuest} onClose={onClose}>
      <TextField control={form.control} name="guest_name" kind="name" label={text.guestName} />
      <SubmitBar form={form} />
    </Sheet>
  );
}
