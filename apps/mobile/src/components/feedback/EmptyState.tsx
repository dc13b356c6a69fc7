import { hasCode } from '@ngo/offline';
import { View } from 'react-native';
import { describeError } from '@/describeError';
import { t } from '@/i18n';
import { makeStyles, radius, space } from '@/theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps | false;
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} color="primary" />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="small" color="muted" centered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function NoMatches() {
  return <EmptyState icon="magnify" title={t.common.noMatches} message={t.common.noMatchesHint} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  // Being out of reach is an ordinary day in the field, not a fault.
  const cutOff = hasCode(error, 'offline', 'unreachable', 'timeout');
  return (
    <EmptyState
      icon={cutOff ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={cutOff ? t.errors.noConnection : t.errors.title}
      message={describeError(error)}
      action={{ label: t.common.retry, onPress: onRetry, variant: 'tonal' }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  action: { marginTop: space.md },
}));
