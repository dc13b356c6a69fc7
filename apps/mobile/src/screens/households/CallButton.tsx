import { Linking, View } from 'react-native';
import { IconButton } from '@/components';
import { useAction } from '@/hooks';
import { t } from '@/i18n';
import { makeStyles, radius } from '@/theme';

export function CallButton({ phone }: { phone: string | null }) {
  const styles = useStyles();
  const call = useAction(() => Linking.openURL(`tel:${phone}`));
  if (!phone) return null;
  return (
    <View style={styles.disc}>
      <IconButton
        icon="phone"
        color="success"
        label={t.households.call(phone)}
        onPress={call.run}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: { borderRadius: radius.round, backgroundColor: colors.tones.success.fill },
}));
