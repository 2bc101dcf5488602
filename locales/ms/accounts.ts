import type { accounts as english } from '@/locales/en/accounts';

export const accounts: typeof english = {
  sms: 'RM0 Petik: Kod anda ialah {{code}}. Sah selama {{minuteCount}} minit. Jangan kongsi kod ini.',
  offline: 'Sambung ke internet untuk meneruskan.',
  providers: { apple: 'Apple', google: 'Google' },
  signIn: {
    title: 'Log masuk untuk memesan',
    message: 'Kali pertama? Akaun anda dicipta dengan langkah yang sama.',
    cartMessage: 'Troli anda disimpan. Dapat satu mata bagi setiap RM1.',
    or: 'atau',
    continueWith: 'Teruskan dengan {{provider}}',
    consent: 'Dengan meneruskan, anda menerima',
    inProgress: 'Sedang log masuk…',
  },
  phone: {
    label: 'Nombor telefon bimbit',
    placeholder: '12-345 6789',
    sendCode: 'Hantar kod',
  },
  code: {
    title: 'Masukkan kod anda',
    message: 'Kod enam digit telah dihantar melalui SMS ke\n{{phone}}',
    label: 'Kod enam digit',
    checking: 'Menyemak kod anda…',
    resendIn: 'Tiada SMS? Minta kod baharu dalam {{secondCount}} saat',
    resend: 'Hantar kod baharu',
    resent: 'Kod baharu telah dihantar.',
    changeNumber: 'Tukar nombor',
  },
  signUp: {
    title: 'Selamat datang ke Petik',
    message: 'Satu langkah lagi sebelum anda boleh memesan.',
    referralLabel: 'Kod rujukan (pilihan)',
    referralHint:
      'Anda dan rakan masing-masing mendapat potongan {{amountSen, moneyCompact}} selepas anda mengambil pesanan pertama.',
    submit: 'Cipta akaun',
    exitTitle: 'Batalkan pendaftaran?',
    exitMessage: 'Butiran anda tidak akan disimpan, dan anda perlu log masuk semula untuk memesan.',
    exit: 'Batalkan pendaftaran',
    stay: 'Teruskan mendaftar',
  },
  name: {
    label: 'Nama anda',
    hint: 'Kakitangan kami melihatnya semasa anda mengambil pesanan.',
    error: 'Masukkan nama anda, sehingga {{maxLength}} aksara.',
  },
  birthday: {
    label: 'Tarikh lahir',
    optionalLabel: 'Tarikh lahir (pilihan)',
    placeholder: 'Pilih tarikh',
    remove: 'Buang tarikh lahir',
    treatHint: 'Dapatkan minuman percuma pada hari lahir anda.',
    editHint: 'Anda boleh menukarnya sekali setiap 12 bulan.',
  },
  linkPhone: {
    title: 'Tambah nombor anda',
    message: 'Log masuk melalui SMS, dan terima kad hadiah yang dihantar rakan ke nombor anda.',
    linked: 'Nombor anda telah disahkan.',
  },
};
