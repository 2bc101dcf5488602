import type { OrdersFailureReason } from '@/domain/orders/api';

export const ordersFailures: Record<OrdersFailureReason, string> = {
  storeClosed: 'Kedai ini sedang tutup. Pilih kedai lain, atau pesan apabila ia dibuka.',
  storeClosing: 'Kedai ini hampir tutup dan tidak sempat menyiapkan pesanan. Pilih kedai lain.',
  storePaused: 'Kedai ini sangat sibuk dan berhenti menerima pesanan seketika. Cuba sebentar lagi.',
  itemUnavailable: 'Ada item dalam troli anda yang tiada di kedai ini. Buang item itu dahulu.',
  invalidSelection: 'Pilihan bagi satu minuman dalam troli anda telah berubah. Ubah dahulu.',
  invalidPickupTime: 'Masa ambil itu tidak lagi tersedia. Pilih masa lain.',
  priceChanged:
    'Jumlah anda telah berubah: kini {{paidSen, money}} perlu dibayar. Semak dan buat pesanan semula.',
  belowMinimumCharge:
    'Bayaran minimum ialah RM2.00. Tambah {{shortfallSen, money}} lagi pada pesanan anda.',
  aboveFpxLimit: 'FPX menerima bayaran sehingga {{limitSen, money}}. Pilih cara bayaran lain.',
  requestIdReused: 'Pesanan anda sebelum ini sudah dihantar. Semak Pesanan sebelum memesan lagi.',
  tooManyPendingOrders:
    'Beberapa pesanan anda masih belum dibayar. Bayar atau batalkan satu dalam Pesanan dahulu.',
  statusChanged: 'Pesanan ini baru sahaja dikemas kini atau dibatalkan. Semak status terkininya.',
  alreadyPreparing: 'Kedai sudah mula menyediakan pesanan anda, jadi ia tidak boleh dibatalkan.',
  notReady: 'Belum siap',
  wrongStore: 'Salah kedai',
  alreadyCollected: 'Sudah diambil',
  invalidCode: 'Bukan kod ambilan Petik',
};
