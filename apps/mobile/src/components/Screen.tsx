import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, makeStyles, space, useRoom } from '@/theme';
import { floatingButtonClearance } from './buttons/AddButton';
import { Pinned } from './textSize';

export const keyboardWhileScrolling = {
  keyboardShouldPersistTaps: 'handled',
  // The number pads of iOS have no key that closes them.
  keyboardDismissMode: Platform.OS === 'ios' ? 'on-drag' : 'none',
} as const;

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
  const { wide } = useRoom();
  // KeyboardAvoidingView knows its place in its parent only, and not what lies above that.
  const page = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measureTop = () => page.current?.measure((...box) => setTop(box[5] ?? 0));
  return (
    <SafeAreaView
      ref={page}
      onLayout={Platform.OS === 'web' ? undefined : measureTop}
      edges={['left', 'right']}
      style={styles.page}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.page}>
        {scroll ? (
          <ScrollView
            {...keyboardWhileScrolling}
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            contentContainerStyle={[styles.content, Boolean(floating) && styles.clear]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {floating && (
          <View style={styles.anchor}>
            <Pinned>{floating}</Pinned>
          </View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={[styles.footer, wide && styles.wideFooter]}>
              <Pinned>{footer}</Pinned>
            </View>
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
  anchor: column,
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footer: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  wideFooter: { alignItems: 'flex-start' },
}));
