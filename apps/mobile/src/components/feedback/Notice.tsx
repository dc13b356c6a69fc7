import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconName } from '../Icon';
import { Fill, Row } from '../layout';
import { Text } from '../Text';

export const toneIcons: Record<Tone, IconName> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  action?: ButtonProps | false;
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, action, children }: Props) {
  const { fill, text } = usePalette().tones[tone];
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: fill, borderColor: `${text}40` }]}
    >
      <Icon name={toneIcons[tone]} size={20} color={tone} />
      <Fill style={styles.text}>
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="small" color={tone}>
          {message}
        </Text>
        {children}
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  text: { gap: space.xs },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingHorizontal: 0,
    marginVertical: -space.sm,
  },
});
