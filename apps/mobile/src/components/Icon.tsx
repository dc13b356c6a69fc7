import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useInk, type InkColor } from './Text';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: InkColor;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useInk(color)} />;
}
