import type { notifications as english } from '@/locales/en/notifications';

export const notifications: typeof english = {
  title: 'Pemberitahuan',
  unreadTitle: 'Pemberitahuan, belum dibaca',
  unread: 'Baharu',
  emptyTitle: 'Belum ada yang baharu',
  emptyBody: 'Status pesanan, hadiah dan tawaran akan muncul di sini.',
  guestTitle: 'Jangan ketinggalan',
  guestBody: 'Log masuk untuk melihat status pesanan, hadiah dan tawaran anda.',
  permissionOffTitle: 'Pemberitahuan dimatikan',
  permissionOffBody: 'Hidupkannya supaya anda tahu sebaik sahaja minuman siap.',
  channels: { orders: 'Status pesanan', offers: 'Tawaran', account: 'Hadiah, baucar dan bantuan' },
  events: {
    orderPreparing: {
      title: 'Pesanan {{pickupNumber}} sedang disediakan',
      body: '{{storeName}} sudah mula menyediakan pesanan anda.',
    },
    orderReady: {
      title: 'Pesanan {{pickupNumber}} sudah siap',
      body: 'Tunjukkan kod QR anda di kaunter {{storeName}}.',
    },
    orderCollected: { title: 'Selamat menikmati', body: 'Terima kasih kerana memilih Petik.' },
    pointsEarned: {
      title: 'Selamat menikmati',
      body_one: 'Anda mendapat {{count}} mata.',
      body_other: 'Anda mendapat {{count}} mata.',
    },
    orderCancelled: {
      title: 'Pesanan anda dibatalkan',
      body: 'Semua yang anda belanjakan untuknya akan dipulangkan.',
    },
    orderFailed: {
      title: 'Bayaran anda tidak berjaya',
      body: 'Pesanan tidak dibuat, dan tiada mata atau baucar digunakan.',
    },
    latePaymentRefunded: {
      title: '{{amountSen, money}} sedang dipulangkan',
      body: 'Bayaran anda tiba selepas pesanan tamat tempoh, jadi kami memulangkannya.',
    },
    refundCompleted: {
      title: '{{amountSen, money}} telah dipulangkan',
      body: 'Bank atau e-dompet anda mungkin mengambil beberapa hari untuk memaparkannya.',
    },
    giftReceived: {
      title: 'Anda menerima kad hadiah',
      body: 'Seseorang menghadiahkan {{amountSen, moneyCompact}} untuk dibelanjakan di Petik.',
    },
    giftIssued: {
      title: 'Kad hadiah anda sudah sedia',
      body: 'Kongsi kod kad hadiah {{amountSen, moneyCompact}} ini dengan rakan anda.',
    },
    birthdayVoucher: {
      title: 'Selamat hari lahir!',
      body: 'Hadiah hari lahir anda menanti di Ganjaran.',
    },
    referralVoucher: {
      title: 'Ganjaran rujukan anda sudah tiba',
      body: 'Anda dan rakan anda masing-masing mendapat baucar baharu di Ganjaran.',
    },
    promoVoucher: { title: 'Baucar khas untuk anda', body: 'Dapatkannya di Ganjaran.' },
    supportReply: { title: 'Bantuan Petik telah membalas', body: 'Ketik untuk membaca mesej.' },
  },
};
