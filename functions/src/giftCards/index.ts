import type { ServerFeature } from '@/functions/src/common/feature';

import { purchaseGiftCard } from './purchaseGiftCard';
import { redeemGiftCard } from './redeemGiftCard';

export const giftCardsFeature: ServerFeature = { callables: { purchaseGiftCard, redeemGiftCard } };
