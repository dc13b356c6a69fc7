import { View } from 'react-native';
import { t } from '@/i18n';
import { MapSurface } from '@/platform/MapSurface';
import { makeStyles, radius } from '@/theme';
import { frameOf, type MapPoint } from './mapFrame';

type Place = Omit<MapPoint, 'lat' | 'lng'> & { lat: number | null; lng: number | null };

const isLocated = (place: Place): place is MapPoint => place.lat !== null && place.lng !== null;

/** A view-only map. Places without a location are left out, and with none it draws nothing. */
export function PointsMap({ points }: { points: Place[] }) {
  const styles = useStyles();
  const located = points.filter(isLocated);
  if (located.length === 0) return null;
  return (
    <View role="img" aria-label={t.map.label(located.length)} style={styles.map}>
      <MapSurface frame={frameOf(located)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  map: { height: 220, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.tint },
}));
