import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { column, makeStyles, radius, space } from '@/theme';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** `menu` holds menu rows. `list` is tall and holds a `PagedList`. */
  kind?: 'content' | 'menu' | 'list';
  children: ReactNode;
}

/** A bottom sheet. On a phone it covers dialogs and toasts, so close it before showing one. */
export function Sheet({ title, visible, onClose, kind = 'content', children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + space.xxl }]}
        />
        <View style={[styles.sheet, kind === 'list' && styles.tall]}>
          <Row style={styles.header}>
            <Fill>
              <Text role="heading" aria-level={2} variant="heading">
                {title}
              </Text>
            </Fill>
            <IconButton icon="close" color="muted" label={t.common.close} onPress={onClose} />
          </Row>
          {kind === 'list' ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[kind]}>
              {children}
            </ScrollView>
          )}
          <View style={{ height: insets.bottom }} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  outside: { flex: 1 },
  sheet: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { flex: 6 },
  header: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  menu: { paddingBottom: space.sm },
}));
