export const privacy = {
  title: 'Privacy notice',
  introduction:
    'This notice explains how Petik handles your personal data under Malaysia’s Personal Data Protection Act 2010.',
  sections: {
    stored: {
      title: 'What we store',
      paragraphs: [
        'Your name and mobile number, and your birthday if you give it. If you sign in with Apple or Google, we also store the account ID and the details that they share, such as your email address, name and photo link.',
        'Your orders, payments, points, vouchers, referrals, favourites, dietary preferences, settings, notifications and messages to Support.',
        'The gift cards you buy or receive, with the recipient’s number and the message, and a token for each phone that gets our notifications.',
      ],
    },
    purpose: {
      title: 'Why we need it',
      paragraphs: [
        'To sign you in, make and hand over your orders, take payments and give refunds, run rewards and gift cards, and answer your messages. We send offers to your phone only if you turn them on.',
        'You can’t order without a name and a way to sign in. Everything else is optional, and you can browse without an account.',
      ],
    },
    location: {
      title: 'Your location',
      paragraphs: [
        'We use it only to find nearby stores. Distances are worked out on your phone, and your coordinates never leave it. You can turn location off in Profile.',
        'The map comes from Mapbox, with its usage tracking turned off. Mapbox sees your IP address and which part of the map is shown.',
      ],
    },
    sharing: {
      title: 'Who else sees it',
      paragraphs: [
        'Store staff see your name and your order. A friend whose referral code you use sees your first name, and whether you have collected your first order.',
        'Google Firebase stores our data, on servers outside Malaysia. Airwallex handles payments, so Petik never sees your card or bank details. An SMS provider delivers your sign-in codes, and Apple or Google delivers notifications. We don’t sell your data.',
      ],
    },
    encryption: {
      title: 'How it’s encrypted',
      paragraphs: [
        'Your data is encrypted with TLS between the app, our servers and our providers, and Google encrypts it in storage. This is not end-to-end encryption: the Petik team that runs the service can read it. A text message is not encrypted on its way to your phone.',
        'We store sign-in codes only as keyed hashes, which are fingerprints that can’t be read without our secret key. The same goes for the numbers and IP addresses that we count to stop abuse.',
        'On your phone, your sign-in and profile are kept in the system’s secure storage. The menu, stores, your cart, favourites and recent orders are saved for offline use, without your name, number or birthday. Signing out removes your data from the phone.',
      ],
    },
    deletion: {
      title: 'Deleting your data',
      paragraphs: [
        'We keep your data until you delete your account in Profile. That signs you out everywhere, and we remove your data once your orders and refunds are finished, within {{dayCount}} days at the latest.',
        'Records of orders, payments, points and gift balance stay for our accounts, without your name, number or messages. Gift cards that you sent stay valid.',
        'We also keep a keyed hash of your number and of your Apple or Google ID, with whether you had a referral reward and when you last had a birthday treat. It stops a new account from claiming them again.',
      ],
    },
    rights: {
      title: 'Your choices',
      paragraphs: [
        'You can correct your details and turn location and notifications on or off in Profile. To get a copy of your data, limit how we use it, or ask or complain about anything here, write to us from Help and support in Profile.',
      ],
    },
  },
};
