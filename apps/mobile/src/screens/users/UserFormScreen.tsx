import { userEditBody, type Row } from '@ngo/domain';
import { Loaded, Notice } from '@/components';
import { FormScreen, TextField } from '@/components/form';
import { useOnlineForm, useRecord } from '@/hooks';
import { t } from '@/i18n';
import { useParams } from '@/navigation';
import { RoleField } from './RoleField';

export function UserFormScreen() {
  const query = useRecord('users', useParams('UserForm').id);
  return <Loaded query={query}>{(user) => <UserForm user={user} />}</Loaded>;
}

function UserForm({ user: { id, name, role } }: { user: Row<'users'> }) {
  const form = useOnlineForm({
    schema: userEditBody,
    defaults: { name, role },
    send: (api, body) => api.call('PATCH', `/users/${id}`, { body }),
    saved: t.users.saved,
  });
  return (
    <FormScreen form={form}>
      <TextField control={form.control} name="name" kind="name" label={t.users.name} />
      <RoleField control={form.control} />
      <Notice tone="neutral" message={t.settings.needsConnection} />
    </FormScreen>
  );
}
