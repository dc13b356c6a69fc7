import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';

export function MaskedId({ number }: { number: string }) {
  const [shown, setShown] = useState(false);
  return (
    <Touchable
      aria-label={shown ? t.members.hideId(number) : t.members.showId}
      onPress={() => setShown(!shown)}
      style={styles.row}
    >
      <Text variant="small" style={styles.number}>
        {shown ? number : '••••••••'}
      </Text>
      <Icon name={shown ? 'eye-off-outline' : 'eye-outline'} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    marginVertical: -space.md,
  },
  number: { flexShrink: 1 },
});
