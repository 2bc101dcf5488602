import type { RouteTable } from '@/app/navigation/routeTable';
import type { LedgerAccount } from '@/domain/loyalty/types';

import { BalanceHistoryScreen } from './BalanceHistoryScreen';
import { ReferScreen } from './ReferScreen';
import { UsedVouchersScreen } from './UsedVouchersScreen';

export type LoyaltyRoutes = {
  Refer: undefined;
  BalanceHistory: { account: LedgerAccount } | undefined;
  UsedVouchers: undefined;
};

export const loyaltyRoutes: RouteTable<LoyaltyRoutes> = {
  Refer: { component: ReferScreen },
  BalanceHistory: { component: BalanceHistoryScreen, access: 'member' },
  UsedVouchers: { component: UsedVouchersScreen, access: 'member' },
};
