import type { paymentPages as englishPaymentPages } from '@/locales/en/paymentPages';

export const paymentPages: typeof englishPaymentPages = {
  returned: {
    title: 'Kembali ke Petik',
    body: 'Buka aplikasi untuk melihat keputusan bayaran anda.',
    action: 'Buka Petik',
  },
  unavailable: {
    title: 'Halaman bayaran tidak dapat dibuka',
    body: 'Penyedia bayaran kami tidak menjawab. Cuba sebentar lagi.',
    action: 'Cuba lagi',
  },
  invalidLink: {
    title: 'Pautan bayaran ini tidak sah',
    body: 'Buka aplikasi dan teruskan bayaran anda di sana.',
    action: 'Buka Petik',
  },
};
