import type { PermissionService } from './types';

type ReadPermission = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Adapts an Expo module's pair of permission functions. */
export function createPermissionService(
  get: ReadPermission,
  request: ReadPermission,
): PermissionService {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await get();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await request();
      return granted ? 'granted' : 'denied';
    },
  };
}
