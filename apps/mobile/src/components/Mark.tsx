import Svg, { Circle, Path } from 'react-native-svg';
import { brand } from '@/theme';

const { roof, body, head, stroke } = brand.mark;

/** The app's mark, a person under a roof. It is drawn on indigo. */
export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path
        d={`${roof} ${body}`}
        fill="none"
        stroke={brand.white}
        strokeWidth={stroke}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...head} fill={brand.amber} />
    </Svg>
  );
}
