export interface MapPoint {
  lat: number;
  lng: number;
  label: string;
  /** In metres. It is drawn as a circle. */
  accuracy?: number | null;
  /** A community's centre, which is drawn apart from households. */
  isCentre?: boolean;
}

export const METRES_PER_DEGREE = 111_320;
const LEAST_SPAN_METRES = 200;
const MARGIN = 1.4;

/** The middle of some points, and the side in metres of a square that holds them all. */
export function frameOf(points: MapPoint[]) {
  const middle = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const lat = middle(points.map((point) => point.lat));
  const lng = middle(points.map((point) => point.lng));
  const metresPerLng = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const placed = points.map((point) => ({
    ...point,
    east: (point.lng - lng) * metresPerLng,
    north: (point.lat - lat) * METRES_PER_DEGREE,
  }));
  const reaches = placed.map(
    ({ east, north, accuracy }) => Math.max(Math.abs(east), Math.abs(north)) + (accuracy ?? 0),
  );
  const span = Math.max(LEAST_SPAN_METRES, 2 * MARGIN * Math.max(...reaches));
  return { lat, lng, span, metresPerLng, points: placed };
}

export type MapFrame = ReturnType<typeof frameOf>;
