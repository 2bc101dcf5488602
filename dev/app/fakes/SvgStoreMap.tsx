import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Polygon, Rect } from 'react-native-svg';

import type { Coordinates } from '@/domain/stores/types';
import { useAppTheme } from '@/hooks/theme/useAppTheme';
import { calculateBounds, MAP_PADDING } from '@/services/map/bounds';
import type { StoreMapProps } from '@/services/map/types';

const MARKER_BOX_SIZE = 56;
const MIN_STREET_PIXELS_PER_DEGREE = 500;

/** Rough coastlines of the peninsula and Borneo, as `lng,lat` pairs. */
const COASTLINES = [
  '98.6,12 98.3,8.1 99.6,7.2 100.3,6 100.4,5 100.7,3.9 101.3,2.9 102.2,2.2 103.5,1.3 104.3,1.4 103.5,2.8 103.4,4.8 102.3,6.2 100.6,7.2 99.9,9.2 99.2,9.5 100,12',
  '109,-0.5 109,1.3 109.6,2 111,1.6 111.4,2.7 113,3.2 114,4.6 115.4,5.1 116.8,7 117.8,6.1 119.2,5.3 117.7,4.1 118.9,1 117.5,0 116.4,-3.5 114.6,-4.1 110.2,-2.9',
  '95.3,5.6 97.6,5.2 100.3,2.3 103,0.9 104.4,-1 106,-3.1 105.7,-5.8 101.6,-3.2 98.6,1.8',
].map((coastline) =>
  coastline.split(' ').map((pair) => {
    const [lng = 0, lat = 0] = pair.split(',').map(Number);
    return { lat, lng };
  }),
);

function CountryBackdrop({ project }: { project(point: Coordinates): { x: number; y: number } }) {
  const { colors } = useAppTheme();
  return (
    <Svg width="100%" height="100%">
      <Rect width="100%" height="100%" fill={colors.mapWater} />
      {COASTLINES.map((coastline, index) => (
        <Polygon
          key={index}
          fill={colors.mapLand}
          points={coastline
            .map(project)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
        />
      ))}
    </Svg>
  );
}

/** Decorative streets. Only the pins have real positions. */
function StreetBackdrop() {
  const { colors } = useAppTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 350" preserveAspectRatio="xMidYMid slice">
      <Path
        fill={colors.mapPark}
        d="M195 120C215 60 330 50 352 105S300 200 255 188S185 160 195 120ZM-10 290C30 255 95 285 84 330S-10 380-10 290Z"
      />
      <Path
        fill="none"
        stroke={colors.mapWater}
        strokeWidth={20}
        d="M-10 190C80 175 120 215 160 270S250 330 400 360"
      />
      <G fill="none" stroke={colors.mapRoad}>
        <Path strokeWidth={11} d="M45-10L175 360M-10 245L400 160M312-10L250 360" />
        <Path
          strokeWidth={4}
          d="M-10 110L400 72M-10 335L400 295M20-10L22 360M168-10L218 360M352-10L372 360M-10 40L400 22"
        />
      </G>
    </Svg>
  );
}

function Marker({
  x,
  y,
  isRaised,
  children,
}: PropsWithChildren<{ x: number; y: number; isRaised?: boolean }>) {
  const position = {
    left: x - MARKER_BOX_SIZE / 2,
    top: y - MARKER_BOX_SIZE / 2,
    zIndex: isRaised ? 1 : 0,
  };
  return <View style={[styles.marker, position]}>{children}</View>;
}

export function SvgStoreMap({
  stores,
  selectedStoreId,
  focusPoints,
  userPosition,
  insets,
  ...props
}: StoreMapProps) {
  const [{ width, height }, setSize] = useState({ width: 390, height: 350 });
  const { north, east, south, west } = calculateBounds(focusPoints);
  const visibleHeight = height - insets.top - insets.bottom;
  const pixelsPerDegree = Math.min(
    (width - 2 * MAP_PADDING) / (east - west),
    Math.max(1, visibleHeight - 2 * MAP_PADDING) / (north - south),
  );

  // Near the equator a degree is the same length on both axes.
  const project = ({ lat, lng }: Coordinates) => ({
    x: width / 2 + (lng - (east + west) / 2) * pixelsPerDegree,
    y: insets.top + visibleHeight / 2 - (lat - (north + south) / 2) * pixelsPerDegree,
  });
  const visibleStores = stores.filter((store) => {
    const { x, y } = project(store);
    return x > MARKER_BOX_SIZE / 2 && x < width - MARKER_BOX_SIZE / 2 && y > 0 && y < height;
  });

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {pixelsPerDegree < MIN_STREET_PIXELS_PER_DEGREE ? (
        <CountryBackdrop project={project} />
      ) : (
        <StreetBackdrop />
      )}
      {userPosition && <Marker {...project(userPosition)}>{props.renderUserPosition()}</Marker>}
      {visibleStores.map((store) => (
        <Marker key={store.id} {...project(store)} isRaised={store.id === selectedStoreId}>
          {props.renderPin(store, store.id === selectedStoreId)}
        </Marker>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
