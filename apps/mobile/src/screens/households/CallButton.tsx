import { Linking } from 'react-native';
import { Button } from '@/components';
import { useAction } from '@/hooks';
import { t } from '@/i18n';

export function CallButton({ phone }: { phone: string | null }) {
  const call = useAction(() => Linking.openURL(`tel:${phone}`));
  if (!phone) return null;
  return (
    <Button
      variant="tonal"
      icon="phone-outline"
      label={t.households.call(phone)}
      onPress={call.run}
    />
  );
}
