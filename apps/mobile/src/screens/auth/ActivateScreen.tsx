import { activateBody } from '@ngo/domain';
import type { RouteProp } from '@react-navigation/native';
import { Button, Notice } from '@/components';
import { SubmitBar, TextField, useAppForm } from '@/components/form';
import { blameField } from '@/describeError';
import { t } from '@/i18n';
import { BrandScreen } from './BrandScreen';
import { EmailField } from './EmailField';
import { useEntrance, type EntranceParams } from './entrance';
import { NewPasswordField } from './NewPasswordField';

const text = t.auth.activate;

export function ActivateScreen({ route }: { route: RouteProp<EntranceParams, 'Activate'> }) {
  const { api, email, signInAfterCode, backToSignIn } = useEntrance();
  const requested = route.params?.requested;
  const form = useAppForm({
    schema: activateBody,
    defaults: { email, code: '', password: '' },
    async onSubmit(body) {
      await api.call('POST', '/auth/activate', { body }).catch(blameField('code', 'invalid_code'));
      await signInAfterCode({ email: body.email, password: body.password });
    },
  });
  return (
    <BrandScreen title={text.title} message={text.message}>
      {requested && <Notice message={t.auth.reset.requested[requested]} />}
      <EmailField control={form.control} />
      <TextField control={form.control} name="code" kind="code" label={text.code} />
      <NewPasswordField form={form} />
      <SubmitBar form={form} submitLabel={text.submit} />
      <Button variant="text" label={t.auth.backToSignIn} onPress={backToSignIn} />
    </BrandScreen>
  );
}
