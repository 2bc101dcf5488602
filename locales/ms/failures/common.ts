import type { CommonFailureReason } from '@/domain/common/api';

export const commonFailures: Record<CommonFailureReason, string> = {
  invalidRequest: 'Ada butiran yang tidak diterima. Semak dan cuba lagi.',
  signInRequired: 'Log masuk untuk meneruskan.',
  profileRequired: 'Masukkan nama anda untuk melengkapkan pendaftaran.',
  accountDisabled: 'Akaun ini sedang dipadam dan tidak boleh digunakan lagi.',
  staffOnly: 'Hanya kakitangan kedai boleh melakukannya.',
  notFound: 'Kami tidak menemuinya. Ia mungkin telah dialih keluar.',
  rateLimited: 'Terlalu banyak cubaan. Cuba lagi dalam {{retryAfterMinutes}} min.',
  unreachable: 'Petik tidak dapat dihubungi. Semak sambungan anda dan cuba lagi.',
  unexpected: 'Ada masalah di pihak kami. Sila cuba lagi.',
};
