import type { ReactNode } from 'react';
import { makeStyles, space } from '@/theme';
import { Avatar } from './Avatar';
import { Fill, Row } from './layout';
import { Text } from './Text';

interface Props {
  name: string;
  subtitle?: string;
  /** Pills under the name. */
  children?: ReactNode;
}

/** The avatar sits beside the name, so that the tabs below keep their room on a small phone. */
export function ProfileHeader({ name, subtitle, children }: Props) {
  const styles = useStyles();
  return (
    <Row gap="lg" style={styles.header}>
      <Avatar name={name} size={64} />
      <Fill style={styles.text}>
        <Text role="heading" aria-level={2} variant="title" numberOfLines={3}>
          {name}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children && <Row wrap>{children}</Row>}
      </Fill>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { padding: space.lg, backgroundColor: colors.card },
  text: { gap: space.xs },
}));
