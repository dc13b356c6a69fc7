import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { makeStyles, radius, shadow, space, useRoom } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './buttons/Touchable';

interface Props {
  label: string;
  /** Undefined while loading. */
  count: number | undefined;
  icon?: IconName;
  onPress?: () => void;
}

export function CountTile({ label, count, icon, onPress }: Props) {
  const styles = useStyles();
  const { textScale } = useRoom();
  const Frame = onPress ? Touchable : View;
  const figure = count?.toLocaleString();
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${figure ?? t.common.loading}`}
      style={[styles.tile, { flexBasis: 90 * textScale }]}
      {...(onPress && { onPress })}
    >
      {icon && <Icon name={icon} color="primary" />}
      <Text variant="display" color="primary">
        {figure ?? '–'}
      </Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Frame>
  );
}

export function CountTiles({ children }: { children: ReactNode }) {
  return (
    <Row wrap style={useStyles().tiles}>
      {children}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadow,
  },
}));
