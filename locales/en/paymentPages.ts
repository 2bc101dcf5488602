/** The web pages that the server shows before and after Airwallex's payment page. */
export const paymentPages = {
  returned: {
    title: 'Back to Petik',
    body: 'Open the app to see the result of your payment.',
    action: 'Open Petik',
  },
  unavailable: {
    title: 'We couldn’t open the payment page',
    body: 'Our payment provider isn’t answering. Try again in a moment.',
    action: 'Try again',
  },
  invalidLink: {
    title: 'This payment link doesn’t work',
    body: 'Open the app and continue your payment from there.',
    action: 'Open Petik',
  },
};
