import { getMalaysianDate } from '@/domain/common/time';

import { createLedger } from './ledger';
import { createGiftCards, createReferrals, createVouchers, REWARDS } from './loyalty';
import { createMembers } from './members';
import { createMenuItems } from './menu';
import { createPastOrders } from './pastOrders';
import { createPayments } from './payments';
import { STORES } from './stores';
import { TEST_LOGINS } from './testLogins';

/** Every seed document, by collection. Dates are relative to `now`. */
export function createSeedData(now: Date, imageBaseUrl: string) {
  const today = getMalaysianDate(now);
  const menuItems = createMenuItems(today, imageBaseUrl);
  const orders = createPastOrders(today, new Map(menuItems.map((item) => [item.id, item])));
  const giftCards = createGiftCards(today);
  const ledger = createLedger(TEST_LOGINS.member.id, orders, giftCards.redeemed);

  return {
    stores: STORES,
    menuItems,
    rewards: REWARDS,
    users: createMembers(today, ledger.balances),
    vouchers: createVouchers(today).map((voucher) => ({ userId: null, ...voucher })),
    referrals: createReferrals(today),
    giftCards: Object.values(giftCards),
    orders,
    payments: createPayments(orders, Object.values(giftCards)),
    ledgerEntries: ledger.entries,
  };
}

export type SeedData = ReturnType<typeof createSeedData>;
