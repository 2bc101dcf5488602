import type { PaymentsFailureReason } from '@/domain/payments/api';

export const paymentsFailures: Record<PaymentsFailureReason, string> = {
  paymentUnavailable: 'Penyedia bayaran kami tidak dapat dihubungi sekarang. Cuba sebentar lagi.',
  paymentInProgress:
    'Bank atau e-dompet anda masih mengesahkan bayaran ini. Kami akan maklumkan sebaik ada jawapan.',
  paymentClosed: 'Bayaran ini sudah tamat. Semak status terkininya.',
};
