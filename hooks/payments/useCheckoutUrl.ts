import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/common/useRuntime';

/** The URL of the payment page. It is requested only when `initialUrl` is undefined. */
export function useCheckoutUrl(paymentId: string, initialUrl: string | undefined) {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['checkoutUrl', paymentId],
    queryFn: async () => (await backend.call('createPayment', { orderId: paymentId })).checkoutUrl,
    initialData: initialUrl,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });
}
