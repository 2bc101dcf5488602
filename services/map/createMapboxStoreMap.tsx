import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from '@rnmapbox/maps';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { calculateBounds, MAP_PADDING } from './bounds';
import type { StoreMapProps } from './types';

const ORNAMENT_MARGIN = 8;

function MapboxStoreMap({
  stores,
  selectedStoreId,
  focusPoints,
  userPosition,
  insets,
  ...props
}: StoreMapProps) {
  const isDark = useColorScheme() === 'dark';
  const ornamentBottom = insets.bottom + ORNAMENT_MARGIN;
  const bounds = useMemo(() => {
    const { north, east, south, west } = calculateBounds(focusPoints);
    return { ne: [east, north], sw: [west, south] };
  }, [focusPoints]);
  const padding = useMemo(
    () => ({
      paddingTop: insets.top + MAP_PADDING,
      paddingBottom: insets.bottom + MAP_PADDING,
      paddingLeft: MAP_PADDING,
      paddingRight: MAP_PADDING,
    }),
    [insets.top, insets.bottom],
  );

  // Mapbox's telemetry includes the location, which Petik uses only to find stores.
  useEffect(() => setTelemetryEnabled(false), []);

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      scaleBarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Mapbox's terms require both to stay visible, so they sit above the sheet.
      logoEnabled
      attributionEnabled
      logoPosition={{ bottom: ornamentBottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom: ornamentBottom, right: ORNAMENT_MARGIN }}
    >
      <Camera
        defaultSettings={{ bounds, padding }}
        bounds={bounds}
        padding={padding}
        animationMode="easeTo"
        animationDuration={400}
      />
      {userPosition && (
        <MarkerView allowOverlap coordinate={[userPosition.lng, userPosition.lat]}>
          {props.renderUserPosition()}
        </MarkerView>
      )}
      {stores.map((store) => (
        <MarkerView
          key={store.id}
          allowOverlap
          isSelected={store.id === selectedStoreId}
          coordinate={[store.lng, store.lat]}
        >
          {props.renderPin(store, store.id === selectedStoreId)}
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createMapboxStoreMap(accessToken: string) {
  void setAccessToken(accessToken);
  return MapboxStoreMap;
}
