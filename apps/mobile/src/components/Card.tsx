import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadow, space } from '@/theme';
import { DetailLines, type Line } from './DetailLine';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './buttons/Touchable';

interface Props {
  title?: string;
  subtitle?: string;
  /** Pills beside the title. */
  pill?: ReactNode;
  /** Label and value pairs. One with an empty value is left out. */
  lines?: Line[];
  onPress?: () => void;
  children?: ReactNode;
}

export function Card({ title, subtitle, pill, lines = [], onPress, children }: Props) {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.card} {...(onPress && { onPress })}>
      {Boolean(title || pill) && (
        <Row wrap>
          <Text variant="cardTitle" color="primary" style={styles.title}>
            {title}
          </Text>
          {pill}
        </Row>
      )}
      {Boolean(subtitle) && (
        <Text variant="small" color="muted" style={Boolean(title) && styles.subtitle}>
          {subtitle}
        </Text>
      )}
      <DetailLines lines={lines} />
      {children}
    </Frame>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  subtitle: { marginTop: -space.xs },
}));
