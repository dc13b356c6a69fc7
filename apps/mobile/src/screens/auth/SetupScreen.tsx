import { setupBody } from '@ngo/domain';
import type { RouteProp } from '@react-navigation/native';
import { Button, SectionHeading } from '@/components';
import { SubmitBar, TextField, useAppForm } from '@/components/form';
import { blameField } from '@/describeError';
import { t } from '@/i18n';
import { OrganizationFields } from '../settings/OrganizationFields';
import { BrandScreen } from './BrandScreen';
import { EmailField } from './EmailField';
import { useEntrance, type EntranceParams } from './entrance';
import { NewPasswordField } from './NewPasswordField';

const text = t.auth.setup;
const { code, organization, admin } = setupBody.shape;
const { name: admin_name, ...credentials } = admin.shape;
const schema = organization.extend({ code, admin_name, ...credentials });

export function SetupScreen({ route }: { route: RouteProp<EntranceParams, 'Setup'> }) {
  const { api, signInAfterCode, backToSignIn } = useEntrance();
  const form = useAppForm({
    schema,
    defaults: {
      code: route.params?.code ?? '',
      name: '',
      country: '',
      currency: '',
      time_zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      admin_name: '',
      email: '',
      password: '',
    },
    async onSubmit({ code, admin_name: name, email, password, ...organization }) {
      const body = { code, organization, admin: { name, email, password } };
      await api.call('POST', '/auth/setup', { body }).catch(blameField('code', 'invalid_code'));
      await signInAfterCode({ email, password });
    },
  });
  const { control } = form;
  return (
    <BrandScreen title={text.title} message={text.message}>
      <TextField control={control} name="code" kind="code" label={text.code} hint={text.codeHint} />
      <OrganizationFields control={control} />
      <SectionHeading title={text.account} />
      <TextField control={control} name="admin_name" kind="name" label={text.name} />
      <EmailField control={control} />
      <NewPasswordField form={form} label={t.auth.password} />
      <SubmitBar form={form} submitLabel={text.submit} />
      <Button variant="text" label={t.auth.backToSignIn} onPress={backToSignIn} />
    </BrandScreen>
  );
}
