import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Mark, Screen, Stack, Text } from '@/components';
import { column, onIndigo, PaletteContext, space } from '@/theme';

interface Props {
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** The full indigo screen that shows until someone is signed in. */
export function BrandScreen({ title, message, children }: Props) {
  return (
    <PaletteContext value={onIndigo}>
      <SafeAreaView edges={['top', 'bottom']} style={styles.page}>
        <Screen>
          <Stack gap="lg" style={styles.content}>
            <Stack gap="sm" style={styles.welcome}>
              <Mark size={76} />
              {title !== undefined && (
                <Text role="heading" aria-level={1} variant="display" centered>
                  {title}
                </Text>
              )}
              {message !== undefined && (
                <Text color="muted" centered>
                  {message}
                </Text>
              )}
            </Stack>
            {children}
          </Stack>
        </Screen>
      </SafeAreaView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: onIndigo.page },
  content: { ...column, maxWidth: 420, marginVertical: 'auto', padding: space.sm },
  welcome: { alignItems: 'center', marginBottom: space.sm },
});
