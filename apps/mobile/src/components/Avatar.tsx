import { View } from 'react-native';
import { fonts, makeStyles, radius } from '@/theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({ name, size = 44 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        color="primary"
        allowFontScaling={false}
        style={{ fontFamily: fonts.bold, fontSize: size * 0.36, lineHeight: size * 0.6 }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
}));
