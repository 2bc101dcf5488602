// The functions that run while a member or staff waits on an order. A cold start in one of them
// would delay the live status update.

export const ORDER_PATH_HTTPS_FUNCTIONS = [
  'placeOrder',
  'paymentLauncher',
  'airwallexWebhook',
  'syncPayment',
  'advanceOrder',
  'collectOrder',
];

export const ORDER_PATH_TRIGGERS = ['refreshStoreQueue', 'pushNotification'];
