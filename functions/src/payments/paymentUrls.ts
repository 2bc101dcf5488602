import { createKeyedHash } from '@/functions/src/common/hashing';
import type { ServerServices } from '@/functions/src/services/types';

export function signPaymentId(services: ServerServices, paymentId: string): string {
  return createKeyedHash(services, 'paymentLauncher', paymentId);
}

/**
 * Request logs record query strings, so the URL holds a signature and not the client secret. The
 * launcher accepts it only while the payment is pending.
 */
export function createCheckoutUrl(services: ServerServices, paymentId: string): string {
  const query = new URLSearchParams({ paymentId, signature: signPaymentId(services, paymentId) });
  return `${services.getSettings().functionsBaseUrl}/paymentLauncher?${query}`;
}

export function createReturnUrl(services: ServerServices, paymentId: string): string {
  const query = new URLSearchParams({ paymentId });
  return `${services.getSettings().functionsBaseUrl}/paymentReturn?${query}`;
}
