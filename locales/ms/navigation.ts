import type { navigation as english } from '@/locales/en/navigation';

export const navigation: typeof english = {
  tabs: { Home: 'Utama', Menu: 'Menu', Orders: 'Pesanan', Rewards: 'Ganjaran', Profile: 'Profil' },
  activeOrders: '{{tab}}, {{count}} aktif',
  offlineMessage: 'Anda masih boleh melihat menu dan kedai.',
  crashTitle: 'Alamak, ada yang tertumpah',
  crashMessage: 'Pesanan dan bayaran anda selamat. Mula semula untuk meneruskan.',
  crashAction: 'Mula semula',
};
