import { invitationReply, inviteBody, type Role } from '@ngo/domain';
import { useState } from 'react';
import { Button, Notice, Screen } from '@/components';
import { FormScreen, TextField, useAppForm } from '@/components/form';
import { blameField } from '@/describeError';
import { useLeaveGuard, useOnlineChange } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { CodeCard } from './CodeCard';
import { RoleField } from './RoleField';

const text = t.users;

export function InviteScreen() {
  const navigation = useAppNavigation();
  const online = useOnlineChange();
  const [invited, setInvited] = useState<{ id: string; code: string; email: string; role: Role }>();
  const form = useAppForm({
    schema: inviteBody,
    defaults: { name: '', email: '', role: 'field' },
    async onSubmit(body) {
      const reply = await online((api) =>
        api
          .call('POST', '/users', { body, reply: invitationReply })
          .catch(blameField('email', 'email_taken')),
      );
      setInvited({ ...body, ...reply });
    },
  });
  useLeaveGuard(form.formState.isDirty && !invited);

  if (invited) {
    const assign = () => navigation.navigate('UserCommunities', { id: invited.id });
    return (
      <Screen>
        <CodeCard code={invited.code} email={invited.email} />
        {invited.role === 'field' && <Button label={text.assign} onPress={assign} />}
        <Button variant="tonal" label={t.common.done} onPress={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <FormScreen form={form} submitLabel={text.createInvitation}>
      <TextField control={form.control} name="name" kind="name" label={text.name} />
      <TextField control={form.control} name="email" kind="email" label={t.auth.email} />
      <RoleField control={form.control} />
      <Notice tone="neutral" message={t.settings.needsConnection} />
    </FormScreen>
  );
}
