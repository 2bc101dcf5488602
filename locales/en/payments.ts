export const payments = {
  payWith: 'Pay with',
  methods: { tng: 'Touch ’n Go', fpx: 'FPX banking', card: 'Card', applepay: 'Apple Pay' },
  title: 'Payment',
  titleWithAmount: 'Pay {{amountSen, money}}',
  secure: 'Secured by Airwallex',
  opening: { title: 'Opening secure payment', message: 'This only takes a moment.' },
  confirming: {
    title: 'Confirming your payment',
    message: 'We’re waiting for your bank or wallet. This updates as soon as it answers.',
  },
  backToPage: 'Back to the payment page',
  loadFailed: 'The payment page didn’t load',
  noApp: {
    title: 'We couldn’t open your bank or wallet app',
    message: 'Install it and try again, or cancel and choose another way to pay.',
  },
  continue: 'Continue payment',
  payBy: 'Pay by {{at, time}} to keep it.',
  cancel: {
    title: 'Cancel this payment?',
    message: 'You won’t be charged. If you’ve already approved it, give it a moment instead.',
    confirm: 'Cancel payment',
    keep: 'Keep paying',
    leave: 'Leave for now',
  },
  failures: {
    declined: 'Your payment was declined. Try again, or choose another way to pay.',
    timeout: 'Your payment wasn’t completed in time, so the order wasn’t placed.',
    cancelled: 'You cancelled the payment, so the order wasn’t placed.',
    unavailable: 'We couldn’t reach our payment provider. Try again in a moment.',
  },
};
