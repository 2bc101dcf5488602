export const giftCards = {
  title: 'Gift cards',
  offlineReason: 'You’re offline. Reconnect to buy or redeem a gift card.',
  modes: { send: 'Send a gift', self: 'For myself', redeem: 'Redeem' },
  guest: {
    title: 'Treat someone to a fresh one',
    message: 'Sign in to send a gift card, top up your balance or redeem a code.',
  },
  face: { gift: 'A fresh one, on me', self: 'For my next cups', balance: 'Your gift balance' },
  purchase: {
    amount: 'Amount',
    recipient: 'Their mobile number',
    recipientHint: 'Not on Petik? You’ll get a code to share with them.',
    message: 'Message',
    messagePlaceholder: 'Add a few words (optional)',
    selfNote: 'Added to your balance as soon as you’ve paid, and used automatically at checkout.',
    payingWith: 'Paying with {{method}}',
    send: 'Send gift card',
    buy: 'Buy gift card',
    failures: {
      declined: 'Your payment was declined. Try again, or pay another way.',
      timeout: 'The payment took too long. Please try again.',
      cancelled: 'You cancelled the payment.',
      unavailable: 'We couldn’t start the payment. Please try again.',
    },
    pendingTitle: '{{amountSen, moneyCompact}} gift card awaiting payment',
    pendingMessage: 'Open the payment to finish or cancel it.',
    continuePayment: 'Continue payment',
  },
  redeem: {
    codeLabel: 'Gift card code',
    codePlaceholder: 'XXXX-XXXX-XXXX-XXXX',
    codeHint: 'The 16 letters and numbers you were sent.',
    codeRequired: 'Enter the code from your gift card.',
    submit: 'Add to my balance',
    added: '{{amountSen, money}} added to your balance',
    usage: 'It’s used automatically at checkout.',
  },
  waiting: {
    title: '{{name}} sent you {{amountSen, moneyCompact}}',
    open: 'Open gift',
  },
  list: {
    title: 'My gift cards',
    subtitle: 'Cards you’ve sent and received',
    directions: { sent: 'Sent', received: 'Received' },
    empty: {
      sent: {
        title: 'No gifts sent yet',
        message: 'Cards you send appear here, with their code and whether they’ve been redeemed.',
        action: 'Send a gift',
      },
      received: {
        title: 'No gift cards yet',
        message: 'Cards you receive, redeem or buy for yourself appear here.',
        action: 'Buy or redeem a card',
      },
    },
  },
  card: {
    title: 'Gift card',
    to: 'To {{phone}}',
    toFriend: 'To a friend',
    from: 'From {{name}}',
    friend: 'A friend',
    fromFriend: 'From a friend',
    own: 'For yourself',
    statuses: { pendingPayment: 'Not paid', issued: 'Not redeemed yet', redeemed: 'Redeemed' },
    createdOn: 'Bought {{date, date}}',
    redeemedOn: 'Redeemed {{date, date}}',
    code: 'Gift card code',
    share: 'Share code',
    shareMessage:
      'Here’s a Petik gift card worth {{amountSen, moneyCompact}}! In the Petik app, open Gift cards, tap Redeem and enter {{code}}',
    stages: {
      unpaid: { title: 'This card isn’t paid for', message: 'It has no value until it’s paid.' },
      toShare: {
        title: 'Your gift is ready to share',
        message:
          'They’re not on Petik yet, so send them the code. Anyone who has it can redeem it.',
      },
      delivered: {
        title: 'Your gift is on its way',
        message: 'We’ve told them in Petik. You can share the code with them too.',
      },
      toRedeem: {
        title: 'A gift for you',
        message: 'Add it to your balance, and it’s used automatically at checkout.',
      },
      credited: { title: 'Added to your balance', message: 'It’s used automatically at checkout.' },
      redeemedByOther: {
        title: 'This card has been redeemed',
        message: 'Its code no longer works.',
      },
    },
  },
};
