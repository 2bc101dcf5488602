import type { Coordinates } from '@/domain/stores/types';
import type { PermissionService } from '@/services/device/types';

export interface LocationService extends PermissionService {
  /** Rejects when location is switched off. It may never settle, so callers apply a timeout. */
  getPosition(): Promise<Coordinates>;
}
