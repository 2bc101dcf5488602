import type { AccountsFailureReason } from '@/domain/accounts/api';

export const accountsFailures: Record<AccountsFailureReason, string> = {
  invalidPhone: 'Masukkan nombor telefon bimbit Malaysia, contohnya 12-345 6789.',
  smsFailed: 'SMS tidak dapat dihantar. Sila cuba lagi.',
  signUpsPaused: 'Kami tidak dapat menghantar SMS ke nombor baharu sekarang. Sila cuba lagi esok.',
  wrongCode: 'Kod itu tidak betul. Baki cubaan: {{remainingCount}}.',
  codeExpired: 'Kod itu telah tamat tempoh. Minta kod baharu.',
  locked: 'Terlalu banyak kod salah. Nombor ini dikunci selama {{retryAfterMinutes}} min.',
  phoneInUse: 'Nombor ini milik akaun Petik yang lain. Log keluar untuk menggunakan akaun itu.',
  phoneAlreadyLinked: 'Akaun anda sudah mempunyai nombor telefon bimbit.',
  invalidBirthday: 'Pilih tarikh lahir yang bukan pada masa hadapan.',
  birthdayRecentlyEdited: 'Anda boleh menukar tarikh lahir semula pada {{nextEditAt, longDate}}.',
  providerInUse:
    'Log masuk itu milik akaun Petik yang lain. Log keluar untuk menggunakan akaun itu.',
  providerFailed: 'Log masuk tidak berjaya. Sila cuba lagi.',
};
