import { Button } from '@/components';
import { t } from '@/i18n';
import { BrandScreen } from './BrandScreen';
import { useEntrance } from './entrance';

export function AwaitingScreen() {
  const { navigation, backToSignIn } = useEntrance();
  return (
    <BrandScreen {...t.auth.awaiting}>
      <Button label={t.auth.haveCode} onPress={() => navigation.navigate('Activate')} />
      <Button variant="text" label={t.auth.backToSignIn} onPress={backToSignIn} />
    </BrandScreen>
  );
}
