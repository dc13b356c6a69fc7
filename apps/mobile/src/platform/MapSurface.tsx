import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { METRES_PER_DEGREE, type MapFrame } from '@/components/map/mapFrame';
import { PointsPlot } from '@/components/map/PointsPlot';
import { usePalette } from '@/theme';

function TileMap({ frame }: { frame: MapFrame }) {
  // Loaded on first use, so that a build without a key never touches the native map.
  const maps: typeof import('react-native-maps') = require('react-native-maps');
  const { default: MapView, Circle, Marker } = maps;
  const colors = usePalette();
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      region={{
        latitude: frame.lat,
        longitude: frame.lng,
        latitudeDelta: Math.min(frame.span / METRES_PER_DEGREE, 2 * (90 - Math.abs(frame.lat))),
        longitudeDelta: Math.min(frame.span / frame.metresPerLng, 180),
      }}
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {frame.points.map(({ lat: latitude, lng: longitude, label, accuracy, isCentre }, index) => (
        <Fragment key={index}>
          {accuracy ? (
            <Circle center={{ latitude, longitude }} radius={accuracy} strokeColor={colors.brand} />
          ) : null}
          <Marker
            coordinate={{ latitude, longitude }}
            title={label}
            pinColor={isCentre ? colors.accent : colors.brand}
          />
        </Fragment>
      ))}
    </MapView>
  );
}

// Apple's maps need no key. Google's crash the app without one.
const hasTiles = Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasMapKey);

export const MapSurface = hasTiles ? TileMap : PointsPlot;
