import type { RouteTable } from '@/app/navigation/routeTable';

import { GiftCardDetailScreen } from './GiftCardDetailScreen';
import { GiftCardListScreen } from './GiftCardListScreen';
import { GiftCardsScreen } from './GiftCardsScreen';

export type GiftCardsRoutes = {
  GiftCards: undefined;
  GiftCardList: undefined;
  GiftCardDetail: { giftCardId: string };
};

export const giftCardsRoutes: RouteTable<GiftCardsRoutes> = {
  GiftCards: { component: GiftCardsScreen },
  GiftCardList: { component: GiftCardListScreen, access: 'member' },
  GiftCardDetail: { component: GiftCardDetailScreen, access: 'member' },
};
