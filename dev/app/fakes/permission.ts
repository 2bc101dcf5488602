import type { PermissionState } from '@/services/device/types';

/** Set `answer` to what the user will choose, or `state` to what they chose in Settings. */
export function createFakePermission() {
  const permission = {
    state: 'undetermined' as PermissionState,
    answer: 'granted' as PermissionState,
    requestCount: 0,
  };
  return {
    permission,
    getPermission: async () => permission.state,
    async requestPermission() {
      permission.requestCount += 1;
      if (permission.state === 'undetermined') permission.state = permission.answer;
      return permission.state;
    },
  };
}
