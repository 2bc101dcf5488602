/**
 * The shape of one Firestore query. `equalityFields` use `==`, `in` or `array-contains`.
 * `orderedField` is its range, sort or summed field, with ` desc` appended if it is descending.
 */
export type QueryShape = [collectionName: string, equalityFields: string[], orderedField?: string];

const RECONCILIATION = 'functions/src/operations/reconciliation';

/** Every filtered or sorted query, by source file. `indexes.test.ts` compares it with the code. */
export const QUERY_CATALOG: Record<string, QueryShape[]> = {
  'hooks/common/useCatalog.ts': [['storeQueues', ['id']]],
  'hooks/giftCards/useGiftCards.ts': [
    ['giftCards', ['buyerId', 'status']],
    ['giftCards', ['recipientId', 'status']],
    ['giftCards', ['buyerId', 'isGift'], 'redeemedAt desc'],
    ['giftCards', ['redeemedBy'], 'redeemedAt desc'],
    ['payments', ['userId', 'purpose', 'status']],
  ],
  'hooks/loyalty/useLedgerEntries.ts': [['ledgerEntries', ['userId', 'account'], 'createdAt desc']],
  'hooks/loyalty/useReferrals.ts': [['referrals', ['referrerId'], 'createdAt desc']],
  'hooks/loyalty/useRewards.ts': [['rewards', ['active']]],
  'hooks/loyalty/useVouchers.ts': [['vouchers', ['userId'], 'validTo desc']],
  'hooks/menu/useFavourites.ts': [['favourites', [], 'createdAt desc']],
  'hooks/notifications/useNotifications.ts': [
    ['notifications', ['userId', 'isRead']],
    ['notifications', ['userId'], 'createdAt desc'],
  ],
  'hooks/orders/useActiveOrders.ts': [['orders', ['userId', 'isActive'], 'createdAt desc']],
  'hooks/orders/useOrderHistory.ts': [
    ['orders', ['userId', 'status'], 'createdAt desc'],
    ['orders', ['userId', 'isActive'], 'createdAt desc'],
  ],
  'hooks/payments/usePaymentSync.ts': [['payments', ['userId', 'status']]],
  'hooks/staff/useQueueOrders.ts': [['orders', ['storeId', 'isActive', 'status']]],
  'hooks/support/useLinkableOrders.ts': [['orders', ['userId'], 'createdAt desc']],
  'hooks/support/useSupportTickets.ts': [['supportTickets', ['userId'], 'updatedAt desc']],

  // Its other queries are the entries of memberRecords.ts, which the test adds.
  'functions/src/accounts/deleteMemberData.ts': [['giftCards', ['recipientPhone']]],
  'functions/src/accounts/deleteRequestedAccounts.ts': [
    ['orders', ['userId', 'isActive']],
    ['users', [], 'deletionRequestedAt'],
  ],
  'functions/src/giftCards/issueGiftCard.ts': [['users', ['phone']]],
  'functions/src/giftCards/redeemGiftCard.ts': [['giftCards', ['code']]],
  'functions/src/loyalty/birthdayVouchers.ts': [['users', ['birthdayMonthDay']]],
  'functions/src/loyalty/loyaltyHistory.ts': [['vouchers', ['userId', 'source']]],
  'functions/src/loyalty/referrals.ts': [
    ['users', ['referralCode']],
    ['orders', ['userId', 'status']],
  ],
  'functions/src/loyalty/voucherLookup.ts': [['vouchers', ['normalizedCode', 'code', 'userId']]],
  'functions/src/loyalty/voucherUsage.ts': [['voucherRedemptions', ['voucherId']]],
  'functions/src/notifications/pushTokens.ts': [['users', ['pushTokens', 'pushToken']]],
  'functions/src/notifications/sendCampaign.ts': [['users', ['pushPromos'], '__name__']],
  'functions/src/operations/validationTriggers.ts': [
    ['rewards', ['grantsItemId']],
    ['vouchers', ['eligibleItemIds']],
    ['vouchers', ['normalizedCode', 'userId']],
  ],
  [`${RECONCILIATION}/currentState.ts`]: [
    ['ledgerEntries', ['userId', 'account'], 'amount'],
    ['giftCards', ['status']],
    ['stores', ['closedToday']],
  ],
  [`${RECONCILIATION}/dayRecords.ts`]: [
    ['orders', [], 'statusTimes.paid'],
    ['orders', [], 'statusTimes.collected'],
    ['orders', [], 'statusTimes.cancelled'],
    ['payments', [], 'createdAt'],
    ['payments', [], 'capturedAt'],
    ['payments', ['status']],
    ['giftCards', [], 'createdAt'],
    ['giftCards', [], 'redeemedAt'],
    ['refunds', [], 'completedAt'],
    ['refunds', ['status']],
    ['disputes', [], 'receivedAt'],
  ],
  [`${RECONCILIATION}/purchaseRecords.ts`]: [
    ['ledgerEntries', ['orderId']],
    ['ledgerEntries', ['giftCardId']],
  ],
  [`${RECONCILIATION}/reconcileDays.ts`]: [['reconciliations', ['rerun']]],
  'functions/src/orders/closeOverdueOrders.ts': [['orders', ['isActive'], 'dueAt']],
  'functions/src/orders/placeOrder.ts': [['orders', ['userId', 'status']]],
  'functions/src/orders/storeQueue.ts': [
    ['orders', ['storeId', 'status']],
    ['orders', [], 'nextEstimateAt'],
  ],
  'functions/src/orders/transitionEffects.ts': [['orders', ['storeId', 'isActive']]],
  'functions/src/payments/airwallexWebhook.ts': [['payments', ['intentId']]],
  'functions/src/payments/checkPayments.ts': [['payments', [], 'nextCheckAt']],
  'functions/src/payments/openPayments.ts': [
    ['payments', ['status', 'userId']],
    ['orders', ['refund.status', 'userId']],
  ],
  'functions/src/payments/performRefund.ts': [['refunds', ['status'], 'nextAttemptAt']],
};
