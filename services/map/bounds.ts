import type { Coordinates } from '@/domain/stores/types';

/** About 1 km, so that a single point is shown at street level. */
const MIN_MARGIN_DEGREES = 0.005;
const PENINSULA_CORNERS = [
  { lat: 1.3, lng: 100 },
  { lat: 6.7, lng: 104.3 },
];

/** Keeps pins clear of the map's edges and buttons. */
export const MAP_PADDING = 44;

export function calculateBounds(points: Coordinates[]) {
  const boundedPoints = points.length > 0 ? points : PENINSULA_CORNERS;
  const latitudes = boundedPoints.map(({ lat }) => lat);
  const longitudes = boundedPoints.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes) - MIN_MARGIN_DEGREES,
    north: Math.max(...latitudes) + MIN_MARGIN_DEGREES,
    west: Math.min(...longitudes) - MIN_MARGIN_DEGREES,
    east: Math.max(...longitudes) + MIN_MARGIN_DEGREES,
  };
}
