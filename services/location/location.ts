import * as Location from 'expo-location';

import { MINUTE_MS } from '@/domain/common/time';
import { createPermissionService } from '@/services/device/permissions';

import type { LocationService } from './types';

export const location: LocationService = {
  ...createPermissionService(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
