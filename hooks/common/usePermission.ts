import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOnForeground } from './useOnForeground';
import { useServices } from './useRuntime';

/** A system permission, rechecked on return from Settings. `state` is undefined until read. */
export function usePermission(name: 'camera' | 'location' | 'push') {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['permission', name];
  const { data: state, refetch } = useQuery({
    queryKey,
    async queryFn() {
      const currentState = await services[name].getPermission();
      // Android allows a second prompt after a refusal, which must not follow the first at once.
      const wasDenied = queryClient.getQueryData(queryKey) === 'denied';
      return currentState === 'undetermined' && wasDenied ? 'denied' : currentState;
    },
    meta: { isPublic: true },
  });
  const { mutate: request } = useMutation({
    mutationFn: () => services[name].requestPermission(),
    onSuccess: (nextState) => queryClient.setQueryData(queryKey, nextState),
  });
  useOnForeground(() => void refetch());

  return { state, request, openSettings: services.links.openSettings };
}
