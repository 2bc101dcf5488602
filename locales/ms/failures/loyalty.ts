import type { LoyaltyFailureReason } from '@/domain/loyalty/api';

export const loyaltyFailures: Record<LoyaltyFailureReason, string> = {
  voucherNotFound: 'Kod baucar itu tidak dikenali. Semak dan cuba lagi.',
  voucherUsed: 'Anda sudah menggunakan baucar ini.',
  voucherExpired: 'Baucar ini telah tamat tempoh.',
  voucherNotStarted: 'Baucar ini belum boleh digunakan.',
  voucherLimitReached: 'Tawaran ini telah habis ditebus.',
  minimumSpendNotMet: 'Tambah {{shortfallSen, money}} lagi untuk menggunakan baucar ini.',
  noEligibleItem: 'Item percuma itu tiada dalam troli anda.',
  oneDiscountOnly: 'Guna satu baucar atau satu ganjaran bagi setiap pesanan.',
  rewardUnavailable: 'Ganjaran ini tidak lagi ditawarkan.',
  notEnoughPoints: 'Mata anda belum cukup: {{missingPoints}} lagi.',
  referralCodeNotFound: 'Kod rujukan itu tidak dikenali. Semak semula atau biarkan kosong.',
  ownReferralCode: 'Itu kod anda sendiri. Masukkan kod rakan atau biarkan kosong.',
  alreadyReferred: 'Anda pernah mendaftar dengan kod rujukan. Biarkan kosong untuk meneruskan.',
};
