import type { giftCards as english } from '@/locales/en/giftCards';

export const giftCards: typeof english = {
  title: 'Kad hadiah',
  offlineReason: 'Anda di luar talian. Sambung semula untuk membeli atau menebus kad hadiah.',
  modes: { send: 'Hantar', self: 'Untuk saya', redeem: 'Tebus' },
  guest: {
    title: 'Belanja seseorang jus segar',
    message: 'Log masuk untuk menghantar kad hadiah, menambah baki atau menebus kod.',
  },
  face: { gift: 'Saya belanja', self: 'Untuk jus saya', balance: 'Baki hadiah anda' },
  purchase: {
    amount: 'Jumlah',
    recipient: 'Nombor telefon penerima',
    recipientHint: 'Bukan ahli Petik? Anda dapat kod untuk dikongsi.',
    message: 'Mesej',
    messagePlaceholder: 'Tulis sedikit ucapan (pilihan)',
    selfNote: 'Ditambah ke baki anda sebaik dibayar, dan digunakan secara automatik untuk pesanan.',
    payingWith: 'Bayar dengan {{method}}',
    send: 'Hantar kad hadiah',
    buy: 'Beli kad hadiah',
    failures: {
      declined: 'Bayaran anda ditolak. Cuba lagi atau bayar dengan cara lain.',
      timeout: 'Bayaran mengambil masa terlalu lama. Sila cuba lagi.',
      cancelled: 'Anda telah membatalkan bayaran.',
      unavailable: 'Bayaran tidak dapat dimulakan. Sila cuba lagi.',
    },
    pendingTitle: 'Kad hadiah {{amountSen, moneyCompact}} belum dibayar',
    pendingMessage: 'Buka bayaran untuk menyelesaikan atau membatalkannya.',
    continuePayment: 'Teruskan bayaran',
  },
  redeem: {
    codeLabel: 'Kod kad hadiah',
    codePlaceholder: 'XXXX-XXXX-XXXX-XXXX',
    codeHint: '16 huruf dan nombor yang anda terima.',
    codeRequired: 'Masukkan kod kad hadiah anda.',
    submit: 'Tambah ke baki saya',
    added: '{{amountSen, money}} ditambah ke baki anda',
    usage: 'Baki digunakan secara automatik semasa membayar.',
  },
  waiting: {
    title: '{{name}} menghadiahkan anda {{amountSen, moneyCompact}}',
    open: 'Buka hadiah',
  },
  list: {
    title: 'Kad hadiah saya',
    subtitle: 'Kad yang dihantar dan diterima',
    directions: { sent: 'Dihantar', received: 'Diterima' },
    empty: {
      sent: {
        title: 'Belum ada hadiah dihantar',
        message: 'Kad yang anda hantar dipaparkan di sini, bersama kod dan statusnya.',
        action: 'Hantar hadiah',
      },
      received: {
        title: 'Belum ada kad hadiah',
        message: 'Kad yang anda terima, tebus atau beli untuk diri sendiri dipaparkan di sini.',
        action: 'Beli atau tebus kad',
      },
    },
  },
  card: {
    title: 'Kad hadiah',
    to: 'Kepada {{phone}}',
    toFriend: 'Kepada rakan',
    from: 'Daripada {{name}}',
    friend: 'Seorang rakan',
    fromFriend: 'Daripada rakan',
    own: 'Untuk diri sendiri',
    statuses: { pendingPayment: 'Belum dibayar', issued: 'Belum ditebus', redeemed: 'Ditebus' },
    createdOn: 'Dibeli {{date, date}}',
    redeemedOn: 'Ditebus {{date, date}}',
    code: 'Kod kad hadiah',
    share: 'Kongsi kod',
    shareMessage:
      'Ini kad hadiah Petik {{amountSen, moneyCompact}} untuk anda! Dalam aplikasi Petik, buka Kad hadiah, ketik Tebus dan masukkan {{code}}',
    stages: {
      unpaid: { title: 'Kad ini belum dibayar', message: 'Ia tiada nilai sehingga dibayar.' },
      toShare: {
        title: 'Hadiah anda sedia dikongsi',
        message:
          'Penerima belum menggunakan Petik, jadi hantarkan kodnya. Sesiapa yang ada kod ini boleh menebusnya.',
      },
      delivered: {
        title: 'Hadiah anda telah dihantar',
        message: 'Penerima telah dimaklumkan dalam Petik. Anda juga boleh berkongsi kodnya.',
      },
      toRedeem: {
        title: 'Hadiah untuk anda',
        message: 'Tambah ke baki anda, dan ia digunakan secara automatik semasa membayar.',
      },
      credited: {
        title: 'Ditambah ke baki anda',
        message: 'Baki digunakan secara automatik semasa membayar.',
      },
      redeemedByOther: {
        title: 'Kad ini telah ditebus',
        message: 'Kodnya tidak boleh digunakan lagi.',
      },
    },
  },
};
