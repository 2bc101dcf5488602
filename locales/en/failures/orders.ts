import type { OrdersFailureReason } from '@/domain/orders/api';

export const ordersFailures: Record<OrdersFailureReason, string> = {
  storeClosed: 'This store is closed right now. Choose another store, or order when it opens.',
  storeClosing: 'This store closes too soon to make your order. Choose another store.',
  storePaused: 'This store is very busy and has paused new orders. Try again shortly.',
  itemUnavailable: 'Something in your cart isn’t available at this store. Remove it to continue.',
  invalidSelection: 'The options for a drink in your cart have changed. Edit it to continue.',
  invalidPickupTime: 'That pickup time is no longer available. Choose another time.',
  priceChanged:
    'Your total has changed: it’s now {{paidSen, money}} to pay. Check it and place your order again.',
  belowMinimumCharge:
    'The smallest payment we can take is RM2.00. Add {{shortfallSen, money}} more to your order.',
  aboveFpxLimit: 'FPX takes payments up to {{limitSen, money}}. Choose another way to pay.',
  requestIdReused: 'Your previous order was already sent. Check Orders before you order again.',
  tooManyPendingOrders:
    'You have several orders waiting for payment. Pay for or cancel one in Orders first.',
  statusChanged: 'This order was just updated or cancelled. Check its latest status.',
  alreadyPreparing: 'The store has started making your order, so it can’t be cancelled now.',
  notReady: 'Not ready',
  wrongStore: 'Wrong store',
  alreadyCollected: 'Already collected',
  invalidCode: 'Not a Petik pickup code',
};
