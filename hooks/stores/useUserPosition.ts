import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/domain/common/time';
import type { Coordinates } from '@/domain/stores/types';
import { useOnForeground } from '@/hooks/common/useOnForeground';
import { usePermission } from '@/hooks/common/usePermission';
import { useServices } from '@/hooks/common/useRuntime';
import { useMember } from '@/hooks/common/useSession';
import { rejectAfterTimeout } from '@/services/rejectAfterTimeout';

const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

export type PositionStatus = 'locating' | 'found' | 'denied' | 'switchedOff' | 'unavailable';

/** Asks for permission if the member allows location use. The position stays in memory. */
export function useUserPosition(): {
  status: PositionStatus;
  position?: Coordinates;
  refresh(): void;
} {
  const { location } = useServices();
  const isAllowedByMember = useMember()?.locationEnabled !== false;
  const { state: permissionState, request } = usePermission('location');
  const canLocate = isAllowedByMember && permissionState === 'granted';

  useEffect(() => {
    if (isAllowedByMember && permissionState === 'undetermined') request();
  }, [isAllowedByMember, permissionState, request]);

  const {
    data: position,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['position'],
    queryFn: () => rejectAfterTimeout(location.getPosition(), POSITION_TIMEOUT_MS),
    enabled: canLocate,
    retry: false,
  });
  const refresh = () => void (canLocate && refetch());
  useOnForeground(refresh);

  if (!isAllowedByMember) return { status: 'switchedOff', refresh };
  if (permissionState === 'denied') return { status: 'denied', refresh };
  if (canLocate && position) return { status: 'found', position, refresh };
  return { status: isError ? 'unavailable' : 'locating', refresh };
}
