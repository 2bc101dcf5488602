import type { profile as english } from '@/locales/en/profile';

export const profile: typeof english = {
  edit: 'Sunting profil',
  memberSince: 'Ahli sejak {{createdAt, date}}',
  points: 'Mata',
  giftBalance: 'Baki hadiah',
  guest: {
    title: 'Selamat datang',
    subtitle: 'Anda melayari sebagai tetamu',
    cardTitle: 'Setiap teguk ada mata',
    cardMessage: 'Pesan awal, kumpul ganjaran dan dapatkan minuman percuma pada hari lahir anda.',
  },
  sections: {
    account: 'Petik anda',
    settings: 'Tetapan',
    notifications: 'Pemberitahuan',
    methods: 'Cara log masuk',
    help: 'Bantuan',
  },
  links: {
    favourites: 'Kegemaran',
    giftCards: 'Kad hadiah',
    refer: 'Ajak rakan',
    support: 'Bantuan dan sokongan',
  },
  details: {
    title: 'Butiran peribadi',
    summary: 'Nama, tarikh lahir dan pemakanan',
    dietaryLabel: 'Pilihan pemakanan',
    dietaryHint: 'Menu dibuka dengan penapis ini.',
    saved: 'Butiran anda telah disimpan.',
  },
  language: {
    title: 'Bahasa',
    system: 'Ikut telefon saya',
    en: 'English',
    ms: 'Bahasa Melayu',
  },
  settings: {
    locationEnabled: {
      title: 'Gunakan lokasi saya',
      subtitle: 'Hanya untuk mencari kedai berdekatan',
    },
    pushOrders: { title: 'Status pesanan', subtitle: 'Ketahui apabila minuman anda siap' },
    pushPromos: { title: 'Tawaran', subtitle: 'Promosi dan minuman bermusim' },
    offline: 'Sambung ke internet untuk menukarnya',
    denied: {
      location: 'Telefon anda tidak membenarkan Petik menggunakan lokasi.',
      push: 'Telefon anda tidak membenarkan Petik menghantar pemberitahuan.',
    },
  },
  methods: { link: 'Pautkan', linked: 'Dipautkan' },
  signOut: {
    action: 'Log keluar',
    title: 'Log keluar daripada Petik?',
    message: 'Troli pada telefon ini akan dikosongkan. Mata dan pesanan kekal dalam akaun anda.',
    confirm: 'Ya, log keluar',
  },
  deletion: {
    title: 'Padam akaun',
    lossesTitle: 'Apa yang akan hilang',
    pointsNote: 'Serta baucar yang belum digunakan',
    giftBalanceNote: 'Tidak akan dipulangkan',
    activeOrdersTitle: 'Pesanan aktif anda',
    activeOrdersNote:
      'Ambil atau batalkan pesanan ini dahulu. Memadam akaun tidak membatalkannya, dan kod QR anda akan hilang.',
    order: 'Pesanan {{pickupNumber}}',
    unpaidOrder: 'Menunggu bayaran',
    effectsTitle: 'Apa yang berlaku selepas ini',
    effects: {
      signOut: {
        title: 'Semua peranti dilog keluar',
        subtitle: 'Pemberitahuan berhenti, dan anda tidak boleh log masuk ke akaun ini lagi.',
      },
      removal: {
        title: 'Data dipadam dalam {{dayCount}} hari',
        subtitle: 'Kami membuang nama, nombor, tarikh lahir dan mesej anda.',
      },
      records: {
        title: 'Resit kekal, tanpa nama anda',
        subtitle: 'Kami memerlukannya untuk perakaunan. Kad hadiah yang anda hantar kekal sah.',
      },
    },
    action: 'Padam akaun saya',
    confirmTitle: 'Padam akaun anda?',
    confirmMessage: 'Tindakan ini muktamad. Mata dan baki hadiah anda tidak dapat dipulihkan.',
    confirm: 'Ya, padam',
    keep: 'Kekalkan akaun saya',
    requested: 'Akaun anda telah ditutup. Data anda akan dipadam dalam {{dayCount}} hari.',
  },
};
