import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, makeStyles, space } from '@/theme';
import { floatingButtonClearance } from './AddButton';

interface Props {
  children: ReactNode;
  /** Turn off when the content scrolls by itself, as a list or top tabs do. */
  scroll?: boolean;
  /** Stays under the content and above the keyboard. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
}

/** The header bar and the tab bar keep clear of the top and bottom of the display themselves. */
export function Screen({ children, scroll = true, footer, floating }: Props) {
  const styles = useStyles();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.page}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.page}
      >
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[styles.content, Boolean(floating) && styles.clear]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fixed}>{children}</View>
        )}
        {floating && <View style={styles.anchor}>{floating}</View>}
        {footer && (
          <View style={styles.footerBar}>
            <View style={styles.footer}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  clear: { paddingBottom: floatingButtonClearance },
  fixed: { ...column, flex: 1 },
  anchor: column,
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footer: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
