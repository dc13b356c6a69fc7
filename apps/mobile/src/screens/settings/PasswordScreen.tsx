import { passwordBody } from '@ngo/domain';
import { Notice, toast } from '@/components';
import { FormScreen, TextField, useAppForm } from '@/components/form';
import { blameField } from '@/describeError';
import { useSession } from '@/hooks';
import { t } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { NewPasswordField } from '../auth/NewPasswordField';

const text = t.settings.password;

export function PasswordScreen() {
  const { api } = useSession().workspace;
  const navigation = useAppNavigation();
  const form = useAppForm({
    schema: passwordBody,
    defaults: { current_password: '', password: '' },
    async onSubmit(body) {
      await api.changePassword(body).catch(blameField('current_password', 'invalid_credentials'));
      toast(text.saved);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form}>
      <TextField
        control={form.control}
        name="current_password"
        kind="password"
        label={text.current}
      />
      <NewPasswordField form={form} />
      <Notice tone="neutral" message={t.settings.needsConnection} />
    </FormScreen>
  );
}
