import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { column, makeStyles, radius, space, useRoom } from '@/theme';
import { IconButton } from './buttons/IconButton';
import { Fill, Row } from './layout';
import { keyboardWhileScrolling } from './Screen';
import { Text } from './Text';
import { GrowthLimit, Pinned } from './textSize';

interface Props {
  title: string;
  visible: boolean;
  onClose: () => void;
  /** `list` is tall and holds a `PagedList`. */
  kind?: 'content' | 'list';
  children: ReactNode;
}

/** A bottom sheet, centred on a desktop. On a phone it covers dialogs and toasts, so close it before showing one. */
export function Sheet({ title, visible, onClose, kind = 'content', children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { wide } = useRoom();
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
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, wide && styles.middle, { paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, wide && styles.floating, kind === 'list' && styles.tall]}>
          <Row style={styles.header}>
            <Fill>
              <Pinned>
                <Text role="heading" aria-level={2} variant="heading" numberOfLines={2}>
                  {title}
                </Text>
              </Pinned>
            </Fill>
            <IconButton icon="close" color="muted" label={t.common.close} onPress={onClose} />
          </Row>
          {/* A sheet may be opened from a pinned bar, whose limit is not its own. */}
          <GrowthLimit value={undefined}>
            {kind === 'list' ? (
              children
            ) : (
              <ScrollView
                {...keyboardWhileScrolling}
                tabIndex={Platform.OS === 'web' ? 0 : undefined}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </GrowthLimit>
          <View style={{ height: insets.bottom }} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  middle: { justifyContent: 'center' },
  sheet: {
    ...column,
    maxWidth: 560,
    overflow: 'hidden',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  floating: { marginBottom: space.xxl, borderRadius: radius.sheet },
  tall: { flexGrow: 1, maxHeight: 680 },
  header: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
}));
