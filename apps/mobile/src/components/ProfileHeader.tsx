import type { ReactNode } from 'react';
import { View } from 'react-native';
import { column, makeStyles, space, useRoom } from '@/theme';
import { Avatar } from './Avatar';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { Pinned } from './textSize';

interface Props {
  name: string;
  subtitle?: string;
  /** A button at the right. */
  action?: ReactNode;
  /** Pills under the name. */
  children?: ReactNode;
}

const LONG_NAME = 24;

/** The avatar sits beside the name, so that the tabs below keep their room on a small phone. */
export function ProfileHeader({ name, subtitle, action, children }: Props) {
  const styles = useStyles();
  const { wide, narrow, largeText } = useRoom();
  const variant = wide || name.length <= LONG_NAME ? 'title' : 'cardTitle';
  return (
    <View style={styles.band}>
      <Row gap="md" style={styles.header}>
        {(wide || !largeText) && <Avatar name={name} size={narrow ? 48 : 64} />}
        <Fill style={styles.text}>
          <Pinned>
            <Text role="heading" aria-level={2} variant={variant} numberOfLines={3}>
              {name}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="small" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
            {children && <Row wrap>{children}</Row>}
          </Pinned>
        </Fill>
        {action}
      </Row>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.card },
  header: { ...column, padding: space.lg, paddingBottom: space.md },
  text: { gap: space.xs },
}));
