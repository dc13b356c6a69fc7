import { counted } from './counted';

export const map = {
  label: (points: number) => `Map with ${counted(points, 'point')}`,
  scale: (metres: number) => `North is up. One square is ${metres.toLocaleString()} m.`,
};
