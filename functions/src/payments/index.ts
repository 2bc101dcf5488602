import type { ServerFeature } from '@/functions/src/common/feature';

import { airwallexWebhook } from './airwallexWebhook';
import { checkPayments } from './checkPayments';
import { cancelPayment, createPayment, syncPayment } from './paymentCallables';
import { paymentLauncher, paymentReturn } from './paymentPages';
import { performRefund, retryRefunds } from './performRefund';

export const paymentsFeature: ServerFeature = {
  callables: { createPayment, syncPayment, cancelPayment },
  endpoints: { airwallexWebhook, paymentLauncher, paymentReturn },
  triggers: {
    performRefund: {
      collection: 'refunds',
      event: 'created',
      run: (services, { id }) => performRefund(services, id),
    },
  },
  jobs: {
    checkPayments: { schedule: '* * * * *', run: checkPayments },
    retryRefunds: { schedule: '* * * * *', run: retryRefunds },
  },
};
