import type { RouteTable } from '@/app/navigation/routeTable';

import { PaymentScreen } from './PaymentScreen';

export type PaymentsRoutes = {
  Payment: { paymentId: string; purpose: 'order' | 'giftCard'; checkoutUrl?: string };
};

export const paymentsRoutes: RouteTable<PaymentsRoutes> = {
  Payment: {
    component: PaymentScreen,
    access: 'member',
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
};
