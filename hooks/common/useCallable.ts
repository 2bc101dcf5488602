import { useMutation, type UseMutationOptions } from '@tanstack/react-query';

import type { ApiFailure, CallableName, RequestOf, ResponseOf } from '@/domain/api';

import { useServices } from './useRuntime';

type CallableOptions<Name extends CallableName> = Omit<
  UseMutationOptions<ResponseOf<Name>, ApiFailure, RequestOf<Name>>,
  'mutationFn'
>;

/** A mutation that calls one Cloud Function. */
export function useCallable<Name extends CallableName>(
  name: Name,
  options?: CallableOptions<Name>,
) {
  const { backend } = useServices();
  return useMutation({
    ...options,
    mutationFn: (request: RequestOf<Name>) => backend.call(name, request),
  });
}
