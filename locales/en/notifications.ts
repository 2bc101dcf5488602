export const notifications = {
  title: 'Notifications',
  unreadTitle: 'Notifications, unread',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyBody: 'Order updates, gifts and offers appear here.',
  guestTitle: 'Stay in the loop',
  guestBody: 'Sign in for order updates, gifts and offers.',
  permissionOffTitle: 'Notifications are off',
  permissionOffBody: 'Turn them on to know the moment your drink is ready.',
  channels: { orders: 'Order updates', offers: 'Offers', account: 'Gifts, vouchers and support' },
  events: {
    orderPreparing: {
      title: 'We’re making order {{pickupNumber}}',
      body: '{{storeName}} has started on your order.',
    },
    orderReady: {
      title: 'Order {{pickupNumber}} is ready',
      body: 'Show your QR code at the {{storeName}} counter.',
    },
    orderCollected: { title: 'Enjoy your order', body: 'Thanks for picking Petik.' },
    pointsEarned: {
      title: 'Enjoy your order',
      body_one: 'You earned {{count}} point.',
      body_other: 'You earned {{count}} points.',
    },
    orderCancelled: {
      title: 'Your order was cancelled',
      body: 'Everything you spent on it is coming back to you.',
    },
    orderFailed: {
      title: 'Your payment didn’t go through',
      body: 'The order wasn’t placed, and no points or vouchers were used.',
    },
    latePaymentRefunded: {
      title: 'We’re refunding {{amountSen, money}}',
      body: 'Your payment arrived after the order had expired, so we’re sending it back.',
    },
    refundCompleted: {
      title: '{{amountSen, money}} refunded',
      body: 'Your bank or eWallet may take a few days to show it.',
    },
    giftReceived: {
      title: 'You’ve received a gift card',
      body: 'Someone sent you {{amountSen, moneyCompact}} to spend at Petik.',
    },
    giftIssued: {
      title: 'Your gift card is ready',
      body: 'Share the code of your {{amountSen, moneyCompact}} gift card with your friend.',
    },
    birthdayVoucher: {
      title: 'Happy birthday!',
      body: 'Your birthday treat is waiting in Rewards.',
    },
    referralVoucher: {
      title: 'Your referral reward is here',
      body: 'You and your friend each have a new voucher in Rewards.',
    },
    promoVoucher: { title: 'A voucher just for you', body: 'Find it in Rewards.' },
    supportReply: { title: 'Petik Support replied', body: 'Tap to read the message.' },
  },
};
