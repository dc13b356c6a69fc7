import { loginBody } from '@ngo/domain';
import { hasCode } from '@ngo/offline';
import { View } from 'react-native';
import { Button, Notice } from '@/components';
import { SubmitBar, TextField, useAppForm } from '@/components/form';
import { t } from '@/i18n';
import { BrandScreen } from './BrandScreen';
import { EmailField } from './EmailField';
import { useEntrance } from './entrance';

const text = t.auth.signIn;

export function SignInScreen() {
  const { api, email, ended, signIn, changeServer, navigation } = useEntrance();
  const { navigate } = navigation;
  const form = useAppForm({
    schema: loginBody,
    defaults: { email, password: '' },
    onSubmit: (credentials) =>
      signIn(credentials).catch((error: unknown) => {
        if (!hasCode(error, 'awaiting_activation')) throw error;
        navigate('Awaiting');
      }),
  });
  return (
    <BrandScreen title={text.title} message={text.message}>
      {ended && <Notice tone="warning" message={t.auth.signedOut[ended]} />}
      <EmailField control={form.control} />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t.auth.password}
        onSubmitEditing={form.submit}
      />
      <SubmitBar form={form} submitLabel={text.submit} />
      <View>
        <Button variant="text" label={text.forgot} onPress={() => navigate('Reset')} />
        <Button variant="text" label={t.auth.haveCode} onPress={() => navigate('Activate')} />
        <Button variant="text" label={text.setUp} onPress={() => navigate('Setup')} />
        {changeServer && (
          <Button variant="text" label={t.auth.server.change(api.server)} onPress={changeServer} />
        )}
      </View>
    </BrandScreen>
  );
}
