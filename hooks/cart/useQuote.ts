import { useTranslation } from 'react-i18next';

import { toCartLine } from '@/domain/cart/cartLines';
import { calculateTotals, getMinimumChargeShortfallSen } from '@/domain/cart/totals';
import { isValidPickupTime } from '@/domain/orders/pickupTime';
import { MAX_FPX_PAYMENT_SEN } from '@/domain/payments/limits';
import { usePreferencesStore } from '@/hooks/common/useAppStores';
import { useSelectedStore } from '@/hooks/common/useCatalog';
import { useIsOffline } from '@/hooks/common/useIsOffline';
import { useNow } from '@/hooks/common/useNow';
import { useMember } from '@/hooks/common/useSession';
import { useCartDiscount } from '@/hooks/loyalty/useCartDiscount';
import { useOrderingBlock } from '@/hooks/stores/useOrderingBlock';

import type { Quote } from './usePlaceOrder';
import type { PricedCart } from './usePricedCart';

/** Previews what the server will charge for `cart`, and says why it would refuse, if it would. */
export function useQuote(cart: PricedCart, pickupAt: Date | undefined) {
  const { t } = useTranslation();
  const now = useNow();
  const isOffline = useIsOffline();
  const store = useSelectedStore();
  const orderingBlock = useOrderingBlock(store);
  const giftBalanceSen = useMember()?.giftBalanceSen ?? 0;
  const paymentMethod = usePreferencesStore((state) => state.paymentMethod);
  const { entries, availableLines, subtotalSen } = cart;
  const { discountSen, voucherCode, rewardId, problemText, isLoading } =
    useCartDiscount(availableLines);
  const totals = calculateTotals({ subtotalSen, discountSen, giftBalanceSen });

  function findBlockingReason(): string | undefined {
    const shortfallSen = getMinimumChargeShortfallSen(totals);
    if (isOffline) return t('cart.blocked.offline');
    if (!store) return t('cart.blocked.noStore');
    if (orderingBlock) return orderingBlock;
    if (availableLines.length < entries.length) return t('cart.blocked.unavailableLines');
    if (problemText) return problemText;
    if (pickupAt && !isValidPickupTime(store, pickupAt, now))
      return t('failures.invalidPickupTime');
    if (shortfallSen > 0) return t('failures.belowMinimumCharge', { shortfallSen });
    if (paymentMethod === 'fpx' && totals.paidSen > MAX_FPX_PAYMENT_SEN) {
      return t('failures.aboveFpxLimit', { limitSen: MAX_FPX_PAYMENT_SEN });
    }
    return undefined;
  }

  function createQuote(storeId: string): Quote {
    const submission = {
      storeId,
      lines: availableLines.map(toCartLine),
      paymentMethod,
      expectedPaidSen: totals.paidSen,
      expectedTotalSen: totals.subtotalSen - totals.discountSen,
      voucherCode,
      rewardId,
      pickupAt: pickupAt?.toISOString(),
    };
    return { totals, submission };
  }

  return {
    totals,
    isReward: rewardId !== undefined,
    isRaisedToMinimum: totals.paidSen > 0 && totals.giftAppliedSen < giftBalanceSen,
    blockingReason: findBlockingReason(),
    /** Undefined until there is a store and the discount is known. */
    quote: store && !isLoading ? createQuote(store.id) : undefined,
  };
}
