import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { describeError } from '@/describeError';
import { makeStyles, radius, raisedShadow, space, touchTarget, type Tone } from '@/theme';
import { Icon } from '../Icon';
import { Fill } from '../layout';
import { toneIcons } from './Notice';
import { Text } from '../Text';

interface Options {
  tone?: Tone;
  onPress?: () => void;
}

export const LONG_TOAST = 7000;

export const hideToast = () => Toast.hide();

export function toast(message: string, { tone = 'success', onPress }: Options = {}): void {
  const visibilityTime = onPress || tone === 'danger' ? LONG_TOAST : 2500;
  Toast.show({ type: 'message', text1: message, visibilityTime, props: { tone, onPress } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastFailure = (error: unknown) => toast(describeError(error), { tone: 'danger' });

function Message({ text1, isVisible, hide, props }: ToastConfigParams<Options>) {
  const styles = useStyles();
  const { tone = 'success', onPress } = props;
  if (!isVisible) return null;
  return (
    <Pressable
      role={onPress ? 'button' : 'alert'}
      style={[styles.toast, !onPress && styles.passive]}
      onPress={() => {
        hide();
        onPress?.();
      }}
    >
      <Icon name={toneIcons[tone]} color={tone} />
      <Fill>
        <Text variant="label">{text1}</Text>
      </Fill>
    </Pressable>
  );
}

const config: ToastConfig = { message: (params) => <Message {...params} /> };

/** Toasts lie over the header, where they hide no content, and let taps through to it. */
export function ToastHost() {
  // Until the first toast, the library would hold its own hidden one, wider than a small phone.
  return <Toast type="message" config={config} topOffset={useSafeAreaInsets().top + space.xs} />;
}

const useStyles = makeStyles((colors) => ({
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '96%',
    maxWidth: 480,
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: raisedShadow,
  },
}));
