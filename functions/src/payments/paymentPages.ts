import { hasFailureReason } from '@/domain/api';
import { PAYMENT_RETURN_URL } from '@/domain/payments/types';
import { isSameSecret } from '@/functions/src/common/secretComparison';
import type { HttpEndpoint } from '@/functions/src/common/feature';

import { createCheckoutUrl, createReturnUrl, signPaymentId } from './paymentUrls';
import { renderNoticePage } from './renderNoticePage';
import { openCheckoutSession } from './startPayment';

/** Airwallex appends `?id=<intent ID>` to the return URL, so text can follow the payment's ID. */
function parsePaymentId(parameter: unknown): string | undefined {
  return typeof parameter === 'string' ? /^[\w-]{1,64}/.exec(parameter)?.[0] : undefined;
}

/** Serves the page that hands the intent to Airwallex's hosted payment page. */
export const paymentLauncher: HttpEndpoint = async (services, request, response) => {
  response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'strict-origin' });
  const paymentId = parsePaymentId(request.query.paymentId);
  const signature = String(request.query.signature);
  if (!paymentId || !isSameSecret(signature, signPaymentId(services, paymentId))) {
    response.status(404).send(renderNoticePage('invalidLink', PAYMENT_RETURN_URL));
    return;
  }

  try {
    const session = await openCheckoutSession(services, paymentId);
    response.send(services.paymentGateway.renderLauncherPage(session));
  } catch (error) {
    if (hasFailureReason(error, 'paymentClosed', 'paymentInProgress')) {
      response.redirect(createReturnUrl(services, paymentId));
    } else if (hasFailureReason(error, 'paymentUnavailable', 'rateLimited')) {
      const retryUrl = createCheckoutUrl(services, paymentId);
      response.status(503).send(renderNoticePage('unavailable', retryUrl));
    } else {
      throw error;
    }
  }
};

/** Anyone can open this page, so it states no result. The app calls `syncPayment` for that. */
export const paymentReturn: HttpEndpoint = (_services, request, response) => {
  const paymentId = parsePaymentId(request.query.paymentId);
  const deepLink = paymentId ? `${PAYMENT_RETURN_URL}?paymentId=${paymentId}` : PAYMENT_RETURN_URL;
  response.send(renderNoticePage('returned', deepLink));
};
