import { resetBody } from '@ngo/domain';
import * as z from 'zod';
import { Button } from '@/components';
import { SubmitBar, useAppForm } from '@/components/form';
import { t } from '@/i18n';
import { BrandScreen } from './BrandScreen';
import { EmailField } from './EmailField';
import { useEntrance } from './entrance';

const text = t.auth.reset;
const reply = z.object({ sends_email: z.boolean() });

export function ResetScreen() {
  const { api, email, navigation, backToSignIn } = useEntrance();
  const form = useAppForm({
    schema: resetBody,
    defaults: { email },
    async onSubmit(body) {
      const { sends_email } = await api.call('POST', '/auth/reset', { body, reply });
      navigation.navigate('Activate', { requested: sends_email ? 'mail' : 'no-mail' });
    },
  });
  return (
    <BrandScreen title={text.title} message={text.message}>
      <EmailField control={form.control} />
      <SubmitBar form={form} submitLabel={text.submit} />
      <Button variant="text" label={t.auth.backToSignIn} onPress={backToSignIn} />
    </BrandScreen>
  );
}
