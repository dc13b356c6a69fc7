export const map = {
  label: (points: number) => `Map with ${points} ${points === 1 ? 'point' : 'points'}`,
  scale: (metres: number) => `North is up. One square is ${metres.toLocaleString()} m.`,
};
