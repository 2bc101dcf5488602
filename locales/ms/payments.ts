import type { payments as english } from '@/locales/en/payments';

export const payments: typeof english = {
  payWith: 'Bayar dengan',
  methods: { tng: 'Touch ’n Go', fpx: 'Bank FPX', card: 'Kad', applepay: 'Apple Pay' },
  title: 'Bayaran',
  titleWithAmount: 'Bayar {{amountSen, money}}',
  secure: 'Dilindungi oleh Airwallex',
  opening: { title: 'Membuka halaman bayaran', message: 'Tunggu sebentar, ya.' },
  confirming: {
    title: 'Mengesahkan bayaran anda',
    message: 'Kami sedang menunggu bank atau e-dompet anda. Skrin ini dikemas kini dengan sendiri.',
  },
  backToPage: 'Kembali ke halaman bayaran',
  loadFailed: 'Halaman bayaran tidak dapat dimuatkan',
  noApp: {
    title: 'Aplikasi bank atau e-dompet tidak dapat dibuka',
    message: 'Pasang aplikasi itu dan cuba lagi, atau batal dan pilih cara bayaran lain.',
  },
  continue: 'Teruskan bayaran',
  payBy: 'Bayar sebelum {{at, time}} supaya tidak terbatal.',
  cancel: {
    title: 'Batalkan bayaran ini?',
    message: 'Anda tidak akan dicaj. Jika anda sudah meluluskannya, tunggu sebentar dahulu.',
    confirm: 'Batalkan bayaran',
    keep: 'Teruskan membayar',
    leave: 'Keluar dahulu',
  },
  failures: {
    declined: 'Bayaran anda ditolak. Cuba lagi, atau pilih cara bayaran lain.',
    timeout: 'Bayaran tidak selesai dalam tempoh masa, jadi pesanan tidak dibuat.',
    cancelled: 'Anda membatalkan bayaran, jadi pesanan tidak dibuat.',
    unavailable: 'Penyedia bayaran kami tidak dapat dihubungi. Cuba sebentar lagi.',
  },
};
