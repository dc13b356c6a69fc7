import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { t } from '@/i18n';
import { space, usePalette } from '@/theme';
import type { MapFrame } from './mapFrame';
import { Text } from '../Text';

const SIDE = 200;
const GRID = Array.from({ length: 21 }, (_, line) => (line - 10) * (SIDE / 4))
  .map((at) => `M${at} -500V500M-500 ${at}H500`)
  .join('');

/** Points to scale on a grid, north up, for where there are no map tiles. */
export function PointsPlot({ frame }: { frame: MapFrame }) {
  const colors = usePalette();
  const scale = SIDE / frame.span;
  return (
    <>
      <Svg width="100%" height="100%" viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`}>
        <Path d={GRID} stroke={colors.primary} strokeOpacity={0.12} />
        {frame.points.map(({ east, north, accuracy, isCentre }, index) => (
          <G key={index} transform={`translate(${east * scale} ${-north * scale})`}>
            {accuracy ? <Circle r={accuracy * scale} fill={colors.primary} opacity={0.15} /> : null}
            <Circle
              r={isCentre ? 7 : 4.5}
              fill={isCentre ? colors.accent : colors.primary}
              stroke={isCentre ? colors.primary : colors.card}
              strokeWidth={1.5}
            />
          </G>
        ))}
      </Svg>
      <Text variant="caption" maxFontSizeMultiplier={1.35} style={styles.scale}>
        {t.map.scale(Math.round(frame.span / 4))}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', left: space.sm, bottom: space.xs },
});
